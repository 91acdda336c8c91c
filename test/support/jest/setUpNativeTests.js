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

// Where Node's Buffer exists, @exodus/bytes takes the global TextDecoder for Node's, but Expo's
// decodes only UTF-8. On a phone there is no Buffer, and the library uses its own decoders.
globalThis.TextDecoder = require('node:util').TextDecoder;

// The default of one second is too short for a screen that waits for a server on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// The real server and database answer whenever they finish, which no `act` can enclose; tests wait
// with `findBy` instead. Testing Library still sets the flag for the duration of each `act`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React's development build reads the time and captures a stack for every element. With the preset's
// recording mock and Jest's 100 frames, that is a quarter of a screen test's time.
performance.now = Date.now;
Error.stackTraceLimit = 12;
