import union from 'lodash/union';
import without from 'lodash/without';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { notificationTopicSchema, type NotificationTopic } from '@/core/notifications/records';
import { RowGroup, Section, SwitchRow } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation('settings');
  const { tryCommand } = useCommand();
  const { id, mutedTopics } = useCurrentUser();

  function setTopicEnabled(topic: NotificationTopic, isEnabled: boolean): void {
    void tryCommand('user.update', {
      id,
      mutedTopics: isEnabled ? without(mutedTopics, topic) : union(mutedTopics, [topic]),
    });
  }

  return (
    <Section title={t('notifications.title')}>
      <RowGroup>
        {notificationTopicSchema.options.map((topic) => (
          <SwitchRow
            key={topic}
            label={t(`notifications.${topic}.label`)}
            hint={t(`notifications.${topic}.hint`)}
            value={!mutedTopics.includes(topic)}
            onChange={(isEnabled) => setTopicEnabled(topic, isEnabled)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
