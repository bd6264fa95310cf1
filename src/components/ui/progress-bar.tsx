import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { SIZE, type ColorToken } from '@/src/constants/theme';
import { Stack } from './layout';

interface ProgressBarProps {
  /** For screen readers. */
  label: string;
  percent: number;
  color?: ColorToken;
  trackColor?: ColorToken;
}

export function ProgressBar({ label, percent, color = 'primary', trackColor = 'inset' }: ProgressBarProps): ReactNode {
  const clampedPercent = clamp(percent, 0, 100);
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedPercent)}
      background={trackColor}
      radius="pill"
      style={{ height: SIZE.progressTrack, overflow: 'hidden' }}
    >
      <Stack grows background={color} radius="pill" style={{ width: `${clampedPercent}%` }} />
    </Stack>
  );
}
