import deburr from 'lodash/deburr';
import uniqBy from 'lodash/uniqBy';
import type { CategoryIcon } from '@/core/categories/records';
import type { CommandContext } from '@/core/commands/context';
import { appendRecord } from '@/core/commands/write';

const toKey = (name: string): string => deburr(name).toLowerCase();

// Splitwise's names in each language that it exports.
// prettier-ignore
const PAYMENT_CATEGORIES = new Set([
  'Payment', 'Zahlung', 'Pago', 'Paiement', 'Remboursement', 'Pagamento', 'Betaling', 'Betalning', 'Płatność',
  'Pembayaran', '支払い', '支払', 'การชำระเงิน',
].map(toKey));
// prettier-ignore
const GENERAL_CATEGORIES = new Set([
  '', 'General', 'Allgemein', 'Generale', 'Generali', 'Geral', 'Algemeen', 'Allmänt', 'Ogólne', 'Umum', '一般', 'ทั่วไป',
].map(toKey));

const ICON_PATTERNS: readonly [RegExp, CategoryIcon][] = [
  [/dining|food|restaurant/, 'restaurant'],
  [/liquor/, 'beer'],
  [/hotel/, 'bed'],
  [/plane/, 'airplane'],
  [/\bcar\b|taxi|\bbus\b|fuel|parking|bicycle|transport/, 'car'],
  [/internet/, 'wifi'],
  [/electricity|heat|water|trash|utilities/, 'flash'],
  [/mortgage|furniture|household|cleaning|home/, 'home'],
  [/movies|music|games|entertainment/, 'film'],
  [/sports/, 'barbell'],
  [/medical|insurance/, 'medkit'],
  [/education|childcare/, 'school'],
  [/electronics/, 'laptop'],
  [/clothing/, 'shirt'],
  [/gifts/, 'gift'],
  [/pets/, 'paw'],
];

// Splitwise has about 50 categories. A file with more was edited, and the rest of its rows get no category.
const MAX_NEW_CATEGORY_COUNT = 100;

export function isPayment(category: string, description: string): boolean {
  return PAYMENT_CATEGORIES.has(toKey(category)) || toKey(description) === 'settle all balances';
}

/** Adds those of `names` that the group lacks, and returns a function that gives the category id of a name. */
export async function insertCategories(
  context: CommandContext,
  teamId: string,
  names: readonly string[]
): Promise<(name: string) => string | null> {
  const existing = await context.records.list('category', 'teamId', teamId);
  const idsByKey = new Map(existing.map(({ id, name }) => [toKey(name), id]));
  const newNames = uniqBy(names, toKey).filter(
    (name) => !idsByKey.has(toKey(name)) && !GENERAL_CATEGORIES.has(toKey(name))
  );
  for (const name of newNames.slice(0, MAX_NEW_CATEGORY_COUNT)) {
    const { id } = appendRecord(context, 'category', {
      id: context.createId(),
      teamId,
      userId: null,
      name,
      kind: 'expense',
      icon: ICON_PATTERNS.find(([pattern]) => pattern.test(toKey(name)))?.[1] ?? 'pricetag',
      position: idsByKey.size,
      archived: false,
    });
    idsByKey.set(toKey(name), id);
  }
  return (name) => idsByKey.get(toKey(name)) ?? null;
}
