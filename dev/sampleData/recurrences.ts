import type { Frequency } from '@/core/recurrences/records';
import { getSampleId, type Sample } from './sampleUser';

/** The type of a sample entry, the label of its id, and how often it repeats. */
const REPEATED_ENTRIES: readonly ['expense' | 'transaction', string, Frequency][] = [
  ['expense', 'Rent', 'monthly'],
  ['expense', 'Internet', 'monthly'],
  ['transaction', 'Salary', 'monthly'],
  ['transaction', 'Phone plan', 'monthly'],
  ['transaction', 'Farmers market', 'weekly'],
  // The monthly transfer to the brokerage account.
  ['transaction', getSampleId('account:brokerage'), 'monthly'],
];

export async function seedRecurrences({ ana }: Sample): Promise<void> {
  for (const [entryType, label, frequency] of REPEATED_ENTRIES) {
    await ana.runCommand('recurrence.create', {
      id: getSampleId(`recurrence:${label}`),
      entryType,
      entryId: getSampleId(`${entryType}:${label}:0`),
      frequency,
    });
  }
}
