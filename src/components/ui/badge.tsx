import type { ReactNode } from 'react';
import { TONES, type Tone } from '@/src/constants/theme';
import { Icon, type IconName } from './icon';
import { Inline } from './layout';
import { Text } from './text';

/** A status pill. It is not a control. */
export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <Inline style={{ flexShrink: 1 }}>
      <Inline gap="xs" paddingX="sm" paddingY="xxs" background={background} radius="control" style={{ flexShrink: 1 }}>
        {icon && <Icon name={icon} size="smallIcon" color={foreground} />}
        <Text variant="captionStrong" color={foreground}>
          {label}
        </Text>
      </Inline>
    </Inline>
  );
}
