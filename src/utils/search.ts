import deburr from 'lodash/deburr';

/** Removes case and accents, so that "cafe" finds "Café". */
export function normalizeSearchText(text: string): string {
  return deburr(text).trim().toLowerCase();
}
