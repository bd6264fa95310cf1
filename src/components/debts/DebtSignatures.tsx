import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getOtherPartyId, isShared } from '@/core/debts/parties';
import type { DebtSignature } from '@/core/debts/records';
import { ListRow, RowGroup, Section } from '@/src/components/ui';
import type { DebtDetails } from '@/src/hooks/useDebtList';
import { useIsPending } from '@/src/hooks/useRecordView';
import { formatTimestamp } from '@/src/utils/format';

function SignedRow({ name, signature }: { name: string; signature: DebtSignature }): ReactNode {
  const { t } = useTranslation('debts');
  return (
    <ListRow
      icon="checkmark"
      tone="positive"
      title={name}
      subtitle={t('signatures.signed', { time: formatTimestamp(signature.signedAt) })}
      isPending={useIsPending('debtSignature', signature.id)}
    />
  );
}

function SignatureRow({ details, partyId }: { details: DebtDetails; partyId: string | null }): ReactNode {
  const { t } = useTranslation('debts');
  const name = details.getPartyName(partyId);
  const signature = details.signatures.find(({ userId }) => userId === partyId);
  if (signature) return <SignedRow name={name} signature={signature} />;
  return <ListRow icon="pencil-outline" tone="neutral" title={name} subtitle={t('signatures.unsigned')} />;
}

export function DebtSignatures({ details }: { details: DebtDetails }): ReactNode {
  const { t } = useTranslation('debts');
  const { debt, userId, signatures } = details;
  if (!isShared(debt) && signatures.length === 0) return null;
  return (
    <Section title={t('signatures.title')}>
      <RowGroup>
        <SignatureRow details={details} partyId={userId} />
        <SignatureRow details={details} partyId={getOtherPartyId(debt, userId)} />
      </RowGroup>
    </Section>
  );
}
