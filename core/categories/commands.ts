import { z } from 'zod';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { insertRecord, requireRecord } from '@/core/commands/write';
import { getScopeFromFields, toScopeFields, type Scope } from '@/core/records/definition';
import { idSchema, nameSchema } from '@/core/records/fields';
import { requireTeamAccess } from '@/core/teams/access';
import { categoryIconSchema, categoryKindSchema, type Category } from './records';

/** Refuses a `categoryId` that belongs to another team or user. Null and undefined mean no category. */
export async function assertCategoryInScope(
  context: CommandContext,
  categoryId: string | null | undefined,
  scope: Scope
): Promise<void> {
  if (!categoryId) return;
  const categoryScope = getScopeFromFields(await requireRecord(context, 'category', categoryId));
  assertAllowed(categoryScope.kind === scope.kind && categoryScope.id === scope.id);
}

async function listEditableCategories(context: CommandContext, scope: Scope): Promise<readonly Category[]> {
  if (scope.kind === 'team') {
    await requireTeamAccess(context, scope.id, 'member');
    return context.records.list('category', 'teamId', scope.id);
  }
  assertAllowed(scope.id === context.actorId);
  return context.records.list('category', 'userId', scope.id);
}

export const categoryCommands = {
  'category.create': defineCommand({
    input: z.strictObject({
      id: idSchema,
      /** Null creates a personal category. */
      teamId: idSchema.nullable().default(null),
      name: nameSchema,
      kind: categoryKindSchema.default('expense'),
      icon: categoryIconSchema.default('pricetag'),
    }),
    // Duplicate names are accepted: refusing one created offline would also refuse the expenses queued behind it.
    async run(context, input) {
      const scope = getScopeFromFields({ ...input, userId: context.actorId });
      const siblings = await listEditableCategories(context, scope);
      if (input.teamId && input.kind === 'income') throw new Refusal(422, 'A group has only expense categories');
      await insertRecord(context, 'category', {
        ...input,
        userId: toScopeFields(scope).userId,
        position: siblings.length,
        archived: false,
      });
    },
  }),

  'category.update': defineCommand({
    editedType: 'category',
    input: z.strictObject({
      id: idSchema,
      name: nameSchema.optional(),
      icon: categoryIconSchema.optional(),
      archived: z.boolean().optional(),
    }),
    async run(context, { id, ...fields }) {
      const category = await requireRecord(context, 'category', id);
      await listEditableCategories(context, getScopeFromFields(category));
      applyEdit(context, 'category', category, fields);
    },
  }),
};
