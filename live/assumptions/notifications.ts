import {linkedPage} from 'src/apis/github/links';

import {
  type Assumption,
  type Finding,
  couldNotTell,
  settled,
  tally,
} from '../findings';
import {type Inbox, listThreads} from '../inbox';

const MAX_PAGES = 5;

export const NOTIFICATION_ASSUMPTIONS: Assumption[] = [
  {
    claim: "The inbox's ETag does not depend on its content",
    async check({github, threads}: Inbox): Promise<Finding> {
      if (threads.length < 2) return couldNotTell('it needs two notifications');
      const one = (await listThreads(github, {per_page: 1})).headers.etag;
      const two = (await listThreads(github, {per_page: 2})).headers.etag;
      if (!one) return couldNotTell('the reply had no ETag');
      const outcome = one === two ? 'the same ETag' : 'different ETags';
      return settled(one === two, `two different lists had ${outcome}`);
    },
  },
  {
    claim: '`since` goes by `updated_at`, and not by the time of notifying',
    async check({github, threads}: Inbox): Promise<Finding> {
      // A thread that moved without notifying is out of order in the list.
      const moved = threads
        .filter((thread, i) =>
          threads
            .slice(0, i)
            .some(above => above.updated_at < thread.updated_at),
        )
        .slice(0, 5);
      const results: boolean[] = [];
      for (const {id, updated_at} of moved) {
        const since = new Date(Date.parse(updated_at) - 1000)
          .toISOString()
          .replace('.000', '');
        for (let page = 1; page <= MAX_PAGES; page++) {
          const reply = await listThreads(github, {since, page});
          const isListed = reply.body.some(thread => thread.id === id);
          if (!isListed && linkedPage(reply, 'next')) continue;
          results.push(isListed);
          break;
        }
      }
      return tally(results, 'threads that are listed out of order');
    },
  },
];
