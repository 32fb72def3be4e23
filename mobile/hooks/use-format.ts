import { dayToDate, daysBetween } from '@tracker/core/diary/days';
import type { Locale } from '@tracker/core/records/vocabulary';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/stores/clock';

import { useLocale } from './use-locale';

const DATE_STYLES = {
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  clock: { hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

// Making a formatter costs far more than using one.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatDate(date: Date, locale: Locale, style: DateStyle): string {
  const key = `${locale}/${style}`;
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
  dateFormats.set(key, format);
  return format.format(date);
}

function formatNumber(
  value: number,
  locale: Locale,
  maximumFractionDigits: number,
  useGrouping: boolean,
): string {
  const key = `${locale}/${maximumFractionDigits}/${useGrouping}`;
  const format =
    numberFormats.get(key) ?? new Intl.NumberFormat(locale, { maximumFractionDigits, useGrouping });
  numberFormats.set(key, format);
  return format.format(value);
}

export interface Format {
  /** A dash for an unknown value. */
  number(value: number | null, decimals?: number): string;
  /** A number as a text field starts out with it; empty for an unknown value. */
  typed(value: number | null): string;
  kcal(value: number): string;
  grams(value: number | null, decimals?: number): string;
  date(day: string, style: Exclude<DateStyle, 'clock'>): string;
  /** "Today", "Yesterday", or the date. */
  day(day: string): string;
  /** "18:30" as the language writes it. */
  clock(clock: string): string;
}

export function useFormat(): Format {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const number: Format['number'] = (value, decimals = 0) =>
    value === null ? '–' : formatNumber(value, locale, decimals, true);
  const date: Format['date'] = (day, style) => formatDate(dayToDate(day), locale, style);
  return {
    number,
    date,
    typed: (value) => (value === null ? '' : formatNumber(value, locale, 2, false)),
    kcal: (value) => t('common.kcal', { value: number(value) }),
    grams: (value, decimals) =>
      value === null ? number(null) : t('common.grams', { value: number(value, decimals) }),
    day: (day) => {
      if (day === today) return t('common.today');
      if (daysBetween(day, today) === 1) return t('common.yesterday');
      return date(day, day.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear');
    },
    clock: (clock) => formatDate(new Date(`2001-01-01T${clock}:00`), locale, 'clock'),
  };
}
