import {simulateInbox} from 'test/simulation';

import {setFileViewed, viewedFiles} from './viewedApi';
import {ticksKey, viewedPaths} from './viewedSlice';

async function openPull() {
  const sim = await simulateInbox(0, {seed: 3, latency: [100, 4000]});
  const files = Array.from({length: 250}, (_, i) => ({filename: `${i}.ts`}));
  const topic = sim.world.addPull('harbor/engine', {files});
  const pull = {id: topic.id, headOid: topic.headRefOid};
  return {
    sim,
    topic,
    read: () => sim.dispatch(viewedFiles.initiate(pull, {forceRefetch: true})),
    tick: (path, isViewed) =>
      sim.dispatch(setFileViewed.initiate({pull, file: {path, isViewed}})),
    shown: () => [
      ...viewedPaths(sim.select(state => state.viewed[ticksKey(pull)])),
    ],
    onGitHub: path => topic.viewed.ana?.get(path),
  };
}

test('reads every page, and a file that changed since is not viewed', async () => {
  const {sim, topic, read, shown} = await openPull();
  topic.viewed.ana = new Map([
    ['1.ts', 'VIEWED'],
    ['249.ts', 'VIEWED'],
  ]);
  await sim.wait(read());
  expect(shown()).toEqual(['1.ts', '249.ts']);
  sim.world.push(topic, 'Again', {files: [{filename: '1.ts'}]});
  await sim.wait(read());
  expect(shown()).toEqual(['249.ts']);
});

test('the last of several quick taps wins, also during a read', async () => {
  const {sim, read, tick, shown, onGitHub} = await openPull();
  const calls = [read(), ...[true, false, true].map(to => tick('1.ts', to))];
  await sim.advance(1);
  expect(shown()).toEqual(['1.ts']);
  await sim.wait(Promise.all(calls));
  expect([shown(), onGitHub('1.ts')]).toEqual([['1.ts'], 'VIEWED']);
});

test.each([
  ['apply-then-drop', true],
  ['drop', false],
  [403, false],
])('after %s, the tick shows what GitHub has', async (fault, isSaved) => {
  const {sim, tick, shown} = await openPull();
  sim.faults.on({operation: 'MarkFileViewed'}, fault, 1);
  const {error} = await sim.wait(tick('249.ts', true));
  expect([!error, shown()]).toEqual([isSaved, isSaved ? ['249.ts'] : []]);
  expect(sim.requests.find({operation: 'MarkFileViewed'})).toHaveLength(1);
});
