import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardList } from '@/src/components/tasks/BoardList';
import { Screen, ScreenScroll } from '@/src/components/ui';

export function BoardsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isHero title={t('tabs.Tasks')}>
      <ScreenScroll>
        <BoardList />
      </ScreenScroll>
    </Screen>
  );
}
