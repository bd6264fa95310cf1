import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TransactionSheet } from '@/src/components/accounts/TransactionSheet';
import { TransferSheet } from '@/src/components/accounts/TransferSheet';
import { NewExpenseSheet } from '@/src/components/expenses/NewExpenseSheet';
import { NewGroupSheet } from '@/src/components/groups/NewGroupSheet';
import { pickTeam } from '@/src/components/groups/TeamSwitcher';
import { Card, IconTile, Inline, showOverlay, Text, useOverlay, type IconName } from '@/src/components/ui';
import { promptForValue } from '@/src/components/ui/overlay';
import type { Tone } from '@/src/constants/theme';
import { useTeam, useTeams } from '@/src/hooks/useTeam';

interface QuickActionProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress: () => unknown;
}

function QuickAction({ icon, tone, label, onPress }: QuickActionProps): ReactNode {
  return (
    <Card grows align="center" gap="sm" paddingX="xs" paddingY="md" onPress={onPress}>
      <IconTile icon={icon} tone={tone} />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Card>
  );
}

function FirstExpenseSheet({ teamId }: { teamId: string }): ReactNode {
  const { close } = useOverlay();
  const group = useTeam(teamId);
  // With nobody to split with, the group's screen offers to add a person instead.
  const canSplit = group !== undefined && group.currentMembers.length > 1;
  useEffect(() => {
    if (!canSplit) close();
  }, [canSplit, close]);
  return canSplit && <NewExpenseSheet group={group} />;
}

async function splitFirstBill(): Promise<void> {
  const teamId = await promptForValue<string>((onCreate) => <NewGroupSheet onCreate={onCreate} />);
  if (teamId) await showOverlay(<FirstExpenseSheet teamId={teamId} />);
}

export function QuickActions(): ReactNode {
  const { t } = useTranslation('home');
  const groups = useTeams('group').filter(({ canEdit }) => canEdit);

  async function splitBill(): Promise<void> {
    if (groups.length === 0) return splitFirstBill();
    const group = await pickTeam(t('actions.chooseGroup'), groups);
    if (group) await showOverlay(<NewExpenseSheet group={group} />);
  }

  return (
    <Inline gap="sm" align="stretch">
      <QuickAction icon="git-branch-outline" tone="primary" label={t('actions.split')} onPress={splitBill} />
      <QuickAction
        icon="remove-circle-outline"
        tone="negative"
        label={t('actions.expense')}
        onPress={() => showOverlay(<TransactionSheet />)}
      />
      <QuickAction
        icon="swap-horizontal-outline"
        tone="positive"
        label={t('actions.transfer')}
        onPress={() => showOverlay(<TransferSheet />)}
      />
    </Inline>
  );
}
