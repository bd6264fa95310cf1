import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitModeSchema, type SplitMode } from '@/core/expenses/records';
import { allocateShares, getMemberAmount } from '@/core/expenses/split';
import { FormSegmentedField } from '@/src/components/form';
import { CheckboxRow, FieldFrame, Inline, Section, Stack, Text } from '@/src/components/ui';
import { SIZE } from '@/src/constants/theme';
import { formatMoney, toAmountText } from '@/src/utils/format';
import type { ExpenseFormPartProps } from './expenseFormTypes';
import { MemberLabel } from './MemberLabel';
import { MemberNumberField } from './MemberNumberField';
import { useMoneyReading } from './useMoneyReading';

interface SplitRowProps extends ExpenseFormPartProps {
  index: number;
  memberId: string;
  isIncluded: boolean;
  splitMode: SplitMode;
  shareText: string | undefined;
  error: string | undefined;
}

function SplitRow({ form, group, index, memberId, isIncluded, splitMode, shareText, error }: SplitRowProps): ReactNode {
  const { t } = useTranslation('expenses');
  const name = group.getMemberName(memberId);
  const placeholders = { exact: toAmountText(0, form.getValues('currency')), percent: '%', weights: '0' };
  return (
    <FieldFrame error={error}>
      <Inline gap="sm">
        <CheckboxRow
          grows
          label={name}
          value={isIncluded}
          onChange={(value) => form.setValue(`rows.${index}.isIncluded`, value)}
        >
          <MemberLabel group={group} memberId={memberId} isCompact={splitMode !== 'equal'} />
        </CheckboxRow>
        {isIncluded && splitMode !== 'equal' && (
          <MemberNumberField
            key={splitMode}
            control={form.control}
            name={`rows.${index}.${splitMode}`}
            label={t(`form.splitValues.${splitMode}`, { name })}
            placeholder={placeholders[splitMode]}
            isAmount={splitMode === 'exact'}
          />
        )}
        {isIncluded && splitMode !== 'exact' && shareText !== undefined && (
          <Text variant="strong" align="right" style={{ minWidth: SIZE.swipeAction }}>
            {shareText}
          </Text>
        )}
      </Inline>
    </FieldFrame>
  );
}

/** The split mode and each member's part. `isTemplate` edits proportions without an amount. */
export function SplitEditor({ form, group, isTemplate }: ExpenseFormPartProps & { isTemplate?: boolean }): ReactNode {
  const { t } = useTranslation('expenses');
  const { values, money, errors } = useMoneyReading({ form, group });
  const { amount, currency, splitMode } = money;
  const splitError = errors.get('splitMode');
  const shares = amount > 0 && !splitError ? allocateShares(amount, money) : null;
  const modes = splitModeSchema.options.filter((mode) => !isTemplate || mode !== 'exact');
  const formatShare = (memberId: string): string =>
    shares ? formatMoney(getMemberAmount(shares, memberId), currency) : '–';

  return (
    <Section
      title={t('form.split')}
      trailing={
        <Text
          aria-live="polite"
          variant="captionStrong"
          color={splitError ? 'negative' : 'positive'}
          align="right"
          grows
        >
          {splitError ?? (shares && !isTemplate && t('form.addsUp', { amount: formatMoney(amount, currency) }))}
        </Text>
      }
    >
      <FormSegmentedField
        control={form.control}
        name="splitMode"
        label={t('form.split')}
        isLabelHidden
        hidesError
        options={modes.map((value) => ({ value, label: t(`form.splitModes.${value}`) }))}
      />
      <Stack gap="xs">
        {values.rows.map(({ memberId, isIncluded }, index) => (
          <SplitRow
            key={memberId}
            form={form}
            group={group}
            index={index}
            memberId={memberId}
            isIncluded={isIncluded}
            splitMode={splitMode}
            shareText={isTemplate ? undefined : formatShare(memberId)}
            error={errors.get(`rows.${index}.${splitMode}`)}
          />
        ))}
      </Stack>
    </Section>
  );
}
