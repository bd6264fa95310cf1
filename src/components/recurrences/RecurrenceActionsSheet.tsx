import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recurrence } from '@/core/recurrences/records';
import { confirmAction, MenuSheet, showOverlay } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useRecurrencePermissions } from '@/src/hooks/useRecurrences';
import { useTeam } from '@/src/hooks/useTeam';
import { ScheduleSheet } from './ScheduleSheet';
import { TemplateSheet } from './TemplateSheet';

export function RecurrenceActionsSheet({ recurrence, title }: { recurrence: Recurrence; title: string }): ReactNode {
  const { t } = useTranslation('recurrences');
  const { tryCommand } = useCommand();
  const group = useTeam(recurrence.teamId);
  const { canChange, canStop } = useRecurrencePermissions(recurrence);

  async function confirmStop(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('stop.title'),
      message: t('stop.message', { title }),
      confirmLabel: t('stop.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await tryCommand('recurrence.delete', { id: recurrence.id });
  }

  return (
    <MenuSheet
      title={title}
      items={[
        canChange && {
          icon: 'create-outline',
          label: t('actions.editEntry'),
          description: t('actions.editEntryHint'),
          onPress: () => showOverlay(<TemplateSheet recurrence={recurrence} group={group} />),
        },
        canChange && {
          icon: 'calendar-outline',
          label: t('actions.editSchedule'),
          description: t('actions.editScheduleHint'),
          onPress: () => showOverlay(<ScheduleSheet recurrence={recurrence} />),
        },
        canStop && { icon: 'stop-circle-outline', label: t('actions.stop'), isDestructive: true, onPress: confirmStop },
      ]}
    />
  );
}
