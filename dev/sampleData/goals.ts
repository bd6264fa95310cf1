import { getDateFromToday, getSampleId, type Sample } from './sampleUser';

const CONTRIBUTION_INTERVAL_DAYS = 24;

/** `amounts` are newest first. */
const GOALS = [
  {
    name: 'Summer in Portugal',
    target: 240_000,
    deadlineDays: 150,
    amounts: [20_000, 25_000, 15_000],
    debitsAccount: true,
  },
  { name: 'Emergency fund', target: 600_000, deadlineDays: null, amounts: [50_000, 360_000], debitsAccount: false },
  { name: 'New bike', target: 65_000, deadlineDays: null, amounts: [30_000, 40_000], debitsAccount: false },
];

export async function seedGoals({ ana }: Sample): Promise<void> {
  for (const { name, target, deadlineDays, amounts, debitsAccount } of GOALS) {
    const goalId = getSampleId(`goal:${name}`);
    const deadline = deadlineDays === null ? null : getDateFromToday(deadlineDays);
    await ana.runCommand('goal.create', { id: goalId, name, target, currency: 'USD', deadline });
    for (const [index, amount] of amounts.entries()) {
      await ana.runCommand('contribution.create', {
        id: getSampleId(`contribution:${name}:${index}`),
        goalId,
        amount,
        date: getDateFromToday(-2 - index * CONTRIBUTION_INTERVAL_DAYS),
        accountId: debitsAccount ? getSampleId('account:everyday') : null,
      });
    }
  }
}
