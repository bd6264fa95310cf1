import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATION_MS, RADIUS, SIZE, SPACE } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { hideToast, useToast } from '@/src/hooks/useToast';
import { Notice } from './notice';
import { COLUMN_STYLE } from './screen-layout';

const SHEET_TITLE_CLEARANCE = SPACE.xxl + SIZE.touchTarget + 2 * SPACE.md;

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Shows the current toast above the floating button, or at the top, where a keyboard cannot cover it. */
export function ToastHost({ isAtTop }: { isAtTop: boolean }): ReactNode {
  const { toast } = useToast();
  const { top, bottom } = useSafeAreaInsets();
  const palette = usePalette();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action || toast.isError ? DURATION_MS.toastWithAction : DURATION_MS.toast
    );
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  if (!toast) return null;
  const { message, isError, action } = toast;

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      style={[
        COLUMN_STYLE,
        { position: 'absolute' },
        isAtTop || isKeyboardVisible
          ? { top: top + SHEET_TITLE_CLEARANCE }
          : { bottom: bottom + SIZE.row + SIZE.floatingButtonClearance },
      ]}
    >
      <View
        style={{ borderRadius: RADIUS.control, boxShadow: `0 ${SPACE.xs}px ${SPACE.lg}px ${palette.gradientInset}` }}
      >
        <Notice
          message={message}
          tone={isError ? 'negative' : 'primary'}
          icon={isError ? undefined : 'checkmark-circle-outline'}
          action={action && { label: action.label, onPress: runAction }}
        />
      </View>
    </View>
  );
}
