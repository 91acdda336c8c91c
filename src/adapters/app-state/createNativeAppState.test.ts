import { AppState, type AppStateStatus } from 'react-native';

import { createNativeAppState } from './createNativeAppState';

function recordChanges(statuses: AppStateStatus[]): boolean[] {
  const changes: boolean[] = [];
  AppState.currentState = 'active';
  createNativeAppState().subscribe((isForeground) => changes.push(isForeground));
  const nativeListener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  for (const status of statuses) {
    AppState.currentState = status;
    nativeListener?.(status);
  }
  return changes;
}

test('leaving and returning to the app reports one change each', () => {
  expect(recordChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('a system prompt over the app reports no change', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([]);
});
