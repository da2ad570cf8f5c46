import {compact, maxBy} from 'es-toolkit/array';

import {nodesOf} from 'src/apis/github/graphql';
import type {
  RowSubjectFragment,
  RowWordsFragment,
} from 'src/apis/github/operations.generated';
import {toCheckState, toLogin, toSubjectState} from 'src/apis/github/subjects';
import {isRollupReliable} from 'src/apis/github/thread/checkStates';
import type {RowDetails} from 'src/domain/inbox/notification';

type Happening = {
  at: string;
  actor?: string | null;
  line: string;
  isBot?: boolean;
  isViewer?: boolean;
};

const LINE_LENGTH = 120;

const EVENTS: Record<string, string | undefined> = {
  AssignedEvent: 'Changed the assignees',
  HeadRefForcePushedEvent: 'Force-pushed',
  ReadyForReviewEvent: 'Marked as ready for review',
  ReopenedEvent: 'Reopened',
  ReviewRequestedEvent: 'Requested a review',
};

const VERDICTS: Record<string, string | undefined> = {
  APPROVED: 'Approved',
  CHANGES_REQUESTED: 'Requested changes',
};

function firstLine(text: string | null | undefined): string {
  const line = text?.match(/\S.*/)?.[0] ?? '';
  // Cut by code point, so that no emoji is left in halves.
  return [...line.slice(0, 2 * LINE_LENGTH)]
    .slice(0, LINE_LENGTH)
    .join('')
    .trim();
}

function said(post: RowWordsFragment, otherwise: string): Happening {
  return {
    at: post.createdAt,
    actor: post.author?.login,
    line: firstLine(post.bodyText) || otherwise,
    isBot: post.author?.__typename === 'Bot',
    isViewer: post.viewerDidAuthor,
  };
}

function lastComments(subject: RowSubjectFragment): Happening[] {
  const posts =
    subject.__typename === 'Issue'
      ? nodesOf(subject.words)
      : nodesOf(subject.pullWords);
  return posts
    .flatMap(post =>
      post.__typename === 'IssueComment' ? said(post, 'Commented') : [],
    )
    .reverse();
}

function lastReview(subject: RowSubjectFragment): Happening | undefined {
  const [post] = subject.__typename === 'Issue' ? [] : nodesOf(subject.reviews);
  if (!post) return undefined;
  const remark =
    firstLine(post.bodyText) || firstLine(nodesOf(post.comments)[0]?.bodyText);
  const line = [VERDICTS[post.verdict], remark].filter(Boolean).join(': ');
  const createdAt = post.submittedAt ?? post.createdAt;
  return said({...post, createdAt, bodyText: line}, 'Reviewed');
}

/** Of two in the same second, the first given wins. */
function latestOf(
  ...happenings: (Happening | undefined)[]
): Happening | undefined {
  return maxBy(compact(happenings), ({at}) => Date.parse(at));
}

function endingOf(subject: RowSubjectFragment): string {
  if (subject.__typename === 'PullRequest') {
    return subject.pullState === 'MERGED'
      ? `Merged into ${subject.baseRefName}`
      : 'Closed without merging';
  }
  const reason = subject.stateReason?.toLowerCase().replace('_', ' ');
  return reason ? `Closed as ${reason}` : 'Closed';
}

function lastEvent(subject: RowSubjectFragment): Happening | undefined {
  const [event] =
    subject.__typename === 'Issue'
      ? nodesOf(subject.events)
      : nodesOf(subject.pullEvents);
  if (event && 'commit' in event) {
    const {committedDate, author, messageHeadline} = event.commit;
    const actor = author?.user?.login ?? author?.name;
    return {
      at: committedDate,
      actor,
      line: firstLine(`Pushed ${messageHeadline}`),
    };
  }
  if (!event || !('createdAt' in event)) return undefined;
  const line = EVENTS[event.__typename] ?? endingOf(subject);
  return {at: event.createdAt, actor: event.actor?.login, line};
}

/** `isPartial`: a field failed, so the latest word may be missing. */
export function toRowDetails(
  subject: RowSubjectFragment,
  asOf: number,
  isPartial: boolean,
): RowDetails {
  const opening = said(subject, 'Opened this');
  const words = compact([...lastComments(subject), lastReview(subject)]);
  const word = latestOf(...words) ?? opening;
  const isAfterEnd = ({at, isBot, isViewer}: Happening): boolean =>
    !isBot && !isViewer && Date.parse(at) > Date.parse(subject.closedAt ?? '');
  const latest = latestOf(word, lastEvent(subject)) ?? word;
  const rollup =
    subject.__typename === 'PullRequest' && subject.statusCheckRollup;
  return {
    asOf,
    state: toSubjectState(subject),
    ...(rollup && !isRollupReliable(rollup)
      ? {checks: null, uncheckedPullId: subject.id}
      : {checks: rollup ? toCheckState(rollup.state) : null}),
    isBotsAlone: !isPartial && !!opening.isBot && !!word.isBot,
    hasWordsAfterEnd: isPartial || words.some(isAfterEnd),
    actor: toLogin(latest.actor),
    line: latest.line,
  };
}
