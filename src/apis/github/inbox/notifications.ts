import {apiPath} from 'src/apis/github/apiPath';
import type {Call, GitHubClient} from 'src/apis/github/client';
import {hostTime} from 'src/apis/github/failures';
import {linkedPage} from 'src/apis/github/links';
import {FAILURES, RequestError, toFailure} from 'src/domain/failure';
import {PAGE_SIZE} from 'src/domain/inbox/listing';
import type {Notification, Version} from 'src/domain/inbox/notification';
import type {PageRange} from 'src/domain/inbox/paging';

type Maybe<T> = {[Field in keyof T]?: T[Field] | null} | null;

// Recorded replies have nulls where the published description has none.
type Thread = Maybe<{
  id: string;
  unread: boolean;
  reason: string;
  updated_at: string;
  last_read_at: string;
  subject: Maybe<{title: string; type: string; url: string}>;
  repository: Maybe<{full_name: string; owner: Maybe<{avatar_url: string}>}>;
}>;

export type NotificationPage = {
  rows: Notification[];
  /** By the phone's clock. */
  requestedAt: number;
  /** Null where the Date header cannot be read, as in a browser. */
  hostTime: number | null;
  pollSeconds: number;
  hasNext: boolean;
  lastPage: number | null;
  /** The host left out organisations that need single sign-on. */
  needsSso: boolean;
};

function toNotification(thread: Thread): Notification[] {
  if (!thread?.id) return [];
  const {subject, repository} = thread;
  return [
    {
      id: String(thread.id),
      repo: repository?.full_name ?? '',
      avatarUrl: repository?.owner?.avatar_url ?? null,
      type: subject?.type ?? 'Notification',
      reason: thread.reason ?? '',
      title: subject?.title?.trim() || 'Untitled',
      subjectId:
        subject?.url?.match(/\/repos\/.+\/.+\/.+\/(\w+)$/)?.[1] ?? null,
      updatedAt: Date.parse(thread.updated_at ?? '') || 0,
      lastReadAt: Date.parse(thread.last_read_at ?? '') || null,
    },
  ];
}

/** GitHub takes whole seconds only. */
function toHostTime(time: number): string {
  return `${new Date(time).toISOString().slice(0, 19)}Z`;
}

const listPath = (repo?: string): string =>
  repo ? apiPath`/repos/${repo}/notifications` : '/notifications';

// No validator is ever sent: a 304 here ignores what was read elsewhere.
async function list(
  github: GitHubClient,
  {repo, ...call}: Pick<Call, 'params' | 'isBackground'> & {repo?: string},
): Promise<NotificationPage & {length: number}> {
  const requestedAt = Date.now();
  const reply = await github.send<Thread[]>({...call, path: listPath(repo)});
  if (!Array.isArray(reply.body)) throw new RequestError(FAILURES.garbled);
  return {
    rows: reply.body.filter(it => it?.unread !== false).flatMap(toNotification),
    length: reply.body.length,
    requestedAt,
    hostTime: hostTime(reply),
    pollSeconds: Number(reply.headers['x-poll-interval']) || 0,
    hasNext: linkedPage(reply, 'next') !== null,
    lastPage: linkedPage(reply, 'last'),
    needsSso: !!reply.headers['x-github-sso']?.startsWith('partial-results'),
  };
}

/** A page of the whole inbox, or of one repository's. */
export function fetchPage(
  github: GitHubClient,
  {page, perPage}: PageRange,
  repo?: string,
): Promise<NotificationPage> {
  const params = {per_page: perPage, page};
  return list(github, {repo, params, isBackground: !repo && page > 1});
}

export function fetchSince(
  github: GitHubClient,
  since: number,
): Promise<NotificationPage> {
  return list(github, {
    params: {per_page: PAGE_SIZE, since: toHostTime(since)},
  });
}

/** Whether the inbox's list may still hold this version of a thread. */
export async function fetchIsListed(
  github: GitHubClient,
  {id, updatedAt}: Version,
): Promise<boolean> {
  const {rows, hasNext} = await list(github, {
    params: {
      since: toHostTime(updatedAt - 1000),
      before: toHostTime(updatedAt + 1000),
    },
  });
  return hasNext || rows.some(row => row.id === id);
}

/** There is no count call, but pages of one row number as many as the rows. */
export async function fetchUnreadCount(
  github: GitHubClient,
  {repo, before}: {repo?: string; before?: number} = {},
): Promise<number> {
  const params = {per_page: 1, before: before && toHostTime(before)};
  const {lastPage, length} = await list(github, {repo, params});
  return lastPage ?? length;
}

export async function fetchHasHadAny(github: GitHubClient): Promise<boolean> {
  return (await list(github, {params: {per_page: 1, all: true}})).length > 0;
}

/** One thread as it is now, whether read or not. Null if it is gone. */
export async function fetchNotification(
  github: GitHubClient,
  id: string,
): Promise<{row: Notification; isUnread: boolean} | null> {
  const path = apiPath`/notifications/threads/${id}`;
  const reply = await github.send<Thread>({path}).catch((error: unknown) => {
    if (toFailure(error).kind === 'notFound') return null;
    throw error;
  });
  if (!reply) return null;
  const {body} = reply;
  const [row] = toNotification(body);
  if (!row) throw new RequestError(FAILURES.garbled);
  return {row, isUnread: body?.unread !== false};
}

export async function markThread(
  github: GitHubClient,
  id: string,
  as: 'read' | 'done',
): Promise<void> {
  const method = as === 'done' ? 'DELETE' : 'PATCH';
  await github.send({method, path: apiPath`/notifications/threads/${id}`});
}

export async function muteThread(
  github: GitHubClient,
  id: string,
): Promise<void> {
  await github.send({
    method: 'PUT',
    path: apiPath`/notifications/threads/${id}/subscription`,
    body: {ignored: true},
  });
}

/** Threads that the user takes part in, or is mentioned in, still notify. */
export async function unwatchRepository(
  github: GitHubClient,
  repo: string,
): Promise<void> {
  await github.send({
    method: 'DELETE',
    path: apiPath`/repos/${repo}/subscription`,
  });
}

/** Marks all that is no newer than `cutoff`, everywhere or in one repository. */
export async function markReadUpTo(
  github: GitHubClient,
  cutoff: number,
  repo?: string,
): Promise<{isFinished: boolean}> {
  const {status} = await github.send({
    method: 'PUT',
    path: listPath(repo),
    body: {last_read_at: toHostTime(cutoff)},
  });
  return {isFinished: status !== 202};
}
