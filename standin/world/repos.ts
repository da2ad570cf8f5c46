import {addUser} from './people';
import {type WorldState, register, sha} from './state';
import type {Label, Milestone, Repo} from './types';

export const findRepo = (
  store: WorldState,
  fullName: string,
): Repo | undefined => store.repos.get(fullName.toLowerCase());

/** Moves a repository. Its old name then redirects. */
export function renameRepo(
  store: WorldState,
  repo: Repo,
  fullName: string,
): void {
  const [login = '', name = ''] = fullName.split('/');
  repo.owner =
    store.actors.get(login.toLowerCase()) ??
    addUser(store, login, {__typename: 'Organization'});
  repo.name = name;
  repo.nameWithOwner = fullName;
  store.repos.set(fullName.toLowerCase(), repo);
}

/** Finds or makes `owner/name`. Everyone may write to it by default. */
export function addRepo(
  store: WorldState,
  where: string | Repo = 'harbor/engine',
  fields: Partial<Repo> = {},
): Repo {
  const known = typeof where === 'string' ? findRepo(store, where) : where;
  if (known) return Object.assign(known, fields);
  const repo = register(store, 'Repository', {
    description: null,
    language: null,
    stargazerCount: 0,
    defaultBranch: 'main',
    isPrivate: false,
    isArchived: false,
    hasIssuesEnabled: true,
    unwatchedBy: [],
    mergeMethods: ['MERGE', 'SQUASH', 'REBASE'],
    permission: 'WRITE',
    permissions: {},
    contents: {},
    labels: [],
    milestones: [],
    topics: new Map(),
    discussions: new Map(),
    releases: [],
    lastNumber: 0,
    createdAt: store.clock.ago('900d'),
    ...fields,
  }) as Repo;
  renameRepo(store, repo, where as string);
  return repo;
}

/** Finds or makes a label. */
export function addLabel(
  store: WorldState,
  repo: Repo,
  name: string,
  fields: Partial<Label> = {},
): Label {
  const known = repo.labels.find(label => label.name === name);
  if (known) return Object.assign(known, fields);
  const label = register(store, 'Label', {
    name,
    color: sha(name).slice(0, 6),
    description: null,
    ...fields,
  });
  repo.labels.push(label);
  return label;
}

/** Finds or makes a milestone. */
export function addMilestone(
  store: WorldState,
  repo: Repo,
  title: string,
  fields: Partial<Milestone> = {},
): Milestone {
  const known = repo.milestones.find(milestone => milestone.title === title);
  if (known) return Object.assign(known, fields);
  const milestone: Milestone = register(store, 'Milestone', {
    number: repo.milestones.length + 1,
    title,
    state: 'OPEN',
    dueOn: null,
    createdAt: repo.createdAt,
    ...fields,
  });
  repo.milestones.push(milestone);
  return milestone;
}
