import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { commentBodySchema, type TaskComment } from '@/core/tasks/records';
import { MemberAvatar } from '@/src/components/members/MemberAvatar';
import {
  Badge,
  Card,
  Inline,
  LinkButton,
  PendingSyncLabel,
  RowGroup,
  Section,
  showOverlay,
  Stack,
  Text,
} from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useIsPending } from '@/src/hooks/useRecordView';
import { useComments } from '@/src/hooks/useTasks';
import { createId } from '@/src/utils/createId';
import { formatTimestamp, joinDetails } from '@/src/utils/format';
import type { TaskProps } from '../taskProps';
import { TextEntrySheet } from '../TextEntrySheet';

function CommentRow({ comment, authorName }: { comment: TaskComment; authorName: string }): ReactNode {
  const { t } = useTranslation('tasks');
  const isPending = useIsPending('comment', comment.id);
  return (
    <Inline gap="md" paddingY="md" align="flex-start">
      {comment.authorId !== null && <MemberAvatar memberId={comment.authorId} isSmall />}
      <Stack gap="xs" grows>
        <Text variant="captionStrong" color="muted">
          {joinDetails(authorName, formatTimestamp(comment.createdAt))}
        </Text>
        {comment.isRejection && <Badge tone="negative" label={t('comments.rejectionNote')} />}
        <Text selectable>{comment.body}</Text>
        {isPending && <PendingSyncLabel />}
      </Stack>
    </Inline>
  );
}

export function CommentsSection({ task, board }: TaskProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { runCommand } = useCommand();
  const comments = useComments(task.id);

  function showCommentSheet(): Promise<void> {
    return showOverlay(
      <TextEntrySheet
        title={t('comments.add')}
        submitLabel={t('comments.send')}
        label={t('comments.comment')}
        multiline
        schema={commentBodySchema}
        onSubmit={(body) => runCommand('comment.create', { id: createId(), taskId: task.id, body })}
      />
    );
  }

  return (
    <Section
      title={t('comments.title')}
      trailing={board.canEdit && <LinkButton label={t('comments.add')} onPress={showCommentSheet} />}
    >
      {comments.length === 0 ? (
        <Card>
          <Text color="muted">{t('comments.empty')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {comments.map((comment) => (
            <CommentRow key={comment.id} comment={comment} authorName={board.getMemberName(comment.authorId)} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
