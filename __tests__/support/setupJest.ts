import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Gesture-handler installs this on the UI runtime, but its Jest mocks do not.
globalThis._setGestureStateSync = jest.fn();
