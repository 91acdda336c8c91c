import { createCoalescedTask } from './createCoalescedTask';

test('calls made during a run share one further run', async () => {
  let runCount = 0;
  const laterCalls: Promise<void>[] = [];
  const runTask = createCoalescedTask(async () => {
    if (++runCount === 1) laterCalls.push(runTask(), runTask(), runTask());
  });

  await runTask();
  await Promise.all(laterCalls);

  expect(runCount).toBe(2);
});

test('a run that rejects does not prevent the next one', async () => {
  const runTask = createCoalescedTask(
    jest.fn().mockRejectedValueOnce(new Error('First run failed')).mockResolvedValue(undefined),
  );

  await expect(runTask()).rejects.toThrow('First run failed');
  await expect(runTask()).resolves.toBeUndefined();
});
