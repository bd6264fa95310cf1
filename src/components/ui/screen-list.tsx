import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from './layout';
import { COLUMN_STYLE, HeroOverlap, KEYBOARD_SCROLL_PROPS, ScreenLayoutContext } from './screen-layout';

export interface ScreenListFrameProps {
  /** Scrolls with the list, above the first item. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactNode;
}

interface ScreenListProps<Item>
  extends ScreenListFrameProps, Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

// By default FlashList anchors the scroll position to the first row, which would hide a row added above it.
const SCROLL_ANCHORING = { disabled: true };

// By default FlashList fills the first screen two rows at a time, with a layout pass after each pair.
const INITIAL_BATCH = { initialDrawBatchSize: 12 };

const getItemKey = ({ id }: { id: string }): string => id;

/** A virtualized list that fills a `Screen`. Item components are recycled, so they must not keep state. */
export function ScreenList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  emptyState,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const { bottomPadding } = useContext(ScreenLayoutContext);
  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item }) => <View style={COLUMN_STYLE}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <>
          <HeroOverlap />
          <Stack gap="md" style={COLUMN_STYLE}>
            {header}
          </Stack>
        </>
      }
      ListFooterComponent={
        <View style={[COLUMN_STYLE, { paddingBottom: bottomPadding }]}>
          {items.length === 0 && emptyState}
          {footer}
        </View>
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...KEYBOARD_SCROLL_PROPS}
      overrideProps={INITIAL_BATCH}
      onEndReachedThreshold={2}
      {...listProps}
    />
  );
}
