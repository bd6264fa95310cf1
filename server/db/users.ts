import { eq } from 'drizzle-orm';
import type { Queryable } from './client';
import { users } from './schema/users';

/** `email` must be normalized by `emailSchema`. */
export async function findUserIdByEmail(database: Queryable, email: string): Promise<string | undefined> {
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.email, email));
  return user?.id;
}
