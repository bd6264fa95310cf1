import type { Api, ServerContext } from '@/server/context';

export function registerImportRoutes(_api: Api, _context: ServerContext): void {}
