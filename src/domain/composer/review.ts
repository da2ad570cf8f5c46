import {isEqual} from 'es-toolkit';

import {counted} from 'src/domain/wording';

export const VERDICT_NAMES = {
  commented: 'Comment',
  approved: 'Approve',
  changesRequested: 'Request changes',
} as const;

export type ReviewVerdict = keyof typeof VERDICT_NAMES;

/** A review that the user began elsewhere. GitHub takes no other meanwhile. */
export type PendingReview = {
  id: string;
  body: string;
  commentCount: number;
  commitOid: string | null;
};

/** What GitHub holds that bears on a review about to be sent. */
export type ReviewStatus = {headOid: string; pending: PendingReview | null};

export function allowedVerdicts(isAuthor: boolean): ReviewVerdict[] {
  return isAuthor
    ? ['commented']
    : (Object.keys(VERDICT_NAMES) as ReviewVerdict[]);
}

/** Submitting replaces a pending review's summary, so it is kept above the new text. */
export function joinSummaries(pending: string, body: string): string {
  return [pending.trimEnd(), body].filter(Boolean).join('\n\n');
}

/** Why a review of `headOid` must wait: the composer has not shown all of `now`. */
export function findUnseenChange(
  headOid: string,
  shown: ReviewStatus | undefined,
  now: ReviewStatus,
): string | null {
  if (now.pending && !isEqual(now.pending, shown?.pending))
    return 'Not sent: you have a pending review on GitHub. Send again to submit it with this.';
  return now.headOid !== headOid && now.headOid !== shown?.headOid
    ? 'Not sent: new commits were pushed. Send again to review only what you saw.'
    : null;
}

export function describeMovedHead(headOid: string): string {
  return `This review is of ${headOid.slice(0, 7)}. New commits have been pushed since.`;
}

/** A pending review keeps the commit that it began on, whatever `headOid` is. */
export function describePending(
  {body, commentCount, commitOid}: PendingReview,
  headOid: string,
  latestOid: string,
): string {
  const parts = [
    commentCount > 0 && counted(commentCount, 'comment'),
    !!body.trim() && 'the summary below',
  ].filter(Boolean);
  const contents = parts.length ? `, with ${parts.join(' and ')}` : '';
  const sending = `Send also submits your pending review from GitHub${contents}.`;
  const oid = commitOid ?? headOid;
  if (oid !== latestOid) return `${sending} ${describeMovedHead(oid)}`;
  return oid === headOid
    ? sending
    : `${sending} It is of ${oid.slice(0, 7)}, a newer commit than the one you saw here.`;
}
