import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatter, type DateFormatter } from './dates';

export function useDateFormatter(): DateFormatter {
  const { language } = useTranslation().i18n;
  return useMemo(() => createDateFormatter(language), [language]);
}
