import assert from 'node:assert/strict';
import {test} from 'node:test';

import {PLATFORMS} from './Device';
import {clearRow, expectUnread, rowIds, signIn} from './support/inbox';
import {
  fill,
  find,
  findAll,
  findSticky,
  openMenu,
  press,
  scroll,
  tap,
} from './support/screen';
import {setUp} from './support/stage';

const repo = 'harbor/engine';

for (const platform of PLATFORMS) {
  test(`${platform}: a cleared row is found in Recently cleared, and put back`, async t => {
    const {world, launch} = await setUp(t, platform);
    const ids = ['Slow builds', 'Old `news`'].map(
      title => world.notify('ana', {repo, title, reason: 'mention'}).id,
    );
    const app = launch();
    await signIn(app, world.addToken('ana'));
    for (const id of ids) await clearRow(app, id);

    await press(app, 'Recently cleared');
    await find(app, {name: 'Put back Slow builds'});
    await fill(app, /^Search/, 'news');
    await app.until(
      'one row',
      () => findAll(app, {role: 'button', name: /^Put back/}).length === 1,
    );
    await press(app, 'Put back Old news');
    await press(app, 'Back');
    await expectUnread(app, 1);
    await app.until('the row', () => rowIds(app).join() === ids[1]);
  });

  test(`${platform}: a snoozed row stays away after a restart, until its time`, async t => {
    const {world, device, launch} = await setUp(t, platform);
    const [{id}] = [1, 2].map(() => world.notify('ana', {repo}));
    let app = launch();
    await signIn(app, world.addToken('ana'));

    await openMenu(app, {testID: `inbox-row-${id}`});
    await press(app, /^Snooze/);
    await press(app, /^Later today/);
    await expectUnread(app, 1);
    await app.until('the badge', () => device.badge === 1);

    app = launch();
    await expectUnread(app, 1);
    app.moveTo('background');
    await app.settle();
    device.clock.skip(3 * 3_600_000 + 1000);
    app.moveTo('active');
    await find(app, {testID: `inbox-row-${id}`});
    await expectUnread(app, 2);
    assert.equal(world.unreadIds('ana').length, 2);
  });

  test(`${platform}: a launch shows stored rows and polls, though the user leaves at once`, async t => {
    const {world, device, launch} = await setUp(t, platform);
    world.notify('ana', {repo});
    let app = launch();
    await signIn(app, world.addToken('ana'));
    await app.until('the badge', () => device.badge === 1);
    const {id} = world.notify('ana', {repo});

    app = launch();
    app.moveTo('background');
    await expectUnread(app, 1);
    app.moveTo('active');
    await find(app, {testID: `inbox-row-${id}`});
  });

  test(`${platform}: a card's header sticks, and clearing from it shows the next card`, async t => {
    const {world, launch} = await setUp(t, platform);
    for (const name of ['harbor/docs', repo]) {
      for (let i = 0; i < 20; i++) world.notify('ana', {repo: name});
    }
    const app = launch();
    await signIn(app, world.addToken('ana'));
    await expectUnread(app, 40);
    await find(app, {name: `Clear ${repo}`});

    const list = await scroll(app, {testID: 'inbox-list'}, 600);
    await findSticky(app, list, `Clear ${repo}`);
    // A phone would still be scrolling while the rows go.
    const animated: unknown[] = [];
    app.surface.on('command', (view, name, args) => {
      if (view === list && args.at(-1)) animated.push(name);
    });
    await press(app, `Clear ${repo}`);
    await expectUnread(app, 20);
    await findSticky(app, list, 'Clear harbor/docs');
    assert.ok(list.scroll.y <= 8);
    assert.deepEqual(animated, []);
  });

  test(`${platform}: a draft outlasts a kill, and is sent from Drafts`, async t => {
    const {world, launch} = await setUp(t, platform);
    const topic = world.addIssue(repo, {title: 'Crash on `start`'});
    const {id} = world.notify('ana', {topic, reason: 'mention'});
    let app = launch();
    await signIn(app, world.addToken('ana'));
    await tap(app, {testID: `inbox-row-${id}`});
    await press(app, 'Write a comment');
    await fill(app, /comment/i, 'Half a thought 🙂');
    app.moveTo('background');
    await app.settle();

    app = launch();
    await press(app, 'Drafts · 1');
    await press(app, /Half a thought 🙂$/);
    await press(app, 'Send');
    await find(app, {text: 'No drafts'});
    assert.deepEqual(
      topic.timeline.map(({body}) => body),
      ['Half a thought 🙂'],
    );
  });

  test(`${platform}: a tap's spot is covered for a moment, and nothing else is`, async t => {
    const {world, launch} = await setUp(t, platform);
    const app = launch();
    await signIn(app, world.addToken('ana'));
    const name = 'Recently cleared';
    const button = (await find(app, {role: 'button', name})).frameIn();
    const findCover = () => findAll(app, {testID: 'double-tap-cover'})[0];
    await app.until('no cover', () => !findCover());

    app.instance.timers.isFrozen = true;
    await press(app, name);
    const cover = await app.until('the cover', findCover);
    const {x, y, width, height} = cover.frameIn();
    assert.ok(Math.abs(x + width / 2 - button.x - button.width / 2) <= 1);
    assert.ok(Math.abs(y + height / 2 - button.y - button.height / 2) <= 1);
    assert.equal(cover.parent.props.pointerEvents, 'box-none');

    app.instance.timers.isFrozen = false;
    await app.until('the cover to go', () => !findCover());
  });
}
