import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '@/src/components/form';
import { toMemberOptions } from '@/src/components/members/memberOptions';
import { FieldFrame, Inline, Section, Stack } from '@/src/components/ui';
import { toAmountText } from '@/src/utils/format';
import { SEVERAL_PAYERS } from '@/src/validation/expenses';
import type { ExpenseFormPartProps } from './expenseFormTypes';
import { MemberLabel } from './MemberLabel';
import { MemberNumberField } from './MemberNumberField';
import { useMoneyReading } from './useMoneyReading';

export function PayerTile({ form, group }: ExpenseFormPartProps): ReactNode {
  const { t } = useTranslation('expenses');
  const isRefund = useWatch({ control: form.control, name: 'isRefund' });
  const members = group.members.filter(({ id }) => form.getValues('rows').some(({ memberId }) => memberId === id));
  return (
    <FormSelectField
      control={form.control}
      name="payerId"
      isTile
      label={t(isRefund ? 'form.receivedBy' : 'form.paidBy')}
      hidesError
      options={[
        ...toMemberOptions(group, members),
        { value: SEVERAL_PAYERS, label: t('form.severalPeople'), icon: 'people-outline', tone: 'neutral' },
      ]}
    />
  );
}

/** Each payer's amount. Renders nothing while there is a single payer. */
export function PaidAmountsEditor({ form, group }: ExpenseFormPartProps): ReactNode {
  const { t } = useTranslation('expenses');
  const { values, errors } = useMoneyReading({ form, group });
  if (values.payerId !== SEVERAL_PAYERS) return null;
  return (
    <Section title={t('form.whoPaid')}>
      <FieldFrame error={errors.get('payerId')}>
        <Stack gap="xs">
          {values.rows.map(({ memberId }, index) => (
            <FieldFrame key={memberId} error={errors.get(`rows.${index}.paid`)}>
              <Inline gap="md">
                <MemberLabel group={group} memberId={memberId} />
                <MemberNumberField
                  control={form.control}
                  name={`rows.${index}.paid`}
                  label={t('form.paidAmountOf', { name: group.getMemberName(memberId) })}
                  placeholder={toAmountText(0, values.currency)}
                  isAmount
                />
              </Inline>
            </FieldFrame>
          ))}
        </Stack>
      </FieldFrame>
    </Section>
  );
}
