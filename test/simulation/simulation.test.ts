import {createHttp, exchange} from 'src/apis/http';
import {clearRows} from 'src/redux/inbox/actions';
import {selectQueuedCount} from 'src/redux/inbox/queue/selectors';
import {selectUnread} from 'src/redux/inbox/selectors';

import {simulate, simulateInbox} from '.';

const MINUTE = 60_000;
const BAD_LINE = {latency: [2000, 5000], loss: 0.3};

const swipe = sim => sim.dispatch(clearRows([sim.select(selectUnread)[0]]));

/** Plain calls, with no app signed in to make others. */
async function bareClient(options) {
  const sim = await simulate(options);
  await sim.launch();
  const http = createHttp('https://github.test/api');
  const headers = {Authorization: `Bearer ${sim.world.addToken('ana')}`};
  const send = (url, method = 'GET') =>
    exchange(http, {url, method, headers}).catch(error => error.failure);
  return {sim, send};
}

test('a seed always gives the same run, and another seed another', async () => {
  async function run(seed) {
    const sim = await simulateInbox(120, {seed, ...BAD_LINE});
    swipe(sim);
    await sim.advance(60 * MINUTE);
    return sim.requests
      .find()
      .map(call => [call.path, call.startedAt, call.handledAt, call.endedAt]);
  }
  const first = await run(1);
  expect(first.length).toBeGreaterThan(60);
  expect(await run(1)).toEqual(first);
  expect(await run(2)).not.toEqual(first);
});

test('calls overlap, reorder and get lost, and lost replies cost bytes', async () => {
  const {sim, send} = await bareClient(BAD_LINE);
  const threads = sim.world.populate('ana', 400);
  const replies = await sim.wait(
    Promise.all(threads.map(({id}) => send(`/notifications/threads/${id}`))),
  );
  const times = sim.requests.find().flatMap(call => call.handledAt ?? []);
  expect(times).not.toEqual([...times].sort((a, b) => a - b));
  expect(replies.filter(reply => reply.status).length / 400).toBeCloseTo(
    0.7,
    1,
  );
  expect(times.length / 400).toBeCloseTo(0.85, 1);
  expect(sim.network.bytes).toBe(times.length * 5500);
  expect(new Set(replies.map(reply => reply.kind))).toEqual(
    new Set([undefined, 'timeout', 'unreachable']),
  );
});

test('hooks run on each side of the host, and what they throw is not lost', async () => {
  const {sim, send} = await bareClient({});
  const thread = sim.world.notify('ana');
  const seen = [];
  sim.network.beforeHandle = sim.network.afterHandle = () =>
    seen.push(thread.unread);
  await sim.wait(send(`/notifications/threads/${thread.id}`, 'PATCH'));
  expect(seen).toEqual([true, false]);

  sim.network.afterHandle = () => expect(thread.unread).toBe(true);
  await expect(sim.wait(send('/user'))).rejects.toThrow();
});

test('frozen timers wait while the network goes on', async () => {
  const {sim, send} = await bareClient({});
  const timer = jest.fn();
  setTimeout(timer, 10);
  sim.freezeTimers();
  expect((await sim.wait(send('/user'))).status).toBe(200);
  expect(timer).not.toHaveBeenCalled();
  sim.thawTimers();
  await sim.advance(1);
  expect(timer).toHaveBeenCalledTimes(1);
});

test("only the phone's clock jumps, and a browser sees less", async () => {
  const {sim, send} = await bareClient({});
  sim.jumpPhoneClock(-90 * MINUTE);
  const {headers} = await sim.wait(send('/user'));
  expect(Date.parse(headers.date) - Date.now()).toBeCloseTo(90 * MINUTE, -4);

  sim.network.isBrowser = true;
  const hidden = (await sim.wait(send('/user'))).headers;
  expect(hidden.date).toBeUndefined();
  expect(hidden['x-ratelimit-limit']).toBe('5000');
  sim.faults.once({}, '502-without-cors');
  expect((await sim.wait(send('/user'))).kind).toBe('unreachable');
});

test('a killed app sends and stores no more, but what it had sent lands', async () => {
  const sim = await simulateInbox(3);
  swipe(sim);
  await sim.until(() => sim.requests.find({method: 'PATCH'}).length);
  sim.kill();
  const sent = sim.requests.all.length;
  expect(sim.world.unreadIds('ana')).toHaveLength(3);
  await sim.advance(10 * MINUTE);
  expect(sim.requests.all).toHaveLength(sent);
  expect(sim.world.unreadIds('ana')).toHaveLength(2);

  await sim.launch({isOnline: false});
  expect(sim.select(selectQueuedCount)).toBe(1);
});
