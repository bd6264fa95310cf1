import type { Api, ServerContext } from '@/server/context';

export function registerDebtRoutes(_api: Api, _context: ServerContext): void {}
