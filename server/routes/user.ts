import type { Api, ServerContext } from '@/server/context';

export function registerUserRoutes(_api: Api, _context: ServerContext): void {}
