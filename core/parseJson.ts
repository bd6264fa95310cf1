import type { z } from 'zod';

/** Returns undefined if `text` is null, is not JSON, or does not match `schema`. */
export function parseJson<Output>(schema: z.ZodType<Output>, text: string | null): Output | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
