import type { ReactNode } from 'react';
import { Text as NativeText, useWindowDimensions, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, SIZE, SPACE, TEXT_STYLES, type ColorToken, type TextStyleToken } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';

/** The width of a bold Montserrat digit relative to its font size. */
export const DIGIT_WIDTH_RATIO = 0.7;

interface TextProps extends NativeTextProps {
  variant?: TextStyleToken;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row. */
  grows?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, grows, style, ...props }: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color], textAlign: align, fontVariant: ['tabular-nums'], minWidth: 0 },
        grows ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

/** Returns the first of `variants` in which `characterCount` digits fit `width`. */
export function findFittingVariant(
  variants: readonly TextStyleToken[],
  characterCount: number,
  width: number
): TextStyleToken {
  return (
    variants.find((variant) => characterCount * TEXT_STYLES[variant].fontSize * DIGIT_WIDTH_RATIO <= width) ?? 'heading'
  );
}

/** The main amount of a card. A long amount gets a smaller font and is never truncated. */
export function LeadAmount({
  children,
  ...props
}: Omit<TextProps, 'variant' | 'children'> & { children: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cardContentWidth = Math.min(width, SIZE.contentWidth) - 2 * (SPACE.gutter + SPACE.lg);
  return (
    <Text
      variant={findFittingVariant(['lead', 'headline', 'title'], children.length, cardContentWidth / fontScale)}
      {...props}
    >
      {children}
    </Text>
  );
}
