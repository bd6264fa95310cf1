import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Team } from '@/core/teams/records';
import { FormCurrencyField, FormNumberField, FormSheet, FormTextField } from '@/src/components/form';
import { Text } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useBusinessExpenses, useProjects } from '@/src/hooks/useBusiness';
import { useCommand } from '@/src/hooks/useCommand';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { createId } from '@/src/utils/createId';
import { toAmountText } from '@/src/utils/format';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import { teamFormSchema } from '@/src/validation/business';

type TeamDraft = z.output<typeof teamFormSchema>;

interface TeamFormSheetProps {
  title: string;
  prefill: TeamDraft;
  isCurrencyFixed?: boolean;
  onSubmit: (draft: TeamDraft) => Promise<void>;
}

function TeamFormSheet({ title, prefill, isCurrencyFixed, onSubmit }: TeamFormSheetProps): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  const form = useSchemaForm(teamFormSchema, {
    name: prefill.name,
    currency: prefill.currency,
    budgetLimit: toAmountText(prefill.budgetLimit, prefill.currency),
  });
  const currency = useWatch({ control: form.control, name: 'currency' });
  return (
    <FormSheet title={title} form={form} onSubmit={onSubmit}>
      <FormTextField control={form.control} name="name" label={t('teams.name')} autoFocus autoCapitalize="words" />
      {isCurrencyFixed ? (
        <Text color="muted">{t('teams.currencyFixed', { currency })}</Text>
      ) : (
        <FormCurrencyField control={form.control} name="currency" label={t('common:currency')} />
      )}
      <FormNumberField
        control={form.control}
        name="budgetLimit"
        label={t('teams.budget')}
        hint={t('teams.budgetHint')}
        unit={currency}
      />
    </FormSheet>
  );
}

export function NewTeamSheet(): ReactNode {
  const { t } = useTranslation('business');
  const { currency } = useCurrentUser();
  const { runCommand } = useCommand();
  const { openScreen } = useAppNavigation();

  async function createTeam(draft: TeamDraft): Promise<void> {
    const teamId = createId();
    await runCommand('team.create', { id: teamId, kind: 'business', ...draft });
    openScreen('Team', { teamId });
  }
  return (
    <TeamFormSheet title={t('teams.new')} prefill={{ name: '', currency, budgetLimit: null }} onSubmit={createTeam} />
  );
}

export function EditTeamSheet({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation('business');
  const { runCommand } = useCommand();
  const hasProjects = useProjects(team.id).length > 0;
  const hasExpenses = useBusinessExpenses(team.id, null).length > 0;
  return (
    <TeamFormSheet
      title={t('teams.edit')}
      prefill={team}
      isCurrencyFixed={hasProjects || hasExpenses}
      onSubmit={(draft) => runCommand('team.update', { id: team.id, ...pickChangedFields(team, draft) })}
    />
  );
}
