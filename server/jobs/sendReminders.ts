import type { ServerContext } from '@/server/context';

export async function sendReminders(_context: ServerContext, _now: number): Promise<void> {}
