import { createNativeClock } from './createNativeClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a timer fires after its delay', () => {
  const clock = createNativeClock();
  const startMs = clock.now().getTime();
  const elapsedMs: number[] = [];
  clock.startTimer(() => elapsedMs.push(clock.now().getTime() - startMs), 500);

  jest.advanceTimersByTime(2000);

  expect(elapsedMs).toEqual([500]);
});

test('a cancelled timer does not fire', () => {
  const callback = jest.fn();
  const cancelTimer = createNativeClock().startTimer(callback, 500);

  cancelTimer();
  jest.advanceTimersByTime(2000);

  expect(callback).not.toHaveBeenCalled();
});
