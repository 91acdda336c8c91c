require('@shopify/react-native-skia/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With Node's HTTP client restored, a mounted screen reaches a real server on loopback.
for (const [name, value] of Object.entries(globalThis.nodeHttpGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// The default of one second is too short for a screen that waits for a server on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
