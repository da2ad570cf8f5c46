import {partition} from 'es-toolkit';

import {FAILURES, RequestError} from 'src/domain/failure';
import type {Choice, ChoiceChange, PickerKind} from 'src/domain/manage/choices';
import {splitRepo} from 'src/domain/subject';
import type {ThreadHeader} from 'src/domain/thread/types';

import {apiPath} from '../apiPath';
import type {GitHubClient} from '../client';
import {mutate} from '../graphql';
import {
  AddAssigneesDocument,
  AddLabelsDocument,
  RemoveAssigneesDocument,
  RemoveLabelsDocument,
  SetIssueMilestoneDocument,
  SetPullMilestoneDocument,
} from '../operations.generated';

type Sender = (
  github: GitHubClient,
  thread: ThreadHeader,
  choices: Choice[],
) => Promise<unknown>;

const byIds =
  (document: Parameters<typeof mutate<object, IdList>>[1]): Sender =>
  (github, {id}, choices) =>
    mutate(github, document, {id, ids: choices.map(choice => choice.id)});
type IdList = {id: string; ids: string[]};

// GraphQL can withdraw a request only by replacing the whole set.
const reviewRequests =
  (method: 'POST' | 'DELETE'): Sender =>
  (github, thread, choices) => {
    if (thread.type !== 'PullRequest')
      throw new RequestError(FAILURES.notFound);
    const {repo, number} = thread;
    const [teams, users] = partition(choices, ({isTeam}) => !!isTeam);
    return github.send({
      method,
      path: apiPath`/repos/${repo}/pulls/${number}/requested_reviewers`,
      body: {
        reviewers: users.map(({name, apiLogin = name, isBot}) =>
          isBot ? `${apiLogin}[bot]` : apiLogin,
        ),
        team_reviewers: teams.map(team => splitRepo(team.name).name),
      },
    });
  };

const SETS = {
  labels: {add: byIds(AddLabelsDocument), remove: byIds(RemoveLabelsDocument)},
  assignees: {
    add: byIds(AddAssigneesDocument),
    remove: byIds(RemoveAssigneesDocument),
  },
  reviewers: {add: reviewRequests('POST'), remove: reviewRequests('DELETE')},
};

/** Sends only the difference, so that others' changes meanwhile are kept. */
export async function sendChoices(
  github: GitHubClient,
  thread: ThreadHeader,
  kind: PickerKind,
  {added, removed}: ChoiceChange,
): Promise<void> {
  if (kind === 'milestone') {
    const input = {id: thread.id, milestoneId: added[0]?.id ?? null};
    if (thread.type === 'PullRequest')
      await mutate(github, SetPullMilestoneDocument, input);
    else await mutate(github, SetIssueMilestoneDocument, input);
    return;
  }
  // Removals go first, to make room under GitHub's limits.
  if (removed.length) await SETS[kind].remove(github, thread, removed);
  if (added.length) await SETS[kind].add(github, thread, added);
}
