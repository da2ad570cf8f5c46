import type {GitHubClient} from 'src/apis/github/client';
import {nodesOf} from 'src/apis/github/graphql';
import {ThreadDocument} from 'src/apis/github/operations.generated';
import {type IssueOrPullRef, splitRepo} from 'src/domain/subject';
import {
  type Landing,
  includesAllUnread,
  includesLanding,
  opensAtTop,
} from 'src/domain/thread/landing';
import {
  type GapEnd,
  UNFETCHED_GAP,
  countKnownInGap,
  withPage,
} from 'src/domain/thread/timeline';
import type {Thread, Timeline} from 'src/domain/thread/types';

import {toOpening} from './comments';
import {fetchHeader, toHeader} from './header';
import {FULL_PAGE, withSmallerRetry} from './paging';
import {type PartOptions, queryPart, trackParts} from './parts';
import {fetchReviewThreads, toReviewThreads} from './reviewThreads';
import {fetchTimelinePage, toTimelinePage} from './timeline';

/** With 40 timeline items and 16 review threads, the query costs 2 points. */
const FIRST_PAGE = 40;
const THREADS_PER_ITEM = 0.4;
const MAX_PAGES = 30;
/** How much of a never-read thread is fetched while the user waits. */
const MAX_UNREAD_ITEMS = 500;
/** A gap of up to this many items is not worth a tap. */
const SMALL_GAP = 20;

export type FetchThreadOptions = Landing & {
  /** The copy on screen. The result includes at least as much of it. */
  known?: Thread;
  /** Paging stops before a page that would make this false. */
  fits?(thread: Thread): boolean;
  isBackground?: boolean;
  /** Called with the first response, before any further page is fetched. */
  onFirstPage?(thread: Thread): void;
};

function nextPage(
  thread: Thread,
  wanted: FetchThreadOptions,
): {end: GapEnd; size: number} | null {
  if (!includesLanding(thread, wanted)) return {end: 'newest', size: FULL_PAGE};
  const {timeline} = thread;
  const known = wanted.known?.timeline;
  const behind = known && countKnownInGap(timeline, known);
  if (behind) return {end: 'newest', size: behind};

  // A thread that was never read is read from its start.
  const isUnread = !!wanted.updatedAt && !includesAllUnread(thread, wanted);
  const isWorthWaiting =
    wanted.isBackground || timeline.head.length < MAX_UNREAD_ITEMS;
  const isSmall =
    timeline.gap!.count <= SMALL_GAP && opensAtTop(thread, wanted);
  if ((isUnread && isWorthWaiting) || isSmall) {
    return {end: 'oldest', size: FULL_PAGE};
  }
  const ahead = (known?.head.length ?? 0) - timeline.head.length;
  return ahead > 0 ? {end: 'oldest', size: ahead} : null;
}

async function extendTimeline(
  github: GitHubClient,
  thread: Thread,
  wanted: FetchThreadOptions,
  options: PartOptions,
): Promise<Timeline> {
  let {timeline} = thread;
  for (let pages = 0; timeline.gap && pages < MAX_PAGES; pages++) {
    const next = nextPage({...thread, timeline}, wanted);
    if (!next) break;
    const request = {id: thread.id, gap: timeline.gap, ...next};
    const page = await fetchTimelinePage(github, request, options);
    const longer = withPage(timeline, page);
    if (wanted.fits?.({...thread, timeline: longer}) === false) break;
    timeline = longer;
  }
  return timeline;
}

/** The header, every review thread, and the timeline as far as it is wanted. */
export async function fetchIssueOrPull(
  github: GitHubClient,
  {repo, number}: IssueOrPullRef,
  wanted: FetchThreadOptions,
): Promise<Thread> {
  const {options, finish} = trackParts(wanted);
  const node = await withSmallerRetry(FIRST_PAGE, last =>
    queryPart(
      github,
      ThreadDocument,
      {
        ...splitRepo(repo),
        number,
        last,
        threads: Math.ceil(last * THREADS_PER_ITEM),
      },
      options,
      ({repository}) =>
        repository?.issueOrPullRequest && {
          ...repository.issueOrPullRequest,
          newest: [
            ...nodesOf(repository.issues),
            ...nodesOf(repository.pullRequests),
          ],
        },
    ),
  );
  const header = toHeader(node);
  const threads = 'reviewThreads' in node ? node.reviewThreads : null;
  const first: Thread = {
    ...header,
    newestNumber: Math.max(number, ...node.newest.map(one => one.number)),
    opening: toOpening(node),
    timeline: withPage(
      {head: [], gap: UNFETCHED_GAP, tail: []},
      toTimelinePage(node, UNFETCHED_GAP, 'newest'),
    ),
    reviewThreads: threads ? toReviewThreads(threads) : [],
    currentAsOf: 0,
  };
  wanted.onFirstPage?.(first);

  const [wholeHeader, reviewThreads] = await Promise.all([
    fetchHeader(github, node, options),
    threads ? fetchReviewThreads(github, header.id, threads, options) : [],
  ]);
  const thread = {...first, ...wholeHeader, reviewThreads};
  const timeline = await extendTimeline(github, thread, wanted, options);
  return finish({...thread, timeline});
}
