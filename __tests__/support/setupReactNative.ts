import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// Icons otherwise load their font asynchronously, outside act().
jest.mock('expo-font', () => ({ isLoaded: () => true }));

configure({ asyncUtilTimeout: 15_000 });
setUpTests();
