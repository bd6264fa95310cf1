import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';
import { Inline, Stack, Text } from '@/src/components/ui';
import { CHART_SIZE, SERIES_COLORS } from '@/src/constants/charts.config';
import { DARK_PALETTE } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { formatShare } from '@/src/utils/formatNumbers';

const CENTER = CHART_SIZE.donut / 2;
const RING_RADIUS = CENTER - CHART_SIZE.donutThickness / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const MAX_SLICE_COUNT = SERIES_COLORS.light.length;

interface Slice {
  label: string;
  value: number;
}

/** Drops the slices that cannot be drawn, and merges the smallest if there are more slices than colours. */
function limitSlices(slices: readonly Slice[], otherLabel: string): Slice[] {
  const positiveSlices = slices.filter(({ value }) => value > 0);
  if (positiveSlices.length <= MAX_SLICE_COUNT) return positiveSlices;
  const otherValue = sumBy(positiveSlices.slice(MAX_SLICE_COUNT - 1), 'value');
  return [...positiveSlices.slice(0, MAX_SLICE_COUNT - 1), { label: otherLabel, value: otherValue }];
}

/** A ring with its legend, announced as one image. `slices` must be sorted largest first. */
export function DonutChart({ label, slices }: { label: string; slices: readonly Slice[] }): ReactNode {
  const { t } = useTranslation(['insights', 'common']);
  const colors = SERIES_COLORS[usePalette() === DARK_PALETTE ? 'dark' : 'light'];
  const visibleSlices = limitSlices(slices, t('charts.other'));
  const total = sumBy(visibleSlices, 'value');
  if (total === 0) return null;

  const gap = visibleSlices.length > 1 ? CHART_SIZE.sliceGap : 0;
  const arcs = visibleSlices.map((slice, index) => ({
    label: slice.label,
    share: formatShare(slice.value, total),
    color: colors[index],
    startAngle: (sumBy(visibleSlices.slice(0, index), 'value') / total) * 360 - 90,
    length: Math.max((slice.value / total) * CIRCUMFERENCE - gap, gap / 2),
  }));
  const summary = arcs.map((arc) => `${arc.label} ${arc.share}`).join(', ');

  return (
    <Inline
      accessible
      role="img"
      aria-label={t('common:labelledValue', { label, value: summary })}
      gap="gutter"
      justify="center"
      wraps
    >
      <Svg width={CHART_SIZE.donut} height={CHART_SIZE.donut}>
        {arcs.map(({ color, startAngle, length }) => (
          <Circle
            key={color}
            cx={CENTER}
            cy={CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={CHART_SIZE.donutThickness}
            strokeDasharray={[length, CIRCUMFERENCE]}
            transform={`rotate(${startAngle} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <Stack gap="xs" grows style={{ minWidth: CHART_SIZE.minLegendWidth }}>
        {arcs.map((arc) => (
          <Inline key={arc.color} gap="sm">
            <Stack
              radius="pill"
              style={{ width: CHART_SIZE.legendDot, height: CHART_SIZE.legendDot, backgroundColor: arc.color }}
            />
            <Text variant="caption" numberOfLines={1} grows>
              {arc.label}
            </Text>
            <Text variant="captionStrong">{arc.share}</Text>
          </Inline>
        ))}
      </Stack>
    </Inline>
  );
}
