import {standInClient} from 'test/standInClient';

const s = standInClient({basePath: '/demo'});

test('pages by 50, loosely sorted, with links under its base', async () => {
  s.world.populate('ana', 120);
  const reply = await s.send('GET /notifications?per_page=100');
  const times = (await reply.json()).map(thread => thread.updated_at);
  expect(times).toHaveLength(50);
  expect(times).not.toEqual([...times].sort().reverse());
  expect(reply.headers.get('link')).toContain(
    `<${s.host.apiUrl}/notifications?per_page=100&page=3>; rel="last"`,
  );
  expect(reply.headers.get('cache-control')).toContain('max-age=60');
  expect(reply.headers.get('access-control-expose-headers')).not.toContain(
    'Date',
  );
});

test('answers 304 although a thread was read elsewhere', async () => {
  const {id} = s.world.notify('ana');
  s.world.notify('ana');
  const first = await s.send('GET /notifications');
  const headers = {'If-Modified-Since': first.headers.get('last-modified')};
  s.world.markRead(id);
  expect(
    (await s.send('GET /notifications', undefined, {headers})).status,
  ).toBe(304);
  s.world.bump(id);
  expect(
    (await s.send('GET /notifications', undefined, {headers})).status,
  ).toBe(200);
});

test('finishes a big mark-all later, and spares newer activity', async () => {
  const [bumped] = s.world.populate('ana', 150);
  const last_read_at = s.world.clock.now();
  expect((await s.send('PUT /notifications', {last_read_at})).status).toBe(202);
  s.world.bump(bumped.id);
  expect(s.world.unreadIds('ana')).toHaveLength(150);
  s.world.clock.advance(3);
  expect(s.world.unreadIds('ana')).toEqual([bumped.id]);
});

test('clears one repository, through the redirect of its old name', async () => {
  const {repository} = s.world.notify('ana', {repo: 'a/old'});
  const other = s.world.notify('ana');
  s.world.renameRepo(repository, 'a/new');
  expect((await s.send('PUT /repos/a/old/notifications', {})).status).toBe(205);
  expect(s.requests.find().map(({status}) => status)).toEqual([307, 205]);
  expect(s.world.unreadIds('ana')).toEqual([other.id]);
});

test('keeps a muted thread read until a mention', async () => {
  const {id} = s.world.notify('ana');
  await s.send(`PUT /notifications/threads/${id}/subscription`, {
    ignored: true,
  });
  await s.send(`PATCH /notifications/threads/${id}`);
  expect(s.world.bump(id).unread).toBe(false);
  expect(s.world.bump(id, {reason: 'mention'}).unread).toBe(true);
});

test('refuses fine-grained and expired tokens', async () => {
  s.token = s.world.addToken('ana', {kind: 'fine-grained', expiresIn: 60});
  expect((await s.send('GET /user')).headers.has('x-oauth-scopes')).toBe(false);
  expect((await s.send('GET /notifications')).status).toBe(403);
  s.world.clock.advance(60);
  expect((await s.send('GET /user')).status).toBe(401);
});

const listedIds = async (path = '/notifications') =>
  (await s.json(`GET ${path}`)).map(thread => thread.id);

test('lists show a read late, while the thread itself is current', async () => {
  s.world.clock.freeze();
  s.world.inbox.lagSeconds = 5;
  const {id} = s.world.notify('ana', {repo: 'a/b'});
  await s.send(`PATCH /notifications/threads/${id}`);
  expect((await s.json(`GET /notifications/threads/${id}`)).unread).toBe(false);
  s.world.clock.advance(4);
  expect(await listedIds()).toEqual([id]);
  expect(await listedIds('/repos/a/b/notifications')).toEqual([id]);
  s.world.clock.advance(1);
  expect(await listedIds()).toEqual([]);
});

test('is out of order by days, in the same way on every call', async () => {
  const threads = s.world.populate('ana', 40);
  const old = s.world.notify('ana', {at: s.world.clock.ago('1d')});
  const ids = await listedIds();
  expect(ids).toHaveLength(threads.length + 1);
  expect(ids.at(-1)).not.toBe(old.id);
  expect(await listedIds()).toEqual(ids);
});

test('mostly leaves last_read_at null, and marks unread in place', async () => {
  const threads = s.world.populate('ana', 50);
  const before = await s.json('GET /notifications');
  await s.send('PUT /notifications', {});
  threads.forEach(({id}) => s.world.markUnread(id));
  const after = await s.json('GET /notifications');
  expect(after.map(t => t.updated_at)).toEqual(before.map(t => t.updated_at));
  const known = after.filter(thread => thread.last_read_at).length;
  expect(known).toBeGreaterThan(0);
  expect(known).toBeLessThan(25);
});

test("the viewer's own comment moves a thread, and leaves it read", async () => {
  const thread = s.world.notify('ana');
  s.world.markRead(thread.id);
  s.world.clock.freeze();
  s.world.clock.advance(60);
  await s.graphql(
    'mutation ($id: ID!) { addComment(input: {subjectId: $id, body: "Hi"}) { clientMutationId } }',
    {id: thread.topic.id},
  );
  expect(await s.json(`GET /notifications/threads/${thread.id}`)).toMatchObject(
    {
      unread: false,
      updated_at: s.world.clock.now(),
    },
  );
});

test('hides rows behind SSO, but marks them with the whole inbox', async () => {
  const shown = s.world.notify('ana', {repo: 'open/a'});
  s.world.notify('ana', {repo: 'corp/b'});
  s.world.inbox.ssoOwners = ['corp'];
  const {headers} = await s.send('GET /notifications');
  expect(headers.get('x-github-sso')).toMatch(
    /^partial-results; organizations=\d+$/,
  );
  expect(await listedIds()).toEqual([shown.id]);
  expect((await s.send('GET /repos/corp/b/notifications')).status).toBe(403);
  await s.send('PUT /notifications', {});
  expect(s.world.unreadIds('ana')).toEqual([]);
});
