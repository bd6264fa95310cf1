import type { ReactNode } from 'react';
import { SIZE, TONES, type Tone } from '@/src/constants/theme';
import { Stack } from './layout';
import { Text } from './text';

const AVATAR_TONES: readonly Tone[] = ['negative', 'primary', 'positive', 'warning'];

export function Avatar({ name, isSmall }: { name: string; isSmall?: boolean }): ReactNode {
  // Array.from splits by code point, so an emoji is not cut in half.
  const initial = (Array.from(name)[0] ?? '?').toUpperCase();
  const { foreground, background } = TONES[AVATAR_TONES[initial.charCodeAt(0) % AVATAR_TONES.length] ?? 'primary'];
  const size = isSmall ? SIZE.smallAvatar : SIZE.tile;
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      background={background}
      radius="pill"
      style={{ width: size, height: size }}
    >
      <Text variant="strong" color={foreground} allowFontScaling={false}>
        {initial}
      </Text>
    </Stack>
  );
}
