import {configureReanimatedLogger, ReanimatedLogLevel, setUpTests} from 'react-native-reanimated';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks, and each one logs a warning.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
setUpTests();
