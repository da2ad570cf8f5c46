import assert from 'node:assert/strict';
import {test} from 'node:test';

import {seedReviewedPull} from '../e2e/support/landing';
import {PLATFORMS} from './Device';
import {signIn} from './support/inbox';
import {find, findAll, press, tap} from './support/screen';
import {setUp} from './support/stage';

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
}
