import {type Locator, type Page, expect} from '@playwright/test';

import {swipeByTouch} from './swipe';

/** Called at each screen or sheet, once it has stopped changing. */
export type Visit = (name: string) => Promise<void>;

/** Resolves when nothing has loaded, moved or changed for a few frames. */
async function waitUntilStable(page: Page): Promise<void> {
  await expect(
    page.getByRole('progressbar').and(page.locator(':not([aria-valuenow])')),
  ).toHaveCount(0);
  await page.evaluate(`(async () => {
    await document.fonts.ready;
    await Promise.allSettled(document.getAnimations().map(one => one.finished));
    for (let still = 0, before; still < 6; ) {
      await new Promise(requestAnimationFrame);
      const now = document.body.innerText + [...document.querySelectorAll('[role]')]
        .map(part => Math.round(part.getBoundingClientRect().y));
      still = now === before ? still + 1 : 0;
      before = now;
    }
  })()`);
}

function createHelpers(page: Page, visit: Visit) {
  const control = (name: string | RegExp, role = 'button'): Locator =>
    page.getByRole(role as 'button', {name, exact: true}).last();
  const tap = (name: string | RegExp, role?: string) =>
    control(name, role).click();
  /**
   * Waits for `marker`, which only this screen shows, then visits the screen.
   */
  async function stop(name: string, marker: Locator | string | RegExp) {
    const shown =
      typeof marker === 'string' || marker instanceof RegExp
        ? page.getByText(marker).filter({visible: true}).last()
        : marker;
    await expect(shown).toBeVisible();
    await waitUntilStable(page);
    await visit(name);
  }
  /** Lists draw only what is near, so this scrolls until `target` exists. */
  async function scrollTo(target: Locator, step = 400) {
    await page.mouse.move(160, page.viewportSize()!.height * 0.7);
    await expect(async () => {
      if (!(await target.count())) await page.mouse.wheel(0, step);
      await target.scrollIntoViewIfNeeded({timeout: 150});
    }).toPass({intervals: [0], timeout: 30_000});
  }
  async function enter() {
    await tap('Sign in');
    await expect(page.getByTestId('unread-count')).toHaveText('42');
  }
  async function open(title: RegExp) {
    await scrollTo(control(title));
    await tap(title);
  }
  return {page, control, tap, stop, scrollTo, enter, open};
}
type TourHelpers = ReturnType<typeof createHelpers>;

