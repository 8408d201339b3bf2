const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns how many local calendar days `time` is before `now`. */
export function countDaysAgo(time, now = Date.now()) {
  const getDayStart = (value) => new Date(value).setHours(0, 0, 0, 0);
  // Rounded, because a day with a daylight-saving change has 23 or 25 hours.
  return Math.round((getDayStart(now) - getDayStart(time)) / DAY_MS);
}

/** Returns formatters for `locale`. Times are epoch milliseconds, shown in the device's zone. */
export function createFormatters(locale) {
  const monthAndDay = { month: 'short', day: 'numeric' };
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const yearFormat = new Intl.DateTimeFormat(locale, { year: 'numeric' });
  const dayFormat = new Intl.DateTimeFormat(locale, monthAndDay);
  const dateFormat = new Intl.DateTimeFormat(locale, { ...monthAndDay, year: 'numeric' });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });

  /** Omits the current year, which in Persian is that of the Solar Hijri calendar. */
  function formatDate(time) {
    const isCurrentYear = yearFormat.format(time) === yearFormat.format(Date.now());
    return (isCurrentYear ? dayFormat : dateFormat).format(time);
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatTime: (time) => timeFormat.format(time),
    formatDate,
  };
}
