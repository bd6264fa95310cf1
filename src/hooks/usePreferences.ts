import { useStore } from 'zustand';
import type { Preferences } from '@/src/store/preferenceStore';
import { useAppRuntime } from './useRuntime';

export type Appearance = Preferences['appearance'];

export function useAppearance(): [Appearance, (appearance: Appearance) => void] {
  const { preferences } = useAppRuntime();
  return [useStore(preferences, ({ appearance }) => appearance), (appearance) => preferences.setState({ appearance })];
}

/** A choice remembered on this device under `key`, until the user signs out. */
export function useLastChoice(key: string): [string | null, (value: string | null) => void] {
  const { preferences } = useAppRuntime();
  return [
    useStore(preferences, ({ lastChoices }) => lastChoices[key] ?? null),
    (value) => preferences.setState(({ lastChoices }) => ({ lastChoices: { ...lastChoices, [key]: value } })),
  ];
}
