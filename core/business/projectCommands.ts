import { z } from 'zod';
import { applyEdit } from '@/core/commands/applyEdit';
import { defineCommand } from '@/core/commands/definition';
import { insertRecord, requireRecord } from '@/core/commands/write';
import { idSchema, nameSchema, positiveAmountSchema } from '@/core/records/fields';
import { createProjectBoard } from '@/core/tasks/boards';
import { requireBusinessAccess } from './access';
import { sendBudgetAlert } from './budgetAlerts';

export const projectCommands = {
  'project.create': defineCommand({
    input: z.strictObject({
      id: idSchema,
      teamId: idSchema,
      name: nameSchema,
      budgetLimit: positiveAmountSchema,
      requireApproval: z.boolean().default(false),
    }),
    async run(context, input) {
      await requireBusinessAccess(context, input.teamId, 'manager');
      await insertRecord(context, 'project', input);
      await createProjectBoard(context, { projectId: input.id, teamId: input.teamId });
    },
  }),

  'project.update': defineCommand({
    editedType: 'project',
    input: z.strictObject({
      id: idSchema,
      name: nameSchema.optional(),
      budgetLimit: positiveAmountSchema.optional(),
      requireApproval: z.boolean().optional(),
    }),
    async run(context, { id, ...fields }) {
      const project = await requireRecord(context, 'project', id);
      const access = await requireBusinessAccess(context, project.teamId, 'manager');
      const { record, changedKeys } = applyEdit(context, 'project', project, fields);
      if (changedKeys.includes('budgetLimit')) await sendBudgetAlert(context, access, record);
    },
  }),
};
