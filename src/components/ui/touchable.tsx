import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { OPACITY, SIZE } from '@/src/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

const BASE_STYLE: ViewStyle = { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, justifyContent: 'center' };

/** A button with custom content, a 44-point target and pressed feedback. */
export function Touchable({ style, onPress, role = 'button', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        BASE_STYLE,
        style,
        pressed && { opacity: OPACITY.pressed },
        props.disabled && { opacity: OPACITY.disabled },
      ]}
      {...props}
    />
  );
}
