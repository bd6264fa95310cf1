import isPlainObject from 'lodash/isPlainObject';

/**
 * A list of JSON values stored by column. Field names appear once per list, and repeated values such as member
 * ids appear once per column. This is part of the stored cache format.
 */
export type Column =
  | { constant: unknown }
  | { values: unknown[] }
  | { dictionary: unknown[]; indexes: number[] }
  | { fields: Record<string, Column> }
  | { lengths: Column; items: Column };

const isObject = (value: unknown): value is Record<string, unknown> => isPlainObject(value);

function encodeScalars(values: unknown[]): Column {
  const indexByValue = new Map<unknown, number>();
  const indexes = values.map((value) => {
    const index = indexByValue.get(value) ?? indexByValue.size;
    indexByValue.set(value, index);
    return index;
  });
  if (indexByValue.size === 1) return { constant: values[0] };
  return indexByValue.size <= values.length / 2 ? { dictionary: [...indexByValue.keys()], indexes } : { values };
}

export function encodeColumn(values: unknown[]): Column {
  if (values.length === 0) return { values };
  if (values.every(Array.isArray)) {
    return { lengths: encodeScalars(values.map(({ length }) => length)), items: encodeColumn(values.flat()) };
  }
  if (values.every(isObject)) {
    const keys = Object.keys(values[0] ?? {});
    const haveSameKeys = values.every(
      (value) => Object.keys(value).length === keys.length && keys.every((key) => Object.hasOwn(value, key))
    );
    if (haveSameKeys)
      return { fields: Object.fromEntries(keys.map((key) => [key, encodeColumn(values.map((value) => value[key]))])) };
  }
  return encodeScalars(values);
}

export function decodeColumn(column: Column, count: number): unknown[] {
  if ('constant' in column) return new Array<unknown>(count).fill(column.constant);
  if ('values' in column) return column.values;
  if ('dictionary' in column) return column.indexes.map((index) => column.dictionary[index]);

  if ('lengths' in column) {
    const lengths = decodeColumn(column.lengths, count).map(Number);
    const items = decodeColumn(
      column.items,
      lengths.reduce((sum, length) => sum + length, 0)
    );
    let end = 0;
    return lengths.map((length) => {
      end += length;
      return items.slice(end - length, end);
    });
  }

  // Copying one template gives every object the same hidden class, which keeps property access fast.
  const template: Record<string, unknown> = Object.fromEntries(Object.keys(column.fields).map((key) => [key, null]));
  const objects = Array.from({ length: count }, () => ({ ...template }));
  for (const [key, field] of Object.entries(column.fields)) {
    const values = decodeColumn(field, count);
    objects.forEach((object, index) => (object[key] = values[index]));
  }
  return objects;
}
