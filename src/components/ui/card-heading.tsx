import type { ReactNode } from 'react';
import type { Tone } from '@/src/constants/theme';
import { IconTile, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';

interface CardHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

/** The first row of a detail screen's card. Unlike a `ListRow`, it never truncates its text. */
export function CardHeading({ icon, tone, title, subtitle }: CardHeadingProps): ReactNode {
  return (
    <Inline gap="md">
      <IconTile icon={icon} tone={tone} />
      <Stack grows>
        <Text variant="heading" selectable>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Stack>
    </Inline>
  );
}
