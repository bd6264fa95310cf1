import { t } from 'i18next';
import truncate from 'lodash/truncate';
import type { Activity } from '@/core/activity/records';
import type { ChecklistItem, Task } from '@/core/tasks/records';
import type { BoardDetails } from '@/src/hooks/useBoards';
import { formatDate, formatTimestamp } from '@/src/utils/format';

const FIELDS = ['title', 'description', 'priority', 'labels', 'assigneeIds', 'dueAt', 'remindAt', 'column'] as const;
type Field = (typeof FIELDS)[number];
/** Descriptions are shortened in a change, but not in a conflict note, which is the only copy of the lost text. */
const DESCRIPTION_EXCERPT_LENGTH = 80;

interface Edit<Values> {
  before: Partial<Values>;
  after: Partial<Values>;
}

/** A changed field with its values in words. The value of an empty field is the empty string. */
interface FieldChange {
  field: Field;
  label: string;
  before: string;
  after: string;
}

const quoteText = (text: string): string => t('tasks:history.quoted', { text });

function describeValues(values: Partial<Task>, board: BoardDetails): Partial<Record<Field, string>> {
  const { title, description, column, priority, labels, assigneeIds, dueAt, remindAt } = values;
  const texts: Partial<Record<Field, string>> = { column };
  if (title) texts.title = quoteText(title);
  if (description) texts.description = quoteText(description);
  if (priority) texts.priority = t(`tasks:priorities.${priority}`);
  if (labels?.length) texts.labels = labels.join(', ');
  if (assigneeIds?.length) texts.assigneeIds = assigneeIds.map(board.getMemberName).join(', ');
  if (dueAt) texts.dueAt = formatDate(dueAt);
  if (remindAt) texts.remindAt = formatTimestamp(remindAt);
  return texts;
}

function listFieldChanges(edit: Edit<Task>, board: BoardDetails): FieldChange[] {
  const before = describeValues(edit.before, board);
  const after = describeValues(edit.after, board);
  return FIELDS.filter((field) => field in edit.after).map((field) => ({
    field,
    label: t(`tasks:fields.${field}`).toLowerCase(),
    before: before[field] ?? '',
    after: after[field] ?? '',
  }));
}

function describeFieldChange({ label: field, before, after }: FieldChange): string {
  if (before === '') return t('tasks:history.set', { field, after });
  if (after === '') return t('tasks:history.cleared', { field, before });
  return t('tasks:history.changed', { field, before, after });
}

function describeMove({ before, after }: Edit<Task>): string {
  const columns = { before: before.column ?? '', after: after.column ?? '' };
  const status = after.status === before.status ? undefined : after.status;
  if (status === 'submitted' || status === 'done' || status === 'open') {
    return t(`tasks:history.movedWithStatus.${status}`, columns);
  }
  return t('tasks:history.moved', columns);
}

function shortenDescription(values: Partial<Task>): Partial<Task> {
  if (!values.description) return values;
  return {
    ...values,
    description: truncate(values.description, { length: DESCRIPTION_EXCERPT_LENGTH, omission: '…' }),
  };
}

function describeTaskEdit(edit: Edit<Task>, board: BoardDetails): string {
  return listFieldChanges({ before: shortenDescription(edit.before), after: shortenDescription(edit.after) }, board)
    .map((change) => (change.field === 'column' ? describeMove(edit) : describeFieldChange(change)))
    .join('; ');
}

function describeTaskConflict(edit: Edit<Task>, board: BoardDetails): string {
  const changes = listFieldChanges(edit, board);
  const listValues = (side: 'before' | 'after'): string =>
    changes
      .map((change) =>
        t('tasks:history.fieldValue', { field: change.label, value: change[side] || t('tasks:history.nothing') })
      )
      .join(', ');
  return t('activity:conflict', { kept: listValues('after'), lost: listValues('before') });
}

function describeItemEdit({ before, after }: Edit<ChecklistItem>): string {
  const { text = '' } = after;
  const changes = [];
  if (before.text !== after.text)
    changes.push(t('tasks:history.itemRenamed', { before: before.text ?? '', after: text }));
  if (before.done !== after.done)
    changes.push(t(after.done ? 'tasks:history.itemChecked' : 'tasks:history.itemUnchecked', { text }));
  return changes.join('; ');
}

function describeItemState({ text = '', done }: Partial<ChecklistItem>): string {
  return t(done ? 'tasks:history.checkedValue' : 'tasks:history.uncheckedValue', { text });
}

/** Returns an entry of a task's history as a sentence. */
export function describeTaskActivity(activity: Activity, board: BoardDetails): string {
  const { action, before, after } = activity;
  const name = board.getUserName(activity.actorId);
  const isChecklistItem = 'done' in after;
  switch (action) {
    case 'updated':
      return t('tasks:history.updated', {
        name,
        changes: isChecklistItem ? describeItemEdit(activity) : describeTaskEdit(activity, board),
      });
    case 'conflict':
      if (!isChecklistItem) return describeTaskConflict(activity, board);
      return t('activity:conflict', { kept: describeItemState(after), lost: describeItemState(before) });
    case 'approved':
    case 'commented':
      return t(`tasks:history.${action}`, { name });
    case 'attachmentAdded':
    case 'attachmentRemoved':
      return t(`activity:${action}`, { name });
    case 'rejected':
      return t('tasks:history.rejected', { name, column: String(after.column) });
    case 'checklistItemAdded':
    case 'checklistItemRemoved':
      return t(`tasks:history.${action}`, { name, text: String(after.text ?? before.text) });
    default:
      return t('tasks:history.other', { name });
  }
}
