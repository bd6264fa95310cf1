import noop from 'lodash/noop';

/** On a phone, an active gesture already cancels scrolling and presses. See the `.web.ts` implementation. */
export function useBrowserDefaultsGuard(): () => void {
  return noop;
}
