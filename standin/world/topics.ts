import type {Time} from './clock';
import {headOid} from './files';
import {actorOf, addTeam, addUser} from './people';
import {type PostSeed, append, moveOwnThread, postFields} from './post';
import {addLabel, addMilestone, addRepo, findRepo} from './repos';
import {type WorldState, register, sha} from './state';
import type {
  ActorRef,
  ChangedFile,
  Comment,
  Commit,
  Issue,
  Pull,
  Repo,
  TimelineEvent,
  Topic,
} from './types';

type TopicSeed<T extends Topic> = PostSeed &
  Partial<
    Omit<T, keyof PostSeed | 'labels' | 'assignees' | 'milestone' | 'reviewers'>
  > & {labels?: string[]; assignees?: string[]; milestone?: string};

/** `reviewers` are logins, or teams as `organization/slug`. */
export type PullSeed = TopicSeed<Pull> & {reviewers?: string[]};
export type EventSeed = {actor?: ActorRef; at?: Time};

/** `files` are the commit's own changes. */
export type PushSeed = EventSeed & {files?: ChangedFile[]};

function addTopic(
  store: WorldState,
  type: Topic['__typename'],
  where: string | Repo | undefined,
  seed: TopicSeed<Issue> | Omit<PullSeed, 'reviewers'>,
): Topic {
  const repo = addRepo(store, where);
  const {number = repo.lastNumber + 1, state = 'OPEN', milestone} = seed;
  const post = postFields(store, repo, seed);
  const topic = register(store, type, {
    number,
    title: `${type === 'Issue' ? 'Issue' : 'Pull request'} ${number}`,
    state,
    stateReason: state === 'CLOSED' && type === 'Issue' ? 'COMPLETED' : null,
    closedAt: state === 'OPEN' ? null : post.createdAt,
    locked: false,
    activeLockReason: null,
    timeline: [],
    ...seed,
    ...post,
    labels: (seed.labels ?? []).map(name => addLabel(store, repo, name)),
    assignees: (seed.assignees ?? []).map(login => addUser(store, login)),
    milestone: milestone ? addMilestone(store, repo, milestone) : null,
  }) as Topic;
  repo.topics.set(number, topic);
  repo.lastNumber = Math.max(repo.lastNumber, number);
  return topic;
}

export const addIssue = (
  store: WorldState,
  repo?: string | Repo,
  seed: TopicSeed<Issue> = {},
): Issue => addTopic(store, 'Issue', repo, seed) as Issue;

export function addPull(
  store: WorldState,
  repo?: string | Repo,
  {reviewers = [], ...seed}: PullSeed = {},
): Pull {
  const pull = addTopic(store, 'PullRequest', repo, {
    isDraft: false,
    baseRefName: addRepo(store, repo).defaultBranch,
    headRefName: 'patch-1',
    headRefOid: sha(`head ${store.lastId}`),
    mergeStateStatus: 'CLEAN',
    unknownReads: 0,
    isMergeQueueEnabled: false,
    stack: null,
    mergedBy: null,
    mergedWith: null,
    reviewThreads: [],
    files: [],
    viewed: {},
    checks: [],
    ...seed,
  }) as Pull;
  pull.reviewers = reviewers.map(name =>
    name.includes('/') ? addTeam(store, name) : addUser(store, name),
  );
  return pull;
}

export function topic(store: WorldState, repo: string, number: number): Topic {
  const found = findRepo(store, repo)?.topics.get(number);
  if (!found) throw new Error(`The stand-in has no ${repo}#${number}`);
  return found;
}

export function addComment(
  store: WorldState,
  topic: Topic,
  seed: PostSeed = {},
): Comment {
  const post = postFields(store, topic.repository, {body: 'Thanks!', ...seed});
  return append(store, register(store, 'IssueComment', {...post, topic}));
}

/** Adds any member of the timeline unions, given its GraphQL fields. */
export function addEvent(
  store: WorldState,
  topic: Topic,
  type: string,
  {
    actor,
    at = store.clock.now(),
    ...fields
  }: EventSeed & Record<string, unknown> = {},
): TimelineEvent {
  return append(
    store,
    register(store, type, {
      topic,
      repository: topic.repository,
      actor: actorOf(store, actor),
      createdAt: at,
      ...fields,
    }),
  );
}

/** A commit outside any pull request. */
export function addCommit(
  store: WorldState,
  repo: Repo,
  message: string,
  {actor, at = store.clock.now(), files = []}: PushSeed = {},
): Commit {
  return register(store, 'Commit', {
    repository: repo,
    oid: sha(`commit ${store.lastId}`),
    message,
    user: actorOf(store, actor),
    committedDate: at,
    pull: null,
    parentOid: headOid(repo),
    files,
    comments: [],
  });
}

/** Comments on a commit, or on one file of it. Its pull request shows them too. */
export function commentOnCommit(
  store: WorldState,
  commit: Commit,
  seeds: PostSeed[],
  path: string | null = null,
): void {
  const comments = seeds.map(seed =>
    register(store, 'CommitComment', {
      ...postFields(store, commit.repository, seed),
      commit,
      path,
    }),
  );
  commit.comments.push(...comments);
  for (const {author, createdAt} of comments)
    moveOwnThread(store, commit, author, createdAt);
  if (!commit.pull) return;
  addEvent(store, commit.pull, 'PullRequestCommitCommentThread', {
    actor: seeds[0]?.author,
    at: seeds[0]?.at,
    commit,
    path,
    comments,
  });
}

/** Pushes a commit, which moves the pull request's head. */
export function push(
  store: WorldState,
  pull: Pull,
  message: string,
  {files = [], ...eventSeed}: PushSeed = {},
): Commit {
  const by = {actor: pull.author, ...eventSeed};
  const commit = addCommit(store, pull.repository, message, by);
  Object.assign(commit, {pull, files});
  if (pull.timeline.some(item => item.__typename === 'PullRequestCommit')) {
    commit.parentOid = pull.headRefOid;
  }
  for (const states of Object.values(pull.viewed)) {
    for (const {filename} of files) {
      if (states.get(filename) === 'VIEWED') states.set(filename, 'DISMISSED');
    }
  }
  pull.headRefOid = commit.oid;
  addEvent(store, pull, 'PullRequestCommit', {...by, commit});
  return commit;
}
