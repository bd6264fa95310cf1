import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canBeAssigned } from '@/core/tasks/access';
import { useFormField } from '@/src/components/form';
import { toMemberOptions } from '@/src/components/members/memberOptions';
import { Chip, ChipRow, FieldFrame, pickOption } from '@/src/components/ui';
import type { TeamDetails } from '@/src/hooks/useTeam';
import type { TaskFormValues } from '@/src/validation/tasks';
import type { TaskFieldProps } from './taskFormTypes';

export function AssigneesField({ control, teamDetails }: TaskFieldProps & { teamDetails: TeamDetails }): ReactNode {
  const { t } = useTranslation('tasks');
  const {
    value: assigneeIds,
    setValue,
    error,
  } = useFormField<TaskFormValues, string[]>({ control, name: 'assigneeIds' });
  const candidates = teamDetails.members.filter((member) => canBeAssigned(member) && !assigneeIds.includes(member.id));

  async function addAssignee(): Promise<void> {
    const memberId = await pickOption({ title: t('form.assign'), options: toMemberOptions(teamDetails, candidates) });
    if (memberId !== undefined) setValue([...assigneeIds, memberId]);
  }

  return (
    <FieldFrame label={t('fields.assigneeIds')} error={error}>
      <ChipRow wraps>
        {assigneeIds.map((memberId) => (
          <Chip
            key={memberId}
            label={teamDetails.getMemberName(memberId)}
            accessibilityLabel={t('form.unassign', { name: teamDetails.getMemberName(memberId) })}
            trailingIcon="close"
            isSelected
            onPress={() => setValue(assigneeIds.filter((id) => id !== memberId))}
          />
        ))}
        {candidates.length > 0 && <Chip icon="person-add-outline" label={t('form.assign')} onPress={addAssignee} />}
      </ChipRow>
    </FieldFrame>
  );
}
