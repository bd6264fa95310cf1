import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SIZE, SPACE } from '@/src/constants/theme';
import { Icon, type IconName } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** A `checkbox` chip announces `isSelected`. */
  role?: 'button' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={{ maxWidth: '100%' }}
    >
      <Inline
        gap="xs"
        paddingX="md"
        radius="pill"
        background={isSelected ? 'primaryTint' : 'inset'}
        style={{ minHeight: SIZE.chip }}
      >
        {icon && <Icon name={icon} size="mediumIcon" color={color} />}
        <Text variant={isSelected ? 'control' : 'chip'} color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="mediumIcon" color={color} />}
      </Inline>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways into the gutters, or that `wraps` so that every chip is in view. */
export function ChipRow({ wraps, children }: PropsWithChildren<{ wraps?: boolean }>): ReactNode {
  if (wraps)
    return (
      <Inline wraps style={{ columnGap: SPACE.sm }}>
        {children}
      </Inline>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -SPACE.gutter, flexGrow: 0 }}
      contentContainerStyle={{ gap: SPACE.sm, paddingHorizontal: SPACE.gutter }}
    >
      {children}
    </ScrollView>
  );
}
