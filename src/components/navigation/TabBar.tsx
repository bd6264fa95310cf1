import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBanner } from '@/src/components/sync/SyncBanner';
import { Divider, Icon, Inline, Stack, Text, Touchable } from '@/src/components/ui';
import { TABS } from '@/src/constants/navigation.config';
import { SIZE } from '@/src/constants/theme';

const MAX_LABEL_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();

  function selectTab(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    // The focused tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <Stack background="card" style={{ paddingBottom: insets.bottom }}>
      <SyncBanner />
      <Divider />
      <Inline role="tablist" style={{ width: '100%', maxWidth: SIZE.contentWidth, alignSelf: 'center' }}>
        {TABS.map(({ name, icon, activeIcon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              aria-label={t(`tabs.${name}`)}
              onPress={() => selectTab(index)}
              style={{ flex: 1 }}
            >
              <Stack align="center" gap="xxs" paddingY="sm">
                <Stack paddingX="lg" paddingY="xs" radius="card" background={isSelected ? 'primaryTint' : 'card'}>
                  <Icon name={isSelected ? activeIcon : icon} color={color} />
                </Stack>
                <Text
                  variant={isSelected ? 'captionStrong' : 'caption'}
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                >
                  {t(`tabs.${name}`)}
                </Text>
              </Stack>
            </Touchable>
          );
        })}
      </Inline>
    </Stack>
  );
}
