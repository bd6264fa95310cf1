import { Spinner } from '@gluestack-ui/themed';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '@/src/hooks/usePalette';
import { Button } from './button';
import { IconTile, type IconName } from './icon';
import { Stack } from './layout';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap="lg" paddingX="lg" paddingY="xl">
      <IconTile icon={icon} isLarge />
      <Stack gap="xs" style={{ alignSelf: 'stretch' }}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Stack align="center" padding="xxl">
      <Spinner aria-label={t('loading')} size="large" color={palette.primary} />
    </Stack>
  );
}
