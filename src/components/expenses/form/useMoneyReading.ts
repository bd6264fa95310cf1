import { useWatch } from 'react-hook-form';
import { readMoneyFields, type ExpenseFormValues, type MoneyReading } from '@/src/validation/expenses';
import type { ExpenseFormPartProps } from './expenseFormTypes';

/** The form's current values and what they amount to, updated on every keystroke. */
export function useMoneyReading({ form, group }: ExpenseFormPartProps): MoneyReading & { values: ExpenseFormValues } {
  const values = useWatch({
    control: form.control,
    compute: (formValues: ExpenseFormValues) => structuredClone(formValues),
  });
  return { values, ...readMoneyFields(values, group.team.currency) };
}
