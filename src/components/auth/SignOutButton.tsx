import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirmAction } from '@/src/components/ui';
import { useSignOut } from '@/src/hooks/useSignOut';

export function SignOutButton({ variant = 'outline' }: { variant?: 'outline' | 'plain' }): ReactNode {
  const { t } = useTranslation('auth');
  const { mutate: signOut, isPending } = useSignOut((count) =>
    confirmAction({
      title: t('signOut.unsentTitle'),
      message: t('signOut.unsentMessage', { count }),
      confirmLabel: t('signOut.label'),
      isDestructive: true,
    })
  );
  return <Button variant={variant} label={t('signOut.label')} onPress={signOut} isLoading={isPending} />;
}
