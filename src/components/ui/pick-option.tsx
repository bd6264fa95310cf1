import { FlashList } from '@shopify/flash-list';
import { t as translate } from 'i18next';
import sortBy from 'lodash/sortBy';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENCIES } from '@/core/money';
import { SPACE, type Tone } from '@/src/constants/theme';
import { suggestCurrency } from '@/src/utils/locale';
import { normalizeSearchText } from '@/src/utils/search';
import { EmptyState } from './empty-state';
import { Icon, type IconName } from './icon';
import { Stack } from './layout';
import { ListRow } from './list-row';
import { promptForValue, useOverlay } from './overlay';
import { KEYBOARD_SCROLL_PROPS } from './screen-layout';
import { Sheet } from './sheet';
import { SearchField } from './text-field';
import { Touchable } from './touchable';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 16;
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an `Avatar`. */
  leading?: ReactNode;
}

interface OptionPrompt<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** The current choice, which is ticked. */
  value?: Value;
}

function OptionSheet<Value>({
  title,
  options,
  value,
  onPick,
}: OptionPrompt<Value> & { onPick: (value: Value) => void }): ReactNode {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const [query, setQuery] = useState('');

  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onPick(option.value);
          close();
        }}
      >
        <ListRow
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          tone={option.tone}
          leading={option.leading}
          trailing={isSelected && <Icon name="checkmark" color="primary" />}
        />
      </Touchable>
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet title={title}>
        <Stack role="radiogroup">
          {options.map((option) => (
            <Fragment key={String(option.value)}>{renderOption(option)}</Fragment>
          ))}
        </Stack>
      </Sheet>
    );
  }

  const normalizedQuery = normalizeSearchText(query);
  return (
    <Sheet title={title} isTall hasOwnScrolling pinnedContent={<SearchField value={query} onChangeText={setQuery} />}>
      <FlashList
        data={options.filter(({ label, description = '' }) =>
          normalizeSearchText(`${label} ${description}`).includes(normalizedQuery)
        )}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title={t('noMatches.title')} message={t('noMatches.message')} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={{ paddingHorizontal: SPACE.gutter }}
      />
    </Sheet>
  );
}

/** Lets the user pick one option. Resolves to undefined if the sheet is dismissed. */
export function pickOption<Value extends string | number | null>(
  prompt: OptionPrompt<Value>
): Promise<Value | undefined> {
  return promptForValue<Value>((onPick) => <OptionSheet {...prompt} onPick={onPick} />);
}

export function pickCurrency(value: string, recentCurrencies: readonly string[] = []): Promise<string | undefined> {
  const firstCodes = [value, ...recentCurrencies, suggestCurrency(), ...COMMON_CURRENCIES];
  const currencies = sortBy(
    CURRENCIES,
    ({ code }) => (firstCodes.includes(code) ? firstCodes.indexOf(code) : firstCodes.length),
    'code'
  );
  return pickOption({
    title: translate('common:currency'),
    value,
    options: currencies.map(({ code, name }) => ({ value: code, label: code, description: name })),
  });
}
