import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysAgo, createFormatters } from '../../utils/formatters';

// Intl constructors are slow in Hermes, so all components share one set for each language.
const formattersByLanguage = new Map();

function getFormatters(language) {
  if (!formattersByLanguage.has(language)) {
    formattersByLanguage.set(language, createFormatters(language));
  }
  return formattersByLanguage.get(language);
}

/** Returns the formatters of `createFormatters`, `formatRecentDate` and `formatDateTime`. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  return useMemo(() => {
    const formatters = getFormatters(language);

    function formatRecentDate(time) {
      switch (countDaysAgo(time)) {
        case 0:
          return t('common.today');
        case 1:
          return t('common.yesterday');
        default:
          return formatters.formatDate(time);
      }
    }

    function formatDateTime(time) {
      return t('common.dateTime', {
        date: formatters.formatDate(time),
        time: formatters.formatTime(time),
      });
    }

    return { ...formatters, formatRecentDate, formatDateTime };
  }, [language, t]);
}
