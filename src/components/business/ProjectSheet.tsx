import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Project } from '@/core/business/records';
import type { Team } from '@/core/teams/records';
import { FormNumberField, FormSheet, FormSwitchField, FormTextField } from '@/src/components/form';
import { useCommand } from '@/src/hooks/useCommand';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { createId } from '@/src/utils/createId';
import { toAmountText } from '@/src/utils/format';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import { projectFormSchema } from '@/src/validation/business';

/** Edits `project`, or creates one in `team` if it is omitted. */
export function ProjectSheet({ team, project }: { team: Team; project?: Project }): ReactNode {
  const { t } = useTranslation('business');
  const { runCommand } = useCommand();
  const form = useSchemaForm(projectFormSchema, {
    name: project?.name ?? '',
    currency: team.currency,
    budgetLimit: toAmountText(project?.budgetLimit, team.currency),
    requireApproval: project?.requireApproval ?? false,
  });

  function saveProject(draft: z.output<typeof projectFormSchema>): Promise<void> {
    return project
      ? runCommand('project.update', { id: project.id, ...pickChangedFields(project, draft) })
      : runCommand('project.create', { id: createId(), teamId: team.id, ...draft });
  }

  return (
    <FormSheet title={t(project ? 'projects.edit' : 'projects.new')} form={form} onSubmit={saveProject}>
      <FormTextField control={form.control} name="name" label={t('projects.name')} autoFocus />
      <FormNumberField
        control={form.control}
        name="budgetLimit"
        label={t('projects.budget')}
        hint={t('projects.budgetHint')}
        unit={team.currency}
      />
      <FormSwitchField
        control={form.control}
        name="requireApproval"
        label={t('projects.requireApproval')}
        hint={t('projects.requireApprovalHint')}
      />
    </FormSheet>
  );
}
