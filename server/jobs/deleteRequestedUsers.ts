import type { ServerContext } from '@/server/context';

export async function deleteRequestedUsers(_context: ServerContext, _now: number): Promise<void> {}
