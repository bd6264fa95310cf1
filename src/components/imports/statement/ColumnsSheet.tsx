import { t as translate } from 'i18next';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StatementMapping, StatementPreview } from '@/core/imports/statement/protocol';
import { FormSegmentedField, FormSelectField, FormSheet } from '@/src/components/form';
import { Chip, ChipRow, FieldFrame } from '@/src/components/ui';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { amountLayoutSchema, columnsFormSchema } from '@/src/validation/imports';

export function getColumnName({ columns }: StatementPreview, index: number): string {
  return columns[index]?.heading || translate('imports:columns.unnamed', { number: index + 1 });
}

interface ColumnsSheetProps {
  preview: StatementPreview;
  onApply: (mapping: StatementMapping) => Promise<void>;
}

export function ColumnsSheet({ preview, onApply }: ColumnsSheetProps): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const { mapping, columns, dateOrders, isDecimalSeparatorAmbiguous } = preview;
  const form = useSchemaForm(columnsFormSchema, {
    ...mapping,
    amountLayout: mapping.amountColumn === null ? 'split' : 'single',
  });
  const { control } = form;
  const amountLayout = useWatch({ control, name: 'amountLayout' });
  const description = useController({ control, name: 'descriptionColumns' });
  const options = columns.map(({ example }, value) => ({
    value,
    label: getColumnName(preview, value),
    description: example,
  }));
  const optionalColumn = { control, options, isClearable: true, placeholder: t('common:none') };

  return (
    <FormSheet
      title={t('columns.title')}
      submitLabel={t('columns.apply')}
      form={form}
      onSubmit={onApply}
      isTall
      isOnline
    >
      <FormSelectField control={control} name="dateColumn" label={t('columns.date')} options={options} />
      {dateOrders.length > 1 && (
        <FormSelectField
          control={control}
          name="dateOrder"
          label={t('columns.dateOrder')}
          options={dateOrders.map((value) => ({ value, label: t(`columns.dateOrders.${value}`) }))}
        />
      )}
      <FieldFrame label={t('columns.description')} error={description.fieldState.error?.message}>
        <ChipRow wraps>
          {options.map(({ value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              isSelected={description.field.value.includes(value)}
              onPress={() => description.field.onChange(xor(description.field.value, [value]))}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <FormSegmentedField
        control={control}
        name="amountLayout"
        label={t('columns.amountLayout')}
        options={amountLayoutSchema.options.map((value) => ({ value, label: t(`columns.amountLayouts.${value}`) }))}
      />
      {amountLayout === 'single' && (
        <>
          <FormSelectField control={control} name="amountColumn" label={t('columns.amount')} options={options} />
          <FormSelectField
            {...optionalColumn}
            name="directionColumn"
            label={t('columns.direction')}
            hint={t('columns.directionHint')}
          />
          <FormSelectField {...optionalColumn} name="feeColumn" label={t('columns.fee')} />
        </>
      )}
      {amountLayout === 'split' && (
        <>
          <FormSelectField {...optionalColumn} name="debitColumn" label={t('columns.debit')} />
          <FormSelectField {...optionalColumn} name="creditColumn" label={t('columns.credit')} />
        </>
      )}
      {isDecimalSeparatorAmbiguous && (
        <FormSelectField
          control={control}
          name="decimalSeparator"
          label={t('columns.decimalSeparator')}
          options={[
            { value: '.', label: t('columns.point') },
            { value: ',', label: t('columns.comma') },
          ]}
        />
      )}
    </FormSheet>
  );
}
