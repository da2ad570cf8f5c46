import {type Page, expect} from '@playwright/test';

import {signIn} from './signIn';

export const inboxRow = (page: Page, id: string) =>
  page.getByTestId(`inbox-row-${id}`);
export const inboxRows = (page: Page) => page.getByTestId(/^inbox-row-/);

/** Signs `ana` in and waits for this many unread. */
export async function openInbox(page: Page, github, count: number) {
  await signIn(page, github.world.addToken('ana'));
  await expect(page.getByTestId('unread-count')).toHaveText(String(count));
}

export async function markAll(page: Page, question?: string) {
  await page.getByRole('button', {name: 'Mark all', exact: true}).click();
  if (question) await expect(page.getByText(question)).toBeVisible();
  await page.getByRole('button', {name: 'Mark all as read'}).click();
}

/** Leaves the app or returns to it, as switching tabs does. */
export async function setVisible(page: Page, isVisible: boolean) {
  await page.evaluate(
    state => {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isVisible ? 'visible' : 'hidden',
  );
}

/** Holds the date still, so that no undo window ends however slow the machine is. */
export const stopUndoClock = (page: Page) =>
  page.clock.setFixedTime(Date.now());
