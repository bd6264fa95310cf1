import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';

// Rows that open the screens shared by groups and business teams.

export function JoinLinkRow(): ReactNode {
  const { t } = useTranslation('groups');
  const { openScreen } = useAppNavigation();
  return (
    <ListRow
      icon="key-outline"
      tone="neutral"
      title={t('join.title')}
      subtitle={t('join.description')}
      hasChevron
      onPress={() => openScreen('Join')}
    />
  );
}

export function MembersLinkRow({ teamId, subtitle }: { teamId: string; subtitle: string | undefined }): ReactNode {
  const { t } = useTranslation('members');
  const { openScreen } = useAppNavigation();
  return (
    <ListRow
      icon="people-outline"
      title={t('title')}
      subtitle={subtitle}
      hasChevron
      onPress={() => openScreen('Members', { teamId })}
    />
  );
}

export function CategoriesLinkRow({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation('categories');
  const { openScreen } = useAppNavigation();
  return (
    <ListRow
      icon="pricetags-outline"
      tone="positive"
      title={t('title')}
      hasChevron
      onPress={() => openScreen('Categories', { teamId })}
    />
  );
}
