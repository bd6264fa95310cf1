import isPlainObject from 'lodash/isPlainObject';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import { isCurrencyCode } from '@/core/money';
import { dateSchema, idSchema } from '@/core/records/fields';
import type { Mutation } from '@/core/sync/protocol';
import { formatDate, formatMoney } from '@/src/utils/format';
import { useCurrentUser } from './useCurrentUser';
import { useRecordView } from './useRecordView';

const AMOUNT_FIELD = /amount|balance|limit|target|cost/i;
const ENUM_FIELD = /^(splitMode|kind|type|purpose|frequency|priority|role|direction|side)$/;

export interface EnteredValues {
  title: string;
  /** The name of the group, team or account that the command refers to. */
  parentName: string | undefined;
  rows: { label: string; value: string }[];
}

function flattenFields(input: unknown): [string, unknown][] {
  return Object.entries(input ?? {}).flatMap(([field, value]): [string, unknown][] =>
    isPlainObject(value) ? flattenFields(value) : [[field, value]]
  );
}

const toWords = (identifier: string): string => upperFirst(lowerCase(identifier));

/** Describes the text, dates and amounts in the input of any command, so that the user can read and copy them. */
export function useEnteredValues({ type, input }: Mutation): EnteredValues {
  const view = useRecordView('team', 'account');
  const user = useCurrentUser();
  const fields = flattenFields(input);
  const texts = fields.map(([, value]) => String(value));
  const parent = texts.map((id) => view.get('team', id) ?? view.get('account', id)).find(Boolean);
  const currency = texts.find(isCurrencyCode) ?? parent?.currency ?? user.currency;

  function formatValue(field: string, value: unknown): string {
    if (typeof value === 'number') return AMOUNT_FIELD.test(field) ? formatMoney(value, currency) : '';
    if (typeof value !== 'string' || idSchema.safeParse(value).success) return '';
    if (ENUM_FIELD.test(field)) return toWords(value);
    return dateSchema.safeParse(value).success ? formatDate(value) : value;
  }

  const rows = fields.map(([field, value]) => ({ label: toWords(field), value: formatValue(field, value) }));
  return {
    title: toWords(type.split('.').reverse().join(' ')),
    parentName: parent?.name,
    rows: rows.filter(({ value }) => value !== ''),
  };
}
