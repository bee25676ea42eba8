import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const createMonitor = () =>
  createNetworkMonitor({ apiBaseUrl: 'https://goldcrest.invalid' });

function listReportedValues(states) {
  const reportedValues = [];
  createMonitor().subscribe(isOnline => reportedValues.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(state => emitState(state));
  return reportedValues;
}

test("the reachability check contacts the app's own server", () => {
  createMonitor();
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://goldcrest.invalid/health/reachability',
  });
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected %s and isInternetReachable %s give isOnline %s',
  (isConnected, isInternetReachable, isOnline) => {
    expect(listReportedValues([{ isConnected, isInternetReachable }])).toEqual([
      isOnline,
    ]);
  },
);

test('an unchanged value is not reported again', () => {
  const states = [false, false, true, true].map(isConnected => ({
    isConnected,
  }));
  expect(listReportedValues(states)).toEqual([false, true]);
});
