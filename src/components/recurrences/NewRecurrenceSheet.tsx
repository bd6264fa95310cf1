import type { ReactNode } from 'react';
import type { Frequency } from '@/core/recurrences/records';
import { TransactionSheet } from '@/src/components/accounts/TransactionSheet';
import { NewExpenseSheet } from '@/src/components/expenses/NewExpenseSheet';
import type { TeamDetails } from '@/src/hooks/useTeam';

const DEFAULT_FREQUENCY: Frequency = 'monthly';

/** The form for a new expense of `group`, or without one for a new transaction, with Repeat already set. */
export function NewRecurrenceSheet({ group }: { group: TeamDetails | undefined }): ReactNode {
  if (!group) return <TransactionSheet frequency={DEFAULT_FREQUENCY} />;
  return <NewExpenseSheet group={group} prefill={{ frequency: DEFAULT_FREQUENCY }} />;
}
