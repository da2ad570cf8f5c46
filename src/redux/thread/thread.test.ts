import AsyncStorage from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';

import {describeRun} from 'src/domain/thread/events';
import {threadRows} from 'src/domain/thread/rows';
import {launch, signIn, startGitHub} from 'test/phone';

import {editThread} from './editing';
import {loadGap} from './gapApi';
import {prefetchThread} from './prefetchThread';
import {openThread, refreshThread, selectThread} from './threadApi';
import {getThreadCache} from './threadCache';
import {BUDGET, insertAndEvict} from './threadCacheIndex';

const ref = {type: 'PullRequest', repo: 'o/n', number: 1} as const;
const THREAD = {operation: 'Thread'};

async function start(comments = 0) {
  const github = await startGitHub();
  const {world} = github;
  const pull = world.addPull('o/n', {number: 1});
  for (let n = 0; n < comments; n++) world.addComment(pull, {body: `c${n}`});
  const {store} = await signIn(await launch(), github);
  const thread = () => selectThread(store.getState(), ref);
  async function open(landing = {}) {
    const close = store.dispatch(openThread(ref, landing));
    await waitFor(() => expect(thread()?.currentAsOf).toBeTruthy(), {
      timeout: 9000,
    });
    return close;
  }
  const rows = () =>
    threadRows(thread(), {
      lastReadAt: null,
      viewer: 'ana',
      opened: new Map(),
      cellsOf: () => [],
    });
  return {...github, pull, store, thread, open, rows};
}

test('one request of 2 points opens a thread, which leaves memory with its screen', async () => {
  const {open, requests, store} = await start(3);
  const close = await open();
  expect(requests.find(THREAD).map(({points}) => points)).toEqual([2]);
  close();
  await waitFor(() => expect(store.getState().github.queries).toEqual({}));
});

test('a query that GitHub gave up is asked once more, smaller', async () => {
  const {open, requests, faults} = await start();
  faults.once(THREAD, 504);
  await open();
  expect(requests.find(THREAD).map(call => call.variables.last)).toEqual([
    40, 10,
  ]);
});

test('every review thread and reply is fetched', async () => {
  const {open, world, pull, thread} = await start();
  const threads = Array.from({length: 65}, () => ({}));
  world.addReview(pull, {
    threads: [...threads, {replies: Array(110).fill({})}],
  });
  await open();
  expect(thread().reviewThreads).toHaveLength(66);
  expect(thread().reviewThreads[65].comments).toHaveLength(111);
});

test('a refresh keeps both loaded ends of the gap, and an edit made meanwhile', async () => {
  const {open, store, thread, faults, world, pull} = await start(300);
  await open();
  await store.dispatch(loadGap.initiate({subject: ref, end: 'oldest'}));
  await store.dispatch(loadGap.initiate({subject: ref, end: 'newest'}));
  const {head, gap, tail} = thread().timeline;
  world.addComment(pull, {body: 'later'});
  const {reached, release} = faults.hold(THREAD);
  const refresh = store.dispatch(refreshThread(ref));
  await reached;
  store.dispatch(editThread(ref, {type: 'removeComment', id: tail[139].id}));
  release();
  await refresh;
  expect(thread().timeline).toEqual({
    head,
    gap: expect.objectContaining({count: gap.count}),
    tail: [...tail.slice(0, -1), expect.objectContaining({body: 'later'})],
  });
});

test('a link to an old comment pages back to it', async () => {
  const {open, pull, rows} = await start(200);
  const {id, databaseId} = pull.timeline[90];
  await open({anchor: `issuecomment-${databaseId}`});
  expect(rows().map(({key}) => key)).toContain(id);
});

test('events by one actor are grouped, and unknown ones and a merge’s close are left out', async () => {
  const {open, world, pull, rows} = await start();
  const actor = 'mira';
  const labels = ['bug', 'ui'].map(name =>
    world.addLabel(pull.repository, name),
  );
  world.setLabels(pull, labels, {actor});
  world.addEvent(pull, 'PinnedEvent', {actor});
  world.setReviewers(pull, [world.addTeam('o/core')], {actor});
  world.merge(pull, {actor: null});
  await open();
  expect(
    rows().flatMap(row =>
      row.kind === 'events'
        ? `${row.run[0].actor.login} ${describeRun(row.run)}`
        : [],
    ),
  ).toEqual([
    'mira added the “bug” and “ui” labels and requested a review from o/core',
    'ghost merged this into main',
  ]);
});

test('a prefetched thread is fetched once, and opens with no answer from the host', async () => {
  const {open, store, requests, faults, thread} = await start(1);
  const landing = {id: '1', updatedAt: 2e12, lastReadAt: null};
  await store.dispatch(prefetchThread(ref, landing));
  await store.dispatch(prefetchThread(ref, landing));
  expect(requests.find(THREAD)).toHaveLength(1);
  expect(store.getState().github.queries).toEqual({});
  faults.on(THREAD, 'hang');
  await open(landing);
  expect(thread().currentAsOf).toBe(2e12);
});

