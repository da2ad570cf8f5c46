import {githubApi} from 'src/redux/api/githubApi';
import {openThread, selectThread} from 'src/redux/thread/threadApi';

import {until} from './inbox';
import {launch, signIn, startGitHub} from './phone';

export const PULL = {type: 'PullRequest', repo: 'o/r', number: 7} as const;
export const ISSUE = {type: 'Issue', repo: 'o/r', number: 8} as const;

/** A pull request and an issue by `bo`, with comments by `ana`. */
export function seedThreads(world, repoSeed = {}, seed = {}) {
  const repo = world.addRepo('o/r', repoSeed);
  const common = {author: 'bo', labels: ['bug'], assignees: ['bo'], ...seed};
  const pull = world.addPull(repo, {
    number: 7,
    title: 'Retry',
    reviewers: ['cy'],
    ...common,
  });
  const issue = world.addIssue(repo, {number: 8, title: 'Crash', ...common});
  const comment = world.addComment(pull, {
    author: 'ana',
    body: 'Mine',
    reactions: {HEART: ['bo']},
  });
  world.addReview(pull, {
    author: 'ana',
    state: 'COMMENTED',
    threads: [{path: 'a.ts', line: 1, body: 'On a line'}],
  });
  return {repo, pull, issue, comment};
}

/** `ana` with both open, as their screens would have them. */
export async function openedThreads(repoSeed = {}, seed = {}) {
  const github = await startGitHub();
  const seeded = seedThreads(github.world, repoSeed, seed);
  const runtime = await launch();
  const session = await signIn(runtime, github);
  const {dispatch, getState} = session.store;
  const shown = (ref: any = PULL): any => selectThread(getState(), ref);
  const settled = () =>
    until(() => !dispatch(githubApi.util.getRunningQueriesThunk()).length);
  /** Runs a mutation, and resolves to its failure or to null. */
  const write = async mutation => (await dispatch(mutation)).error ?? null;
  dispatch(openThread(PULL, {}));
  dispatch(openThread(ISSUE, {}));
  await settled();
  github.requests.clear();
  return {
    ...github,
    ...seeded,
    runtime,
    session,
    dispatch,
    getState,
    shown,
    write,
    settled,
  };
}

export const WRITES = {
  where: ({method, path, body}) =>
    path === '/graphql'
      ? body.query.trim().startsWith('mutation')
      : method !== 'GET',
};
