import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient, Stack, Text } from '@/src/components/ui';
import { COLUMN_STYLE } from '@/src/components/ui/screen-layout';
import { SIZE, SPACE } from '@/src/constants/theme';

const LOGO_SIZE = 2.5 * SIZE.largeTile;

export function WelcomeLayout({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + SPACE.xl }}>
      <StatusBar style="light" />
      <Gradient
        style={{ flexGrow: 1, justifyContent: 'center', paddingTop: top, paddingBottom: SIZE.heroOverlap + SPACE.xxl }}
      >
        <Stack align="center" gap="xs" style={COLUMN_STYLE}>
          <Image
            aria-hidden
            source={require('../../../assets/adaptive-foreground.png')}
            style={{ width: LOGO_SIZE, height: LOGO_SIZE, marginBottom: -SPACE.xl }}
          />
          <Text role="heading" variant="lead" color="onGradient">
            {t('common:appName')}
          </Text>
          <Text variant="medium" color="onGradient" align="center">
            {t('welcome.tagline')}
          </Text>
        </Stack>
      </Gradient>
      <Stack gap="md" style={[COLUMN_STYLE, { marginTop: -SIZE.heroOverlap }]}>
        {children}
      </Stack>
    </ScrollView>
  );
}
