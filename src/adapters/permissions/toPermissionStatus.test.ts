import { PermissionStatus } from 'expo';

import { toPermissionStatus } from './toPermissionStatus';

test.each([
  [PermissionStatus.GRANTED, true, 'granted'],
  [PermissionStatus.UNDETERMINED, true, 'undetermined'],
  [PermissionStatus.DENIED, true, 'denied'],
  [PermissionStatus.DENIED, false, 'blocked'],
])('%s with canAskAgain %p is %s', (status, canAskAgain, expectedStatus) => {
  const granted = status === PermissionStatus.GRANTED;

  expect(toPermissionStatus({ status, granted, canAskAgain, expires: 'never' })).toBe(
    expectedStatus,
  );
});
