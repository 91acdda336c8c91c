import { setImmediate as flushPromises } from 'node:timers/promises';

import { createNativeLocation } from './createNativeLocation';

const mockWatchPosition = jest.fn();
jest.mock('expo-location', () => ({
  Accuracy: { High: 'high' },
  watchPositionAsync: (...parameters: unknown[]) => mockWatchPosition(...parameters),
}));

const NATIVE_FIX = { coords: { latitude: 10.34, longitude: 76.97, accuracy: 5 }, timestamp: 1000 };

function startWatching() {
  const remove = jest.fn();
  const onFix = jest.fn();
  const onError = jest.fn();
  mockWatchPosition.mockResolvedValue({ remove });
  const stopWatching = createNativeLocation().watchPosition(onFix, onError);
  const [options, reportNativeFix] = mockWatchPosition.mock.lastCall;
  return { options, reportNativeFix, stopWatching, remove, onFix, onError };
}

test('high-accuracy fixes are requested even while the user stands still', () => {
  expect(startWatching().options).toEqual({ accuracy: 'high', distanceInterval: 0 });
});

test('a fix carries its accuracy and the time of its measurement', () => {
  const { reportNativeFix, onFix } = startWatching();

  reportNativeFix(NATIVE_FIX);

  expect(onFix).toHaveBeenCalledWith({
    lat: 10.34,
    lng: 76.97,
    accuracyM: 5,
    measuredAt: new Date(1000),
  });
});

test('stopping before the watch has started still removes it', async () => {
  const { stopWatching, remove } = startWatching();

  stopWatching();
  await flushPromises();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('a fix that arrives after stopping is ignored', () => {
  const { stopWatching, reportNativeFix, onFix } = startWatching();

  stopWatching();
  reportNativeFix(NATIVE_FIX);

  expect(onFix).not.toHaveBeenCalled();
});

test('a watch that cannot start reports an error', async () => {
  mockWatchPosition.mockRejectedValueOnce(new Error('Location services are disabled'));
  const { onError } = startWatching();

  await flushPromises();

  expect(String(onError.mock.lastCall)).toContain('Location services are disabled');
});
