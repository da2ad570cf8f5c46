import {type SubjectRef, splitRepo} from 'src/domain/subject';
import {worse} from 'src/domain/thread/edits';
import {type Landing, holdsLanding} from 'src/domain/thread/landing';
import {
  type GapEnd,
  WHOLE_GAP,
  countBehind,
  withPage,
} from 'src/domain/thread/timeline';
import type {Missing, Thread, Timeline} from 'src/domain/thread/types';

import type {GitHubClient} from '../client';
import {ThreadDocument} from '../operations.generated';
import {toOpening} from './comments';
import {toHeader} from './header';
import {FULL_PAGE, withSmallerRetry} from './paging';
import {type PartOptions, queryPart} from './parts';
import {fetchReviewThreads, toReviewThreads} from './reviewThreads';
import {fetchTimelinePage, toTimelinePage} from './timeline';

/** With half as many review threads, this costs 2 points. */
const FIRST_PAGE = 40;
const MOST_PAGES = 30;

type Wanted = Landing & {
  /** What the reader has already been shown, which must not go missing. */
  known?: Timeline;
  isBackground?: boolean;
  /** Gets what the first request brought, before any other is answered. */
  onFirstPage?(thread: Thread): void;
};

function nextPage(
  thread: Thread,
  wanted: Wanted,
): {end: GapEnd; size: number} | null {
  if (!holdsLanding(thread, wanted)) return {end: 'newest', size: FULL_PAGE};
  const {timeline} = thread;
  if (!wanted.known) return null;
  const behind = countBehind(timeline, wanted.known);
  if (behind) return {end: 'newest', size: behind};
  const ahead = wanted.known.head.length - timeline.head.length;
  return ahead > 0 ? {end: 'oldest', size: ahead} : null;
}

async function extendTimeline(
  github: GitHubClient,
  thread: Thread,
  wanted: Wanted,
  options: PartOptions,
): Promise<Timeline> {
  let {timeline} = thread;
  for (let pages = 0; timeline.gap && pages < MOST_PAGES; pages++) {
    const next = nextPage({...thread, timeline}, wanted);
    if (!next) break;
    const ask = {id: thread.id, gap: timeline.gap, ...next};
    const page = await fetchTimelinePage(github, ask, options);
    timeline = withPage(timeline, page);
  }
  return timeline;
}

/** The header, every review thread, and the timeline as far as it is wanted. */
export async function fetchThread(
  github: GitHubClient,
  {repo, number}: SubjectRef,
  wanted: Wanted,
): Promise<Thread> {
  let missing: Missing | undefined;
  const options: PartOptions = {
    isBackground: wanted.isBackground,
    onMissing: next => (missing = worse(missing, next)),
  };
  const node = await withSmallerRetry(FIRST_PAGE, last =>
    queryPart(
      github,
      ThreadDocument,
      {...splitRepo(repo), number, last, threads: Math.ceil(last / 2)},
      options,
      data => data.repository?.issueOrPullRequest,
    ),
  );
  const header = toHeader(node);
  const threads = 'reviewThreads' in node ? node.reviewThreads : null;
  const first: Thread = {
    ...header,
    opening: toOpening(node),
    timeline: withPage(
      {head: [], gap: WHOLE_GAP, tail: []},
      toTimelinePage(node, WHOLE_GAP, 'newest'),
    ),
    reviewThreads: threads ? toReviewThreads(threads) : [],
    currentAsOf: 0,
  };
  wanted.onFirstPage?.(first);

  const reviewThreads = threads
    ? await fetchReviewThreads(github, header.id, threads, options)
    : [];
  const thread = {...first, reviewThreads};
  const timeline = await extendTimeline(github, thread, wanted, options);
  return {
    ...thread,
    timeline,
    missing,
    // The notification was known before the request was sent.
    currentAsOf: Math.max(header.updatedAt, wanted.updatedAt ?? 0),
  };
}
