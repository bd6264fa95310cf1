import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SIZE } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { IconButton } from './button';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface SelectFieldProps extends FieldFrameProps {
  label: string;
  /** The current choice in words. */
  valueLabel: string | undefined;
  placeholder?: string;
  /** Opens a picker. */
  onPress: () => unknown;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** A full-width field that opens a picker. */
export function SelectField({
  label,
  valueLabel,
  placeholder,
  onPress,
  onClear,
  ...frameProps
}: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const text = valueLabel ?? placeholder ?? t('choose');
  const canClear = onClear && valueLabel !== undefined;
  return (
    <FieldFrame label={label} {...frameProps}>
      <Inline
        background="card"
        radius="control"
        style={{
          minHeight: SIZE.field,
          borderWidth: SIZE.hairline,
          borderColor: frameProps.error ? palette.negative : palette.fieldBorder,
        }}
      >
        <Touchable aria-label={t('labelledValue', { label, value: text })} onPress={onPress} style={{ flex: 1 }}>
          <Inline gap="sm" paddingX="md">
            <Text variant="input" color={valueLabel === undefined ? 'muted' : 'text'} numberOfLines={1} grows>
              {text}
            </Text>
            {!canClear && <Icon name="chevron-down" size="mediumIcon" color="muted" />}
          </Inline>
        </Touchable>
        {canClear && (
          <IconButton icon="close-circle" color="muted" label={t('clearFilter', { label })} onPress={onClear} />
        )}
      </Inline>
    </FieldFrame>
  );
}

/** A compact field that opens a picker. Two or three share an `Inline`. */
export function SelectTile({ label, valueLabel, placeholder, onPress, error }: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const text = valueLabel ?? placeholder ?? t('choose');
  const hasValue = valueLabel !== undefined;
  return (
    <FieldFrame error={error} grows>
      <Touchable aria-label={t('labelledValue', { label, value: text })} onPress={onPress}>
        <Stack paddingX="md" paddingY="sm" background="inset" radius="control">
          <Text variant="caption" color="muted" numberOfLines={1}>
            {label}
          </Text>
          <Text variant={hasValue ? 'strong' : 'body'} color={hasValue ? 'text' : 'muted'} numberOfLines={1}>
            {text}
          </Text>
        </Stack>
      </Touchable>
    </FieldFrame>
  );
}
