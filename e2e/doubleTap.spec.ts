import {
  doubleTap,
  expect,
  inboxRow,
  inboxRows,
  openInbox,
  setVisible,
  test,
} from './support';

const button = (page, name) => page.getByRole('button', {name, exact: true});

test.beforeEach(({page}) => page.clock.install());

function seed(world, repos: string[], fields = {}) {
  return repos.map((repo, i) => {
    const at = world.clock.ago(`${i + 1}m`);
    const topic = world.addIssue(repo, {body: `Body ${i + 1}`, at});
    return world.notify('ana', {topic, at, ...fields}).id;
  });
}

async function expectUnread(page, github, ids: string[]) {
  await setVisible(page, false);
  await expect.poll(() => github.world.unreadIds('ana')).toEqual(ids);
  await expect(page.getByTestId('unread-count')).toHaveText(String(ids.length));
}

test("a card's tick spares the card that slides under it", async ({
  page,
  github,
}) => {
  const ids = seed(github.world, ['a/one', 'a/two']);
  await openInbox(page, github, 2);
  await doubleTap(button(page, 'Clear a/one'), () =>
    expect(inboxRows(page)).toHaveCount(1),
  );
  await expectUnread(page, github, ids.slice(1));
});

test('Next moves on by one', async ({page, github}) => {
  const ids = seed(github.world, ['a/b', 'a/b', 'a/b']);
  await openInbox(page, github, 3);
  await inboxRow(page, ids[0]).click();
  await doubleTap(button(page, 'Next · 2'), () =>
    expect(page.getByRole('button', {name: /^Next/}).last()).toHaveText(
      'Next · 1',
    ),
  );
  await button(page, 'Back').click();
  await expectUnread(page, github, ids.slice(2));
});

test('"Mark all as read" opens nothing that was under the sheet', async ({
  page,
  github,
}) => {
  seed(github.world, Array(12).fill('a/b'));
  await openInbox(page, github, 12);
  await button(page, 'Mark all').click();
  const confirm = button(page, 'Mark all as read');
  await doubleTap(confirm, () => expect(button(page, 'Undo')).toBeVisible());
  await expectUnread(page, github, []);
});

test("a bookmark's X removes one bookmark", async ({page, github}) => {
  const ids = seed(github.world, ['a/b', 'a/b']);
  await openInbox(page, github, 2);
  for (const id of ids) {
    await inboxRow(page, id).click();
    await button(page, 'Actions').click();
    await button(page, 'Bookmark').click();
    await button(page, 'Back').click();
  }
  await page.getByRole('tab', {name: 'Bookmarks'}).click();
  const crosses = page.getByRole('button', {name: /^Remove/});
  await doubleTap(crosses.first(), () => expect(crosses).toHaveCount(1));
  await page.reload();
  await page.getByRole('tab', {name: 'Bookmarks'}).click();
  await expect(crosses).toHaveCount(1);
});
