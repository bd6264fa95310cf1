import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { storeAttachment } from '@/server/attachments/attachmentStore';
import { getSampleId, type Sample, type SampleUser } from './sampleUser';

export async function seedAttachments({ context, ana, ben }: Sample): Promise<void> {
  async function attachToExpense(uploader: SampleUser, expenseLabel: string, fileName: string): Promise<void> {
    await storeAttachment(context.database, uploader.id, {
      id: getSampleId(`attachment:${fileName}`),
      parentType: 'expense',
      parentId: getSampleId(`expense:${expenseLabel}`),
      fileName,
      bytes: await readFile(path.join(__dirname, fileName)),
    });
  }
  await attachToExpense(ana, 'Weekly shop:0', 'receipt.png');
  await attachToExpense(ben, 'Boiler repair:0', 'invoice.pdf');
}
