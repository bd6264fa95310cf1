import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/** Returns the fields of `edited` that differ from `original`. An update sends only these, so other edits survive. */
export function pickChangedFields<Fields extends object>(
  original: { [Key in keyof NoInfer<Fields>]?: unknown },
  edited: Fields
): Partial<Fields> {
  return pickBy(edited, (value, key) => !isEqual(value, Reflect.get(original, key)));
}
