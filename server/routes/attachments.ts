import type { Api, ServerContext } from '@/server/context';

export function registerAttachmentRoutes(_api: Api, _context: ServerContext): void {}
