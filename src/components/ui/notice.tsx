import type { ReactNode } from 'react';
import { TONES, type Tone } from '@/src/constants/theme';
import { Icon, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  /** Square corners, for a strip across the whole window. */
  isBanner?: boolean;
}

export function Notice({
  message,
  tone = 'primary',
  icon = tone === 'negative' ? 'alert-circle-outline' : 'information-circle-outline',
  action,
  isBanner,
}: NoticeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <Inline
      role={tone === 'negative' ? 'alert' : 'status'}
      aria-live="polite"
      gap="sm"
      paddingX={isBanner ? 'gutter' : 'md'}
      background={background}
      radius={isBanner ? undefined : 'control'}
    >
      <Icon name={icon} size="mediumIcon" color={foreground} />
      <Stack grows paddingY={isBanner ? 'sm' : 'md'}>
        <Text variant={isBanner ? 'captionStrong' : 'chip'} color={foreground}>
          {message}
        </Text>
      </Stack>
      {action && (
        <Touchable onPress={action.onPress}>
          <Text variant="control" color={foreground} align="center" style={{ textDecorationLine: 'underline' }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}
