// Dates, quantities, states and reasons in the user's language. Rupees read the same in both: use `formatRupees`.
import { reasonIn } from '@pedhi/core/rules/automatic-reasons';
import {
  type Day,
  dayOf,
  formatDay,
  formatMonth,
  formatTime,
  type Moment,
  type Month,
} from '@pedhi/core/rules/calendar';
import type { Language } from '@pedhi/core/rules/language';
import { formatQuantity, type Unit } from '@pedhi/core/rules/quantity';
import { stateName } from '@pedhi/core/rules/states';
import { createContext, use, useMemo } from 'react';
import { I18nContext } from 'react-i18next';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function today(): Day {
  return dayOf(new Date());
}

export interface Format {
  day: (day: Day, style?: Parameters<typeof formatDay>[1]) => string;
  month: (month: Month) => string;
  /** "7 Jan, 4:05 pm", with the year when it is not this one. */
  moment: (moment: Moment) => string;
  quantity: (qty: number, unit: Unit) => string;
  state: (code: string) => string;
  reason: (reason: string) => string;
}

export function useFormat(): Format {
  const language = useLanguage();
  const { i18n } = use(I18nContext);
  return useMemo(
    () => ({
      day: (day, style) => formatDay(day, style, language),
      month: (month) => formatMonth(month, language),
      moment(moment) {
        const day = dayOf(moment);
        return `${formatDay(day, day.slice(0, 4) === today().slice(0, 4) ? 'short' : 'medium', language)}, ${formatTime(moment)}`;
      },
      quantity: (qty, unit) => `${formatQuantity(qty)} ${i18n.t(`units.${unit}`, { count: Math.abs(qty) })}`,
      state: (code) => stateName(code, language),
      reason: (reason) => reasonIn(language, reason),
    }),
    [language, i18n],
  );
}
