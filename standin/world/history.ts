import {groupBy} from 'es-toolkit';

import {headOid} from './files';
import type {WorldState} from './state';
import {type PushSeed, addEvent, push} from './topics';
import type {ChangedFile, Commit, Pull, Repo} from './types';

/** The commit that a hash names. It may end in `~1`, for the parent. */
export function resolveCommit(
  store: WorldState,
  repo: Repo,
  ref: string,
): string | null {
  const oid = ref.replace(/~1$/, '');
  const commit = findCommit(store, repo, oid);
  if (commit) return oid === ref ? oid : commit.parentOid;
  return ref === headOid(repo) ? ref : null;
}

/** The hash may be shortened to seven digits or more. */
export function findCommit(
  store: WorldState,
  repo: Repo,
  oid: string | null,
): Commit | undefined {
  return ([...store.nodes.values()] as Commit[]).find(
    node =>
      node.__typename === 'Commit' &&
      node.repository === repo &&
      (node.oid === oid || (!!oid?.[6] && node.oid.startsWith(oid))),
  );
}

/** A commit and its ancestors off the default branch, oldest first. */
export function historyOf(
  store: WorldState,
  repo: Repo,
  oid: string | null,
): Commit[] {
  const commit = findCommit(store, repo, oid);
  return commit ? [...historyOf(store, repo, commit.parentOid), commit] : [];
}

/** Joins the hunks of each file. Commits must therefore change different lines. */
export function changesIn(
  _store: WorldState,
  commits: Commit[],
): ChangedFile[] {
  const all = commits.flatMap(({files}) => files);
  return Object.values(groupBy(all, ({filename}) => `/${filename}`))
    .map(changes => ({
      ...changes[0]!,
      patch: changes.flatMap(({patch}) => patch ?? []).join('\n') || undefined,
    }))
    .sort((a, b) => (a.filename < b.filename ? -1 : 1));
}

/** Replaces a pull request's commits with one, which has all its changes. */
export function forcePush(
  store: WorldState,
  pull: Pull,
  message: string,
  {files = pull.files, ...eventSeed}: PushSeed = {},
): Commit {
  const beforeCommit = findCommit(store, pull.repository, pull.headRefOid);
  pull.timeline = pull.timeline.filter(
    item => item.__typename !== 'PullRequestCommit',
  );
  const afterCommit = push(store, pull, message, {files, ...eventSeed});
  afterCommit.parentOid = headOid(pull.repository);
  addEvent(store, pull, 'HeadRefForcePushedEvent', {
    actor: pull.author,
    ...eventSeed,
    beforeCommit,
    afterCommit,
  });
  return afterCommit;
}
