import type {Call} from './call';
import type {Actor, Permission, Repo} from './world/types';

export function permissionOf(user: Actor, repo: Repo): Permission | null {
  const own = repo.permissions[user.login];
  if (own !== undefined) return own;
  return repo.owner === user ? 'ADMIN' : repo.permission;
}

export const canSee = ({viewer, token}: Call, repo: Repo): boolean =>
  permissionOf(viewer, repo) !== null &&
  (!repo.isPrivate || token.scopes.includes('repo'));
