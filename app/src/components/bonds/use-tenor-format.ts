import { useTranslation } from 'react-i18next';

/** Returns a function that writes a tenor in years if it is whole years, and otherwise in months. */
export function useTenorFormat(): (tenorMonths: number) => string {
  const { t } = useTranslation(['bonds', 'common']);
  return (tenorMonths) =>
    tenorMonths % 12 === 0
      ? t('years', { count: tenorMonths / 12 })
      : t('common:months', { count: tenorMonths });
}
