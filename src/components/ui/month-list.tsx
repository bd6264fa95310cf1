import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { getMonth } from '@/core/dates';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { formatMonth } from '@/src/utils/format';
import { Divider } from './card';
import { Stack } from './layout';
import { ScreenList, type ScreenListFrameProps } from './screen-list';
import { Section } from './section';
import { Text } from './text';

const PAGE_SIZE = 60;

interface DatedItem {
  id: string;
  date: string;
}

type Entry<Item> =
  { kind: 'band'; id: string } | { kind: 'row'; id: string; item: Item; isFirst: boolean; isLast: boolean };

interface MonthListProps<Item> extends ScreenListFrameProps {
  /** Newest first. Only as many as have been scrolled to are read, so this can be a lazy, re-iterable sequence. */
  items: Iterable<Item>;
  renderRow: (item: Item) => ReactNode;
  formatMonthTotal?: (month: string) => string;
}

function createEntries<Item extends DatedItem>(items: Iterable<Item>, maxCount: number): Entry<Item>[] {
  const entries: Entry<Item>[] = [];
  for (const item of items) {
    const previous = entries[entries.length - 1];
    const month = getMonth(item.date);
    const continuesMonth = previous?.kind === 'row' && getMonth(previous.item.date) === month;
    if (continuesMonth) previous.isLast = false;
    if (entries.length >= maxCount) break;
    if (!continuesMonth) entries.push({ kind: 'band', id: month });
    entries.push({ kind: 'row', id: item.id, item, isFirst: !continuesMonth, isLast: true });
  }
  return entries;
}

function MonthBand({ month, total }: { month: string; total: string | undefined }): ReactNode {
  return (
    <Stack style={{ paddingTop: SPACE.sm }}>
      <Section
        title={formatMonth(month)}
        trailing={
          <Text variant="captionStrong" color="muted">
            {total}
          </Text>
        }
      />
    </Stack>
  );
}

/** One row's slice of its month's card. */
function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  const topRadius = isFirst ? RADIUS.card : 0;
  const bottomRadius = isLast ? RADIUS.card : 0;
  return (
    <Stack
      background="card"
      paddingX="lg"
      style={{
        borderTopLeftRadius: topRadius,
        borderTopRightRadius: topRadius,
        borderBottomLeftRadius: bottomRadius,
        borderBottomRightRadius: bottomRadius,
      }}
    >
      {!isFirst && <Divider />}
      {children}
    </Stack>
  );
}

/** A `ScreenList` of rows grouped into one card per month. */
export function MonthList<Item extends DatedItem>({
  items,
  renderRow,
  formatMonthTotal,
  ...frameProps
}: MonthListProps<Item>): ReactNode {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const entries = createEntries(items, maxCount);
  return (
    <ScreenList
      items={entries}
      getItemType={({ kind }) => kind}
      renderItem={(entry) =>
        entry.kind === 'band' ? (
          <MonthBand month={entry.id} total={formatMonthTotal?.(entry.id)} />
        ) : (
          <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderRow(entry.item)}
          </CardSegment>
        )
      }
      onEndReached={entries.length >= maxCount ? () => setMaxCount(maxCount * 2) : undefined}
      {...frameProps}
    />
  );
}
