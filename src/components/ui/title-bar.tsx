import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { setStatusBarStyle } from 'expo-status-bar';
import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK_PALETTE, SIZE, SPACE } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { IconButton } from './button';
import { Gradient } from './gradient';
import type { IconName } from './icon';
import { Inline, Stack } from './layout';
import { COLUMN_STYLE } from './screen-layout';
import { Text } from './text';

export interface TitleBarProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  subtitle?: string;
  /** Draws the gradient. The first child of the screen must then be a `Card`, which overlaps it. */
  isHero?: boolean;
  /** Falsy entries are skipped, so that an action can be conditional. */
  actions?: readonly ({ icon: IconName; label: string; onPress: () => unknown } | false | undefined)[];
  /** A custom control after the actions. */
  trailing?: ReactNode;
  /** Shown under the title, usually a `SegmentedControl`. */
  tabs?: ReactNode;
}

export function TitleBar({
  title,
  overline,
  subtitle,
  isHero,
  actions = [],
  trailing,
  tabs,
  onHeightChange,
}: TitleBarProps & { onHeightChange: (height: number) => void }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isDark = usePalette() === DARK_PALETTE;
  const statusBarStyle = isHero || isDark ? 'light' : 'dark';
  const hasBackButton = navigation !== undefined && navigation.getState().routes[0]?.key !== route?.key;
  const color = isHero ? 'onGradient' : 'text';
  const captionColor = isHero ? 'onGradient' : 'muted';

  useEffect(() => {
    if (navigation?.isFocused() ?? true) setStatusBarStyle(statusBarStyle);
    return navigation?.addListener('focus', () => setStatusBarStyle(statusBarStyle));
  }, [navigation, statusBarStyle]);

  return (
    <View
      // The overlap hides the seam that a fractional pixel ratio leaves between the two parts of the gradient.
      style={{ paddingTop: top, overflow: 'hidden', marginBottom: isHero ? -SIZE.hairline : 0 }}
      onLayout={isHero ? ({ nativeEvent }) => onHeightChange(nativeEvent.layout.height) : undefined}
    >
      {isHero && <Gradient style={{ position: 'absolute', top: 0, left: 0, right: 0, bottom: -SIZE.heroOverlap }} />}
      <Stack gap="md" paddingY={isHero ? 'lg' : 'sm'} style={COLUMN_STYLE}>
        <Inline
          style={{ minHeight: SIZE.touchTarget, marginLeft: hasBackButton ? -SPACE.md : 0, marginRight: -SPACE.sm }}
        >
          {hasBackButton && (
            <IconButton icon="chevron-back" label={t('back')} color={color} onPress={navigation.goBack} />
          )}
          <Stack grows>
            {Boolean(overline) && (
              <Text variant="caption" color={captionColor}>
                {overline}
              </Text>
            )}
            <Text role="heading" variant={hasBackButton ? 'title' : 'headline'} color={color} numberOfLines={1}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color={captionColor} numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Stack>
          {actions.map((action) => action && <IconButton key={action.label} color={color} {...action} />)}
          {trailing}
        </Inline>
        {tabs}
      </Stack>
    </View>
  );
}
