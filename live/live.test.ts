import axios from 'axios';
import {execFile} from 'node:child_process';

import {standInClient} from 'test/standInClient';

import {WriteRefused, refuseWrites} from './readOnly';

const SECRET = 'hushhushword';
const s = standInClient();

function runLive(token: string): Promise<{code: number; output: string}> {
  const env = {
    ...process.env,
    GITHUB_TOKEN: token,
    GITHUB_API_URL: s.host.apiUrl,
    GITHUB_STATUS_URL: s.host.statusUrl,
    TSX_TSCONFIG_PATH: 'live/tsconfig.json',
  };
  const args = ['--import', 'tsx', 'live/main.ts'];
  return new Promise(resolve =>
    execFile(process.execPath, args, {env}, (error, stdout, stderr) =>
      resolve({code: Number(error?.code ?? 0), output: stdout + stderr}),
    ),
  );
}

/** An account in which every name and text holds the secret. */
function seedPrivateInbox(): string {
  const {world} = s;
  const repo = world.addRepo(`${SECRET}/${SECRET}`, {
    isPrivate: true,
    contents: {'README.md': SECRET},
  });
  const post = {
    title: SECRET,
    body: `![](https://${SECRET}.example/a.png)`,
    author: `${SECRET}-author`,
    at: world.clock.ago('2h'),
  };
  const reviewer = world.addUser(`${SECRET}-reviewer`);
  const pull = world.addPull(repo, {...post, number: 345});
  world.setReviewers(pull, [reviewer], {at: world.clock.ago('1h')});
  world.addReview(pull, {
    author: reviewer,
    state: 'APPROVED',
    threads: [{body: SECRET, replies: [{body: SECRET}]}],
  });
  world.notify(SECRET, {topic: pull});
  world.notify(SECRET, {topic: world.addIssue(repo, post)});
  for (const type of ['Discussion', 'Release', 'Commit'])
    world.notify(SECRET, {type, repo, title: SECRET});
  return world.addToken(SECRET);
}

function expectNothingPrivate(output: string, token: string) {
  expect(output).not.toContain(token);
  expect(output).not.toContain(SECRET);
}

const verdictOn = (output: string, claim: string) =>
  output
    .split('\n')
    .find(line => line.includes(claim))
    .slice(0, 17)
    .trim();

test('reads an inbox, writes nothing and prints nothing private', async () => {
  const token = seedPrivateInbox();
  const {code, output} = await runLive(` ${token}\n`);
  expect(output).not.toMatch(/FAILED|a read failed/);
  expect(output).not.toMatch(/skipped.*(Discussions|Releases|Commits)/);
  expect(code).toBe(0);
  expectNothingPrivate(output, token);
  for (const claim of [
    'ETag',
    'lone reply',
    'request disappears',
    'canonical',
    'start of a word',
    'start of a number',
    '30 a minute',
  ]) {
    expect([claim, verdictOn(output, claim)]).toEqual([claim, 'confirmed']);
  }
  expect(verdictOn(output, 'of two types')).toBe('contradicted');
  expect(verdictOn(output, 'transferred')).toBe('could not tell');

  const writes = s.requests
    .find()
    .filter(
      ({method, body}) => method !== 'GET' && !/^\s*query /.test(body.query),
    );
  expect(writes).toEqual([]);
  expect(s.world.unreadIds(SECRET)).toHaveLength(5);
  expect(s.requests.find('/status.json')[0].token).toBeUndefined();
});

test('gives other verdicts for a host that behaves otherwise', async () => {
  const token = seedPrivateInbox();
  const {world, faults} = s;
  world.timeline.showsLoneReplies = true;
  world.status.indicator = 'maintenance';
  const pull = world.topic(`${SECRET}/${SECRET}`, 345);
  world.setReviewers(pull, [pull.author]);
  pull.reviewers.push(world.addUser(`${SECRET}-reviewer`));
  pull.title = 'x '.repeat(200);
  faults.on('/repos/*/issues/*', {body: {number: 7}});
  faults.on('/repos/*/rules/*', {
    body: [{parameters: {allowed_merge_methods: ['squash']}}],
  });

  const {code, output} = await runLive(token);
  expect(code).toBe(0);
  for (const claim of [
    'lone reply',
    'request disappears',
    'author cannot',
    'at most 65,536',
    'transferred',
  ]) {
    expect([claim, verdictOn(output, claim)]).toEqual([claim, 'contradicted']);
  }
  expect(verdictOn(output, 'Branch rules')).toBe('confirmed');
  expect(verdictOn(output, '`maintenance`')).toBe('confirmed');
});

test.each([
  ['a refused token', '/user', quote => ({status: 401, message: quote})],
  ['a refusal', '/graphql', quote => ({status: 422, message: quote})],
  ['a GraphQL error', '/graphql', message => ({graphqlError: 'X', message})],
  ['a misshapen reply', '/notifications', quote => ({body: [quote]})],
  [
    'partial row details',
    {operation: 'RowDetails'},
    () => ({resourceLimit: 1}),
  ],
  ['a dropped connection', '/graphql', () => 'drop'],
])('fails on %s without quoting it', async (_, path, fault) => {
  const token = seedPrivateInbox();
  s.faults.on(path, fault(`${token} ${SECRET}`));
  const {code, output} = await runLive(token);
  expect(code).toBe(1);
  expect(output).toMatch(/FAILED|Stopped/);
  expectNothingPrivate(output, token);
});

test('with no token, leaves GITHUB_API_URL alone', async () => {
  const {code, output} = await runLive('');
  expect(output).toContain('the stand-in');
  expect(output).not.toMatch(/FAILED|skipped|a read failed/);
  expect(code).toBe(0);
  expect(s.requests.all).toEqual([]);
});

test.each([
  ['patch', '/notifications/threads/1'],
  ['put', '/notifications'],
  ['delete', '/notifications/threads/1'],
  ['post', '/repos/a/b/issues', '{ viewer { id } }'],
  ['post', '/graphql', 'mutation { addStar }'],
  ['post', '/graphql', 'query A { viewer { id } } mutation B { addStar }'],
  ['post', '/graphql', '# query\nmutation { addStar }'],
  ['post', '/graphql', 'query {'],
])('refuses %s %s %s', async (method, url, query = undefined) => {
  refuseWrites();
  const http = axios.create({baseURL: s.host.apiUrl});
  await expect(http({method, url, data: {query}})).rejects.toThrow(
    WriteRefused,
  );
  expect(s.requests.all).toEqual([]);
});
