import sumBy from 'lodash/sumBy';
import type { Balances } from '@/core/balances/balances';
import { getImportedMemberId } from './group';
import type { SplitwiseChoices, SplitwisePreview } from './protocol';
import { convertClosingBalances } from './rounding';

/** `absent` means that the file has no totals to compare with. */
type Outcome = 'equal' | 'different' | 'absent';

interface Verification {
  /** Both amounts are in the group's currency. */
  people: { name: string; balance: number; fileTotal: number }[];
  outcome: Outcome;
}

/** Compares the sums of the rows that were read with the file's "Total balance" rows. */
export function compareWithFileTotals({ people, balances, fileTotals }: SplitwisePreview): Outcome {
  if (Object.keys(fileTotals).length === 0) return 'absent';
  const isEqualIn = (currency: string): boolean =>
    people.every((name) => (balances[currency]?.[name] ?? 0) === (fileTotals[currency]?.[name] ?? 0));
  return Object.keys({ ...balances, ...fileTotals }).every(isEqualIn) ? 'equal' : 'different';
}

/** Compares `groupBalances`, which the saved records give, with the file's totals at the chosen rates. */
export function verifyImportedBalances(
  preview: SplitwisePreview,
  choices: SplitwiseChoices,
  teamId: string,
  groupBalances: Balances
): Verification {
  const totals = { ...choices, people: preview.people, balances: { ...preview.balances, ...preview.fileTotals } };
  const convertedTotals = Object.keys(preview.balances).map((currency) => convertClosingBalances(totals, currency));
  const people = preview.people.map((name, index) => ({
    name,
    balance: groupBalances.get(getImportedMemberId(teamId, index, choices.ownIndex)) ?? 0,
    fileTotal: sumBy(convertedTotals, (amounts) => amounts[index] ?? 0),
  }));
  const isSavedExactly = people.every(({ balance, fileTotal }) => balance === fileTotal);
  return { people, outcome: isSavedExactly ? compareWithFileTotals(preview) : 'different' };
}
