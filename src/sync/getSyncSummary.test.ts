import { EMPTY_QUEUE_COUNTS } from '~/db/syncQueue';

import { getSyncSummary, type SyncConditions, type SyncSummary } from './getSyncSummary';

const IDLE_CONDITIONS: SyncConditions = {
  ...EMPTY_QUEUE_COUNTS,
  sessionStatus: 'signedIn',
  isOnline: true,
  canUpload: true,
  isSending: false,
  pauseCode: null,
};

test.each<[string, Partial<SyncConditions>, SyncSummary | null]>([
  ['an empty queue is not reported', {}, null],
  ['a visitor with nothing to send is not asked to sign in', { sessionStatus: 'signedOut' }, null],
  ['a deletion that waits for its Undo is not reported', { totalCount: 1 }, null],
  [
    'being offline comes before failures',
    { isOnline: false, totalCount: 2, failedCount: 1 },
    { kind: 'offline', count: 2 },
  ],
  [
    'a visitor’s records ask for sign-in',
    { sessionStatus: 'signedOut', totalCount: 3 },
    { kind: 'signIn', count: 3 },
  ],
  [
    'a visitor’s flag does not ask for sign-in',
    { sessionStatus: 'signedOut', totalCount: 1, flagCount: 1, isSending: true },
    { kind: 'sending', count: 1 },
  ],
  [
    'an expired session is reported with an empty queue',
    { sessionStatus: 'expired' },
    { kind: 'expired' },
  ],
  [
    'a pause names its cause',
    { totalCount: 1, pauseCode: 'unreachable' },
    { kind: 'paused', code: 'unreachable' },
  ],
  [
    'sending counts only items that have not failed',
    { totalCount: 3, failedCount: 1, isSending: true },
    { kind: 'sending', count: 2 },
  ],
  [
    'failures come before retries',
    { totalCount: 2, failedCount: 1, retryCount: 1 },
    { kind: 'failed', count: 1 },
  ],
  [
    'uploads that may not use this network wait for Wi-Fi',
    { totalCount: 1, uploadCount: 1, canUpload: false },
    { kind: 'wifi', count: 1 },
  ],
])('%s', (_name, conditions, expectedSummary) => {
  expect(getSyncSummary({ ...IDLE_CONDITIONS, ...conditions })).toEqual(expectedSummary);
});
