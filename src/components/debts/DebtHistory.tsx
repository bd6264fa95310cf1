import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Activity } from '@/core/activity/records';
import { isCreator } from '@/core/debts/parties';
import { HistorySection } from '@/src/components/activity/HistorySection';
import type { DebtDetails } from '@/src/hooks/useDebtList';
import { describeTerms } from './describeTerms';

const ACTIONS = [
  'sent',
  'signed',
  'updated',
  'paymentAdded',
  'paymentRemoved',
  'disputed',
  'resolved',
  'settled',
  'attachmentAdded',
  'attachmentRemoved',
] as const;

export function DebtHistory({ details }: { details: DebtDetails }): ReactNode {
  const { t } = useTranslation(['debts', 'activity', 'common']);
  const { debt, userId, otherPartyName, getPartyName } = details;

  function describeActivity(activity: Activity): string {
    const before = describeTerms(activity.before);
    const after = describeTerms(activity.after);
    if (activity.action === 'conflict') return t('activity:conflict', { kept: after, lost: before });
    const action = ACTIONS.find((knownAction) => knownAction === activity.action) ?? 'other';
    return t(`history.${action}`, { name: getPartyName(activity.actorId), before, after });
  }

  const creatorName = isCreator(debt, userId) ? t('common:you') : otherPartyName;
  return (
    <HistorySection
      entityType="debt"
      entityId={debt.id}
      describeActivity={describeActivity}
      creation={{ text: t('history.created', { name: creatorName }), timestamp: debt.createdAt }}
    />
  );
}
