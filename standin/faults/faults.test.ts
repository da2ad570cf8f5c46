import {standInClient} from 'test/standInClient';

const s = standInClient();

test.each(['drop', 'cut-off', 'hang', 'captive-portal'])(
  '%s spoils one reply and no more',
  async fault => {
    s.faults.once('/user', fault);
    const signal = fault === 'hang' ? AbortSignal.timeout(200) : undefined;
    const reply = s.send('GET /user', undefined, {signal});
    await expect(reply.then(one => one.json())).rejects.toBeDefined();
    expect((await s.json('GET /user')).login).toBe('ana');
  },
);

test('can apply a write and lose its reply', async () => {
  const {id} = s.world.notify('ana');
  s.faults.once({method: 'PATCH'}, 'apply-then-drop');
  await expect(
    s.send(`PATCH /notifications/threads/${id}`),
  ).rejects.toBeDefined();
  expect(s.world.unreadIds('ana')).toEqual([]);
});

test('releases a reply that has gone stale', async () => {
  const {id} = s.world.notify('ana');
  const held = s.faults.hold('/notifications');
  const stale = s.json('GET /notifications');
  await held.reached;
  s.world.markRead(id);
  expect(await s.json('GET /notifications')).toEqual([]);
  held.release();
  expect(await stale).toMatchObject([{id}]);
  expect(s.requests.maxInFlight).toBe(2);
});

test('limits REST with 403 and GraphQL with 200', async () => {
  s.faults.on({}, 'rate-limit');
  const rest = await s.send('GET /user');
  expect([rest.status, rest.headers.get('x-ratelimit-remaining')]).toEqual([
    403,
    '0',
  ]);
  expect(await s.graphql('{viewer{login}}')).toMatchObject({
    errors: [{type: 'RATE_LIMITED'}],
  });
});
