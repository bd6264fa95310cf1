import { t } from 'i18next';
import type { Activity } from '@/core/activity/records';

/** The name of a field and its two values, in words. An undefined value is empty or was not part of the edit. */
interface FieldDescription {
  field: string;
  before: string | undefined;
  after: string | undefined;
}

/** Returns the sentence for an edit by `name`, or a conflict, in the history of a shared or business expense. */
export function describeExpenseEdit({ action }: Activity, name: string, fields: readonly FieldDescription[]): string {
  const emptyText = t('expenses:history.nothing');
  const changes = fields
    .filter(({ before, after }) => before !== after)
    .map(({ field, before = emptyText, after = emptyText }) => ({ field, before, after }));
  if (changes.length === 0) return t('expenses:history.other', { name });
  if (action === 'conflict') {
    return t('activity:conflict', {
      kept: changes.map(({ field, after }) => `${field} ${after}`).join(', '),
      lost: changes.map(({ field, before }) => `${field} ${before}`).join(', '),
    });
  }
  const phrases = changes.map((change) => t('expenses:history.change', change));
  return t('expenses:history.updated', { name, changes: phrases.join('; ') });
}
