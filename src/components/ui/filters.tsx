import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, getMonth, getMonthRange, type DateRange } from '@/core/dates';
import { formatDate, formatMonth, getToday } from '@/src/utils/format';
import { Chip } from './chip';
import { pickDate } from './pick-date';
import { pickOption, type Option } from './pick-option';

export type { DateRange };

interface ValueFilterProps<Value> {
  label: string;
  /** Undefined while the filter is off. */
  valueLabel: string | undefined;
  pickValue: () => Promise<Value | undefined>;
  onChange: (value: Value | undefined) => void;
}

/** Opens a picker while off, and clears itself when tapped while on. */
function ValueFilter<Value>({ label, valueLabel, pickValue, onChange }: ValueFilterProps<Value>): ReactNode {
  const { t } = useTranslation();
  if (valueLabel === undefined) return <Chip label={label} onPress={async () => onChange(await pickValue())} />;
  return (
    <Chip
      isSelected
      label={valueLabel}
      trailingIcon="close"
      accessibilityLabel={t('clearFilter', { label: valueLabel })}
      onPress={() => onChange(undefined)}
    />
  );
}

interface OptionFilterProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function OptionFilter<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactNode {
  const valueLabel =
    value === undefined ? undefined : (options.find((option) => option.value === value)?.label ?? label);
  return (
    <ValueFilter
      label={label}
      valueLabel={valueLabel}
      pickValue={() => pickOption({ title: label, options })}
      onChange={onChange}
    />
  );
}

async function pickDateRange(): Promise<DateRange | undefined> {
  const today = getToday();
  const presets = ['thisMonth', 'lastMonth', 'thisYear', 'custom'] as const;
  const preset = await pickOption({
    title: translate('common:dateRange.label'),
    options: presets.map((value) => ({ value, label: translate(`common:dateRange.${value}`) })),
  });
  if (preset === undefined) return undefined;
  if (preset === 'thisMonth') return getMonthRange(getMonth(today));
  if (preset === 'lastMonth') return getMonthRange(addMonths(getMonth(today), -1));
  if (preset === 'thisYear') return { from: `${today.slice(0, 4)}-01-01`, to: `${today.slice(0, 4)}-12-31` };

  const from = await pickDate({ title: translate('common:dateRange.from') });
  const to = from && (await pickDate({ title: translate('common:dateRange.to'), value: from, minDate: from }));
  return from && to ? { from, to } : undefined;
}

function formatDateRange({ from, to }: DateRange): string {
  const wholeMonth = getMonthRange(getMonth(from));
  if (from === wholeMonth.from && to === wholeMonth.to) return formatMonth(getMonth(from));
  return translate('common:dateRange.range', { from: formatDate(from), to: formatDate(to) });
}

export function DateRangeFilter({
  value,
  onChange,
}: {
  value: DateRange | undefined;
  onChange: (range: DateRange | undefined) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ValueFilter
      label={t('dateRange.label')}
      valueLabel={value && formatDateRange(value)}
      pickValue={pickDateRange}
      onChange={onChange}
    />
  );
}
