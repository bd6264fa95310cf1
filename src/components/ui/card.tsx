import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { SIZE, SPACE } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { Stack, type StackProps } from './layout';
import { Touchable } from './touchable';

/** A card with `onPress` is one button, so it must not contain other controls. */
export function Card({ onPress, style, ...props }: StackProps & { onPress?: () => unknown }): ReactNode {
  const { shadow } = usePalette();
  const card = (
    <Stack
      background="card"
      radius="card"
      padding="lg"
      gap="md"
      style={[{ boxShadow: `0 ${SPACE.xxs}px ${SPACE.sm}px ${shadow}` }, style]}
      {...props}
    />
  );
  return onPress ? (
    <Touchable onPress={onPress} style={props.grows && { flex: 1 }}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

export function Divider(): ReactNode {
  return <Stack background="hairline" style={{ height: SIZE.hairline }} />;
}

/** A card of a few rows separated by hairlines. Long lists use `MonthList` or `ScreenList`. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card gap="none" paddingY="xxs">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
