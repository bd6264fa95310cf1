import type { Membership } from '@/core/teams/records';
import { Avatar, type Option } from '@/src/components/ui';
import type { TeamDetails } from '@/src/hooks/useTeam';

export function toMemberOptions({ getMemberName }: TeamDetails, members: readonly Membership[]): Option<string>[] {
  return members.map(({ id, name }) => ({ value: id, label: getMemberName(id), leading: <Avatar name={name} /> }));
}
