import type { ServerContext } from '@/server/context';
import { findUserIdByEmail } from '@/server/db/users';
import { seedAccounts } from './accounts';
import { seedAttachments } from './attachments';
import { seedBusiness } from './business';
import { seedDebts } from './debts';
import { seedGoals } from './goals';
import { seedGroups } from './groups';
import { seedInvestments } from './investments';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './logins';
import { seedRecurrences } from './recurrences';
import { createSampleUser, type Sample } from './sampleUser';
import { seedTasks } from './tasks';

/** In dependency order. */
const SEEDERS = [
  seedGroups,
  seedAttachments,
  seedAccounts,
  seedInvestments,
  seedRecurrences,
  seedGoals,
  seedDebts,
  seedBusiness,
  seedTasks,
];

/** Does nothing if the database already has a sample user. */
export async function seedSampleData(
  context: ServerContext,
  logins = SAMPLE_LOGINS,
  password = SAMPLE_PASSWORD
): Promise<void> {
  for (const { email } of Object.values(logins)) if (await findUserIdByEmail(context.database, email)) return;
  const sample: Sample = {
    context,
    ana: await createSampleUser(context, logins.ana, password),
    ben: await createSampleUser(context, logins.ben, password),
    cleo: await createSampleUser(context, logins.cleo, password),
  };
  for (const seedFeature of SEEDERS) await seedFeature(sample);
}
