import {
  type CalendarDate,
  type Language,
  memoize,
  type NutrientTotal,
  toSystemDate,
} from '@photo-calorie/domain';
import type { TFunction } from 'i18next';
import { createContext, use } from 'react';
import type { DeviceLocale } from '../services/services.ts';

const DATE_FORMATS = {
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
  month: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FractionDigits = 0 | 1 | 2 | 3;

export interface Formatters {
  language: Language;
  formatNumber: (value: number, maxFractionDigits?: FractionDigits) => string;
  /** Without thousands separators, for a text field. */
  formatEditableNumber: (value: number) => string;
  formatAmount: (value: number, unit: string, maxFractionDigits?: FractionDigits) => string;
  /** Adds "at least" to a total with unknown parts, and says "unknown" if no part is known. */
  formatTotal: (total: NutrientTotal, unit: string, maxFractionDigits?: FractionDigits) => string;
  /** "a, b and c". Hermes has no Intl.ListFormat. */
  formatList: (texts: readonly string[]) => string;
  formatDate: (date: CalendarDate, format: keyof typeof DATE_FORMATS) => string;
  formatDateTime: (timestamp: string) => string;
}

/** Intl formatters are slow to create, so each is created once. */
export function createFormatters({ language, country }: DeviceLocale, t: TFunction): Formatters {
  // Numbers follow the language of the text around them; dates also follow the region.
  const dateLocale = `${language}-${country}`;
  const getNumberFormat = memoize(
    (maximumFractionDigits: FractionDigits) =>
      new Intl.NumberFormat(language, { maximumFractionDigits }),
  );
  const getDateFormat = memoize(
    (format: keyof typeof DATE_FORMATS) =>
      new Intl.DateTimeFormat(dateLocale, DATE_FORMATS[format]),
  );
  const editableFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });
  const dateTimeFormat = new Intl.DateTimeFormat(dateLocale, {
    ...DATE_FORMATS.short,
    hour: 'numeric',
    minute: '2-digit',
  });

  const formatNumber: Formatters['formatNumber'] = (value, maxFractionDigits = 0) =>
    getNumberFormat(maxFractionDigits).format(value);
  const formatAmount: Formatters['formatAmount'] = (value, unit, maxFractionDigits) =>
    `${formatNumber(value, maxFractionDigits)}\u00a0${unit}`;

  return {
    language,
    formatNumber,
    formatAmount,
    formatEditableNumber: (value) => editableFormat.format(value),
    formatTotal: ({ amount, isComplete }, unit, maxFractionDigits) => {
      const amountText = formatAmount(amount, unit, maxFractionDigits);
      if (isComplete) return amountText;
      return amount === 0 ? t('unknownAmount') : t('atLeast', { amount: amountText });
    },
    formatList: (texts) =>
      texts.length < 2
        ? texts.join('')
        : t('listEnd', { start: texts.slice(0, -1).join(', '), last: texts.at(-1) }),
    formatDate: (date, format) => getDateFormat(format).format(toSystemDate(date)),
    formatDateTime: (timestamp) => dateTimeFormat.format(new Date(timestamp)),
  };
}

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters must be called inside FormattersContext');
  return formatters;
}
