import type { ReactNode } from 'react';
import type { TeamDetails } from '@/src/hooks/useTeam';

export function GroupInsights(_props: { group: TeamDetails }): ReactNode {
  return null;
}
