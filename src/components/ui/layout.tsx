import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, type ColorToken, type RadiusToken, type SpaceToken } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';

export interface StackProps extends ViewProps {
  gap?: SpaceToken;
  padding?: SpaceToken;
  paddingX?: SpaceToken;
  paddingY?: SpaceToken;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  background?: ColorToken;
  radius?: RadiusToken;
  /** Takes the remaining space of its parent. */
  grows?: boolean;
}

// Layout and text are plain views: gluestack's styled components cost three times as much per list row.

/** Lays its children out vertically. */
export function Stack({
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  background,
  radius,
  grows,
  style,
  ...props
}: StackProps): ReactNode {
  const palette = usePalette();
  const tokenStyle: ViewStyle = {
    gap: gap && SPACE[gap],
    paddingHorizontal: paddingX && SPACE[paddingX],
    paddingVertical: paddingY && SPACE[paddingY],
    alignItems: align,
    justifyContent: justify,
    backgroundColor: background && palette[background],
    borderRadius: radius && RADIUS[radius],
    flex: grows ? 1 : undefined,
  };
  return <View style={[tokenStyle, style]} {...props} />;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Inline({ align = 'center', wraps, style, ...props }: StackProps & { wraps?: boolean }): ReactNode {
  return (
    <Stack align={align} style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : undefined }, style]} {...props} />
  );
}
