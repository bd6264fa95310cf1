import { useCallback, useEffect, useRef } from 'react';

/** A browser would scroll under a dragging finger, open its menu on a long press, and click the card on release. */
const CANCELLED_EVENT_TYPES = ['touchmove', 'contextmenu', 'click'];
const INTERACTION_START_EVENT_TYPES = ['pointerdown', 'keydown'];

/** Returns a function that cancels the browser's default actions from its call until the next interaction starts. */
export function useBrowserDefaultsGuard(): () => void {
  const isGuarding = useRef(false);

  useEffect(() => {
    const controller = new AbortController();
    // A touchmove is cancelable only if a non-passive listener existed when the touch started.
    const options = { capture: true, passive: false, signal: controller.signal };

    function cancelEvent(event: Event): void {
      if (!isGuarding.current || !event.cancelable) return;
      event.preventDefault();
      event.stopPropagation();
    }
    function stopGuarding(): void {
      isGuarding.current = false;
    }

    for (const type of CANCELLED_EVENT_TYPES) document.addEventListener(type, cancelEvent, options);
    for (const type of INTERACTION_START_EVENT_TYPES) document.addEventListener(type, stopGuarding, options);
    return () => controller.abort();
  }, []);

  return useCallback(() => {
    isGuarding.current = true;
  }, []);
}
