import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirmAction, Text } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useBalances } from '@/src/hooks/useBalances';
import { useCommand } from '@/src/hooks/useCommand';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { showToast } from '@/src/hooks/useToast';
import { formatMoney } from '@/src/utils/format';

/** While `membership.leave` would be refused, the button is disabled and the reason is shown under it. */
export function LeaveButton({ details: { team, actor } }: { details: TeamDetails }): ReactNode {
  const { t } = useTranslation('members');
  const { tryCommand } = useCommand();
  const { openTab } = useAppNavigation();
  const balance = useBalances(team.id).get(actor.id) ?? 0;

  function describeRefusal(): string | undefined {
    if (actor.role === 'owner') return t('cannotLeave.owner');
    if (balance === 0) return undefined;
    const amount = formatMoney(Math.abs(balance), team.currency);
    return t(balance < 0 ? 'cannotLeave.owing' : 'cannotLeave.owed', { amount });
  }

  async function leaveTeam(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('confirmLeave.title', { name: team.name }),
      message: t(team.kind === 'business' ? 'confirmLeave.business' : 'confirmLeave.group'),
      confirmLabel: t('actions.leave'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await tryCommand('membership.leave', { teamId: team.id }))) return;
    showToast({ message: t('left', { name: team.name }) });
    openTab(team.kind === 'business' ? 'More' : 'Groups');
  }

  const refusalMessage = describeRefusal();
  return (
    <>
      <Button
        variant="danger"
        icon="exit-outline"
        label={t('actions.leave')}
        isDisabled={refusalMessage !== undefined}
        onPress={leaveTeam}
      />
      {refusalMessage !== undefined && (
        <Text variant="caption" color="muted" align="center">
          {refusalMessage}
        </Text>
      )}
    </>
  );
}
