import './actEnvironment';

import { format } from 'node:util';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// Rendering the whole app is slow on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// The cache's garbage collection timers would keep Jest running for five minutes.
function releaseTimer(timer) {
  timer.unref?.();
  return timer;
}
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => releaseTimer(setTimeout(callback, delay)),
  setInterval: (callback, delay) => releaseTimer(setInterval(callback, delay)),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// The chart library starts timeouts that outlive its components. They would fire in the next file.
const startTimeout = globalThis.setTimeout;
const timeouts = [];
globalThis.setTimeout = (...values) => {
  const timeout = startTimeout(...values);
  timeouts.push(timeout);
  return timeout;
};
afterAll(() => timeouts.forEach((timeout) => clearTimeout(timeout)));

let consoleMessages = [];

function recordConsoleMessage(...values) {
  consoleMessages.push(format(...values));
}

beforeEach(() => {
  consoleMessages = [];
  console.error = recordConsoleMessage;
  console.warn = recordConsoleMessage;
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`The test wrote to the console:\n${consoleMessages.join('\n')}`);
  }
});
