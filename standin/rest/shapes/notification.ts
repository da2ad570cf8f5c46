import {repoApiUrl} from '../../addresses';
import type {HostContext} from '../../call';
import {isComment, isReview} from '../../world/post';
import type {Notification} from '../../world/types';
import {repoJson} from './repo';

const threadUrl = ({apiUrl}: HostContext, {id}: Notification): string =>
  `${apiUrl}/notifications/threads/${id}`;

function latestCommentPath({topic}: Notification): string | undefined {
  const latest = topic?.timeline.at(-1);
  if (!latest) return undefined;
  if (isComment(latest)) return `issues/comments/${latest.databaseId}`;
  const comment = isReview(latest) ? latest.comments.at(-1) : undefined;
  return comment && `pulls/comments/${comment.databaseId}`;
}

export function notificationJson(
  site: HostContext,
  thread: Notification,
): object {
  const repoUrl = repoApiUrl(site, thread.repository);
  const url = thread.path && `${repoUrl}/${thread.path}`;
  const commentPath = latestCommentPath(thread);
  return {
    id: thread.id,
    unread: thread.unread,
    reason: thread.reason,
    updated_at: thread.updatedAt,
    last_read_at: thread.lastReadAt,
    subject: {
      title: thread.topic?.title ?? thread.title,
      url,
      latest_comment_url: commentPath ? `${repoUrl}/${commentPath}` : url,
      type: thread.type,
    },
    repository: repoJson(site, thread.repository),
    url: threadUrl(site, thread),
    subscription_url: `${threadUrl(site, thread)}/subscription`,
  };
}

export const subscriptionJson = (
  site: HostContext,
  thread: Notification,
): object => ({
  subscribed: !thread.isMuted,
  ignored: thread.isMuted,
  reason: null,
  created_at: thread.updatedAt,
  url: `${threadUrl(site, thread)}/subscription`,
  thread_url: threadUrl(site, thread),
});
