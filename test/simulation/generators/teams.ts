import { notificationTopicSchema } from '@/core/notifications/records';
import { isCurrentMember } from '@/core/teams/access';
import { teamKindSchema, type Membership } from '@/core/teams/records';
import type { InputSource } from './inputSource';
import type { Generators } from './types';

const ROLES = ['manager', 'manager', 'member', 'member', 'viewer'] as const;
const TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'];

/** Picks a member other than the owner, in a team that the user manages. */
export function pickManagedMember(source: InputSource, isCandidate: (member: Membership) => boolean) {
  return source.pickRecord(
    'membership',
    (member) => member.role !== 'owner' && isCandidate(member) && source.hasRole(member.teamId, 'manager')
  );
}

export const teamGenerators: Generators = {
  'user.update': (source) => ({
    id: source.userId,
    ...source.pickFields({
      name: source.createText(),
      currency: source.pickCurrency(),
      timeZone: source.pickItem(TIME_ZONES),
      mutedTopics: [source.pickItem(notificationTopicSchema.options)],
    }),
  }),
  'team.create': (source) => ({
    id: source.createId(),
    name: source.createText(),
    kind: source.pickItem(teamKindSchema.options),
    currency: source.pickCurrency(),
    members: Array.from({ length: 3 }, () => ({ id: source.createId(), name: source.createText() })),
  }),
  'team.update'(source) {
    const { id, archived } = source.pickRecord('team', (team) => source.hasRole(team.id, 'manager'));
    if (archived) return { id, archived: false };
    const participants = source.pickItems(source.listCurrentMemberIds(id)).map((memberId) => ({ memberId }));
    return {
      id,
      ...source.pickFields({
        name: source.createText(),
        currency: source.pickCurrency(),
        budgetLimit: source.createAmount(),
        defaultSplit: { splitMode: 'equal', participants },
        archived: source.random.nextBoolean(0.3),
      }),
    };
  },
  'team.transferOwnership'(source) {
    const member = source.pickRecord(
      'membership',
      ({ teamId, userId, role }) => userId && role !== 'owner' && source.hasRole(teamId, 'owner')
    );
    return { id: member.teamId, memberId: member.id };
  },
  'membership.create': (source) => ({
    id: source.createId(),
    teamId: source.pickTeam('manager').id,
    name: source.createText(),
    role: source.pickItem(ROLES),
  }),
  'membership.rename': (source) => ({
    id: pickManagedMember(source, ({ userId }) => userId === null).id,
    name: source.createText(),
  }),
  'membership.setRole': (source) => ({
    id: pickManagedMember(source, isCurrentMember).id,
    role: source.pickItem(ROLES),
  }),
  'membership.remove': (source) => ({ id: pickManagedMember(source, isCurrentMember).id }),
  'membership.leave': (source) => ({
    teamId: source.pickTeam('viewer', ({ ownerId }) => ownerId !== source.userId).id,
  }),
  'membership.revokeInvite': (source) => ({
    id: pickManagedMember(source, ({ status }) => status === 'invited').id,
  }),
  'category.create': (source) => ({
    id: source.createId(),
    teamId: source.random.nextBoolean() ? source.pickTeam('member').id : null,
    name: source.createText(),
  }),
  'category.update': (source) => ({
    ...source.pickIdInput('category'),
    ...source.pickFields({ name: source.createText(), archived: source.random.nextBoolean() }),
  }),
  'attachment.delete': (source) => source.pickIdInput('attachment'),
  'notification.markRead': (source) => ({
    ids: source.view
      .listAll('notification')
      .filter(({ read }) => !read)
      .map(({ id }) => id),
  }),
};
