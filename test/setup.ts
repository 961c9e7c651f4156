import { format } from 'node:util';
import { setTimeZone } from './setTimeZone';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Throwing from console.error would be caught by React or by the code under
// test, so messages are collected and reported when the test ends.
const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]): void {
  consoleMessages.push(format(...values));
}

console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;

afterEach(() => {
  setTimeZone('UTC');
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(
      `Unexpected console.warn or console.error:\n\n${messages.join('\n\n')}`,
    );
  }
});
