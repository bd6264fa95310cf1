import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui';
import type { DraftFile } from '@/src/validation/attachments';
import { pickAttachment } from './pickAttachment';

export function AddFileButton({ onAdd }: { onAdd: (file: DraftFile) => unknown }): ReactNode {
  const { t } = useTranslation('attachments');

  async function addFile(): Promise<void> {
    const file = await pickAttachment();
    if (file) onAdd(file);
  }
  return <Button variant="outline" icon="camera-outline" label={t('add')} onPress={addFile} isSmall />;
}
