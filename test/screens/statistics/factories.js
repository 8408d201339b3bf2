const DAY_MS = 24 * 60 * 60 * 1000;
const LAST_DAY = Date.parse('2027-01-10');

/** Returns one point per count, on consecutive days that end on 10 January 2027. */
export function buildTimeSeries(counts) {
  return counts.map((clickCount, index) => ({
    date: new Date(LAST_DAY - (counts.length - 1 - index) * DAY_MS).toISOString().slice(0, 10),
    clickCount,
  }));
}

/** Returns statistics in which all `clickCount` clicks came today from one phone in Quito. */
export function buildStatistics({ clickCount = 3, ...fields } = {}) {
  const buildRows = (row) => (clickCount > 0 ? [{ ...row, clickCount }] : []);
  return {
    totalClicks: clickCount,
    rangeClicks: clickCount,
    interval: 'day',
    timeSeries: buildTimeSeries([0, 0, 0, 0, 0, 0, clickCount]),
    countries: buildRows({ country: 'EC' }),
    regions: buildRows({ country: 'EC', region: 'Pichincha' }),
    cities: buildRows({ country: 'EC', region: 'Pichincha', city: 'Quito' }),
    referrers: buildRows({ referrerHost: null }),
    deviceTypes: buildRows({ deviceType: 'android' }),
    clickSources: buildRows({ clickSource: 'qr' }),
    ...fields,
  };
}

export function buildOverview(fields) {
  return buildStatistics({ previousRangeClicks: null, topLinks: [], ...fields });
}
