import noop from 'lodash/noop';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseJson } from '@/core/parseJson';
import type { KeyValueStorage } from './keyValueStorage';

const PREFERENCES_KEY = 'preferences';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  /** Server time minus device time at the last pull. */
  clockOffsetMs: z.number().default(0),
  /** The last choice in a form or switcher, such as the account a group's bills are paid from. */
  lastChoices: z.record(z.string(), z.string().nullable()).default({}),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** Loads the settings that belong to this device. Every later change is stored. */
export async function loadPreferenceStore(storage: KeyValueStorage): Promise<StoreApi<Preferences>> {
  const stored = parseJson(preferencesSchema, await storage.getItem(PREFERENCES_KEY));
  const store = createStore<Preferences>(() => stored ?? preferencesSchema.parse({}));
  // With storage full, a preference lasts until the app closes. The replica already reports full storage.
  store.subscribe((preferences) => void storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)).catch(noop));
  return store;
}
