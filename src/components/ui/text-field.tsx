import { Input, InputField } from '@gluestack-ui/themed';
import { useState, type ComponentProps, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, SIZE, SPACE, TEXT_STYLES } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { IconButton } from './button';
import { FieldFrame, type FieldFrameProps } from './field-frame';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** A control or unit inside the field, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  grows,
  trailing,
  ref,
  textAlign,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.primary : palette.fieldBorder;
  return (
    <FieldFrame label={isLabelHidden ? undefined : label} hint={hint} error={error} grows={grows}>
      <Input
        isInvalid={Boolean(error)}
        style={{ borderColor: error ? palette.negative : validBorderColor, backgroundColor: palette.card }}
      >
        <InputField
          // gluestack types this ref as the component's props, but forwards it to the TextInput.
          ref={ref as ComponentProps<typeof InputField>['ref']}
          aria-label={label}
          placeholderTextColor={palette.muted}
          selectionColor={palette.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // An iOS number pad has no return key. With a `returnKeyType` it gets a toolbar with that button.
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={{
            ...TEXT_STYLES.input,
            flex: 1,
            minWidth: 0,
            minHeight: inputProps.multiline ? 2 * SIZE.field : SIZE.field - 2 * SIZE.hairline,
            paddingHorizontal: SPACE.md,
            paddingVertical: SPACE.sm,
            color: palette.text,
            textAlign,
            verticalAlign: inputProps.multiline ? 'top' : 'middle',
            outlineWidth: 0,
            outlineStyle: 'solid',
          }}
          {...inputProps}
        />
        {trailing}
      </Input>
    </FieldFrame>
  );
}

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  label?: string;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={label ?? t('search')}
      placeholder={label ?? t('search')}
      isLabelHidden
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton icon="close-circle" color="muted" label={t('clear')} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
