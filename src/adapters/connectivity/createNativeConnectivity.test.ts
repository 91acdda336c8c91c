import NetInfo from '@react-native-community/netinfo';

import { createNativeConnectivity } from './createNativeConnectivity';

const mockAddEventListener = jest.fn();
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: unknown) => mockAddEventListener(listener),
}));

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: true };

function createConnectivity() {
  const connectivity = createNativeConnectivity('https://api.vanika.test');
  const [reportNetwork] = mockAddEventListener.mock.lastCall;
  return { connectivity, reportNetwork };
}

test('reachability is checked against our server', () => {
  createConnectivity();

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.vanika.test/health',
      useNativeReachability: false,
    }),
  );
});

test('the device is offline until the first report', () => {
  expect(createConnectivity().connectivity.getState().isOnline).toBe(false);
});

test.each([
  [WIFI, { isOnline: true, isWifi: true }],
  [
    { ...WIFI, isInternetReachable: false },
    { isOnline: false, isWifi: true },
  ],
  [
    { ...WIFI, type: 'cellular', isInternetReachable: null },
    { isOnline: true, isWifi: false },
  ],
  [
    { type: 'none', isConnected: false, isInternetReachable: null },
    { isOnline: false, isWifi: false },
  ],
])('the network %j gives %j', (network, expectedState) => {
  const { connectivity, reportNetwork } = createConnectivity();

  reportNetwork(network);

  expect(connectivity.getState()).toEqual(expectedState);
});

test('a report that changes nothing does not notify listeners', () => {
  const { connectivity, reportNetwork } = createConnectivity();
  const listener = jest.fn();
  connectivity.subscribe(listener);

  reportNetwork({ ...WIFI, isInternetReachable: null });
  reportNetwork(WIFI);

  expect(listener.mock.calls).toEqual([[{ isOnline: true, isWifi: true }]]);
});
