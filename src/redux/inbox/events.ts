import {createAction} from '@reduxjs/toolkit';

import type {NotificationPage} from 'src/apis/github/inbox/notifications';
import type {Notification} from 'src/domain/inbox/notification';
import type {Versions} from 'src/domain/inbox/queue';

// Events that more than one of the inbox's slices answers.

export type Presence = {
  /** The phone has a network, and the account is signed in. */
  isOnline: boolean;
  isForeground: boolean;
  /** The app is in the foreground, showing this account. */
  isOnScreen: boolean;
};

export const presenceChanged = createAction<Presence>('inbox/presenceChanged');

/** A background run or "Retry" wants whatever is waiting tried now. */
export const checkStarted = createAction('inbox/checkStarted');
export const checkEnded = createAction('inbox/checkEnded');

/** The user pulled: every page and every row's state is read afresh. */
export const refreshRequested = createAction('inbox/refreshRequested');

/** GitHub gave these rows as unread, in a list or one by one. */
export const rowsListed = createAction<Notification[]>('inbox/rowsListed');

/** GitHub gave the inbox's first page, or all that has changed since the last poll. */
export const headLoaded = createAction<
  NotificationPage & {hasAllChanges: boolean}
>('inbox/headLoaded');

/** These rows are no longer in GitHub's list. */
export const rowsVanished = createAction<{
  rows: Versions;
  /** False if something else could explain it, such as single sign-on. */
  areKnownRead: boolean;
  now: number;
}>('inbox/rowsVanished');

/** What GitHub holds no longer matches our list, or cannot be compared with it. */
export const mismatchFound = createAction<{
  areRowsMissing: boolean;
}>('inbox/mismatchFound');

export const passFinished = createAction<{
  outcome: 'whole' | 'pastLimit' | 'unverified';
  didChangeRows: boolean;
  now: number;
}>('inbox/passFinished');
