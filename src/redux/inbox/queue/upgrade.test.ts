import AsyncStorage from '@react-native-async-storage/async-storage';

import {versionsOf} from 'src/domain/inbox/queue';
import {simulateInbox} from 'test/simulation';
import {MINUTE, ids, queued, rows} from 'test/simulation/inbox';

test('a "Mark all" that version 1 had half sent is finished, sparing what is new', async () => {
  const sim = await simulateInbox(120, {
    prepare: world => (world.inbox.lagSeconds = 30),
  });
  const all = rows(sim);
  const {cutoff} = sim.select(state => state.inbox);
  const [sent, left] = [all.slice(0, 20), all.slice(20)];
  sent.forEach(({id}) => sim.world.markRead(id));
  const batch = {id: 1, action: 'read', reach: 'inbox', size: 120, cutoff};
  const version1 = {
    inbox: {rows: all, hasLoaded: true, cutoff, hasHadAny: true},
    queue: {
      batches: [{...batch, isHeld: false, rows: versionsOf(left)}],
      nextId: 2,
      sent: versionsOf(sent),
    },
  };
  const inboxKey = (await AsyncStorage.getAllKeys()).find(key =>
    key.endsWith(':inbox'),
  );
  const queueKey = inboxKey.replace(/^cache:(.*):inbox$/, 'kept:$1:queue');
  const text = entry => JSON.stringify({...entry, _persist: {version: 1}});
  await AsyncStorage.setItem(inboxKey, text(version1.inbox));
  await AsyncStorage.setItem(queueKey, text(version1.queue));
  sim.kill();
  sim.world.clock.advance(5);
  const {id} = sim.world.bump(left[50].id, {author: 'ines', body: 'Hello?'});

  await sim.launch();
  expect([queued(sim), ids(sim)]).toEqual([100, []]);
  const isOtherShown = () => ids(sim).some(other => other !== id);
  expect(await sim.runUntil(isOtherShown, 5 * MINUTE)).toBe(false);
  expect([sim.world.unreadIds('ana'), ids(sim)]).toEqual([[id], [id]]);
});
