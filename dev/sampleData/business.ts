import { getDefaultCategoryId } from '@/core/categories/defaults';
import { COMMANDS, type CommandInput, type CommandType } from '@/core/commands/registry';
import { DAY_MS, HOUR_MS } from '@/core/dates';
import { getCreatorMemberId } from '@/core/teams/teamCommands';
import { runServerCommand } from '@/server/sync/writeTransaction';
import { getDateFromToday, getSampleId, type Sample } from './sampleUser';

export const STUDIO_ID = getSampleId('team:studio');
export const WEBSITE_PROJECT_ID = getSampleId('project:website');
export const TRADE_FAIR_PROJECT_ID = getSampleId('project:tradeFair');

export const STUDIO_MEMBER_IDS = {
  ana: getCreatorMemberId(STUDIO_ID),
  ben: getSampleId(`member:${STUDIO_ID}:Ben`),
  cleo: getSampleId(`member:${STUDIO_ID}:Cleo`),
};

interface SampleExpense {
  note: string;
  category: string;
  amount: number;
  payer: keyof typeof STUDIO_MEMBER_IDS;
  daysAgo: number;
  decision?: 'approve' | 'reject';
  money?: Partial<CommandInput<'businessExpense.create'>['money']>;
}

const WEBSITE_EXPENSES: readonly SampleExpense[] = [
  { note: 'Photo shoot', category: 'Marketing', amount: 185_000, payer: 'cleo', daysAgo: 34, decision: 'approve' },
  { note: 'Hosting for a year', category: 'Software', amount: 62_400, payer: 'ben', daysAgo: 21, decision: 'approve' },
  {
    note: 'Typeface licence',
    category: 'Software',
    amount: 30_000,
    payer: 'cleo',
    daysAgo: 12,
    decision: 'approve',
    money: { currency: 'EUR', rate: '1.085' },
  },
  { note: 'Team dinner', category: 'Meals', amount: 24_800, payer: 'ben', daysAgo: 6, decision: 'reject' },
  { note: 'Test phones', category: 'Equipment', amount: 54_000, payer: 'ben', daysAgo: 2 },
  { note: 'Stock illustrations', category: 'Marketing', amount: 8_900, payer: 'cleo', daysAgo: 1 },
];
const TRADE_FAIR_EXPENSES: readonly SampleExpense[] = [
  { note: 'Stand rental', category: 'Marketing', amount: 150_000, payer: 'ana', daysAgo: 18 },
  { note: 'Flights', category: 'Travel', amount: 63_800, payer: 'ben', daysAgo: 9 },
];
const EXPENSES_WITHOUT_PROJECT: readonly SampleExpense[] = [
  { note: 'Printer paper and toner', category: 'Office', amount: 7_450, payer: 'ana', daysAgo: 4 },
];

const DECISION_DELAY_MS = 19 * HOUR_MS;

/** Runs a command as if the time were `now`, so that the report has a realistic approval turnaround. */
function runBackdatedCommand<Type extends CommandType>(
  { context }: Sample,
  options: { actorId: string; now: number },
  type: Type,
  input: CommandInput<Type>
): Promise<void> {
  return runServerCommand(context.database, options, (commandContext) => COMMANDS[type].execute(commandContext, input));
}

async function addExpenses(
  sample: Sample,
  projectId: string | null,
  expenses: readonly SampleExpense[]
): Promise<void> {
  for (const { note, category, amount, payer, daysAgo, money, decision } of expenses) {
    const id = getSampleId(`businessExpense:${note}`);
    const createdAt = Date.now() - daysAgo * DAY_MS;
    await runBackdatedCommand(sample, { actorId: sample[payer].id, now: createdAt }, 'businessExpense.create', {
      id,
      teamId: STUDIO_ID,
      projectId,
      money: { amount, currency: 'USD', ...money },
      payerId: STUDIO_MEMBER_IDS[payer],
      categoryId: getDefaultCategoryId({ kind: 'team', id: STUDIO_ID }, category),
      date: getDateFromToday(-daysAgo),
      note,
    });

    const decisionOptions = { actorId: sample.ana.id, now: createdAt + DECISION_DELAY_MS };
    if (decision === 'approve') {
      await runBackdatedCommand(sample, decisionOptions, 'businessExpense.approve', { id, version: 1 });
    } else if (decision === 'reject') {
      const input = { id, version: 1, note: 'Please attach the receipt.' };
      await runBackdatedCommand(sample, decisionOptions, 'businessExpense.reject', input);
    }
  }
}

async function seedStudio({ ana, ben, cleo }: Sample): Promise<void> {
  await ana.runCommand('team.create', {
    id: STUDIO_ID,
    name: 'Northlight Studio',
    kind: 'business',
    currency: 'USD',
    budgetLimit: 1_200_000,
    members: [
      { id: STUDIO_MEMBER_IDS.ben, name: 'Ben' },
      { id: STUDIO_MEMBER_IDS.cleo, name: 'Cleo' },
    ],
  });
  await ben.joinTeam(STUDIO_MEMBER_IDS.ben, ana);
  await cleo.joinTeam(STUDIO_MEMBER_IDS.cleo, ana);
  await ana.runCommand('project.create', {
    id: WEBSITE_PROJECT_ID,
    teamId: STUDIO_ID,
    name: 'Website relaunch',
    budgetLimit: 400_000,
    requireApproval: true,
  });
  await ana.runCommand('project.create', {
    id: TRADE_FAIR_PROJECT_ID,
    teamId: STUDIO_ID,
    name: 'Spring trade fair',
    budgetLimit: 250_000,
  });
}

export async function seedBusiness(sample: Sample): Promise<void> {
  await seedStudio(sample);
  await addExpenses(sample, WEBSITE_PROJECT_ID, WEBSITE_EXPENSES);
  await addExpenses(sample, TRADE_FAIR_PROJECT_ID, TRADE_FAIR_EXPENSES);
  await addExpenses(sample, null, EXPENSES_WITHOUT_PROJECT);
}
