import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/core/dates';
import { getToday } from '@/src/utils/format';

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The device's calendar date. Unlike `getToday` in a memoized render, it advances at midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}

/** The current time in epoch milliseconds, rounded down to the minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}
