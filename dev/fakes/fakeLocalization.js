export function createFakeLocalization({
  deviceLocales = ['en-US'],
  timeZone = 'UTC',
  isRtl = false,
} = {}) {
  const localization = {
    isRtlAfterRestart: isRtl,
    getDeviceLocales: () => deviceLocales,
    getTimeZone: () => timeZone,
    isRtl: () => isRtl,
    applyDirection(value) {
      localization.isRtlAfterRestart = value;
    },
  };
  return localization;
}
