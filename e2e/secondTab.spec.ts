import type {Page} from '@playwright/test';

import {
  expect,
  inboxRow,
  openInbox,
  signIn,
  swipeByTouch,
  test,
} from './support';

const notice = (page: Page) => page.getByText('The app is open in another tab');
const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});

test('a second tab says so, and sends, reads and writes nothing', async ({
  page,
  context,
  github,
}) => {
  github.world.populate('ana', 2);
  await openInbox(page, github, 2);

  const second = await context.newPage();
  const activity: string[] = [];
  second.on('request', request => {
    if (/fetch|xhr/.test(request.resourceType())) activity.push(request.url());
  });
  await second.exposeFunction('report', call => activity.push(call));
  await second.addInitScript(`
    for (const method of ['getItem', 'setItem', 'removeItem'])
      Storage.prototype[method] = key => void report(method + ' ' + key);
  `);
  await second.goto('/');
  await expect(notice(second)).toBeVisible();

  // A reload frees the first tab's lock for a moment.
  await page.reload();
  await expect(page.getByTestId('unread-count')).toHaveText('2');
  await expect(notice(second)).toBeVisible();
  expect(activity).toEqual([]);
});

test('the second tab takes over when the first closes, with its draft and its queue', async ({
  page,
  context,
  github: {world},
}) => {
  const [answered, swiped] = [world.notify('ana'), world.notify('ana')];
  await signIn(page, world.addToken('ana'));
  const second = await context.newPage();
  await second.goto('/');
  await expect(notice(second)).toBeVisible();

  // The first tab's writes never arrive, so its clears stay queued.
  await page.bringToFront();
  await page.route('**/notifications**', route =>
    route.request().method() === 'GET' ? route.continue() : route.abort(),
  );
  await swipeByTouch(inboxRow(page, swiped.id));
  await expect(inboxRow(page, swiped.id)).toBeHidden();
  await inboxRow(page, answered.id).click();
  await button(page, 'Write a comment').click();
  await page.getByRole('textbox', {name: 'Comment'}).fill('Half a thought');
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Half a thought'),
  );
  await page.close();
  expect(world.unreadIds('ana')).toContain(swiped.id);

  await expect(second.getByText('ana was signed out.')).toBeVisible({
    timeout: 20_000,
  });
  await signIn(second, world.addToken('ana'));
  await expect
    .poll(() => world.unreadIds('ana'), {timeout: 20_000})
    .not.toContain(swiped.id);
  world.bump(answered.id);
  await second.reload();
  await inboxRow(second, answered.id).click();
  await button(second, 'Continue your draft').click();
  await expect(second.getByRole('textbox', {name: 'Comment'})).toHaveValue(
    'Half a thought',
  );
});
