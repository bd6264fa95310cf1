import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { rejectionNoteSchema } from '@/core/tasks/records';
import { TextEntrySheet } from './TextEntrySheet';

/** Asks for the note of a rejection. If `onReject` throws, the sheet stays open and shows why. */
export function RejectSheet({ onReject }: { onReject: (note: string) => Promise<unknown> }): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  return (
    <TextEntrySheet
      title={t('approval.rejectWithNote')}
      submitLabel={t('approval.reject')}
      label={t('common:note')}
      placeholder={t('approval.notePlaceholder')}
      multiline
      schema={rejectionNoteSchema}
      onSubmit={onReject}
    />
  );
}
