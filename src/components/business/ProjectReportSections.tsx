import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '@/core/business/records';
import type { Turnaround } from '@/core/business/report';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/dates';
import type { Team } from '@/core/teams/records';
import { BarList } from '@/src/components/charts';
import { Card, ListRow, RowGroup, Section, type IconName } from '@/src/components/ui';
import { useProjectReport } from '@/src/hooks/useProjectReport';
import { BudgetSummary } from './BudgetSummary';

/** Uses the largest unit of which `durationMs` holds at least two, which limits the rounding error. */
function formatDuration(durationMs: number): string {
  const countUnits = (unitMs: number): { count: number } => ({ count: Math.round(durationMs / unitMs) });
  if (durationMs >= 2 * DAY_MS) return translate('business:reports.duration.days', countUnits(DAY_MS));
  if (durationMs >= 2 * HOUR_MS) return translate('business:reports.duration.hours', countUnits(HOUR_MS));
  if (durationMs >= MINUTE_MS) return translate('business:reports.duration.minutes', countUnits(MINUTE_MS));
  return translate('business:reports.duration.underMinute');
}

interface TurnaroundRowProps {
  title: string;
  icon: IconName;
  turnaround: Turnaround;
}

function TurnaroundRow({ title, icon, turnaround: { decisionCount, averageMs } }: TurnaroundRowProps): ReactNode {
  const { t } = useTranslation('business');
  const average = averageMs === null ? {} : { value: formatDuration(averageMs), valueCaption: t('reports.average') };
  return (
    <ListRow icon={icon} title={title} subtitle={t('reports.decisionCount', { count: decisionCount })} {...average} />
  );
}

export function ProjectReportSections({ team, project }: { team: Team; project: Project }): ReactNode {
  const { t } = useTranslation('business');
  const report = useProjectReport(project);
  return (
    <>
      <Section title={t('reports.budget')}>
        <Card>
          <BudgetSummary team={team} project={project} />
        </Card>
      </Section>
      <Section title={t('reports.completed')}>
        <Card paddingY="sm">
          <BarList
            color="positive"
            items={report.completedTasks.map(({ member, taskCount }) => ({
              key: member.id,
              label: member.name,
              value: taskCount,
              valueLabel: t('tasks.count', { count: taskCount }),
            }))}
          />
        </Card>
      </Section>
      <Section title={t('reports.turnaround')}>
        <RowGroup>
          <TurnaroundRow icon="checkbox-outline" title={t('reports.tasks')} turnaround={report.taskTurnaround} />
          <TurnaroundRow icon="receipt-outline" title={t('reports.expenses')} turnaround={report.expenseTurnaround} />
        </RowGroup>
      </Section>
    </>
  );
}
