import { getDefaultCategoryId } from '@/core/categories/defaults';
import type { CommandInput } from '@/core/commands/registry';
import { getCreatorMemberId } from '@/core/teams/teamCommands';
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
  money?: Partial<CommandInput<'businessExpense.create'>['money']>;
}

const WEBSITE_EXPENSES: readonly SampleExpense[] = [
  { note: 'Photo shoot', category: 'Marketing', amount: 185_000, payer: 'cleo', daysAgo: 34 },
  { note: 'Hosting for a year', category: 'Software', amount: 62_400, payer: 'ben', daysAgo: 21 },
  {
    note: 'Typeface licence',
    category: 'Software',
    amount: 30_000,
    payer: 'cleo',
    daysAgo: 12,
    money: { currency: 'EUR', rate: '1.085' },
  },
  { note: 'Team dinner', category: 'Meals', amount: 24_800, payer: 'ben', daysAgo: 6 },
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

const getExpenseId = (note: string): string => getSampleId(`businessExpense:${note}`);

async function addExpenses(
  sample: Sample,
  projectId: string | null,
  expenses: readonly SampleExpense[]
): Promise<void> {
  for (const { note, category, amount, payer, daysAgo, money } of expenses) {
    await sample[payer].runCommand('businessExpense.create', {
      id: getExpenseId(note),
      teamId: STUDIO_ID,
      projectId,
      money: { amount, currency: 'USD', ...money },
      payerId: STUDIO_MEMBER_IDS[payer],
      categoryId: getDefaultCategoryId({ kind: 'team', id: STUDIO_ID }, category),
      date: getDateFromToday(-daysAgo),
      note,
    });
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

  for (const note of ['Photo shoot', 'Hosting for a year', 'Typeface licence']) {
    await sample.ana.runCommand('businessExpense.approve', { id: getExpenseId(note), version: 1 });
  }
  await sample.ana.runCommand('businessExpense.reject', {
    id: getExpenseId('Team dinner'),
    version: 1,
    note: 'Please attach the receipt.',
  });
}
