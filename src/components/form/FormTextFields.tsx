import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { AmountInput, Text, TextField, type TextFieldProps } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useFormField, type FormFieldProps } from './useFormField';

// The decimal keypad has no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values, string> & TextFieldProps): ReactNode {
  const { value, setValue, error, registerInput } = useFormField<Values, string>({ control, name });
  return <TextField ref={registerInput} value={value} onChangeText={setValue} error={error} {...props} />;
}

interface NumberFieldProps extends TextFieldProps {
  /** A currency code or "%". */
  unit?: string;
  allowsNegative?: boolean;
}

/** An ordinary-sized field for an amount, rate, price or quantity. */
export function FormNumberField<Values extends FieldValues>({
  unit,
  allowsNegative,
  ...props
}: FormFieldProps<Values, string> & NumberFieldProps): ReactNode {
  return (
    <FormTextField
      keyboardType={allowsNegative ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      trailing={
        Boolean(unit) && (
          <Text variant="captionStrong" color="muted" style={{ paddingRight: SPACE.md, flexShrink: 0 }}>
            {unit}
          </Text>
        )
      }
      {...props}
    />
  );
}

/** The large amount at the top of a sheet. */
export function FormAmountInput<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values, string> & Omit<ComponentProps<typeof AmountInput>, 'value' | 'onChangeText'>): ReactNode {
  const { value, setValue, error, registerInput } = useFormField<Values, string>({ control, name });
  return <AmountInput ref={registerInput} value={value} onChangeText={setValue} error={error} {...props} />;
}
