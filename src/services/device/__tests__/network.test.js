import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("reachability is checked against the app's own server", () => {
  createNetworkMonitor('https://crewdesk.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://crewdesk.test/health' }),
  );
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s is reported as %s', (isConnected, expectedState) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((handleState) => handleState({ isConnected }));

  createNetworkMonitor('https://crewdesk.test').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedState);
});
