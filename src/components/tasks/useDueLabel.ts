import { useTranslation } from 'react-i18next';
import type { Task } from '@/core/tasks/records';
import { isUnfinished } from '@/core/tasks/status';
import type { ColorToken } from '@/src/constants/theme';
import { useToday } from '@/src/hooks/useToday';
import { formatDate } from '@/src/utils/format';

/** The due date in words, or undefined if the task has none. */
export function useDueLabel(task: Task): { text: string; color: ColorToken } | undefined {
  const { t } = useTranslation('tasks');
  const today = useToday();
  if (task.dueAt === null) return undefined;
  const date = formatDate(task.dueAt);
  if (!isUnfinished(task) || task.dueAt > today) return { text: t('due', { date }), color: 'muted' };
  if (task.dueAt === today) return { text: t('dueToday'), color: 'warning' };
  return { text: t('overdue', { date }), color: 'negative' };
}
