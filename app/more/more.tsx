import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, ScreenScroll } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { openScreen } = useAppNavigation();
  return (
    <Screen isHero title={t('common:tabs.More')}>
      <ScreenScroll>
        <RowGroup>
          <ListRow icon="settings-outline" title={t('title')} hasChevron onPress={() => openScreen('Settings')} />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
