import { getDefaultCategoryId } from '@/core/categories/defaults';
import type { CommandInput } from '@/core/commands/registry';
import { getCreatorMemberId } from '@/core/teams/teamCommands';
import { getDateFromToday, getSampleId, type Sample, type SampleUser } from './sampleUser';

export const HOUSEHOLD_ID = getSampleId('team:household');
const TRIP_ID = getSampleId('team:trip');

/** Note, category, amount, payer, and days before today. Repeated for six months with small variations. */
const MONTHLY_BILLS = [
  ['Rent', 'Rent', 180_000, 'Ana', 7],
  ['Internet', 'Bills', 4_800, 'Dev', 20],
  ['Market', 'Groceries', 23_640, 'Cleo', 16],
  ['Dinner out', 'Dining', 21_200, 'Cleo', 12],
  ['Boiler repair', 'Maintenance', 18_990, 'Ben', 5],
  ['Electricity', 'Bills', 12_000, 'Dev', 2],
  ['Weekly shop', 'Groceries', 8_640, 'Ana', 0],
] as const;

const getMemberId = (teamId: string, name: string): string =>
  name === 'Ana' ? getCreatorMemberId(teamId) : getSampleId(`member:${teamId}:${name}`);

interface SampleExpense {
  /** The expense gets the id `getSampleId('expense:<label>')`. */
  label: string;
  note: string;
  category: string;
  amount: number;
  payer: string;
  daysAgo: number;
  money?: Partial<CommandInput<'expense.create'>['money']>;
}

async function addExpense(
  user: SampleUser,
  teamId: string,
  names: string[],
  { label, note, category, amount, payer, daysAgo, money }: SampleExpense
): Promise<void> {
  await user.runCommand('expense.create', {
    id: getSampleId(`expense:${label}`),
    teamId,
    note,
    date: getDateFromToday(-daysAgo),
    categoryId: getDefaultCategoryId({ kind: 'team', id: teamId }, category),
    money: {
      amount,
      currency: teamId === TRIP_ID ? 'EUR' : 'USD',
      payers: [{ memberId: getMemberId(teamId, payer), amount }],
      splitMode: 'equal',
      participants: names.map((name) => ({ memberId: getMemberId(teamId, name) })),
      ...money,
    },
  });
}

function payAna(recorder: SampleUser, payer: string, amount: number, daysAgo: number): Promise<void> {
  return recorder.runCommand('settlement.create', {
    id: getSampleId(`payment:${payer}:${daysAgo}`),
    teamId: HOUSEHOLD_ID,
    fromId: getMemberId(HOUSEHOLD_ID, payer),
    toId: getMemberId(HOUSEHOLD_ID, 'Ana'),
    amount,
    date: getDateFromToday(-daysAgo),
  });
}

async function seedHouseholdPayments({ ana, cleo }: Sample): Promise<void> {
  for (let monthsAgo = 5; monthsAgo >= 0; monthsAgo--) {
    await payAna(ana, 'Ben', 47_500, 4 + monthsAgo * 30);
    await payAna(ana, 'Cleo', 20_000, 9 + monthsAgo * 30);
    await payAna(ana, 'Dev', 50_000, 14 + monthsAgo * 30);
  }
  await payAna(cleo, 'Cleo', 9_675, 1);
}

async function seedHousehold({ ana, ben, cleo }: Sample): Promise<void> {
  const names = ['Ana', 'Ben', 'Cleo', 'Dev'];
  const members = names.slice(1).map((name) => ({ id: getMemberId(HOUSEHOLD_ID, name), name }));
  await ana.runCommand('team.create', {
    id: HOUSEHOLD_ID,
    name: 'Maple Street',
    kind: 'household',
    currency: 'USD',
    members,
  });
  await ben.joinTeam(getMemberId(HOUSEHOLD_ID, 'Ben'), ana);
  await cleo.joinTeam(getMemberId(HOUSEHOLD_ID, 'Cleo'), ana);

  const recorders = { Ana: ana, Ben: ben, Cleo: cleo, Dev: ana };
  for (let monthsAgo = 5; monthsAgo >= 0; monthsAgo--) {
    for (const [note, category, baseAmount, payer, daysAgo] of MONTHLY_BILLS) {
      const amount = category === 'Rent' ? baseAmount : baseAmount + ((monthsAgo * 7) % 5) * 1_130;
      await addExpense(recorders[payer], HOUSEHOLD_ID, names, {
        label: `${note}:${monthsAgo}`,
        note,
        category,
        amount,
        payer,
        daysAgo: daysAgo + monthsAgo * 30,
      });
    }
  }
}

async function seedTrip({ ana, ben }: Sample): Promise<void> {
  const names = ['Ana', 'Ben', 'Farah'];
  const members = names.slice(1).map((name) => ({ id: getMemberId(TRIP_ID, name), name }));
  await ana.runCommand('team.create', { id: TRIP_ID, name: 'Alps weekend', kind: 'friends', currency: 'EUR', members });
  await ben.joinTeam(getMemberId(TRIP_ID, 'Ben'), ana);
  await addExpense(ben, TRIP_ID, names, {
    label: 'chalet',
    note: 'Chalet',
    category: 'Travel',
    amount: 42_000,
    payer: 'Ben',
    daysAgo: 26,
  });
  await addExpense(ana, TRIP_ID, names, {
    label: 'fondue',
    note: 'Fondue',
    category: 'Dining',
    amount: 13_850,
    payer: 'Farah',
    daysAgo: 25,
    money: { currency: 'CHF', rate: '1.065' },
  });
  await addExpense(ana, TRIP_ID, names, {
    label: 'train',
    note: 'Train tickets',
    category: 'Transport',
    amount: 25_680,
    payer: 'Ana',
    daysAgo: 24,
  });
}

export async function seedGroups(sample: Sample): Promise<void> {
  await seedHousehold(sample);
  await seedHouseholdPayments(sample);
  await seedTrip(sample);
}
