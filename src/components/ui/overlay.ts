import uniqueId from 'lodash/uniqueId';
import { createContext, useContext, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { hideToast } from '@/src/hooks/useToast';

export interface Overlay {
  id: string;
  element: ReactNode;
  /** Removes the overlay at once, without asking. */
  close: () => void;
}

// Sheets and dialogs are layers of one view tree. iOS cannot present a native modal beside another one.
export const useOverlayStack = create<{ overlays: readonly Overlay[] }>(() => ({ overlays: [] }));
export const OverlayContext = createContext<Overlay | null>(null);

const dismissHandlers = new Map<string, () => void>();

/**
 * Shows `element`, which renders a `Sheet` or `FormSheet`, above everything else. Its props are fixed, so it reads
 * changing data through hooks. The promise resolves when it closes.
 */
export function showOverlay(element: ReactNode): Promise<void> {
  Keyboard.dismiss();
  // An earlier toast would cover the sheet's first field.
  hideToast();
  return new Promise((resolve) => {
    const id = uniqueId();
    function close(): void {
      dismissHandlers.delete(id);
      useOverlayStack.setState(({ overlays }) => ({ overlays: overlays.filter((overlay) => overlay.id !== id) }));
      resolve();
    }
    useOverlayStack.setState(({ overlays }) => ({ overlays: [...overlays, { id, element, close }] }));
  });
}

/** Shows an overlay that yields a value. Resolves to undefined if it is dismissed. */
export async function promptForValue<Value>(
  renderOverlay: (onPick: (value: Value) => void) => ReactNode
): Promise<Value | undefined> {
  let pickedValue: Value | undefined;
  await showOverlay(renderOverlay((value) => (pickedValue = value)));
  return pickedValue;
}

export function setDismissHandler(overlayId: string, handler: () => void): void {
  dismissHandlers.set(overlayId, handler);
}

/** Acts as the user's Back on the top overlay. Returns false if none is open. */
export function dismissTopOverlay(): boolean {
  const { overlays } = useOverlayStack.getState();
  const topOverlay = overlays[overlays.length - 1];
  if (topOverlay) (dismissHandlers.get(topOverlay.id) ?? topOverlay.close)();
  return topOverlay !== undefined;
}

export function closeAllOverlays(): void {
  for (const overlay of useOverlayStack.getState().overlays) overlay.close();
}

/** The overlay that the calling component is shown in. */
export function useOverlay(): Overlay {
  const overlay = useContext(OverlayContext);
  if (!overlay) throw new Error('useOverlay must be called in an element passed to showOverlay');
  return overlay;
}
