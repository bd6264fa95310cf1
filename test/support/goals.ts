import { randomUUID } from 'node:crypto';

/** Returns the new goal's id. */
export async function createGoal(user, fields = {}) {
  const input = { id: randomUUID(), name: 'Summer trip', target: 100_000, currency: 'USD', ...fields };
  await user.runCommand('goal.create', input);
  return input.id;
}

export function buildContribution(goalId, fields = {}) {
  return { id: randomUUID(), goalId, amount: 25_000, date: '2026-08-01', ...fields };
}

/** Returns the new contribution's id. */
export async function addContribution(user, goalId, fields = {}) {
  const input = buildContribution(goalId, fields);
  await user.runCommand('contribution.create', input);
  return input.id;
}
