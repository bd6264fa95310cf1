import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { usePalette } from '@/src/hooks/usePalette';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The brand gradient. Content on it uses the `onGradient` colour. */
export function Gradient(props: ViewProps): ReactNode {
  const { gradientStart, gradientMiddle, gradientEnd } = usePalette();
  return (
    <LinearGradient
      colors={[gradientStart, gradientMiddle, gradientEnd]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...props}
    />
  );
}
