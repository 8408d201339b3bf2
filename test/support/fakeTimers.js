/**
 * Fakes the timers of a test that renders the app. Immediates stay real: unmounting would pass a
 * fake one to Node's `clearImmediate`, after which Node runs no immediate and Jest hangs.
 */
export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate'] });
}
