import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { closeAllOverlays, OverlayContext, useOverlayStack } from './overlay';
import { ToastHost } from './toast';

/** A full-window layer. While covered it is hidden from screen readers and, through `inert`, from the Tab key. */
function Layer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden={isCovered} {...{ inert: isCovered }}>
      {children}
    </View>
  );
}

/** Renders the app, the open sheets and dialogs above it, and the toast above those. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const { overlays } = useOverlayStack();
  useEffect(() => closeAllOverlays, []);
  return (
    <View style={{ flex: 1, overflow: 'hidden' }}>
      <Layer isCovered={overlays.length > 0}>{children}</Layer>
      {overlays.map((overlay, index) => (
        <Layer key={overlay.id} isCovered={index < overlays.length - 1}>
          <OverlayContext value={overlay}>{overlay.element}</OverlayContext>
        </Layer>
      ))}
      <ToastHost isAtTop={overlays.length > 0} />
    </View>
  );
}
