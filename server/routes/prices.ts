import type { Api, ServerContext } from '@/server/context';

export function registerPriceRoutes(_api: Api, _context: ServerContext): void {}
