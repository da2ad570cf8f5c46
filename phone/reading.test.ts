import assert from 'node:assert/strict';
import {test} from 'node:test';

import {seedReviewedPull} from '../e2e/support/landing';
import {PLATFORMS} from './Device';
import {signIn} from './support/inbox';
import {find, findAll, findSticky, press, scroll, tap} from './support/screen';
import {setUp} from './support/stage';

const addedFile = (filename: string) => ({
  filename,
  patch: [
    '@@ -0,0 +1,80 @@',
    ...Array.from({length: 80}, (_, i) => `+const line${i} = '${filename}';`),
  ].join('\n'),
});

for (const platform of PLATFORMS) {
  test(`${platform}: a pull request shows once it rests on its divider`, async t => {
    const {world, launch} = await setUp(t, platform);
    const ids = [2, 8].map(variant => seedReviewedPull(world, variant).id);
    const app = launch();
    await signIn(app, world.addToken('ana'));

    for (const id of ids) {
      await tap(app, {testID: `inbox-row-${id}`});
      const list = await find(app, {testID: 'timeline'});
      await app.until('the list to show', () => list.props.opacity !== 0);
      const divider = await find(app, {testID: 'new-divider'});
      assert.equal(divider.text, '13 new');
      assert.ok(Math.abs(divider.frameIn().y - list.frameIn().y) < 1);
      assert.ok(divider.lineage.some(({scroll}) => scroll.y > 844));
      await press(app, 'Back');
      await app.until(
        'the inbox',
        () => !findAll(app, {testID: 'timeline'}).length,
      );
    }
  });

  test(`${platform}: a diff opens at its file, whose header sticks and takes a tick`, async t => {
    const {world, launch} = await setUp(t, platform);
    const files = ['a.ts', 'b.ts', 'c.ts'].map(addedFile);
    const topic = world.addPull('harbor/engine', {files});
    world.addReview(topic, {
      author: 'ines',
      state: 'COMMENTED',
      threads: [{path: 'c.ts', line: 40, body: 'Is `line39` **used**?'}],
    });
    const {id} = world.notify('ana', {topic, reason: 'review_requested'});
    const app = launch();
    await signIn(app, world.addToken('ana'));
    await tap(app, {testID: `inbox-row-${id}`});
    await press(app, /, details$/);
    await find(app, {role: 'dialog', text: /Branches/});
    await press(app, 'Dismiss');
    await tap(app, {role: 'tab', name: /^Files/});
    await press(app, /^b\.ts, /);
    const diff = await find(app, {testID: 'diff'});
    await app.until('the diff to show', () => diff.props.opacity !== 0);
    const first = await find(app, {testID: 'diff-line', text: /line0 = 'b/});

    const {y} = first.lineage.find(view => view.scroll.y)!.scroll;
    const list = await scroll(app, {testID: 'diff'}, y + 600);
    await findSticky(app, list, /^b\.ts, /);
    await tap(app, {name: 'Viewed b.ts'});
    await app.until('the tick', () => topic.viewed.ana?.get('b.ts'));
    await find(app, {testID: 'diff-line', text: /line0 = 'c/});

    await press(app, /^Next thread/);
    await find(app, {testID: 'diff', text: /Is line39 used\?/});
    await find(app, {testID: 'diff-line', text: /line39 = 'c/});
    await findSticky(app, list, /^c\.ts, /);
  });
}
