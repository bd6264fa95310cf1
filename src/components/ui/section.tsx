import type { PropsWithChildren, ReactNode } from 'react';
import { SIZE } from '@/src/constants/theme';
import { Inline, Stack } from './layout';
import { Text } from './text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A total or a `LinkButton`. */
  trailing?: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <Inline gap="md" justify="space-between" style={{ minHeight: SIZE.touchTarget }}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {trailing}
      </Inline>
      <Stack gap="md">{children}</Stack>
    </Stack>
  );
}
