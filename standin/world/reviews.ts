import {type PostSeed, append, postFields} from './post';
import {type WorldState, register} from './state';
import type {Pull, Review, ReviewComment, ReviewThread} from './types';

type ThreadSeed = PostSeed &
  Partial<
    Pick<
      ReviewThread,
      | 'path'
      | 'diffSide'
      | 'startDiffSide'
      | 'movedBy'
      | 'diffHunk'
      | 'isResolved'
      | 'isOutdated'
    >
  > & {line?: number | null; startLine?: number; replies?: PostSeed[]};

type ReviewSeed = PostSeed & {state?: Review['state']; threads?: ThreadSeed[]};

/** The hunk that holds `line`, cut off there as GitHub cuts it. */
function hunkUpTo(patch: string, line: number, side: string): string | null {
  const otherSide = side === 'LEFT' ? '+' : '-';
  let hunk: string[] = [];
  let next = 0;
  for (const text of patch.split('\n')) {
    const starts = /^@@ -(\d+)\S* \+(\d+)/.exec(text);
    if (starts) {
      hunk = [];
      next = Number(starts[side === 'LEFT' ? 1 : 2]);
    }
    hunk.push(text);
    if (!starts && text[0] !== otherSide && next++ === line) {
      return hunk.join('\n');
    }
  }
  return null;
}

function addToThread(
  store: WorldState,
  thread: ReviewThread,
  review: Review,
  seed: PostSeed,
): ReviewComment {
  const comment = register(store, 'PullRequestReviewComment', {
    ...postFields(store, thread.repository, {
      author: review.author,
      at: review.createdAt,
      body: 'Is this needed?',
      ...seed,
    }),
    topic: thread.topic,
    thread,
    pullRequestReview: review,
  });
  thread.comments.push(comment);
  review.comments.push(comment);
  return comment;
}

/** Adds a review with its threads. It answers the author's review request. */
export function addReview(
  store: WorldState,
  pull: Pull,
  {state = 'COMMENTED', threads = [], ...seed}: ReviewSeed = {},
): Review {
  const review: Review = append(
    store,
    register(store, 'PullRequestReview', {
      ...postFields(store, pull.repository, {author: 'tomas', ...seed}),
      topic: pull,
      state,
      commitOid: pull.headRefOid,
      comments: [],
    }),
  );
  if (state !== 'PENDING') {
    pull.reviewers = pull.reviewers.filter(one => one !== review.author);
  }
  for (const {line = 1, diffSide = 'RIGHT', ...given} of threads) {
    const path = given.path ?? pull.files[0]?.filename ?? 'README.md';
    const patch = pull.files.find(file => file.filename === path)?.patch ?? '';
    const thread: ReviewThread = register(store, 'PullRequestReviewThread', {
      topic: pull,
      repository: pull.repository,
      path,
      originalLine: line,
      diffSide,
      originalStartLine: given.startLine ?? null,
      startDiffSide: given.startLine ? (given.startDiffSide ?? diffSide) : null,
      movedBy: given.movedBy ?? 0,
      diffHunk:
        given.diffHunk ??
        (line === null ? '' : hunkUpTo(patch, line, diffSide)) ??
        `@@ -${line} +${line} @@\n-before\n+after`,
      isResolved: given.isResolved ?? false,
      isOutdated: given.isOutdated ?? false,
      comments: [],
    });
    pull.reviewThreads.push(thread);
    addToThread(store, thread, review, given);
    for (const reply of given.replies ?? []) addReply(store, thread, reply);
  }
  return review;
}

/** Replies in a thread, inside `review` or else a new, empty COMMENTED one. */
export function addReply(
  store: WorldState,
  thread: ReviewThread,
  {review, ...seed}: PostSeed & {review?: Review} = {},
): ReviewComment {
  const {author = 'mira', at = store.clock.now()} = seed;
  const holder = review ?? addReview(store, thread.topic, {author, at});
  return addToThread(store, thread, holder, {...seed, at});
}
