import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DisputeNote } from '@/core/debts/records';
import { listOpenDisputes } from '@/core/debts/status';
import { Badge, Button, PendingSyncLabel, RowGroup, Section, Stack, Text } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import type { DebtDetails } from '@/src/hooks/useDebtList';
import { useIsPending } from '@/src/hooks/useRecordView';
import { formatTimestamp, joinDetails } from '@/src/utils/format';

function DisputeRow({ dispute, authorName }: { dispute: DisputeNote; authorName: string }): ReactNode {
  const { t } = useTranslation('debts');
  const isPending = useIsPending('disputeNote', dispute.id);
  const isOpen = dispute.resolvedAt === null;
  return (
    <Stack gap="xs" paddingY="md">
      <Badge tone={isOpen ? 'negative' : 'positive'} label={t(isOpen ? 'disputes.open' : 'disputes.resolved')} />
      <Text selectable>{dispute.text}</Text>
      <Text variant="caption" color="muted">
        {joinDetails(authorName, formatTimestamp(dispute.createdAt))}
      </Text>
      {isPending && <PendingSyncLabel />}
    </Stack>
  );
}

export function DebtDisputes({ details }: { details: DebtDetails }): ReactNode {
  const { t } = useTranslation('debts');
  const { tryCommand } = useCommand();
  const { debt, userId, disputes, getPartyName } = details;
  if (disputes.length === 0) return null;
  return (
    <Section title={t('disputes.title')}>
      <RowGroup>
        {disputes.map((dispute) => (
          <DisputeRow key={dispute.id} dispute={dispute} authorName={getPartyName(dispute.authorId)} />
        ))}
      </RowGroup>
      {listOpenDisputes(details, userId).length > 0 && (
        <Button
          variant="outline"
          label={t('disputes.resolve')}
          onPress={() => tryCommand('debt.resolve', { id: debt.id })}
        />
      )}
    </Section>
  );
}
