import { z } from 'zod';

const draftFileSchema = z.object({
  /** Becomes the id of the attachment, so queuing a draft twice uploads it once. */
  id: z.string(),
  uri: z.string(),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
});
/** A file chosen in a form that is not saved yet. Its type and size were checked when it was picked. */
export type DraftFile = z.infer<typeof draftFileSchema>;

export const draftFilesSchema = z.array(draftFileSchema);
