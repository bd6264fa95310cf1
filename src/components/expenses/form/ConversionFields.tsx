import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useGroupExpenses } from '@/src/hooks/useGroupLedger';
import { ConversionInputs } from './ConversionInputs';
import type { ExpenseFormPartProps } from './expenseFormTypes';

/** `ConversionInputs` bound to the form of a shared expense. */
export function ConversionFields({ form, group }: ExpenseFormPartProps): ReactNode {
  const expenses = useGroupExpenses(group.team.id);
  return (
    <FormProvider {...form}>
      <ConversionInputs groupCurrency={group.team.currency} pastExpenses={expenses} />
    </FormProvider>
  );
}
