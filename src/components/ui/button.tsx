import { Button as GluestackButton, ButtonSpinner } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { RADIUS, SIZE, SPACE, type ColorToken } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const BUTTON_COLORS = {
  solid: { background: 'primary', border: 'primary', content: 'onPrimary' },
  outline: { background: 'transparent', border: 'primary', content: 'primary' },
  plain: { background: 'transparent', border: 'transparent', content: 'primary' },
  danger: { background: 'negativeTint', border: 'negativeTint', content: 'negative' },
} as const satisfies Record<string, Record<string, ColorToken>>;

interface ActionProps {
  label: string;
  onPress: () => unknown;
}

interface ButtonProps extends ActionProps {
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  /** For screen readers, where several buttons on a screen have the same `label`. */
  accessibilityLabel?: string;
  isSmall?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a row equally with its siblings. */
  grows?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  icon,
  accessibilityLabel = label,
  isSmall,
  isDisabled,
  isLoading,
  grows,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { background, border, content } = BUTTON_COLORS[variant];
  return (
    <GluestackButton
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => void onPress()}
      style={{
        flex: grows ? 1 : undefined,
        gap: SPACE.sm,
        paddingHorizontal: isSmall ? SPACE.md : SPACE.lg,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.control,
        borderWidth: SIZE.outline,
        borderColor: palette[border],
        backgroundColor: palette[background],
      }}
    >
      {isLoading ? (
        <ButtonSpinner aria-hidden color={palette[content]} />
      ) : (
        icon && <Icon name={icon} size="mediumIcon" color={content} />
      )}
      <Text variant={isSmall ? 'control' : 'strong'} color={content} align="center">
        {label}
      </Text>
    </GluestackButton>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  isDisabled,
}: ActionProps & { icon: IconName; color?: ColorToken; isDisabled?: boolean }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={{ alignItems: 'center' }}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

/** A small text action, such as "See all". */
export function LinkButton({
  label,
  onPress,
  accessibilityLabel,
}: ActionProps & { accessibilityLabel?: string }): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      <Text variant="captionStrong" color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The main action of a screen. Pass it to `Screen` as `floatingAction`. */
export function FloatingButton({ label, onPress, icon = 'add' }: ActionProps & { icon?: IconName }): ReactNode {
  const palette = usePalette();
  return (
    <GluestackButton
      aria-label={label}
      onPress={() => void onPress()}
      style={{
        gap: SPACE.sm,
        minHeight: SIZE.field,
        paddingHorizontal: SPACE.gutter,
        borderRadius: RADIUS.pill,
        backgroundColor: palette.primary,
        boxShadow: `0 ${SPACE.xs}px ${SPACE.lg}px ${palette.gradientInset}`,
      }}
    >
      <Icon name={icon} color="onPrimary" />
      <Text variant="strong" color="onPrimary">
        {label}
      </Text>
    </GluestackButton>
  );
}
