import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toLocalDate } from '@/core/dates';
import type { FileImport } from '@/core/imports/records';
import { suggestGroupName } from '@/core/imports/splitwise/group';
import { splitwiseGroupSchema, type SplitwiseChoices, type SplitwisePreview } from '@/core/imports/splitwise/protocol';
import { compareWithFileTotals } from '@/core/imports/splitwise/verification';
import { convertAmount, toMinorUnits } from '@/core/money';
import { FormNumberField, FormSegmentedField, FormSelectField, FormTextField } from '@/src/components/form';
import { Avatar, Button, Card, ListRow, Notice, RowGroup, ScreenScroll } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import type { CommitStage, ImportDraft } from '@/src/hooks/useImports';
import { useFormSubmission, useSchemaForm } from '@/src/hooks/useSchemaForm';
import { formatDate, formatMoney, joinDetails } from '@/src/utils/format';
import { createSplitwiseFormSchema, getRateKey, type SplitwiseFormValues } from '@/src/validation/imports';
import { checkDecimalText } from '@/src/validation/numbers';
import { describePeriod } from '../describePeriod';
import { ImportProgress } from '../ImportProgress';
import { SkippedLinesRow } from '../SkippedLines';
import { useLeaveConfirmation } from '../useLeaveConfirmation';
import { ClosingBalances, describeContents } from './SplitwiseSummary';

const EXAMPLE_MAJOR_UNITS = '100';

function DuplicateNotice({ duplicate: { createdAt, groupId } }: { duplicate: FileImport }): ReactNode {
  const { t } = useTranslation('imports');
  const { openScreen } = useAppNavigation();
  return (
    <Notice
      tone="warning"
      message={t('splitwise.duplicate', { date: formatDate(toLocalDate(createdAt)) })}
      action={
        groupId ? { label: t('splitwise.open'), onPress: () => openScreen('Group', { teamId: groupId }) } : undefined
      }
    />
  );
}

interface RateFieldProps {
  control: Control<SplitwiseFormValues, unknown, SplitwiseChoices>;
  currency: string;
  groupCurrency: string;
}

function RateField({ control, currency, groupCurrency }: RateFieldProps): ReactNode {
  const { t } = useTranslation('imports');
  const name = `rates.${getRateKey(currency, groupCurrency)}` as const;
  const { value: rate, message } = checkDecimalText(useWatch({ control, name }));
  const amount = toMinorUnits(EXAMPLE_MAJOR_UNITS, currency);
  const hint = message
    ? t('splitwise.rateHint', { currency })
    : t('splitwise.rateExample', {
        amount: formatMoney(amount, currency),
        convertedAmount: formatMoney(convertAmount(amount, currency, groupCurrency, rate), groupCurrency),
      });
  return (
    <FormNumberField
      control={control}
      name={name}
      label={t('splitwise.rate', { currency })}
      hint={hint}
      unit={groupCurrency}
    />
  );
}

/** The currency with the most rows comes first. */
function listCurrencies({ rows }: SplitwisePreview): string[] {
  const rowCounts = countBy(rows, 'currency');
  return sortBy(Object.keys(rowCounts), (currency) => -(rowCounts[currency] ?? 0));
}

interface SplitwiseFormProps {
  draft: ImportDraft<SplitwisePreview>;
  /** An earlier import of the same Splitwise group. */
  duplicate: FileImport | undefined;
  stage: CommitStage | undefined;
  onSubmit: (choices: SplitwiseChoices) => Promise<void>;
}

export function SplitwiseForm({ draft: { file, preview }, duplicate, stage, onSubmit }: SplitwiseFormProps): ReactNode {
  const { t } = useTranslation(['imports', 'groups', 'common']);
  const { people, rows, skipped } = preview;
  const currencies = listCurrencies(preview);
  const form = useSchemaForm(createSplitwiseFormSchema(currencies), {
    name: suggestGroupName(file.fileName),
    kind: 'friends',
    currency: currencies[0],
    ownIndex: null,
    rates: Object.fromEntries(currencies.flatMap((from) => currencies.map((to) => [getRateKey(from, to), '']))),
  });
  const { control } = form;
  const groupCurrency = useWatch({ control, name: 'currency' });
  const { submitForm, errorMessage } = useFormSubmission(form, onSubmit);
  useLeaveConfirmation(useFormState({ control }).isDirty && !stage);
  if (stage) return <ImportProgress stage={stage} />;

  return (
    <ScreenScroll>
      {duplicate && <DuplicateNotice duplicate={duplicate} />}
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={describeContents(preview)}
          subtitle={joinDetails(describePeriod(rows), file.fileName)}
        />
        {skipped.length > 0 && <SkippedLinesRow count={skipped.length} listLines={() => skipped} />}
      </RowGroup>
      {compareWithFileTotals(preview) === 'different' && (
        <Notice tone="warning" message={t('splitwise.totals.different')} />
      )}
      <Card>
        <FormSelectField
          control={control}
          name="ownIndex"
          label={t('splitwise.ownPerson')}
          hint={t('splitwise.ownPersonHint')}
          options={people.map((name, value) => ({ value, label: name, leading: <Avatar name={name} /> }))}
        />
        <FormTextField control={control} name="name" label={t('groups:form.name')} autoCapitalize="words" />
        <FormSegmentedField
          control={control}
          name="kind"
          label={t('groups:form.kind')}
          options={splitwiseGroupSchema.shape.kind.options.map((value) => ({
            value,
            label: t(`groups:kinds.${value}`),
          }))}
        />
        {currencies.length > 1 && (
          <FormSelectField
            control={control}
            name="currency"
            label={t('common:currency')}
            options={currencies.map((value) => ({ value, label: value }))}
          />
        )}
        {currencies
          .filter((currency) => currency !== groupCurrency)
          .map((currency) => (
            <RateField
              key={getRateKey(currency, groupCurrency)}
              control={control}
              currency={currency}
              groupCurrency={groupCurrency}
            />
          ))}
      </Card>
      {errorMessage !== undefined && <Notice tone="negative" message={errorMessage} />}
      <Button label={t('splitwise.submit')} onPress={submitForm} />
      <ClosingBalances preview={preview} />
    </ScreenScroll>
  );
}
