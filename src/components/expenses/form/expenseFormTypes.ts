import type { UseFormReturn } from 'react-hook-form';
import type { TeamDetails } from '@/src/hooks/useTeam';
import type { ExpenseDraft, ExpenseFormValues } from '@/src/validation/expenses';

export interface ExpenseFormPartProps {
  form: UseFormReturn<ExpenseFormValues, unknown, ExpenseDraft>;
  group: TeamDetails;
}
