import type { ApprovalStatus, Project } from '@/core/business/records';
import type { IconName, Option } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';

export const PROJECT_ICON: IconName = 'folder-outline';
export const APPROVALS_ICON: IconName = 'checkmark-done-outline';
export const REPORTS_ICON: IconName = 'bar-chart-outline';

export const APPROVAL_STATUS_TONES: Record<ApprovalStatus, Tone> = {
  none: 'neutral',
  pending: 'warning',
  approved: 'positive',
  rejected: 'negative',
};

export function toProjectOption({ id, name }: Project, description?: string): Option<string> {
  return { value: id, label: name, description, icon: PROJECT_ICON };
}
