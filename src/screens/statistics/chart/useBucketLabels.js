import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

function createDateFormatter(locale, options) {
  // A bucket's date has no time zone, and Date.parse reads it as UTC.
  const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  return (date) => format.format(Date.parse(date));
}

/** Returns `getShortLabel` (for the axis) and `getFullLabel`, which take an index of `points`. */
export function useBucketLabels(points, interval) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  const formatters = useMemo(() => {
    const dayOptions = { month: 'short', day: 'numeric' };
    const formatDay = createDateFormatter(language, dayOptions);
    // The buckets are Gregorian months, also for a language that has another calendar.
    const gregorianLocale = `${language}-u-ca-gregory`;
    const formatMonth = createDateFormatter(gregorianLocale, { month: 'short', year: 'numeric' });
    return {
      day: {
        formatShort: formatDay,
        formatFull: createDateFormatter(language, { ...dayOptions, weekday: 'short' }),
      },
      week: {
        formatShort: formatDay,
        formatFull: (date) => t('statistics.chart.weekOf', { date: formatDay(date) }),
      },
      month: { formatShort: formatMonth, formatFull: formatMonth },
    };
  }, [language, t]);

  const { formatShort, formatFull } = formatters[interval];
  const isToday = (index) => interval === 'day' && index === points.length - 1;
  const getLabel = (index, format) =>
    isToday(index) ? t('common.today') : format(points[index].date);
  return {
    getShortLabel: (index) => getLabel(index, formatShort),
    getFullLabel: (index) => getLabel(index, formatFull),
  };
}
