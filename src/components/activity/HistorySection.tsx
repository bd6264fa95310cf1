import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Activity } from '@/core/activity/records';
import type { RecordType } from '@/core/records/registry';
import { Icon, Inline, LinkButton, RowGroup, Section, Stack, Text } from '@/src/components/ui';
import { useActivityHistory } from '@/src/hooks/useHistory';
import { useTeam } from '@/src/hooks/useTeam';
import { formatTimestamp } from '@/src/utils/format';

interface HistoryLineProps {
  text: string;
  timestamp: number;
  isConflict?: boolean;
}

function HistoryLine({ text, timestamp, isConflict }: HistoryLineProps): ReactNode {
  return (
    <Inline gap="md" paddingY="md">
      <Stack grows>
        <Text>{text}</Text>
        <Text variant="caption" color="muted">
          {formatTimestamp(timestamp)}
        </Text>
      </Stack>
      {isConflict && <Icon name="git-merge-outline" color="warning" />}
    </Inline>
  );
}

interface HistorySectionProps {
  entityType: RecordType;
  entityId: string;
  /** Returns the entry as a sentence. Not called for the attachment entries of a team's record. */
  describeActivity: (activity: Activity) => string;
  /** The oldest line, for records whose creation has no activity entry. */
  creation?: HistoryLineProps;
}

/** Who changed what in a record, newest first. */
export function HistorySection({ entityType, entityId, describeActivity, creation }: HistorySectionProps): ReactNode {
  const { t } = useTranslation(['activity', 'common']);
  const { entries, loadOlder } = useActivityHistory(entityType, entityId);
  const team = useTeam(entries[0]?.teamId);
  if (entries.length === 0 && !creation) return null;

  function describeEntry(activity: Activity): string {
    const { action, actorId } = activity;
    const isAttachmentEntry = action === 'attachmentAdded' || action === 'attachmentRemoved';
    return team && isAttachmentEntry ? t(action, { name: team.getUserName(actorId) }) : describeActivity(activity);
  }

  return (
    <Section title={t('title')}>
      <RowGroup>
        {entries.map((activity) => (
          <HistoryLine
            key={activity.id}
            text={describeEntry(activity)}
            timestamp={activity.createdAt}
            isConflict={activity.action === 'conflict'}
          />
        ))}
        {loadOlder && <LinkButton label={t('common:showMore')} onPress={loadOlder} />}
        {creation && <HistoryLine {...creation} />}
      </RowGroup>
    </Section>
  );
}
