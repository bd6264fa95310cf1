import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Inline, Stack } from './layout';

/** Buttons that fill a line. One whose label does not fit moves to the next line. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Inline gap="sm" wraps>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <Stack key={button.key} style={{ flexGrow: 1, flexShrink: 1 }}>
            {button}
          </Stack>
        ))}
    </Inline>
  );
}