const SECTIONS = {
  async 'signing in and settings'({page, control, tap, stop}: TourHelpers) {
    await stop('welcome', control('Sign in'));
    await tap('Use a token');
    await tap('Continue');
    await stop('token', page.getByRole('alert'));
    await tap('Cancel');
    // The demo's code would approve itself in the middle of the visit.
    await page.route('**/auth/poll', () => {});
    await tap('Sign in');
    await stop('code', control('Copy code'));
    await tap('Cancel');
    await page.unrouteAll();
    await tap('Sign in');
    await tap(/^Switch account/);
    await stop('accounts', control('Add account'));
    await tap(/^Remove demo/);
    await stop('remove-account', control('Remove account'));
    await tap('Cancel');
    await tap('Settings', 'tab');
    await stop('settings', /operational/i);
    await tap('Add account');
    await stop('add-account', 'Add another account.');
  },

  async 'a second tab'({page, control, stop}: TourHelpers) {
    await expect(control('Sign in')).toBeVisible();
    const url = page.url();
    await page.goto('about:blank');
    const firstTab = await page.context().newPage();
    await firstTab.goto(url);
    await expect(firstTab.getByRole('button', {name: 'Sign in'})).toBeVisible();
    await page.bringToFront();
    await page.goto(url);
    await stop('other-tab', 'The app is open in another tab');
  },

  async 'unreadable storage'({page, control, stop}: TourHelpers) {
    await page.evaluate(() => localStorage.setItem('kept:app:accounts', '{'));
    await page.reload();
    await stop('set-aside', 'was set aside: accounts');
    await page.addInitScript(
      'Storage.prototype.getItem = () => { throw new Error() }',
    );
    await page.reload();
    await stop('read-failure', control('Retry'));
  },

  async 'the inbox'({page, control, tap, stop, enter}: TourHelpers) {
    await enter();
    await stop('inbox', 'Ready for another look');
    await control(/^Retry uploads/).click({delay: 700});
    await stop('row-menu', control('Mute'));
    await tap('Snooze');
    await stop('snooze', control('Next week'));
    await tap('Dismiss');
    await control('Fold harbor/engine').click({delay: 700});
    await stop('card-menu', control('Unwatch'));
    await tap('Dismiss');
    await tap(/^Everything else/);
    await tap('Mark all');
    await stop('sweep', control('Mark all as read'));
    await tap('Cancel');
    await tap(/^All/);
    await page.context().setOffline(true);
    await swipeByTouch(control(/^Retry uploads/));
    await stop('offline', control('Undo'));
    await page.context().setOffline(false);
    await tap('Mark all');
    await tap('Mark all as read');
    await stop('inbox-zero', 'Inbox zero');
    await tap('Recently cleared');
    await stop('recently-cleared', /· Mark all, \d+$/);
  },

  async 'a failing check'({tap, stop, enter, open}: TourHelpers) {
    await enter();
    await open(/^Rewrite the install guide/);
    await tap('Checks fail');
    await stop('failing-check', /^Failed step/);
  },

  async 'a pull request'({page, control, tap, stop, enter, open}: TourHelpers) {
    await enter();
    await open(/^Retry uploads/);
    await stop('thread', /^\d+ new$/);
    await tap(/, details$/);
    await stop('details', /^Changes$/);
    await tap('Dismiss');
    await tap(/^Checks/);
    await stop('checks', page.getByRole('dialog').getByRole('link').first());
    await tap('Dismiss');
    await tap(/^Files/, 'tab');
    await stop('files', control(/^src\/retry.ts/));
    await open(/^src\/upload.ts/);
    await stop(
      'diff',
      page.getByTestId('diff').getByTestId('diff-line').first(),
    );
    await tap('Diff menu');
    await stop('diff-menu', control('Fold all files'));
    await tap('Dismiss');
    await tap(/^Since you looked \d/);
    await stop('since-you-looked', control('Viewed src/resume.ts'));
    await tap(/^Next thread/);
    await open(/^Reply$/);
    await stop('reply', control('Send'));
  },

  async 'a review'({page, control, tap, stop, enter, open}: TourHelpers) {
    await enter();
    await open(/^Retry uploads/);
    await tap('Actions');
    await tap('Review');
    await page.getByRole('radio', {name: 'Approve'}).click();
    await stop('review', control('Send'));
    await tap('Send');
    await stop('approved', 'Review sent');
  },

  async 'managing and merging'({
    page,
    control,
    tap,
    stop,
    enter,
    open,
  }: TourHelpers) {
    await enter();
    await open(/^Treat an empty config/);
    await tap('Actions');
    await stop('actions', control('Merge'));
    for (const picker of ['Labels', 'Assignees', 'Reviewers', 'Milestone']) {
      await tap(picker);
      const choice = page.getByTestId('choices').locator('[aria-checked]');
      await stop(picker.toLowerCase(), choice.first());
      await tap('Dismiss');
      await tap('Actions');
    }
    await tap('Merge');
    await stop('merge', control('Confirm merge'));
    await tap('Dismiss');
    await tap('Back');
    await open(/^Stream chunks/);
    await tap('Actions');
    await tap('Merge');
    await stop('conflicts', page.getByRole('alert'));
  },

  async 'an issue and a reply'({
    page,
    control,
    tap,
    stop,
    enter,
    open,
  }: TourHelpers) {
    await enter();
    await open(/^Crash when the config/);
    await stop('issue', page.getByTestId('timeline'));
    await open(/^Menu for tomas/);
    await stop('others-comment', control('Quote reply'));
    await tap('Dismiss');
    await tap('Write a comment');
    await page.getByLabel('Comment', {exact: true}).fill('**Same** as #1');
    await stop('composer', control(/^#12 /));
    await tap(/^#12 /);
    await page.keyboard.type('@');
    await stop('mentions', control('@tomas'));
    await tap('@tomas');
    await tap(/^Answering/);
    await stop('answering', control(/^Answering/));
    await tap('Preview');
    await stop('preview', page.getByTestId('preview'));
    await tap('Send');
    await tap("Menu for demo's comment");
    await stop('comment-menu', control('Edit'));
    await tap('Delete');
    await stop('delete-comment', control('Delete comment'));
  },

  async drafts({page, control, tap, stop, enter, open}: TourHelpers) {
    await enter();
    await open(/^Crash when the config/);
    await tap('Write a comment');
    await page
      .getByLabel('Comment', {exact: true})
      .fill('I see it on 2.3 too.');
    await tap('Back');
    await expect(page.getByLabel('Comment', {exact: true})).toHaveCount(0);
    await control('Back').click();
    await stop('inbox-with-draft', control(/^Drafts/));
    await tap(/^Drafts/);
    await stop('drafts', control('Copy'));
    await tap('Discard');
    await stop('discard-draft', control('Discard draft'));
    await tap('Discard draft');
    await stop('no-drafts', 'No drafts');
  },

  async 'long, locked and other threads'(helpers: TourHelpers) {
    const {page, control, tap, stop, enter, open, scrollTo} = helpers;
    await enter();
    await open(/^Resume uploads/);
    await stop('long-thread', page.getByTestId('timeline'));
    await scrollTo(control('Show newest'), -1500);
    await stop('gap', control(/^Jump to/));
    await tap('Back');
    await open(/^Rewrite the install guide/);
    await tap(/^Next/);
    await stop('notice', control('Open on GitHub'));
    await tap('Back');
    await open(/^Should the default palette/);
    await stop('locked', 'This conversation is locked');
  },

  async 'a discussion, a release and a commit'(helpers: TourHelpers) {
    const {control, tap, stop, enter, open, scrollTo} = helpers;
    await enter();
    await open(/^What should 3.0 drop/);
    await stop('discussion', control('2 earlier comments'));
    await scrollTo(control(/^Go to mira/), -400);
    await stop('discussion-top', control(/^Go to mira/));
    await tap('Back');
    await open(/^Lower the default time-out/);
    await stop('commit', control('Files 1', 'tab'));
    await tap('Back');
    await open(/^v3.0.0/);
    await stop('release', 'Highlights');
  },

  async 'search and bookmarks'({page, control, tap, stop, enter}: TourHelpers) {
    await enter();
    await tap('Bookmarks', 'tab');
    await stop('no-bookmarks', 'Tap the bookmark icon');
    await tap('Search', 'tab');
    await stop('search', 'Find a repository');
    await page.getByLabel('Search repositories').fill('react');
    await stop('results', control(/^tidepool\/react-tide-charts/));
    await tap(/^tidepool\/react-tide-charts/);
    await tap('Bookmark');
    await stop('long-name', control('A bar chart'));
    await tap('A bar chart');
    await stop('image', control('Close image'));
    await tap('Close image');
    await tap('Back');
    await tap('Clear');
    await stop('recent-searches', control('Remove react'));
    await tap('Bookmarks', 'tab');
    await stop('bookmarks', control(/^Remove tidepool/));
  },

  async 'a repository'({page, control, tap, stop, enter, open}: TourHelpers) {
    await enter();
    await open(/^harbor\/engine, /);
    await stop('readme', page.getByTestId('readme'));
    await tap('Issues', 'tab');
    await stop('issues', page.getByTestId('issue-list'));
    await tap('Pull requests', 'tab');
    await stop('pulls', page.getByTestId('pr-list'));
    await tap('New issue');
    await stop('new-issue', page.getByLabel('Title', {exact: true}));
    await tap('Back');
    await tap('Code', 'tab');
    await stop('folder', control('docs'));
    await open(/^src$/);
    await tap('upload.ts');
    await stop('file', page.getByTestId('file-row').first());
    await tap('Back');
    await tap('Back');
    await open(/^docs$/);
    await tap('getting started.md');
    await stop('markdown-file', page.getByTestId('markdown-file'));
    await tap('Back');
    await tap('throughput.png');
    await stop('too-large', 'Too large to display');
  },
};

export type TourSection = keyof typeof SECTIONS;
export const TOUR = Object.keys(SECTIONS) as TourSection[];

/** Runs one section of the tour of the demo account, from a fresh install. */
export async function runTourSection(
  page: Page,
  section: TourSection,
  visit: Visit,
): Promise<void> {
  await page.goto('/');
  await SECTIONS[section](createHelpers(page, visit));
}
