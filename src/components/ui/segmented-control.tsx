import type { ReactNode } from 'react';
import { SIZE, SPACE } from '@/src/constants/theme';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isOnGradient?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isOnGradient,
}: SegmentedControlProps<Value>): ReactNode {
  const unselectedColor = isOnGradient ? 'onGradient' : 'muted';
  return (
    <Inline
      role="tablist"
      aria-label={label}
      paddingX="xs"
      radius="control"
      background={isOnGradient ? 'gradientInset' : 'inset'}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={{ flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.xs }}
          >
            <Stack
              justify="center"
              paddingX="xs"
              radius="segment"
              background={isSelected ? 'card' : undefined}
              style={{ minHeight: SIZE.chip }}
            >
              <Text
                variant="control"
                align="center"
                color={isSelected ? 'primary' : unselectedColor}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </Stack>
          </Touchable>
        );
      })}
    </Inline>
  );
}
