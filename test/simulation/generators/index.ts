import { COMMANDS, type CommandCall } from '@/core/commands/registry';
import { accountGenerators } from './accounts';
import { businessGenerators } from './business';
import { debtGenerators } from './debts';
import { expenseGenerators } from './expenses';
import { goalGenerators } from './goals';
import type { InputSource } from './inputSource';
import { investmentGenerators } from './investments';
import { linkGenerators } from './links';
import { recurrenceGenerators } from './recurrences';
import { settlementGenerators } from './settlements';
import { taskGenerators } from './tasks';
import { teamGenerators } from './teams';
import type { Generators } from './types';

export const COMMAND_TYPES = Object.keys(COMMANDS);

const GENERATORS: Generators = {
  ...accountGenerators,
  ...businessGenerators,
  ...debtGenerators,
  ...expenseGenerators,
  ...goalGenerators,
  ...investmentGenerators,
  ...linkGenerators,
  ...recurrenceGenerators,
  ...settlementGenerators,
  ...taskGenerators,
  ...teamGenerators,
};

const WEIGHTS_BY_TYPE = { 'team.create': 1, 'expense.create': 12, 'expense.update': 10, 'settlement.create': 9 };
const WEIGHTS_BY_VERB = { create: 4, update: 3, delete: 1 };
const DEFAULT_WEIGHT = 2;

const getWeight = (type: string) => WEIGHTS_BY_TYPE[type] ?? WEIGHTS_BY_VERB[type.split('.')[1]] ?? DEFAULT_WEIGHT;
const WEIGHTED_TYPES = COMMAND_TYPES.flatMap((type) => Array(getWeight(type)).fill(type));

/** Prefers the types that are not in `acceptedTypes`, so that a short run covers those with rare preconditions. */
export function generateCall(source: InputSource, acceptedTypes: ReadonlySet<string>): CommandCall {
  const uncoveredTypes = COMMAND_TYPES.filter((type) => !acceptedTypes.has(type));
  const type = source.pickItem(
    uncoveredTypes.length > 0 && source.random.nextBoolean(0.3) ? uncoveredTypes : WEIGHTED_TYPES
  );
  if (!GENERATORS[type]) throw new Error(`command type ${type} has no generator in test/simulation/generators`);
  return { type, input: GENERATORS[type](source) };
}
