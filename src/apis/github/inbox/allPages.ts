import {range} from 'es-toolkit/math';
import PQueue from 'p-queue';

import type {GitHubClient} from 'src/apis/github/client';
import {PAGE_SIZE} from 'src/domain/inbox/listing';
import {INBOX_LIMITS} from 'src/domain/inbox/notification';

import {type Page, fetchPage} from './notifications';

// One of the client's eight slots stays free for whatever the user taps.
const AT_ONCE = 7;

/**
 * Fetches the pages after the first side by side, handing over each as it
 * comes. Resolves to true if the host has more than the limit.
 */
export async function fetchOtherPages(
  github: GitHubClient,
  first: Page,
  onPage: (page: Page) => void,
): Promise<boolean> {
  const maxPages = INBOX_LIMITS.listed / PAGE_SIZE;
  const pool = new PQueue({concurrency: AT_ONCE});
  let [reached, end] = [1, first];
  try {
    while (end.hasNext && reached < maxPages) {
      const last = Math.min(Math.max(end.lastPage ?? 0, reached + 1), maxPages);
      await pool.addAll(
        range(reached + 1, last + 1).map(number => async () => {
          const page = await fetchPage(github, number);
          if (number === last) end = page;
          onPage(page);
        }),
      );
      reached = last;
    }
  } finally {
    pool.clear();
  }
  return end.hasNext;
}
