import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../services/i18n/useFormatters';

const MINUTE_MS = 60 * 1000;

/** Returns a function that formats a time as minutes or hours ago, or after a day as its date. */
export function useAgeFormatter() {
  const { t } = useTranslation();
  const { formatNumber, formatRecentDate } = useFormatters();

  return function formatAge(time) {
    const minuteCount = Math.floor((Date.now() - time) / MINUTE_MS);
    const hourCount = Math.floor(minuteCount / 60);
    if (minuteCount < 1) {
      return t('posts.age.now');
    }
    if (hourCount < 1) {
      return t('posts.age.minutes', { value: formatNumber(minuteCount) });
    }
    if (hourCount < 24) {
      return t('posts.age.hours', { value: formatNumber(hourCount) });
    }
    return formatRecentDate(time);
  };
}
