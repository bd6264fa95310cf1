import type { ServerContext } from '@/server/context';

export async function postRecurrences(_context: ServerContext, _now: number): Promise<void> {}
