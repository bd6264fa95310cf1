import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { Stack } from '@/src/components/ui';
import { CHART_SIZE } from '@/src/constants/charts.config';
import { RADIUS, type ColorToken } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';

export interface Bar {
  /** A value of zero or less is drawn at the minimum height. */
  value: number;
  color: ColorToken;
}

interface BarGroupProps {
  bars: readonly Bar[];
  /** The value of a full-height bar. Defaults to the largest value. */
  maxValue?: number;
  height: number;
  barWidth: number;
  gap: number;
}

/** Vertical bars side by side. Decorative: the control or text around them carries the values. */
export function BarGroup({ bars, maxValue, height, barWidth, gap }: BarGroupProps): ReactNode {
  const palette = usePalette();
  const fullValue = maxValue ?? Math.max(...bars.map(({ value }) => value));
  return (
    <Stack aria-hidden pointerEvents="none">
      <Svg width={bars.length * (barWidth + gap) - gap} height={height}>
        {bars.map(({ value, color }, index) => {
          const barHeight = Math.max(value > 0 ? (value / fullValue) * height : 0, CHART_SIZE.minBarHeight);
          return (
            <Rect
              key={index}
              x={index * (barWidth + gap)}
              y={height - barHeight}
              width={barWidth}
              height={barHeight}
              rx={Math.min(RADIUS.small, barHeight / 2)}
              fill={palette[value > 0 ? color : 'hairline']}
            />
          );
        })}
      </Svg>
    </Stack>
  );
}

/** A small trend with its last value highlighted. */
export function MiniBars({ values }: { values: readonly number[] }): ReactNode {
  const bars = values.map((value, index): Bar => ({
    value,
    color: index === values.length - 1 ? 'primary' : 'primaryTint',
  }));
  return (
    <BarGroup
      bars={bars}
      height={CHART_SIZE.miniBarsHeight}
      barWidth={CHART_SIZE.miniBar}
      gap={CHART_SIZE.miniBarGap}
    />
  );
}
