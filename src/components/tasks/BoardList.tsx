import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UNFINISHED_STATUSES } from '@/core/tasks/status';
import { Card, EmptyState, ListRow, RowGroup, Section, Text } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useBoards, useBoardStatusCounts, type BoardDetails } from '@/src/hooks/useBoards';
import { useIsPending } from '@/src/hooks/useRecordView';
import { joinDetails } from '@/src/utils/format';

function BoardRow({ board }: { board: BoardDetails }): ReactNode {
  const { t } = useTranslation('tasks');
  const { openScreen } = useAppNavigation();
  const statusCounts = useBoardStatusCounts(board.id);
  const openCount = sumBy(UNFINISHED_STATUSES, (status) => statusCounts.get(status) ?? 0);
  const submittedCount = statusCounts.get('submitted') ?? 0;
  return (
    <ListRow
      icon={board.teamDetails ? 'albums-outline' : 'person-outline'}
      title={board.name}
      subtitle={joinDetails(t('boards.openCount', { count: openCount }), board.teamDetails?.team.name)}
      isPending={useIsPending('board', board.id)}
      footer={
        submittedCount > 0 && (
          <Text variant="captionStrong" color="warning">
            {t('boards.submittedCount', { count: submittedCount })}
          </Text>
        )
      }
      hasChevron
      onPress={() => openScreen('Board', { boardId: board.id })}
    />
  );
}

function BoardRows({ boards }: { boards: readonly BoardDetails[] }): ReactNode {
  return (
    <RowGroup>
      {boards.map((board) => (
        <BoardRow key={board.id} board={board} />
      ))}
    </RowGroup>
  );
}

export function BoardList(): ReactNode {
  const { t } = useTranslation('tasks');
  const { openScreen } = useAppNavigation();
  const [personalBoards, projectBoards] = partition(useBoards(), ({ projectId }) => projectId === null);
  return (
    <>
      <BoardRows boards={personalBoards} />
      <Section title={t('boards.projects')}>
        {projectBoards.length > 0 ? (
          <BoardRows boards={projectBoards} />
        ) : (
          <Card>
            <EmptyState
              icon="albums-outline"
              title={t('boards.noProjects.title')}
              message={t('boards.noProjects.message')}
              action={{ label: t('boards.noProjects.action'), onPress: () => openScreen('Teams') }}
            />
          </Card>
        )}
      </Section>
    </>
  );
}
