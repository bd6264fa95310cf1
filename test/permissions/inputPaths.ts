import cloneDeepWith from 'lodash/cloneDeepWith';
import get from 'lodash/get';
import isPlainObject from 'lodash/isPlainObject';
import set from 'lodash/set';
import { idSchema } from '@/core/records/fields';

/** Returns the path of every value inside `value`, parents before their children. */
export function listPaths(value) {
  if (!Array.isArray(value) && !isPlainObject(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

export function listIdPaths(input) {
  return listPaths(input).filter((path) => idSchema.safeParse(get(input, path)).success);
}

/** Returns a copy of `input` that has `value` at `path`. An empty path replaces the whole input. */
export function replaceAtPath(input, path, value) {
  if (path.length === 0) return value;
  const copy = cloneDeepWith(input, (child) => (Buffer.isBuffer(child) ? child : undefined));
  return set(copy, path, value);
}
