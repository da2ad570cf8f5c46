import {Platform} from 'react-native';

let mockIsExpoGo = false;
jest.mock('expo', () => ({isRunningInExpoGo: () => mockIsExpoGo}));

function threadBytes(isExpoGo) {
  mockIsExpoGo = isExpoGo;
  jest.resetModules();
  const {BUDGET} = jest.requireActual('../redux/thread/threadCacheIndex');
  return BUDGET.opened + BUDGET.ahead;
}

test("stored threads take under half of Expo Go's 6 MB on Android", () => {
  const inExpoGo = Platform.OS === 'android' ? 2_500_000 : 10_000_000;
  expect(threadBytes(true)).toBe(inExpoGo);
  expect(threadBytes(false)).toBe(10_000_000);
});
