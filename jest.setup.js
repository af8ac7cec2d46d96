import {format} from 'node:util';

import {setUpTests} from 'react-native-reanimated';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// The real sheet opens and closes only after native layout events.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

setUpTests();

// A test that expects console output replaces the implementation of that method.
let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
