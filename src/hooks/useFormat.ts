import { useMemo } from 'react';

import { formatDate, type DateStyle, type Instant } from '~/lib/dates';
import { formatNumber } from '~/lib/numbers';

import { useLanguage } from './useLanguage';

/** Date and number formatters for the interface language. */
export function useFormat() {
  const language = useLanguage();
  return useMemo(
    () => ({
      formatDate: (instant: Instant, style?: DateStyle) => formatDate(instant, language, style),
      formatNumber: (value: number, options?: Intl.NumberFormatOptions) =>
        formatNumber(value, language, options),
    }),
    [language],
  );
}
