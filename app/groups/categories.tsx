import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category, CategoryKind } from '@/core/categories/records';
import { getCategoryAppearance } from '@/src/components/categories/categoryAppearance';
import { CategorySheet } from '@/src/components/categories/CategorySheet';
import {
  FloatingButton,
  ListRow,
  MissingRecordScreen,
  RowGroup,
  Screen,
  ScreenScroll,
  SegmentedControl,
  showOverlay,
} from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useTeam } from '@/src/hooks/useTeam';

const KINDS: readonly CategoryKind[] = ['expense', 'income'];

/** Lists a team's categories, or the user's own if there is no `teamId`. */
export function CategoriesScreen({ route }: ScreenProps<'Categories'>): ReactNode {
  const { t } = useTranslation('categories');
  const teamId = route.params?.teamId ?? null;
  const details = useTeam(teamId);
  const [kind, setKind] = useState<CategoryKind>('expense');
  const categories = useCategoryList(teamId, kind);
  if (teamId && !details) return <MissingRecordScreen title={t('title')} />;

  const canEdit = details?.canEdit ?? true;
  const openSheet = (category?: Category): Promise<void> =>
    showOverlay(<CategorySheet teamId={teamId} kind={kind} category={category} />);
  return (
    <Screen
      title={t('title')}
      subtitle={details?.team.name}
      tabs={
        !teamId && (
          <SegmentedControl
            label={t('title')}
            options={KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        )
      }
      floatingAction={canEdit && <FloatingButton label={t('newCategory')} onPress={openSheet} />}
    >
      <ScreenScroll>
        <RowGroup>
          {categories.map((category) => (
            <ListRow
              key={category.id}
              {...getCategoryAppearance(category)}
              title={category.name}
              subtitle={category.archived ? t('hidden') : undefined}
              hasChevron={canEdit}
              onPress={canEdit ? () => openSheet(category) : undefined}
            />
          ))}
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
