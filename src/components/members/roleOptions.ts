import { t } from 'i18next';
import { assignableRoleSchema, type Role } from '@/core/teams/records';
import type { Option } from '@/src/components/ui';

export function listRoleOptions(): Option<Exclude<Role, 'owner'>>[] {
  return assignableRoleSchema.options.map((value) => ({
    value,
    label: t(`members:roles.${value}`),
    description: t(`members:roleDescriptions.${value}`),
  }));
}
