import type {Call} from './call';
import {Refusal} from './refusal';
import type {Actor, AnyPost, Permission, Repo, Topic} from './world/types';

const RANKS: (Permission | null)[] = [
  null,
  'READ',
  'TRIAGE',
  'WRITE',
  'MAINTAIN',
  'ADMIN',
];

export function permissionOf(user: Actor, repo: Repo): Permission | null {
  const own = repo.permissions[user.login];
  if (own !== undefined) return own;
  return repo.owner === user ? 'ADMIN' : repo.permission;
}

export const hasRole = (user: Actor, repo: Repo, role: Permission): boolean =>
  RANKS.indexOf(permissionOf(user, repo)) >= RANKS.indexOf(role);

export const canSee = ({viewer, token}: Call, repo: Repo): boolean =>
  hasRole(viewer, repo, 'READ') &&
  (!repo.isPrivate || token.scopes.includes('repo'));

/** Whether the viewer may make a change that takes `role`. */
export const can = ({viewer}: Call, repo: Repo, role: Permission): boolean =>
  !repo.isArchived && hasRole(viewer, repo, role);

export const topicOf = (post: AnyPost): Topic =>
  'topic' in post ? post.topic : post;

/** Commenting and reacting. */
export const canJoin = (call: Call, post: AnyPost): boolean =>
  can(call, post.repository, topicOf(post).locked ? 'WRITE' : 'READ');

/** Writers may change anyone's words. */
export const canEdit = (call: Call, post: AnyPost): boolean =>
  can(call, post.repository, 'WRITE') ||
  (post.author === call.viewer && canJoin(call, post));

export const canClose = (call: Call, topic: Topic): boolean =>
  topic.state !== 'MERGED' &&
  can(call, topic.repository, topic.author === call.viewer ? 'READ' : 'TRIAGE');

/** Refuses a write in `repo` unless it is allowed. */
export function demand(call: Call, repo: Repo, isAllowed: boolean): void {
  if (isAllowed) return;
  throw new Refusal(
    403,
    repo.isArchived
      ? 'Repository was archived so is read-only.'
      : `${call.viewer.login} does not have the correct permissions to do this.`,
  );
}

export const demandRole = (call: Call, repo: Repo, role: Permission): void =>
  demand(call, repo, can(call, repo, role));

export function authorAssociation({author, repository}: AnyPost): string {
  if (author?.__typename !== 'User') return 'NONE';
  if (author === repository.owner) return 'OWNER';
  return hasRole(author, repository, 'TRIAGE') ? 'MEMBER' : 'CONTRIBUTOR';
}
