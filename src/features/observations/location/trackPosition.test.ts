import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeClock } from '../../../../test/fakes/createFakeClock';
import { createFakeLocation } from '../../../../test/fakes/createFakeLocation';
import { TRACKING_TIMEOUT_MS, trackPosition } from './trackPosition';

function createTestContext() {
  const clock = createFakeClock();
  const location = createFakeLocation(clock);
  const listeners = { onPin: jest.fn(), onEnd: jest.fn() };
  location.setFix(null);

  async function startTracking() {
    const cancelTracking = trackPosition({ location, clock }, listeners);
    await flushPromises();
    return cancelTracking;
  }

  return { clock, location, startTracking, ...listeners };
}

test('reports only fixes that improve the accuracy', async () => {
  const { location, startTracking, onPin } = createTestContext();
  await startTracking();

  for (const accuracyM of [300, 500, 40]) location.setFix({ accuracyM });

  expect(onPin.mock.calls.map(([pin]) => pin.accuracyM)).toEqual([300, 40]);
});

test('stops watching at an accurate fix', async () => {
  const { location, startTracking, onEnd } = createTestContext();
  await startTracking();

  location.setFix({ accuracyM: 5 });

  expect(onEnd).toHaveBeenCalledWith('located');
  expect(location.getWatcherCount()).toBe(0);
});

test('ignores a 40-minute-old fix', async () => {
  const { clock, location, startTracking, onPin } = createTestContext();
  await startTracking();

  location.setFix({ measuredAt: new Date(clock.now().getTime() - 40 * 60_000) });

  expect(onPin).not.toHaveBeenCalled();
});

test('ignores a fix at 0, 0', async () => {
  const { location, startTracking, onPin } = createTestContext();
  await startTracking();

  location.setFix({ lat: 0, lng: 0 });

  expect(onPin).not.toHaveBeenCalled();
});

test('reports a fix without an accuracy as -1', async () => {
  const { location, startTracking, onPin } = createTestContext();
  await startTracking();

  location.setFix({ lat: 10, lng: 77, accuracyM: null });

  expect(onPin).toHaveBeenCalledWith({ lat: 10, lng: 77, accuracyM: -1 });
});

test('times out without a fix', async () => {
  const { clock, startTracking, onEnd } = createTestContext();
  await startTracking();

  await clock.advance(TRACKING_TIMEOUT_MS);

  expect(onEnd).toHaveBeenCalledWith('timedOut');
});

test('accepts a coarse fix at the timeout', async () => {
  const { clock, location, startTracking, onEnd } = createTestContext();
  await startTracking();
  location.setFix({ accuracyM: 2000 });

  await clock.advance(TRACKING_TIMEOUT_MS);

  expect(onEnd).toHaveBeenCalledWith('located');
});

test.each(['denied', 'blocked'] as const)('ends when the permission is %s', async (status) => {
  const { location, startTracking, onEnd } = createTestContext();
  location.setPermission(status);

  await startTracking();

  expect(onEnd).toHaveBeenCalledWith(status);
});

test('ends when the location service is disabled', async () => {
  const { location, startTracking, onEnd } = createTestContext();
  location.setServiceEnabled(false);

  await startTracking();

  expect(onEnd).toHaveBeenCalledWith('disabled');
});

test('calls no listener after it is cancelled', async () => {
  const { clock, location, startTracking, onPin, onEnd } = createTestContext();
  const cancelTracking = await startTracking();

  cancelTracking();
  location.setFix({ accuracyM: 5 });
  await clock.advance(TRACKING_TIMEOUT_MS);

  expect(onPin).not.toHaveBeenCalled();
  expect(onEnd).not.toHaveBeenCalled();
});
