import type { RecordView } from '@/core/records/memoryDatabase';
import { addToTotals, defineTotals, type Totals } from '@/core/records/projections';
import type { RecordReader } from '@/core/records/reader';

/** Net amount per membership id. Positive means the member is owed. A member at zero is absent. */
export type Balances = Totals;

const expenseBalances = defineTotals('expense', 'teamId', (expense, addToTotal) => {
  if (expense.deletedAt !== null) return;
  for (const { memberId, amount } of expense.paidAmounts) addToTotal(memberId, amount);
  for (const { memberId, amount } of expense.shares) addToTotal(memberId, -amount);
});

const settlementBalances = defineTotals('settlement', 'teamId', ({ status, fromId, toId, amount }, addToTotal) => {
  if (status !== 'confirmed') return;
  addToTotal(fromId, amount);
  addToTotal(toId, -amount);
});

function mergeBalances(fromExpenses: Balances, fromSettlements: Balances): Balances {
  const balances = new Map(fromExpenses);
  for (const [memberId, amount] of fromSettlements) addToTotals(balances, memberId, amount);
  return balances;
}

/** Reads the incrementally maintained balances on a device. */
export function getBalances(view: RecordView<'expense' | 'settlement'>, teamId: string): Balances {
  return mergeBalances(view.project(expenseBalances, teamId), view.project(settlementBalances, teamId));
}

/** Computes the balances inside a command. Reads the team's whole history, so it is for rare commands only. */
export async function loadBalances(reader: RecordReader, teamId: string): Promise<Balances> {
  return mergeBalances(
    expenseBalances.createAccumulator(await reader.list('expense', 'teamId', teamId)).createSnapshot(),
    settlementBalances.createAccumulator(await reader.list('settlement', 'teamId', teamId)).createSnapshot()
  );
}
