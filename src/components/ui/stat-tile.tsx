import type { ReactNode } from 'react';
import { TONES, type Tone } from '@/src/constants/theme';
import { Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface StatTileProps {
  label: string;
  /** One line each. Amounts in different currencies are never added. */
  values: readonly string[];
  tone: Tone;
  /** Uses a smaller font, for long values. */
  isCompact?: boolean;
  onPress?: () => unknown;
}

const FRAME_STYLE = { flexGrow: 1, flexShrink: 1, minWidth: '45%' } as const;

/** A tinted figure on a dashboard card. In an `Inline` that wraps, two share a line unless a value is long. */
export function StatTile({ label, values, tone, isCompact, onPress }: StatTileProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const content = (
    <Stack paddingX="md" paddingY="sm" background={background} radius="control" style={{ flexGrow: 1 }}>
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
      {values.map((value) => (
        <Text key={value} variant={isCompact ? 'control' : 'heading'} color={foreground}>
          {value}
        </Text>
      ))}
    </Stack>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={FRAME_STYLE}>
      {content}
    </Touchable>
  ) : (
    <Stack accessible style={FRAME_STYLE}>
      {content}
    </Stack>
  );
}
