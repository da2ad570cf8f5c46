import {AxiosError} from 'axios';

import {toFailure} from 'src/domain/failure';

import {createHttp, exchange} from './http';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** A call that never gets a reply, and fails as Android's do: with no cause. */
async function hang(signal?: AbortSignal) {
  let sent;
  let fail = () => {};
  const adapter = config =>
    new Promise<never>((_, reject) => {
      sent = config;
      fail = () => reject(new AxiosError('Network Error', 'ERR_NETWORK'));
      config.signal.addEventListener('abort', fail);
    });
  const kind = exchange(createHttp(), {url: '/', adapter, signal}).catch(
    error => toFailure(error).kind,
  );
  await jest.advanceTimersByTimeAsync(0);
  return {kind, sent, fail};
}

test('a call is cut off at 15 s, as a time-out', async () => {
  const {kind, sent} = await hang();
  jest.advanceTimersByTime(14_999);
  expect(sent.signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(await kind).toBe('timeout');
});

test("while timers are stopped, the phone's own limit is a time-out too", async () => {
  const {kind, sent, fail} = await hang();
  expect(sent.timeout).toBe(16_000);
  const later = performance.now() + sent.timeout;
  jest.spyOn(performance, 'now').mockReturnValue(later);
  fail();
  expect(await kind).toBe('timeout');
});

test('a call that fails sooner is unreachable, and leaves no timer', async () => {
  const {kind, fail} = await hang();
  jest.advanceTimersByTime(14_000);
  fail();
  expect(await kind).toBe('unreachable');
  expect(jest.getTimerCount()).toBe(0);
});

test('the caller can still cancel', async () => {
  const caller = new AbortController();
  const {kind, sent} = await hang(caller.signal);
  caller.abort();
  expect(sent.signal.aborted).toBe(true);
  expect(await kind).not.toBe('timeout');
});
