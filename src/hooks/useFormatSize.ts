import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns a formatter of byte counts, such as "2.4 MB" and "120 MB". */
export function useFormatSize(): (sizeBytes: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (sizeBytes) => {
    const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
    const value = formatNumber(megabytes, { maximumFractionDigits: megabytes < 10 ? 1 : 0 });
    return t('common.megabytes', { value });
  };
}
