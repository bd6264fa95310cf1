import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import { createTextSchema, currencySchema, nameSchema } from '@/core/records/fields';
import { teamKindSchema } from '@/core/teams/records';

export const groupDetailsFormSchema = z.object({ name: nameSchema, currency: currencySchema });

export const newGroupFormSchema = groupDetailsFormSchema.extend({
  kind: teamKindSchema,
  people: z
    .array(z.object({ name: createTextSchema(LIMITS.nameLength) }))
    .transform((people) => people.filter(({ name }) => name !== '')),
});
