import {
  type CheckState,
  type IssueOrPullRef,
  type SubjectRef,
  type SubjectState,
  isIssueOrPull,
  parseSubject,
} from 'src/domain/subject';

/** An unread thread as the host listed it. Times are the host's, in ms. */
export type Notification = {
  /** Reused for all later activity on the same subject. */
  id: string;
  /** "owner/name"; empty when the host named no repository. */
  repo: string;
  avatarUrl: string | null;
  /** GitHub keeps adding types and reasons, so these are any string. */
  type: string;
  reason: string;
  title: string;
  /** The end of the subject's address: a number, a hash or a release's id. */
  subjectId: string | null;
  /** 0 when the host gave none. */
  updatedAt: number;
  lastReadAt: number | null;
};

/** One moment in a thread's life. Later activity makes another version. */
export type Version = Pick<Notification, 'id' | 'updatedAt'>;

export type RowDetails = {
  /** The `updatedAt` of the notification that these were fetched for. */
  asOf: number;
  state: SubjectState;
  checks: CheckState | null;
  /** Set until a second query has found which runs of its checks are the latest. */
  uncheckedPullId?: string;
  /** A bot opened it, and the latest word in it is not a person's. */
  isBotsAlone: boolean;
  /** It is finished, and someone else, not a bot, has written in it since. */
  hasWordsAfterEnd: boolean;
  actor: string;
  line: string;
};

export type DetailsById = Record<string, RowDetails | undefined>;

/** The most rows that are fetched, and the most that are stored. */
export const INBOX_LIMITS = {listed: 10_000, stored: 5000};

/** What a row is about, if the app can show it. */
export function subjectOf(row: Notification): SubjectRef | null {
  return parseSubject(row.type, row.repo, row.subjectId ?? '');
}

/** Only these rows have details to look up. */
export function issueOrPullOf(row: Notification): IssueOrPullRef | null {
  const subject = subjectOf(row);
  return subject && isIssueOrPull(subject) ? subject : null;
}

/** A row's details, unless it has had activity since they were fetched. */
export function currentDetails(
  row: Notification,
  details: DetailsById,
): RowDetails | undefined {
  const known = details[row.id];
  return known?.asOf === row.updatedAt ? known : undefined;
}
