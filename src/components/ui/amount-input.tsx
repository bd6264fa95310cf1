import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';
import { SIZE, SPACE, TEXT_STYLES } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { toAmountText } from '@/src/utils/format';
import { Chip } from './chip';
import { Inline, Stack } from './layout';
import { pickCurrency } from './pick-option';
import { DIGIT_WIDTH_RATIO, findFittingVariant, Text } from './text';

export interface AmountInputProps {
  value: string;
  onChangeText: (text: string) => void;
  currency: string;
  /** If omitted, the currency is fixed. */
  onCurrencyChange?: (currency: string) => void;
  /** Listed first in the currency picker. */
  recentCurrencies?: readonly string[];
  label?: string;
  error?: string;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** The large amount at the top of a sheet, with its currency. */
export function AmountInput({
  value,
  currency,
  onCurrencyChange,
  recentCurrencies,
  label,
  error,
  ...inputProps
}: AmountInputProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const placeholder = toAmountText(0, currency);
  const characterCount = Math.max(value.length, placeholder.length, 2);
  const maxWidth = Math.min(width, SIZE.contentWidth) - 2 * SPACE.gutter - SIZE.inlineField;
  const { fontFamily, fontSize } =
    TEXT_STYLES[findFittingVariant(['amountInput', 'lead', 'headline'], characterCount, maxWidth)];

  async function changeCurrency(): Promise<void> {
    const pickedCurrency = await pickCurrency(currency, recentCurrencies);
    if (pickedCurrency) onCurrencyChange?.(pickedCurrency);
  }

  return (
    <Stack>
      <Inline gap="md" justify="center">
        {onCurrencyChange ? (
          <Chip
            label={currency}
            trailingIcon="chevron-down"
            accessibilityLabel={t('labelledValue', { label: t('currency'), value: currency })}
            onPress={changeCurrency}
          />
        ) : (
          <Text variant="heading" color="muted">
            {currency}
          </Text>
        )}
        <TextInput
          aria-label={label ?? t('amount')}
          value={value}
          inputMode="decimal"
          returnKeyType="done"
          placeholder={placeholder}
          placeholderTextColor={palette.muted}
          selectionColor={palette.primary}
          allowFontScaling={false}
          style={{
            fontFamily,
            fontSize,
            color: palette.text,
            height: SIZE.row,
            padding: 0,
            width: Math.min(maxWidth, characterCount * fontSize * DIGIT_WIDTH_RATIO + SPACE.sm),
            outlineWidth: 0,
            outlineStyle: 'solid',
          }}
          {...inputProps}
        />
      </Inline>
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="captionStrong" color="negative" align="center">
          {error}
        </Text>
      )}
    </Stack>
  );
}
