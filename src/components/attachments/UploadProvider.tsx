import type { PropsWithChildren, ReactNode } from 'react';

export function UploadProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
