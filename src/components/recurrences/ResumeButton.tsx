import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recurrence } from '@/core/recurrences/records';
import { getFirstDateAfter, listDueDates } from '@/core/recurrences/schedule';
import { Button, MenuSheet, showOverlay } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useToday } from '@/src/hooks/useToday';
import { formatDate } from '@/src/utils/format';

/** Resumes a paused recurrence, after asking whether to post or skip the dates that it missed. */
export function ResumeButton({ recurrence, title }: { recurrence: Recurrence; title: string }): ReactNode {
  const { t } = useTranslation('recurrences');
  const { tryCommand } = useCommand();
  const today = useToday();

  function resumeFrom(fromDate: string): Promise<unknown> {
    return tryCommand('recurrence.resume', { id: recurrence.id, fromDate });
  }

  function resumeRecurrence(): Promise<unknown> {
    const missedCount = listDueDates(recurrence, today).length;
    if (missedCount === 0) return resumeFrom(recurrence.nextDate);
    const firstFutureDate = getFirstDateAfter(recurrence, today);
    return showOverlay(
      <MenuSheet
        title={t('resume.label')}
        items={[
          {
            icon: 'play-outline',
            label: t('resume.addMissed', { count: missedCount }),
            description: t('resume.continuesFrom', { date: formatDate(recurrence.nextDate) }),
            onPress: () => resumeFrom(recurrence.nextDate),
          },
          {
            icon: 'play-skip-forward-outline',
            label: t('resume.skipMissed', { count: missedCount }),
            description: t('resume.continuesFrom', { date: formatDate(firstFutureDate) }),
            onPress: () => resumeFrom(firstFutureDate),
          },
        ]}
      />
    );
  }

  return (
    <Button
      label={t('resume.label')}
      accessibilityLabel={t('resume.labelWithTitle', { title })}
      onPress={resumeRecurrence}
      isSmall
      grows
    />
  );
}
