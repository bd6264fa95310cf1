import type { ReactNode } from 'react';
import { useFormField, type FormFieldProps } from '@/src/components/form';
import { Stack, TextField } from '@/src/components/ui';
import { SIZE, SPACE } from '@/src/constants/theme';
import type { ExpenseFormValues } from '@/src/validation/expenses';

/** The field has a fixed width, so larger text would hide digits. */
const MAX_INPUT_SCALE = 1.2;

interface MemberNumberFieldProps extends FormFieldProps<ExpenseFormValues, string> {
  label: string;
  placeholder: string;
  isAmount: boolean;
}

/** The narrow field at the end of a member's row. The row shows the error, where there is room for it. */
export function MemberNumberField({ control, name, isAmount, ...props }: MemberNumberFieldProps): ReactNode {
  const { value, setValue, registerInput } = useFormField<ExpenseFormValues, string>({ control, name });
  return (
    <Stack style={{ width: isAmount ? SIZE.inlineField + SPACE.xxl : SIZE.swipeAction }}>
      <TextField
        ref={registerInput}
        value={value}
        onChangeText={setValue}
        isLabelHidden
        inputMode="decimal"
        textAlign="right"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_INPUT_SCALE}
        {...props}
      />
    </Stack>
  );
}
