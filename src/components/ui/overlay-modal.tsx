import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { DURATION_MS, OPACITY, SPACE } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { setDismissHandler, useOverlay } from './overlay';

// A short rise rather than a full slide: the focused field is on screen from the first frame.
const RISE_ANIMATION = { from: { opacity: 0, translateY: SPACE.xxl }, to: { opacity: 1, translateY: 0 } };

interface OverlayModalProps {
  placement: 'bottom' | 'center';
  /** Resolving to false keeps the overlay open. */
  confirmDismiss?: () => Promise<boolean>;
  children: (dismiss: () => void) => ReactNode;
}

/** The backdrop, animation, keyboard avoidance and Back handling shared by sheets and dialogs. */
export function OverlayModal({ placement, confirmDismiss, children }: OverlayModalProps): ReactNode {
  const { id, close } = useOverlay();
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const [isVisible, setIsVisible] = useState(true);

  async function dismiss(): Promise<void> {
    if (!confirmDismiss || (await confirmDismiss())) setIsVisible(false);
  }
  useEffect(() => setDismissHandler(id, dismiss));

  return (
    <Modal
      isVisible={isVisible}
      coverScreen={false}
      deviceWidth={width}
      deviceHeight={height}
      // The built-in backdrop is an unlabelled control that screen readers and the Tab key would reach.
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={{ flex: 1, backgroundColor: palette.backdrop }} />
      }
      backdropOpacity={OPACITY.backdrop}
      animationIn={RISE_ANIMATION}
      animationOut="fadeOutDown"
      animationInTiming={DURATION_MS.overlay}
      animationOutTiming={DURATION_MS.overlay}
      backdropTransitionInTiming={DURATION_MS.overlay}
      backdropTransitionOutTiming={DURATION_MS.overlay}
      useNativeDriver={Platform.OS !== 'web'}

      onBackButtonPress={dismiss}
      onModalHide={close}
      style={{ margin: 0 }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        onAccessibilityEscape={dismiss}
        style={{ flex: 1, alignItems: 'center', justifyContent: placement === 'bottom' ? 'flex-end' : 'center' }}
      >
        {children(dismiss)}
      </KeyboardAvoidingView>
    </Modal>
  );
}
