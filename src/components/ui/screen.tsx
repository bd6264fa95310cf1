import { useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { SIZE, SPACE } from '@/src/constants/theme';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { usePalette } from '@/src/hooks/usePalette';
import { EmptyState } from './empty-state';
import { ErrorBoundary } from './error-boundary';
import { Stack } from './layout';
import { COLUMN_STYLE, HeroOverlap, KEYBOARD_SCROLL_PROPS, ScreenLayoutContext } from './screen-layout';
import { TitleBar, type TitleBarProps } from './title-bar';

interface ScreenProps extends PropsWithChildren<TitleBarProps> {
  /** A `FloatingButton`. */
  floatingAction?: ReactNode;
}

/** The frame of every screen. Its child is a `ScreenScroll`, a `MonthList` or a `ScreenList`. */
export function Screen({ children, floatingAction, ...titleBarProps }: ScreenProps): ReactNode {
  const palette = usePalette();
  const [titleBarHeight, setTitleBarHeight] = useState(0);
  const heroHeight = titleBarProps.isHero ? titleBarHeight : null;
  const bottomPadding = floatingAction ? SIZE.floatingButtonClearance : SPACE.xl;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.page }}>
      <TitleBar {...titleBarProps} onHeightChange={setTitleBarHeight} />
      <Stack grows>
        <ScreenLayoutContext value={{ heroHeight, bottomPadding }}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </ScreenLayoutContext>
      </Stack>
      {floatingAction && (
        <View
          pointerEvents="box-none"
          style={[COLUMN_STYLE, { position: 'absolute', bottom: SPACE.lg, alignItems: 'flex-end' }]}
        >
          {floatingAction}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

interface ScreenScrollProps extends PropsWithChildren {
  /** Enables pull to refresh. Browsers have no such gesture, so offer a button as well. */
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
}

export function ScreenScroll({ children, refresh }: ScreenScrollProps): ReactNode {
  const { bottomPadding } = useContext(ScreenLayoutContext);
  return (
    <ScrollView
      {...KEYBOARD_SCROLL_PROPS}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      refreshControl={refresh && <RefreshControl refreshing={refresh.isRefreshing} onRefresh={refresh.onRefresh} />}
    >
      <HeroOverlap />
      <Stack gap="md" style={COLUMN_STYLE}>
        {children}
      </Stack>
    </ScrollView>
  );
}

/** For a link to a record that is deleted or that the user cannot see. */
export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  return (
    <Screen title={title}>
      <ScreenScroll>
        <EmptyState
          icon="help-circle-outline"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: goBack }}
        />
      </ScreenScroll>
    </Screen>
  );
}
