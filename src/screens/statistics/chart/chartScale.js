const DAY_MS = 24 * 60 * 60 * 1000;
const ROUND_STEP_FACTORS = [1, 2, 2.5, 3, 4, 5, 10];
const MIN_LABEL_COUNT = 2;
const MAX_LABEL_COUNT = 4;

export const SECTION_COUNT = 2;
export const PLOT_HEIGHT = 116;
/** The margin around the plot, which keeps the line and its marker from being clipped. */
export const PLOT_INSET = 8;

/** Returns evenly spaced round integers in descending order, from at least `maxValue` to zero. */
export function getTicks(maxValue) {
  const minStep = Math.max(maxValue / SECTION_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = ROUND_STEP_FACTORS.map((factor) => factor * magnitude).find(
    (candidate) => Number.isInteger(candidate) && candidate >= minStep,
  );
  return Array.from({ length: SECTION_COUNT + 1 }, (_, index) => step * (SECTION_COUNT - index));
}

/** Returns evenly spaced point indexes, the first and last included, whose labels fit in a row. */
export function getLabelIndexes(pointCount, fittingLabelCount) {
  const preferredCount = Math.max(MIN_LABEL_COUNT, Math.min(fittingLabelCount, MAX_LABEL_COUNT));
  // With five or six points, two of four labels would be adjacent.
  const hasAdjacentLabels = preferredCount === MAX_LABEL_COUNT && [5, 6].includes(pointCount);
  const labelCount = Math.min(hasAdjacentLabels ? preferredCount - 1 : preferredCount, pointCount);
  return Array.from({ length: labelCount }, (_, index) =>
    Math.round((index * (pointCount - 1)) / (labelCount - 1)),
  );
}

/** A line needs two points, so a link's first day follows the empty day before it. */
export function padTimeSeries(timeSeries) {
  if (timeSeries.length > 1) {
    return timeSeries;
  }
  const date = new Date(Date.parse(timeSeries[0].date) - DAY_MS).toISOString().slice(0, 10);
  return [{ date, clickCount: 0 }, ...timeSeries];
}

/** Converts between data and positions in a plot of `width` points, its inset included. */
export function createScale(width, pointCount, maxTick) {
  const spacing = (width - 2 * PLOT_INSET) / (pointCount - 1);
  return {
    width,
    spacing,
    maxTick,
    getX: (index) => PLOT_INSET + index * spacing,
    getY: (value) => PLOT_INSET + PLOT_HEIGHT * (1 - value / maxTick),
    getNearestIndex: (x) =>
      Math.max(0, Math.min(Math.round((x - PLOT_INSET) / spacing), pointCount - 1)),
  };
}
