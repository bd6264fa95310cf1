import { t } from 'i18next';
import omit from 'lodash/omit';
import { getEntryType } from '@/core/accounts/transactions';
import { Refusal } from '@/core/commands/refusal';
import type { CommandCall, CommandInput } from '@/core/commands/registry';
import { templateSchema, type Recurrence, type Template, type TemplateOf } from '@/core/recurrences/records';
import { formatDate } from '@/src/utils/format';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import { buildCreateCall, type TransactionDraft, type TransactionPrefill } from './transactions';

export type RecurrenceEdit = Partial<Pick<Recurrence, 'template' | 'frequency' | 'nextDate'>>;

function toUpdateFields({ template, frequency, nextDate }: Recurrence): Omit<CommandInput<'recurrence.update'>, 'id'> {
  return { template, schedule: { frequency, nextDate } };
}

/** Returns no call if `edit` changes nothing. Refuses a next date that is not after the last posted one. */
export function buildRecurrenceUpdateCalls(recurrence: Recurrence, edit: RecurrenceEdit): CommandCall[] {
  const edited = { ...recurrence, ...edit };
  if (edited.nextDate <= recurrence.lastPostedDate) {
    throw new Refusal(422, t('recurrences:schedule.alreadyAdded', { date: formatDate(recurrence.lastPostedDate) }));
  }
  const changes = pickChangedFields(toUpdateFields(recurrence), toUpdateFields(edited));
  if (Object.keys(changes).length === 0) return [];
  return [{ type: 'recurrence.update', input: { id: recurrence.id, ...changes } }];
}

export function toTransactionPrefill(template: TemplateOf<'transaction' | 'transfer'>): TransactionPrefill {
  const { amount, note } = template;
  if (template.type === 'transaction') {
    const { accountId, categoryId } = template;
    return { entryType: getEntryType(template), accountId, amount, note, categoryId };
  }
  const { fromAccountId, toAccountId, receivedAmount } = template;
  return { entryType: 'transfer', accountId: fromAccountId, toAccountId, amount, receivedAmount, note };
}

export function toPersonalTemplate(recurrence: Recurrence, draft: TransactionDraft): Template {
  const { input } = buildCreateCall(recurrence.id, draft);
  const type = draft.entryType === 'transfer' ? 'transfer' : 'transaction';
  return templateSchema.parse({ ...omit(input, 'id', 'date'), type });
}
