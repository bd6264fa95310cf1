import type { ReactNode } from 'react';

export function PushChannelBridge(): ReactNode {
  return null;
}
