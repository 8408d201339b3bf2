export function createFakeCrashReporter() {
  const errors = [];
  return { errors, recordError: (error) => errors.push(error) };
}