test('a refetch keeps the objects of a stored thread that have not changed', async () => {
  const {open, store, thread, world, pull, faults} = await start(2);
  const landing = {id: '1', updatedAt: 2e12, lastReadAt: null};
  await store.dispatch(prefetchThread(ref, landing));
  const {release} = faults.hold(THREAD);
  await open(landing);
  const stored = thread();
  release();
  await store.dispatch(refreshThread(ref));
  expect(thread()).toBe(stored);

  world.addComment(pull, {body: 'later'});
  await store.dispatch(refreshThread(ref));
  const comments = ({timeline}) => [...timeline.head, ...timeline.tail];
  expect(comments(thread())).toHaveLength(3);
  expect(comments(thread())[0]).toBe(comments(stored)[0]);
});

test('a damaged copy is fetched again', async () => {
  const {open, store, thread} = await start(1);
  await store.dispatch(
    prefetchThread(ref, {id: '1', updatedAt: 1, lastReadAt: null}),
  );
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(
    keys.find(key => key.endsWith('thread-0')),
    '{"',
  );
  await open();
  expect(thread().timeline.tail).toMatchObject([{body: 'c0'}]);
});

describe('the prefetched pool', () => {
  const bytes = BUDGET.ahead / 2;
  /** Adds each in turn. "A" is the diff of thread "a". */
  function keysAfter(added: string, order: string) {
    let {index} = insertAndEvict([], {key: '!', pool: 'opened', bytes}, []);
    for (const key of added) {
      const threadKey = key.toLowerCase();
      const diff = key === threadKey ? undefined : {threadKey, page: 1};
      const entry = {key, pool: 'ahead', bytes, diff} as const;
      index = insertAndEvict(index, entry, [...order])?.index ?? index;
    }
    expect(new Set(index.map(({slot}) => slot)).size).toBe(index.length);
    return index
      .map(({key}) => key)
      .sort()
      .join('');
  }

  test.each([
    ['turns away what comes later', 'abc', 'abc', '!ab'],
    ['makes room for what comes sooner', 'abc', 'cab', '!ac'],
    ['drops what has left the inbox first', 'abc', 'bc', '!bc'],
    ['drops a diff before any thread', 'aAb', 'ab', '!ab'],
    ['keeps a diff over a thread that was cleared', 'baA', 'a', '!Aa'],
  ])('%s', (_, added, order, kept) => {
    expect(keysAfter(added, order)).toBe(kept);
  });
});

test('a never-read pull request shows all 45 of its review threads', async () => {
  const {open, world, pull, rows} = await start();
  world.timeline.showsLoneReplies = true;
  world.addReview(pull, {threads: Array(45).fill({})});
  pull.reviewThreads.forEach(thread => world.addReply(thread, {}));
  await open();
  expect(rows().filter(({kind}) => kind === 'threadHead')).toHaveLength(45);
  expect(rows().filter(({kind}) => kind === 'gap')).toEqual([]);
});

test('"Show newest" goes on past pages that draw nothing', async () => {
  const {open, store, world, pull, rows} = await start(150);
  world.timeline.showsLoneReplies = true;
  world.addReview(pull, {threads: [{}]});
  for (let n = 0; n < 160; n++) world.addReply(pull.reviewThreads[0], {});
  await open();
  await store.dispatch(loadGap.initiate({subject: ref, end: 'newest'}));
  const keys = rows().map(({key}) => key);
  expect(keys).toContain(pull.reviewThreads[0].id);
  expect(keys).toContain(pull.timeline[149].id);
});

test('a second screen that opens during the first load still reaches its comment', async () => {
  const {store, pull, rows, open} = await start(200);
  const {id, databaseId} = pull.timeline[90];
  store.dispatch(openThread(ref, {}));
  await open({anchor: `issuecomment-${databaseId}`});
  await waitFor(() => expect(rows().map(({key}) => key)).toContain(id), {
    timeout: 9000,
  });
});

test('a write outlasts one read that lags behind it, and no more', async () => {
  const {store, open, thread} = await start();
  await open();
  const edit = {type: 'patchHeader', patch: {state: 'merged'}} as const;
  store.dispatch(editThread(ref, edit, {willRefetch: true}));
  await store.dispatch(refreshThread(ref));
  expect(thread().state).toBe('merged');
  await store.dispatch(refreshThread(ref));
  expect(thread().state).toBe('open');
});

test.each([
  [{pull: null}, {type: 'Issue'}],
  [{pull: {headOid: 'a'}}, {type: 'PullRequest', pull: {headOid: 'a'}}],
])('a version 1 offline thread with %j gains its type', async (old, now) => {
  const {storage} = await signIn(await launch(), await startGitHub());
  const key = 'o/n#1';
  const common = {
    title: 'Crash',
    opening: {body: ''},
    labels: [],
    assignees: [],
    timeline: {head: [], tail: []},
    reviewThreads: [],
  };
  await storage.cache.write('threads', [{key, slot: 0, bytes: 1}]);
  await storage.cache.write('thread-0', {
    version: 1,
    key,
    thread: {...common, ...old},
  });
  expect(await getThreadCache(storage.cache).read(key)).toEqual({
    ...common,
    ...now,
  });
});
