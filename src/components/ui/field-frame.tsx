import type { PropsWithChildren, ReactNode } from 'react';
import { Stack } from './layout';
import { Text } from './text';

export interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Shares the width of a row equally with its siblings. */
  grows?: boolean;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, grows, children }: PropsWithChildren<FieldFrameProps>): ReactNode {
  return (
    <Stack gap="xs" grows={grows}>
      {Boolean(label) && (
        <Text variant="captionStrong" color="muted">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="captionStrong" color="negative">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
