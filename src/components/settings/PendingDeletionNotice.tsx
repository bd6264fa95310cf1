import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toLocalDate } from '@/core/dates';
import { DELETION_GRACE_MS } from '@/core/deletion/requests';
import { Button, Card, Notice } from '@/src/components/ui';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { showErrorToast, showToast } from '@/src/hooks/useToast';
import { useDeletionCancellation } from '@/src/hooks/useUserSettings';
import { formatDate } from '@/src/utils/format';

/** Renders nothing unless the user has requested deletion. */
export function PendingDeletionNotice(): ReactNode {
  const { t } = useTranslation('settings');
  const { deletionRequestedAt } = useCurrentUser();
  const { mutateAsync: sendCancellation, isPending } = useDeletionCancellation();
  if (deletionRequestedAt === null) return null;

  function cancelDeletion(): Promise<void> {
    return sendCancellation().then(() => showToast({ message: t('deletion.cancelled') }), showErrorToast);
  }

  const date = formatDate(toLocalDate(deletionRequestedAt + DELETION_GRACE_MS));
  return (
    <Card>
      <Notice tone="warning" icon="time-outline" message={t('deletion.scheduled', { date })} />
      <Button label={t('deletion.cancel')} onPress={cancelDeletion} isLoading={isPending} />
    </Card>
  );
}
