import {difference} from 'es-toolkit';
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {PLATFORMS} from './Device';
import {clearRows, expectUnread, signIn} from './support/inbox';
import {setUp} from './support/stage';

const NEW_DATA = 2;
const UNTOUCHED_ROWS = 6;

/** Signs in to an inbox of `count` rows, all in one repository. */
async function openInbox(t, platform, count) {
  const stage = await setUp(t, platform);
  const notify = () =>
    stage.world.notify('ana', {repo: 'harbor/engine', reason: 'mention'}).id;
  const ids = Array.from({length: count}, notify);
  const app = stage.launch();
  await signIn(app, stage.world.addToken('ana'));
  await expectUnread(app, count);
  return {...stage, app, ids, notify};
}

for (const count of [5, 30]) {
  test(`android: ${count} rows cleared just before leaving are all sent and stored, with timers frozen`, async t => {
    const {app, ids, world, faults, launch} = await openInbox(
      t,
      'android',
      count + UNTOUCHED_ROWS,
    );
    const unread = () => world.unreadIds('ana').sort();
    const cleared = await clearRows(app, count);
    assert.ok(unread().includes(cleared.at(-1)), 'The last was already sent.');

    app.moveTo('background');
    await app.until('every write', () => unread().length <= UNTOUCHED_ROWS);
    assert.deepEqual(unread(), difference(ids, cleared).sort());

    await app.settle();
    faults.on({}, 'drop');
    await expectUnread(launch(), UNTOUCHED_ROWS);
  });
}

test('android: rows cleared on a dead line are stored on leaving, and sent by the next launch', async t => {
  const {app, ids, world, faults, launch} = await openInbox(t, 'android', 5);
  faults.on({}, 'hang');
  const cleared = await clearRows(app, 2);
  app.moveTo('background');
  await app.settle();

  const next = launch();
  faults.clear();
  await next.until('both writes', () => world.unreadIds('ana').length <= 3);
  assert.deepEqual(
    world.unreadIds('ana').sort(),
    difference(ids, cleared).sort(),
  );
});

for (const platform of PLATFORMS) {
  test(`${platform}: a background launch sets the badge with no screen mounted`, async t => {
    const {app, device, world, notify, launch} = await openInbox(
      t,
      platform,
      2,
    );
    await app.until('the first badge', () => device.badge === 2);
    app.moveTo('background');
    await app.settle();
    app.kill();

    device.clock.skip(15 * 60_000);
    world.clock.advance(15 * 60);
    notify();
    const woken = launch('background');
    const [task] = device.backgroundTasks;

    assert.equal(await woken.runBackgroundTask(task), NEW_DATA);
    assert.equal(device.badge, 3);
    assert.equal(woken.surface.root.children.length, 0);
  });
}
