import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { SwipeRow } from 'react-native-swipe-list-view';
import { SIZE, TONES, type Tone } from '@/src/constants/theme';
import { Icon, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

declare module 'react-native-swipe-list-view' {
  // The library's types predate React 18, which no longer adds `children` to class components.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- the type parameter must match the original
  interface IPropsSwipeRow<T> {
    children: ReactNode;
  }
}

interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => unknown;
}

interface SwipeActionsProps extends PropsWithChildren {
  /** The id of the record in the row. When a list recycles the row for another record, it closes. */
  rowId: string;
  /** Falsy entries are skipped. */
  actions: readonly (SwipeAction | false)[];
}

/** Reveals shortcuts when the row is swiped left. Each action must also be on the detail screen. */
export function SwipeActions({ rowId, actions: conditionalActions, children }: SwipeActionsProps): ReactNode {
  const actions = conditionalActions.filter((action) => action !== false);
  const rowRef = useRef<SwipeRow<unknown>>(null);
  // The buttons mount only during a swipe, which keeps rows light and hides them from screen readers.
  const [revealedRowId, setRevealedRowId] = useState<string | null>(null);
  const isRevealed = revealedRowId === rowId;

  useEffect(() => {
    if (revealedRowId !== null && revealedRowId !== rowId) rowRef.current?.closeRowWithoutAnimation();
  }, [revealedRowId, rowId]);
  if (actions.length === 0) return children;

  function runAction(action: SwipeAction): void {
    rowRef.current?.closeRow();
    action.onPress();
  }

  return (
    <SwipeRow
      ref={rowRef}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      rightOpenValue={-actions.length * SIZE.swipeAction}
      swipeGestureBegan={() => setRevealedRowId(rowId)}
      onRowDidClose={() => setRevealedRowId(null)}
      useNativeDriver={false}
      style={{ overflow: 'hidden' }}
    >
      <Inline grows align="stretch" justify="flex-end">
        {isRevealed &&
          actions.map((action) => (
            <Touchable key={action.label} onPress={() => runAction(action)} style={{ width: SIZE.swipeAction }}>
              <Stack grows align="center" justify="center" background={TONES[action.tone].background}>
                <Icon name={action.icon} size="mediumIcon" color={TONES[action.tone].foreground} />
                <Text variant="captionStrong" color={TONES[action.tone].foreground}>
                  {action.label}
                </Text>
              </Stack>
            </Touchable>
          ))}
      </Inline>
      <Stack background="card">{children}</Stack>
    </SwipeRow>
  );
}
