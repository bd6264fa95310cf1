import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { Inline, Stack, Text, Touchable } from '@/src/components/ui';
import { RADIUS, SIZE, type ColorToken } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';

export interface BarListItem {
  key: string;
  label: string;
  /** Sets the length of the bar. A value of zero or less has no bar. */
  value: number;
  valueLabel: string;
  /** Overrides the colour of the list. */
  color?: ColorToken;
  onPress?: () => unknown;
}

interface BarListProps {
  items: readonly BarListItem[];
  /** The value of a full bar. Defaults to the largest value. */
  maxValue?: number;
  color?: ColorToken;
}

function BarRow({ item, maxValue, color }: { item: BarListItem; maxValue: number; color: ColorToken }): ReactNode {
  const palette = usePalette();
  const content = (
    <Stack accessible={!item.onPress} gap="xs" paddingY="sm">
      <Inline gap="md">
        <Text variant="medium" numberOfLines={1} grows>
          {item.label}
        </Text>
        <Text variant="strong">{item.valueLabel}</Text>
      </Inline>
      <Stack aria-hidden background="inset" radius="small">
        <Svg width="100%" height={SIZE.progressTrack}>
          {item.value > 0 && (
            <Rect
              width={`${(item.value / maxValue) * 100}%`}
              height={SIZE.progressTrack}
              rx={RADIUS.small}
              fill={palette[color]}
            />
          )}
        </Svg>
      </Stack>
    </Stack>
  );
  return item.onPress ? <Touchable onPress={item.onPress}>{content}</Touchable> : content;
}

/** Labelled horizontal bars. Screen readers get each label and value as text. */
export function BarList({ items, maxValue, color = 'primary' }: BarListProps): ReactNode {
  const fullValue = maxValue ?? Math.max(...items.map(({ value }) => value));
  return (
    <Stack>
      {items.map((item) => (
        <BarRow key={item.key} item={item} maxValue={fullValue} color={item.color ?? color} />
      ))}
    </Stack>
  );
}
