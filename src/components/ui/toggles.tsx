import { Switch } from '@gluestack-ui/themed';
import type { PropsWithChildren, ReactNode } from 'react';
import { SIZE } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange, isDisabled }: ToggleProps & { hint?: string }): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={{ minHeight: SIZE.field }}
    >
      <Inline gap="md" paddingY="sm">
        <Stack grows>
          <Text variant="medium">{label}</Text>
          {Boolean(hint) && (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          )}
        </Stack>
        <Stack aria-hidden pointerEvents="none" {...{ inert: true }}>
          <Switch
            value={value}
            trackColor={{ true: palette.primary, false: palette.switchTrack }}
            ios_backgroundColor={palette.switchTrack}
            thumbColor={palette.onGradient}
            {...{ activeThumbColor: palette.onGradient }}
          />
        </Stack>
      </Inline>
    </Touchable>
  );
}

/** `children` replace the visible label. `grows` takes the remaining width of an `Inline`. */
export function CheckboxRow({
  label,
  value,
  onChange,
  isDisabled,
  grows,
  children,
}: PropsWithChildren<ToggleProps & { grows?: boolean }>): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={grows && { flex: 1 }}
    >
      <Inline gap="md">
        <Icon name={value ? 'checkbox' : 'square-outline'} color={value ? 'primary' : 'muted'} />
        {children ?? (
          <Text variant="medium" grows>
            {label}
          </Text>
        )}
      </Inline>
    </Touchable>
  );
}
