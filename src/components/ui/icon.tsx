import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { SIZE, TONES, type ColorToken, type Tone } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { Stack } from './layout';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: 'smallIcon' | 'mediumIcon' | 'icon' | 'largeIcon';
}

/** Decorative. The control or text beside it carries the label. */
export function Icon({ name, color = 'text', size = 'icon' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={SIZE[size]} color={usePalette()[color]} />;
}

export function IconTile({
  icon,
  tone = 'primary',
  isLarge,
}: {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}): ReactNode {
  const size = isLarge ? SIZE.largeTile : SIZE.tile;
  return (
    <Stack
      align="center"
      justify="center"
      background={TONES[tone].background}
      radius={isLarge ? 'sheet' : 'control'}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} color={TONES[tone].foreground} size={isLarge ? 'largeIcon' : 'icon'} />
    </Stack>
  );
}
