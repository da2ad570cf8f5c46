import {onBackgroundFetch} from './backgroundFetch';
import {createPushGateway} from './pushGateway';

jest.mock('./appBadge', () => ({}));
jest.mock('./backgroundFetch', () => ({
  onBackgroundFetch: jest.fn(),
  scheduleBackgroundFetch: async () => {},
}));

const MINUTE = 60_000;
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A gateway whose checks each take five seconds. */
function start() {
  const checks = {begun: 0, done: 0};
  const gateway = createPushGateway();
  gateway.onMessage(async () => {
    checks.begun++;
    await new Promise(resolve => setTimeout(resolve, 5000));
    checks.done++;
  });
  const task = jest.mocked(onBackgroundFetch).mock.lastCall![0];
  async function alarm() {
    const answer = task().then(hasData => ({hasData, ...checks}));
    await jest.advanceTimersByTimeAsync(5000);
    return answer;
  }
  return {gateway, checks, alarm};
}

test('a background run waits for the check that the timer began first', async () => {
  const {gateway, checks, alarm} = start();
  gateway.register();
  jest.advanceTimersByTime(MINUTE);
  expect(checks).toEqual({begun: 1, done: 0});
  expect(await alarm()).toEqual({hasData: true, begun: 1, done: 1});
});

test.each([
  [1, false],
  [12.9, false],
  [13, true],
  [14.9, true],
  [-60, true],
])(
  'an alarm %s minutes after a check makes another: %s',
  async (minutes, isDue) => {
    const {alarm} = start();
    const first = Date.now();
    await alarm();
    jest.setSystemTime(first + minutes * MINUTE);
    const count = isDue ? 2 : 1;
    expect(await alarm()).toEqual({hasData: isDue, begun: count, done: count});
  },
);

test('the timer is never early', async () => {
  const {gateway, checks} = start();
  gateway.register();
  await jest.advanceTimersByTimeAsync(15 * MINUTE);
  expect(checks.begun).toBe(1);
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(checks.begun).toBe(2);
});
