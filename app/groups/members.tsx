import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrentMember } from '@/core/teams/access';
import type { Membership } from '@/core/teams/records';
import { DefaultSplitNotice } from '@/src/components/groups/DefaultSplitNotice';
import { AddMemberSheet } from '@/src/components/members/AddMemberSheet';
import { LeaveButton } from '@/src/components/members/LeaveButton';
import { MemberRow } from '@/src/components/members/MemberRow';
import {
  FloatingButton,
  MissingRecordScreen,
  RowGroup,
  Screen,
  ScreenScroll,
  Section,
  showOverlay,
} from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useTeam } from '@/src/hooks/useTeam';

/** The members of a group or a business team. */
export function MembersScreen({
  route: {
    params: { teamId },
  },
}: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation('members');
  const details = useTeam(teamId);
  if (!details) return <MissingRecordScreen title={t('title')} />;

  const { team, members, actor, canManage } = details;
  const [currentMembers, formerMembers] = partition(members, isCurrentMember);
  const renderRows = (list: Membership[]): ReactNode => (
    <RowGroup>
      {list.map((member) => (
        <MemberRow key={member.id} member={member} details={details} />
      ))}
    </RowGroup>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={team.name}
      floatingAction={
        canManage && (
          <FloatingButton label={t('addPerson')} onPress={() => showOverlay(<AddMemberSheet teamId={teamId} />)} />
        )
      }
    >
      <ScreenScroll>
        {renderRows(currentMembers)}
        <DefaultSplitNotice group={details} />
        {formerMembers.length > 0 && <Section title={t('former')}>{renderRows(formerMembers)}</Section>}
        {isCurrentMember(actor) && <LeaveButton details={details} />}
      </ScreenScroll>
    </Screen>
  );
}
