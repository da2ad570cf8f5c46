import assert from 'node:assert/strict';
import {test} from 'node:test';

import {PLATFORMS} from './Device';
import {
  clearRow,
  expectUnread,
  rowIds,
  signIn,
  submitToken,
} from './support/inbox';
import {fill, find, findAll, press, tap} from './support/screen';
import {setUp} from './support/stage';

for (const platform of PLATFORMS) {
  for (const isExpoGo of [false, true]) {
    const where = `${platform}, ${isExpoGo ? 'Expo Go' : 'own build'}`;

    test(`${where}: signs in, clears a row, reads a thread and copies from it`, async t => {
      const {world, device, launch} = await setUp(t, platform, {isExpoGo});
      const topic = world.addIssue('harbor/engine', {
        title: 'Crash on start',
        body: 'It stops **at once**.\n\n```sh\nharbor up\n```',
      });
      world.addComment(topic, {author: 'ines', body: 'Same here.'});
      const [kept, read, cleared] = [
        {repo: 'harbor/engine', title: 'Slow builds'},
        {topic},
        {repo: 'harbor/engine', title: 'Old news'},
      ].map(thread => world.notify('ana', {...thread, reason: 'mention'}).id);

      const app = launch();
      await signIn(app, world.addToken('ana'));
      await expectUnread(app, 3);
      await app.until('three rows', () => rowIds(app).length === 3);
      assert.deepEqual(rowIds(app).sort(), [kept, read, cleared].sort());

      await clearRow(app, cleared);
      await expectUnread(app, 2);

      await tap(app, {testID: `inbox-row-${read}`});
      await find(app, {testID: 'timeline', text: /It stops at once\./});
      await find(app, {text: 'Same here.'});

      await press(app, /^Copy/);
      await app.until('the copy', () => device.clipboard);
      assert.equal(device.clipboard.trim(), 'harbor up');

      await press(app, 'Back');
      await expectUnread(app, 1);
      await app.until('two writes', () => world.unreadIds('ana').length < 2);
      assert.deepEqual(world.unreadIds('ana'), [kept]);
      // Expo Go cannot clear an Android badge, so the app sets none there.
      const badge = isExpoGo && platform === 'android' ? 0 : 1;
      await app.until('the badge', () => device.badge === badge);
    });
  }

  test(`${platform}: comments on a pull request, then marks all as read`, async t => {
    const {world, device, launch} = await setUp(t, platform);
    const topic = world.addPull('harbor/engine', {title: 'Speed up start'});
    const {id} = world.notify('ana', {topic, reason: 'mention'});
    world.notify('ana', {repo: 'harbor/engine', reason: 'mention'});
    const app = launch();
    await signIn(app, world.addToken('ana'));

    await tap(app, {testID: `inbox-row-${id}`});
    await press(app, 'Write a comment');
    await fill(app, /comment/i, 'Looks **good**.');
    await press(app, 'Send');
    await find(app, {testID: 'timeline', text: /Looks good\./});
    await press(app, 'Back');

    await app.until('the badge', () => device.badge === 1);
    await press(app, 'Mark all');
    await press(app, 'Mark all as read');
    await find(app, {text: 'Inbox zero'});
    await app.until('the writes', () => !world.unreadIds('ana').length);
    assert.equal(device.badge, 0);
  });

  test(`${platform}: a time-out offers a retry, and is not called offline`, async t => {
    const {world, faults, device, launch} = await setUp(t, platform);
    const hang = faults.on('/notifications', 'hang');
    const app = launch();
    await submitToken(app, world.addToken('ana'));
    await app.until('the inbox to be asked for', () => hang.hits);

    device.clock.skip(15_000);
    await find(app, {role: 'button', name: /^(Retry|Try again)/});
    assert.equal(findAll(app, {testID: 'offline-banner'}).length, 0);
  });
}
