import {HTTP} from 'src/apis/http';
import {toFailure} from 'src/domain/failure';
import {launch, restart, signIn, startGitHub} from 'test/phone';

import {mutate, query} from './graphql';

const REST = {path: '/notifications'};
const GRAPHQL = '{viewer {login}}' as any;

afterEach(() => jest.restoreAllMocks());

async function connect() {
  const host = await startGitHub();
  const runtime = await launch();
  const {github} = await signIn(runtime, host);
  const outcome = (call: Promise<unknown>) =>
    call.then(() => ({kind: 'ok'}) as any, toFailure);
  return {
    ...host,
    runtime,
    github,
    outcome,
    rest: () => outcome(github.send(REST)),
    graphql: () => outcome(query(github, GRAPHQL, {})),
  };
}

test.each<[any, string, RegExp]>([
  [400, 'rejected', /^Bad Request$/],
  [403, 'forbidden', /^No permission: Must have push access/],
  ['sso', 'forbidden', /single sign-on/],
  ['blocked-app', 'forbidden', /blocked this app/],
  [404, 'notFound', /^Not found or no access$/],
  [405, 'rejected', /^Pull Request is not mergeable$/],
  [409, 'rejected', /^Head branch was modified/],
  [410, 'rejected', /^This issue was deleted$/],
  [422, 'rejected', /^Validation Failed/],
  [500, 'server', /error 500/],
  [{status: 502, body: '<html>Unicorn</html>'}, 'server', /error 502/],
  [504, 'server', /error 504/],
  ['drop', 'unreachable', /Could not connect/],
  ['cut-off', 'garbled', /cut off/],
  ['captive-portal', 'unreachable', /its own page/],
  [{status: 511, body: '<html>Log in</html>'}, 'unreachable', /its own page/],
  [{status: 200, body: ''}, 'garbled', /unreadable/],
])('explains %j, and the next call goes out', async (fault, kind, message) => {
  const {faults, rest, graphql} = await connect();
  for (const call of [rest, graphql]) {
    faults.once({}, fault);
    expect(await call()).toMatchObject({
      kind,
      message: expect.stringMatching(message),
    });
    expect(await call()).toEqual({kind: 'ok'});
  }
});

test('an SSO refusal carries the page that mends it', async () => {
  const {faults, rest, host} = await connect();
  faults.once({}, 'sso');
  expect((await rest()).helpUrl).toBe(`${host.webUrl}/orgs/harbor/sso`);
});

test('a call that hangs times out, by default after 15 s', async () => {
  const {faults, rest} = await connect();
  expect(HTTP.timeoutMs).toBe(15_000);
  jest.replaceProperty(HTTP, 'timeoutMs', 100);
  faults.once({}, 'hang');
  expect((await rest()).kind).toBe('timeout');
});

test('a 401 that GET /user does not confirm signs nobody out', async () => {
  const {faults, rest, runtime} = await connect();
  faults.on(REST, 401);
  expect((await rest()).kind).toBe('notFound');
  faults.once('/user', 500);
  expect((await rest()).kind).toBe('server');
  expect(runtime.activeSession()).not.toBeNull();
});

test.each([
  ['rest', 'primary', 403],
  ['rest', 'primary', 429],
  ['rest', 'secondary', 403],
  ['rest', 'secondary', 429],
  ['graphql', 'primary', 200],
  ['graphql', 'secondary', 200],
  ['graphql', 'secondary', 403],
] as const)(
  'a %s %s limit (%i) stops calls until the stated time',
  async (side, limit, status) => {
    const app = await connect();
    const [call, other] =
      side === 'rest' ? [app.rest, app.graphql] : [app.graphql, app.rest];
    app.faults.once({}, {limit, status, seconds: 600});
    const {message, retryAt} = await call();
    expect(message).toMatch(/^Rate limited, retry at \d\d:\d\d$/);
    expect(Math.round((retryAt - Date.now()) / 60_000)).toBe(10);

    const now = jest.spyOn(Date, 'now').mockReturnValue(retryAt - 1);
    expect(await call()).toMatchObject({message});
    expect(app.requests.all).toHaveLength(1);
    expect((await other()).kind).toBe(limit === 'primary' ? 'ok' : 'rateLimit');
    now.mockReturnValue(retryAt);
    expect(await call()).toEqual({kind: 'ok'});
  },
);

test('a limit is timed by the host, and outlasts a restart', async () => {
  const {faults, world, rest, runtime, requests} = await connect();
  world.clock.advance(-86_400);
  faults.once({}, {limit: 'primary', seconds: 600});
  expect(Math.round(((await rest()).retryAt - Date.now()) / 60_000)).toBe(10);
  const {github} = (await restart(runtime)).activeSession()!;
  await expect(github.send(REST)).rejects.toThrow('Rate limited');
  expect(requests.all).toHaveLength(1);
});

test('no two GETs share an address, and none sends a validator', async () => {
  const {rest, requests} = await connect();
  await rest();
  await rest();
  const [first, second] = requests.all;
  expect(first!.query).not.toEqual(second!.query);
  expect(second!.headers['cache-control']).toBe('no-store');
  expect(Object.keys(second!.headers).join()).not.toContain('if-');
});

test('at most 8 calls are in flight, and a waiting user goes first', async () => {
  const {github, faults, requests} = await connect();
  const {release} = faults.hold({}, 8);
  const calls = Array.from({length: 40}, () =>
    github.send({...REST, isBackground: true}),
  );
  calls.push(github.send({path: '/user'}));
  while (requests.inFlight < 8) await new Promise(done => setTimeout(done, 5));
  release();
  await Promise.all(calls);
  expect(requests.maxInFlight).toBe(8);
  expect(requests.all.findIndex(({path}) => path === '/user')).toBeLessThan(16);
});

test.each([
  ['NOT_FOUND', 'notFound'],
  ['INSUFFICIENT_SCOPES', 'forbidden'],
  ['UNPROCESSABLE', 'rejected'],
])('GraphQL %s is %s', async (graphqlError, kind) => {
  const {faults, graphql} = await connect();
  faults.once({}, {graphqlError});
  expect((await graphql()).kind).toBe(kind);
});

test('GraphQL keeps partial data, and a write fails only at its root', async () => {
  const {github, faults, outcome} = await connect();
  const errors = [{type: 'FORBIDDEN', message: 'No', path: ['add', 'team']}];
  const data = {add: {id: 'C_1', team: null}};
  faults.on({}, {body: {data, errors}}, 2);
  const answer = await query(github, GRAPHQL, {});
  expect(answer.data).toEqual(data);
  expect(() => answer.required(null)).toThrow('No permission: No');
  expect(await mutate(github, GRAPHQL, {})).toEqual(data);
  faults.once(
    {},
    {body: {data: {add: null}, errors: [{...errors[0], path: ['add']}]}},
  );
  expect((await outcome(mutate(github, GRAPHQL, {}))).kind).toBe('forbidden');
});
