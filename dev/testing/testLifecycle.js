import { format } from 'node:util';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { START_TIME } from './standInServer';

const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];
const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 2, fontScale: 1 };

configure({ asyncUtilTimeout: 30_000 });
// The query cache's write throttle waits for Date, so its timers must not outlive a test's clock.
const queryTimeouts = [];
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    queryTimeouts.push(setTimeout(callback, delay).unref());
    return queryTimeouts.at(-1);
  },
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval,
  clearInterval,
});
Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });

let consoleMessages = [];

beforeEach(() => {
  queryTimeouts.splice(0).forEach((timeoutId) => clearTimeout(timeoutId));
  // Only Date is faked: it starts at START_TIME and ticks.
  jest.useFakeTimers({
    now: new Date(START_TIME),
    advanceTimers: true,
    doNotFake: REAL_TIMER_APIS,
  });
  // A real server answers at any moment, so its state updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  jest.useRealTimers();
  if (consoleMessages.length > 0)
    throw new Error(`test wrote to the console:\n${consoleMessages.join('\n')}`);
});
