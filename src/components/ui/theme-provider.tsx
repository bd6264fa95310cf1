import { GluestackUIStyledProvider } from '@gluestack-ui/themed';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/src/constants/theme';
import { gluestackConfig } from '@/src/constants/theme/gluestack';
import { PaletteContext } from '@/src/hooks/usePalette';
import { useAppearance } from '@/src/hooks/usePreferences';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [appearance] = useAppearance();
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);
  useEffect(() => {
    // The keyboard, the share sheet and the system's pickers follow this setting. Browsers have none.
    if (Platform.OS !== 'web') Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <GluestackUIStyledProvider config={gluestackConfig} colorMode={isDark ? 'dark' : 'light'}>
      <PaletteContext value={palette}>{children}</PaletteContext>
    </GluestackUIStyledProvider>
  );
}
