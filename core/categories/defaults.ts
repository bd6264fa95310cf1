import type { CommandContext } from '@/core/commands/context';
import { insertRecords } from '@/core/commands/write';
import { deriveId } from '@/core/ids';
import { toScopeFields, type Scope } from '@/core/records/definition';
import type { CategoryIcon, CategoryKind } from './records';

type CategoryTemplate = readonly [name: string, icon: CategoryIcon, kind?: CategoryKind];

const GROUP_CATEGORIES: readonly CategoryTemplate[] = [
  ['Groceries', 'cart'],
  ['Bills', 'flash'],
  ['Rent', 'home'],
  ['Dining', 'restaurant'],
  ['Transport', 'car'],
  ['Maintenance', 'construct'],
  ['Travel', 'airplane'],
  ['Entertainment', 'film'],
  ['Shopping', 'bag-handle'],
  ['Health', 'medkit'],
];

const CATEGORY_SETS: Record<'group' | 'personal' | 'business', readonly CategoryTemplate[]> = {
  group: GROUP_CATEGORIES,
  personal: [
    ...GROUP_CATEGORIES,
    ['Clothes', 'shirt'],
    ['Salary', 'briefcase', 'income'],
    ['Interest', 'trending-up', 'income'],
    ['Gifts', 'gift', 'income'],
    ['Other income', 'cash', 'income'],
  ],
  business: [
    ['Travel', 'airplane'],
    ['Meals', 'restaurant'],
    ['Software', 'laptop'],
    ['Equipment', 'construct'],
    ['Office', 'briefcase'],
    ['Marketing', 'trending-up'],
  ],
};

export function getDefaultCategoryId(scope: Scope, name: string): string {
  return deriveId(scope.id, `${scope.kind}:category:${name}`);
}

export async function insertDefaultCategories(
  context: CommandContext,
  scope: Scope,
  setName: keyof typeof CATEGORY_SETS
): Promise<void> {
  const { teamId, userId } = toScopeFields(scope);
  await insertRecords(
    context,
    'category',
    CATEGORY_SETS[setName].map(([name, icon, kind = 'expense'], position) => ({
      id: getDefaultCategoryId(scope, name),
      teamId,
      userId,
      name,
      icon,
      kind,
      position,
      archived: false,
    }))
  );
}
