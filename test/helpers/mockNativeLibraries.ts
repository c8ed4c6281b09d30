import { Platform, ReactNativeVersion } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The preset reports version 1000, for which @react-navigation/stack would load a deprecated API and log a warning.
Object.assign(Platform.constants.reactNativeVersion, {
  major: ReactNativeVersion.major,
  minor: ReactNativeVersion.minor,
});
