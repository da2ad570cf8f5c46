import {ApiError} from './apiError';
import type {ApiCall} from './call';
import type {
  Actor,
  AnyPost,
  Discussion,
  Permission,
  Repo,
  Topic,
} from './world/types';

const RANKS: (Permission | null)[] = [
  null,
  'READ',
  'TRIAGE',
  'WRITE',
  'MAINTAIN',
  'ADMIN',
];

export function permissionOf(user: Actor, repo: Repo): Permission | null {
  const granted = repo.permissions[user.login];
  if (granted !== undefined) return granted;
  return repo.owner === user ? 'ADMIN' : repo.permission;
}

export const hasRole = (user: Actor, repo: Repo, role: Permission): boolean =>
  RANKS.indexOf(permissionOf(user, repo)) >= RANKS.indexOf(role);

export const canSee = ({viewer, token}: ApiCall, repo: Repo): boolean =>
  hasRole(viewer, repo, 'READ') &&
  (!repo.isPrivate || token.scopes.includes('repo'));

/** Whether the viewer may make a change that requires `role`. */
export const can = ({viewer}: ApiCall, repo: Repo, role: Permission): boolean =>
  !repo.isArchived && hasRole(viewer, repo, role);

export function topicOf(post: AnyPost): Topic | Discussion | null {
  if (post.__typename === 'CommitComment') return null;
  return 'topic' in post ? post.topic : post;
}

/** Whether the viewer may comment and react. */
export const canComment = (call: ApiCall, post: AnyPost): boolean =>
  can(call, post.repository, topicOf(post)?.locked ? 'WRITE' : 'READ');

/** Users with write access may edit anyone's post. */
export const canEdit = (call: ApiCall, post: AnyPost): boolean =>
  can(call, post.repository, 'WRITE') ||
  (post.author === call.viewer && canComment(call, post));

export const canClose = (call: ApiCall, topic: Topic): boolean =>
  topic.state !== 'MERGED' &&
  can(call, topic.repository, topic.author === call.viewer ? 'READ' : 'TRIAGE');

/** Refuses a write in `repo` unless it is allowed. */
export function requireAllowed(
  call: ApiCall,
  repo: Repo,
  isAllowed: boolean,
): void {
  if (isAllowed) return;
  throw new ApiError(
    403,
    repo.isArchived
      ? 'Repository was archived so is read-only.'
      : `${call.viewer.login} does not have the correct permissions to do this.`,
  );
}

export const requireRole = (
  call: ApiCall,
  repo: Repo,
  role: Permission,
): void => requireAllowed(call, repo, can(call, repo, role));

export function authorAssociation({author, repository}: AnyPost): string {
  if (author?.__typename !== 'User') return 'NONE';
  if (author === repository.owner) return 'OWNER';
  return hasRole(author, repository, 'TRIAGE') ? 'MEMBER' : 'CONTRIBUTOR';
}
