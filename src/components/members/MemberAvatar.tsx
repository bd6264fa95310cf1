import type { ReactNode } from 'react';
import { Avatar } from '@/src/components/ui';
import { useRecord } from '@/src/hooks/useRecordView';

export function MemberAvatar({ memberId, isSmall }: { memberId: string; isSmall?: boolean }): ReactNode {
  return <Avatar name={useRecord('membership', memberId)?.name ?? ''} isSmall={isSmall} />;
}
