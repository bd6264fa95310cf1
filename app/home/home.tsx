import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupList } from '@/src/components/groups/GroupList';
import { Screen, ScreenScroll } from '@/src/components/ui';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const { name } = useCurrentUser();
  return (
    <Screen isHero title={t('greeting', { name })}>
      <ScreenScroll>
        <GroupList />
      </ScreenScroll>
    </Screen>
  );
}
