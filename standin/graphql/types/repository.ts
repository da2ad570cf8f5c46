import {repoUrl} from '../../addresses';
import type {Call} from '../../call';
import {found} from '../../refusal';
import {can, demand, hasRole, permissionOf} from '../../rights';
import {entryAt, hasRef} from '../../world/files';
import type {Actor, Permission, Repo, Topic} from '../../world/types';
import {type Resolvers, holds} from '../resolvers';
import {gitObject, headCommit} from './git';

type Picker = {query?: string | null};
type Listing = {
  states?: string[] | null;
  labels?: string[] | null;
  filterBy?: {states?: string[] | null; createdBy?: string | null} | null;
  orderBy?: {field: string; direction: string} | null;
};

function listed(repo: Repo, type: string, args: Listing): Topic[] {
  const {labels, filterBy, orderBy} = args;
  const states = args.states ?? filterBy?.states;
  const key = orderBy?.field === 'UPDATED_AT' ? 'updatedAt' : 'createdAt';
  const topics = [...repo.topics.values()]
    .filter(
      topic =>
        topic.__typename === type &&
        (!states || states.includes(topic.state)) &&
        (!labels || topic.labels.some(({name}) => labels.includes(name))) &&
        (!filterBy?.createdBy || topic.author?.login === filterBy.createdBy),
    )
    .sort((a, b) => a[key].localeCompare(b[key]) || a.number - b.number);
  return orderBy?.direction === 'DESC' ? topics.reverse() : topics;
}

const numbered =
  (description: string, type?: string): Resolvers<Repo>[string] =>
  (repo, _, {number}: {number: number}) => {
    const topic = repo.topics.get(number);
    return found(
      (!type || topic?.__typename === type) && topic,
      `Could not resolve to ${description} with the number of ${number}.`,
    );
  };

const usersWith =
  (role: Permission) =>
  (repo: Repo, {world}: Call, {query}: Picker): Actor[] =>
    [...world.actors.values()]
      .filter(user => user.__typename === 'User' && hasRole(user, repo, role))
      .filter(user => holds(query, user.login, user.name))
      .sort((a, b) => a.login.localeCompare(b.login));

const isEmpty = (repo: Repo): boolean => !entryAt(repo, '');

const pushedAt = (repo: Repo): string =>
  [...repo.topics.values()].at(-1)?.updatedAt ?? repo.createdAt;

export const Repository: Resolvers<Repo> = {
  url: (repo, call) => repoUrl(call, repo),
  visibility: repo => (repo.isPrivate ? 'PRIVATE' : 'PUBLIC'),
  primaryLanguage: ({language: name}) =>
    name && {id: name, name, color: '#3178c6'},
  updatedAt: pushedAt,
  pushedAt,
  isEmpty,
  defaultBranchRef: repo =>
    isEmpty(repo)
      ? null
      : {
          id: `REF_${repo.id}`,
          name: repo.defaultBranch,
          prefix: 'refs/heads/',
          target: headCommit(repo),
        },
  object(repo, _, {expression}: {expression?: string}) {
    const [, ref = '', path] =
      /^([^:]*)(?::(.*))?$/s.exec(expression ?? '') ?? [];
    if (isEmpty(repo) || !hasRef(repo, ref)) return null;
    if (path === undefined) return headCommit(repo);
    return gitObject(entryAt(repo, path.replace(/\/$/, '')));
  },

  viewerPermission: (repo, {viewer}) => permissionOf(viewer, repo),
  viewerCanAdminister: (repo, {viewer}) => hasRole(viewer, repo, 'ADMIN'),
  viewerCanCreateIssues: (repo, call) =>
    repo.hasIssuesEnabled && can(call, repo, 'READ'),
  mergeCommitAllowed: repo => repo.mergeMethods.includes('MERGE'),
  squashMergeAllowed: repo => repo.mergeMethods.includes('SQUASH'),
  rebaseMergeAllowed: repo => repo.mergeMethods.includes('REBASE'),
  viewerDefaultMergeMethod: repo => repo.mergeMethods[0],

  issueOrPullRequest: numbered('an issue or pull request'),
  issue: numbered('an Issue', 'Issue'),
  pullRequest: numbered('a PullRequest', 'PullRequest'),
  issues: (repo, _, args: Listing) => listed(repo, 'Issue', args),
  pullRequests: (repo, _, args: Listing) => listed(repo, 'PullRequest', args),

  label: (repo, _, {name}: {name: string}) =>
    repo.labels.find(label => label.name === name),
  labels: (repo, _, {query}: Picker) =>
    repo.labels
      .filter(label => holds(query, label.name, label.description))
      .sort((a, b) => a.name.localeCompare(b.name)),
  milestones: (repo, _, {query, states}: Picker & Listing) =>
    repo.milestones.filter(
      ({title, state}) =>
        holds(query, title) && (states?.includes(state) ?? true),
    ),
  assignableUsers: usersWith('TRIAGE'),
  mentionableUsers: usersWith('READ'),
  collaborators(repo, call, args: Picker) {
    demand(call, repo, hasRole(call.viewer, repo, 'WRITE'));
    return usersWith('TRIAGE')(repo, call, args);
  },
};
