import type { ReactNode } from 'react';
import { Divider, Inline, Stack, Text, Touchable } from '@/src/components/ui';
import { CHART_SIZE } from '@/src/constants/charts.config';
import { SPACE } from '@/src/constants/theme';
import { BarGroup, type Bar } from './BarGroup';

export interface ChartColumn {
  key: string;
  label: string;
  /** Says the column's values in words. */
  accessibilityLabel: string;
  /** One bar, or a pair. */
  bars: readonly Bar[];
}

interface ColumnChartProps {
  /** For screen readers. */
  label: string;
  columns: readonly ChartColumn[];
  selectedKey: string;
  onSelect: (key: string) => void;
  /** Labels the top of the scale. */
  formatValue: (value: number) => string;
}

/** Columns on one scale. Each is a radio button. */
export function ColumnChart({ label, columns, selectedKey, onSelect, formatValue }: ColumnChartProps): ReactNode {
  const maxValue = Math.max(...columns.flatMap(({ bars }) => bars.map(({ value }) => value)));
  return (
    <Stack>
      <Inline aria-hidden gap="sm">
        <Text variant="caption" color="muted">
          {formatValue(Math.max(maxValue, 0))}
        </Text>
        <Stack grows>
          <Divider />
        </Stack>
      </Inline>
      {/* The negative margin makes room for six 44-point targets in a card on a 320-point screen. */}
      <Inline role="radiogroup" aria-label={label} style={{ marginHorizontal: -SPACE.sm }}>
        {columns.map((column) => {
          const isSelected = column.key === selectedKey;
          return (
            <Touchable
              key={column.key}
              role="radio"
              aria-checked={isSelected}
              aria-label={column.accessibilityLabel}
              onPress={() => onSelect(column.key)}
              style={{ flex: 1 }}
            >
              <Stack
                align="center"
                gap="xs"
                paddingY="sm"
                radius="control"
                background={isSelected ? 'primaryTint' : undefined}
              >
                <BarGroup
                  bars={column.bars}
                  maxValue={maxValue}
                  height={CHART_SIZE.barsHeight}
                  barWidth={column.bars.length > 1 ? CHART_SIZE.pairedBar : CHART_SIZE.bar}
                  gap={SPACE.xxs}
                />
                <Text
                  variant={isSelected ? 'captionStrong' : 'caption'}
                  color={isSelected ? 'primary' : 'muted'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {column.label}
                </Text>
              </Stack>
            </Touchable>
          );
        })}
      </Inline>
    </Stack>
  );
}
