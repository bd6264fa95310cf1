import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, LinkButton, ListRow, pickOption, Stack } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { describeTeam, TEAM_ICONS } from './groupAppearance';

/** Resolves at once if there is only one of `teams`, and to undefined if the picker is dismissed. */
export async function pickTeam(
  title: string,
  teams: readonly TeamDetails[],
  selectedId?: string
): Promise<TeamDetails | undefined> {
  if (teams.length <= 1) return teams[0];
  const options = teams.map((details) => ({
    value: details.team.id,
    label: details.team.name,
    description: describeTeam(details),
    icon: TEAM_ICONS[details.team.kind],
  }));
  const teamId = await pickOption({ title, options, value: selectedId });
  return teams.find(({ team }) => team.id === teamId);
}

interface TeamSwitcherProps {
  teams: readonly TeamDetails[];
  selected: TeamDetails;
  onSelect: (teamId: string) => void;
}

/** The first row of a dashboard's card: opens the selected group or team, and switches to another. */
export function TeamSwitcher({ teams, selected, onSelect }: TeamSwitcherProps): ReactNode {
  const { t } = useTranslation('groups');
  const { openScreen } = useAppNavigation();
  const { id, name, kind } = selected.team;

  async function switchTeam(): Promise<void> {
    const picked = await pickTeam(t('dashboard.switch'), teams, id);
    if (picked) onSelect(picked.team.id);
  }

  return (
    <Stack style={{ marginTop: -SPACE.md }}>
      <ListRow
        icon={TEAM_ICONS[kind]}
        title={name}
        subtitle={describeTeam(selected)}
        hasChevron={teams.length === 1}
        trailing={teams.length > 1 && <LinkButton label={t('dashboard.switch')} onPress={switchTeam} />}
        onPress={() => openScreen(kind === 'business' ? 'Team' : 'Group', { teamId: id })}
      />
      <Divider />
    </Stack>
  );
}
