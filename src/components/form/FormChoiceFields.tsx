import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { CURRENCIES } from '@/core/money';
import {
  FieldFrame,
  pickCurrency,
  pickDate,
  pickOption,
  SegmentedControl,
  SelectField,
  SelectTile,
  SwitchRow,
  type Option,
} from '@/src/components/ui';
import { formatRelativeDate, joinDetails } from '@/src/utils/format';
import { useFormField, type FormFieldProps } from './useFormField';

interface PickerAppearance {
  label: string;
  placeholder?: string;
  hint?: string;
  /** Renders a compact `SelectTile`. */
  isTile?: boolean;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  /** Set if the form shows this field's error elsewhere. */
  hidesError?: boolean;
  grows?: boolean;
}

interface PickerFieldProps<Value> extends PickerAppearance {
  formatValue: (value: Value) => string | undefined;
  pickValue: (current: Value) => Promise<Value | undefined>;
}

function FormPickerField<Values extends FieldValues, Value>({
  control,
  name,
  formatValue,
  pickValue,
  isTile,
  isClearable,
  hidesError,
  ...props
}: FormFieldProps<Values, Value | null> & PickerFieldProps<Value | null>): ReactNode {
  const { value, setValue, error } = useFormField<Values, Value | null>({ control, name });
  const Field = isTile ? SelectTile : SelectField;

  async function openPicker(): Promise<void> {
    const pickedValue = await pickValue(value);
    if (pickedValue !== undefined) setValue(pickedValue);
  }
  return (
    <Field
      valueLabel={formatValue(value)}
      error={hidesError ? undefined : error}
      onPress={openPicker}
      onClear={isClearable ? () => setValue(null) : undefined}
      {...props}
    />
  );
}

/** If there is a `placeholder`, it is shown for null instead of that option's label. */
export function FormSelectField<Values extends FieldValues>({
  options,
  ...props
}: FormFieldProps<Values, string | number | null> &
  PickerAppearance & { options: readonly Option<string | number | null>[] }): ReactNode {
  function formatValue(value: string | number | null): string | undefined {
    if (value === null && props.placeholder !== undefined) return undefined;
    return options.find((option) => option.value === value)?.label;
  }

  return (
    <FormPickerField<Values, string | number>
      formatValue={formatValue}
      pickValue={(value) => pickOption({ title: props.label, options, value })}
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues>({
  minDate,
  ...props
}: FormFieldProps<Values, string | null> & PickerAppearance & { minDate?: string }): ReactNode {
  return (
    <FormPickerField<Values, string>
      formatValue={(date) => (date ? formatRelativeDate(date) : undefined)}
      pickValue={(value) => pickDate({ title: props.label, value, minDate })}
      {...props}
    />
  );
}

export function FormCurrencyField<Values extends FieldValues>(
  props: FormFieldProps<Values, string | null> & PickerAppearance
): ReactNode {
  return (
    <FormPickerField<Values, string>
      formatValue={(currency) => joinDetails(currency, CURRENCIES.find(({ code }) => code === currency)?.name)}
      pickValue={(currency) => pickCurrency(currency ?? '')}
      {...props}
    />
  );
}

interface SegmentedFieldProps {
  label: string;
  isLabelHidden?: boolean;
  /** Set if the form shows this field's error elsewhere. */
  hidesError?: boolean;
  options: readonly { value: string; label: string }[];
}

export function FormSegmentedField<Values extends FieldValues>({
  control,
  name,
  label,
  isLabelHidden,
  hidesError,
  options,
}: FormFieldProps<Values, string> & SegmentedFieldProps): ReactNode {
  const { value, setValue, error } = useFormField<Values, string>({ control, name });
  return (
    <FieldFrame label={isLabelHidden ? undefined : label} error={hidesError ? undefined : error}>
      <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}

export function FormSwitchField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values, boolean> & { label: string; hint?: string }): ReactNode {
  const { value, setValue } = useFormField<Values, boolean>({ control, name });
  return <SwitchRow value={value} onChange={setValue} {...props} />;
}
