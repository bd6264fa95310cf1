import type { CommandContext } from '@/core/commands/context';
import { appendRecord } from '@/core/commands/write';
import { toScopeFields } from '@/core/records/definition';
import { getRecordScope, type RecordOf, type RecordType } from '@/core/records/registry';
import type { FieldValues } from './records';

/** Adds an entry to the history of `entity`. Refer to people by id in `values`, never by name. */
export function logActivity<Type extends RecordType>(
  context: CommandContext,
  entityType: Type,
  entity: RecordOf<Type>,
  action: string,
  values: { before?: FieldValues; after?: FieldValues } = {}
): void {
  appendRecord(context, 'activity', {
    id: context.createId(),
    ...toScopeFields(getRecordScope(entityType, entity)),
    entityType,
    entityId: entity.id,
    actorId: context.actorId,
    action,
    before: values.before ?? {},
    after: values.after ?? {},
  });
}
