import { createContext, useContext, type ReactNode } from 'react';
import { Platform, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { SIZE, SPACE } from '@/src/constants/theme';
import { Gradient } from './gradient';

/** A centred column with side gutters. */
export const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: SIZE.contentWidth,
  alignSelf: 'center',
  paddingHorizontal: SPACE.gutter,
};

/** Taps reach controls while the keyboard is open, and a drag closes it. A browser would close it on any scroll. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const satisfies ScrollViewProps;

/** What scrolling content needs to know about its screen. `heroHeight` is null under a plain title bar. */
export const ScreenLayoutContext = createContext<{ heroHeight: number | null; bottomPadding: number }>({
  heroHeight: null,
  bottomPadding: SPACE.xl,
});

/**
 * The bottom strip of the header's gradient. It scrolls with the first card, which overlaps it. The rest of the
 * gradient overflows upward, where it fills the gap that an iOS overscroll opens.
 */
export function HeroOverlap(): ReactNode {
  const { heroHeight } = useContext(ScreenLayoutContext);
  if (heroHeight === null) return null;
  return (
    <View style={{ height: SIZE.heroOverlap, marginBottom: -SIZE.heroOverlap }}>
      <Gradient style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height: heroHeight + SIZE.heroOverlap }} />
    </View>
  );
}
