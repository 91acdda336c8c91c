import { Platform } from 'react-native';

import { createNativeNotifications } from './createNativeNotifications';

const mockCreateChannel = jest.fn();
const mockAddResponseListener = jest.fn();
let mockProjectId: string | undefined;
let mockLastResponse: unknown = null;

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: { eas: { projectId: mockProjectId } } };
  },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 'default' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: (...parameters: unknown[]) => mockCreateChannel(...parameters),
  getExpoPushTokenAsync: async (options: { projectId: string }) => ({
    data: `token-for-${options.projectId}`,
  }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener: (listener: unknown) => mockAddResponseListener(listener),
}));

const PUSH_DATA = { targetId: 'observation-1' };
const TAP_RESPONSE = { notification: { request: { content: { data: PUSH_DATA } } } };
const notifications = createNativeNotifications();

test('the alerts channel is created on Android only', async () => {
  await notifications.registerChannel('सूचनाएँ');

  const expectedCalls = Platform.OS === 'android' ? [['alerts', { name: 'सूचनाएँ' }]] : [];
  expect(mockCreateChannel.mock.calls).toMatchObject(expectedCalls);
});

test('the push token belongs to the EAS project of the build', async () => {
  mockProjectId = 'project-1';

  expect(await notifications.getPushToken()).toBe('token-for-project-1');
});

test('a build without an EAS project has no push token', async () => {
  mockProjectId = undefined;

  expect(await notifications.getPushToken()).toBeNull();
});

test('the notification that launched the app is returned once', () => {
  mockLastResponse = TAP_RESPONSE;

  expect(notifications.consumeLaunchNotification()).toEqual(PUSH_DATA);
  expect(notifications.consumeLaunchNotification()).toBeNull();
});

test('a tap while the app runs is not reported again as a launch', () => {
  const listener = jest.fn();
  notifications.subscribeToOpened(listener);
  const [reportTap] = mockAddResponseListener.mock.lastCall;

  mockLastResponse = TAP_RESPONSE;
  reportTap(TAP_RESPONSE);

  expect(listener).toHaveBeenCalledWith(PUSH_DATA);
  expect(notifications.consumeLaunchNotification()).toBeNull();
});
