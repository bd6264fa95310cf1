import { z } from 'zod';
import { defineRecord, getScopeFromFields, wasCreatedBeforeRemoval } from '@/core/records/definition';
import { baseRecordSchema, idSchema, nameSchema } from '@/core/records/fields';

export const categoryKindSchema = z.enum(['income', 'expense']);
export type CategoryKind = z.infer<typeof categoryKindSchema>;

// prettier-ignore
export const categoryIconSchema = z.enum([
  'cart', 'flash', 'home', 'restaurant', 'car', 'construct', 'airplane', 'film', 'bag-handle', 'medkit', 'wifi', 'cafe',
  'beer', 'bed', 'gift', 'paw', 'school', 'barbell', 'shirt', 'laptop', 'briefcase', 'trending-up', 'cash', 'pricetag',
]);
export type CategoryIcon = z.infer<typeof categoryIconSchema>;

/** Belongs to a team or to one user. */
const categorySchema = baseRecordSchema.extend({
  teamId: idSchema.nullable(),
  userId: idSchema.nullable(),
  name: nameSchema,
  kind: categoryKindSchema,
  icon: categoryIconSchema,
  position: z.int(),
  archived: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

export const categoryRecords = {
  category: defineRecord({
    schema: categorySchema,
    indexes: ['teamId', 'userId'],
    getScope: getScopeFromFields,
    isVisibleToFormerMember: wasCreatedBeforeRemoval,
  }),
};
