import {difference, union} from 'es-toolkit';

import type {Call} from '../../call';
import {Refusal, found} from '../../refusal';
import {demandRole, hasRole} from '../../rights';
import type {
  Actor,
  Label,
  Milestone,
  Pull,
  Team,
  Topic,
} from '../../world/types';
import {changeReviewers} from '../../writes';
import {type Mutations, nodeOf} from '../resolvers';

const MOST_ASSIGNEES = 10;

type Combine = <T>(held: T[], given: T[]) => T[];
const replace: Combine = (_, given) => given;

export type Metadata = {
  labelIds?: string[] | null;
  assigneeIds?: string[] | null;
  /** Null clears it. */
  milestoneId?: string | null;
};

export const topicNode = (call: Call, id: string): Topic =>
  nodeOf<Topic>(call, id, 'Issue', 'PullRequest');

/** Changes whichever of labels, assignees and milestone are given. */
export function changeMetadata(
  call: Call,
  topic: Topic,
  {labelIds, assigneeIds, milestoneId}: Metadata,
  combine = replace,
): void {
  const {world, viewer: actor} = call;
  const {repository} = topic;
  if (!labelIds && !assigneeIds && milestoneId === undefined) return;
  demandRole(call, repository, 'TRIAGE');
  if (labelIds) {
    const labels = labelIds.map(id => nodeOf<Label>(call, id, 'Label'));
    world.setLabels(topic, combine(topic.labels, labels), {actor});
  }
  if (assigneeIds) {
    const given = assigneeIds.map(id => nodeOf<Actor>(call, id, 'User'));
    // Someone who cannot be assigned is left out without a word.
    const users = combine(topic.assignees, given).filter(
      user =>
        topic.assignees.includes(user) || hasRole(user, repository, 'TRIAGE'),
    );
    if (users.length > MOST_ASSIGNEES) {
      throw new Refusal(422, `Assignees are limited to ${MOST_ASSIGNEES}.`);
    }
    world.setAssignees(topic, users, {actor});
  }
  if (milestoneId !== undefined) {
    const milestone = milestoneId
      ? nodeOf<Milestone>(call, milestoneId, 'Milestone')
      : null;
    world.setMilestone(topic, milestone, {actor});
  }
}

type Input = Metadata & {
  labelableId?: string;
  assignableId?: string;
  actorIds?: string[];
};

const changing =
  (combine: Combine, fixed?: Metadata) =>
  (call: Call, input: Input): object => {
    const topic = topicNode(
      call,
      input.labelableId ?? input.assignableId ?? '',
    );
    const metadata = {assigneeIds: input.actorIds, ...input, ...fixed};
    changeMetadata(call, topic, metadata, combine);
    return {labelable: topic, assignable: topic};
  };

type Request = {pullRequestId: string; union?: boolean} & Partial<
  Record<
    'userIds' | 'teamIds' | 'botIds' | 'userLogins' | 'teamSlugs',
    string[]
  >
>;

function requestReviews(call: Call, input: Request): object {
  const {world} = call;
  const pull = nodeOf<Pull>(call, input.pullRequestId, 'PullRequest');
  const ids = [input.userIds, input.teamIds, input.botIds].flatMap(
    one => one ?? [],
  );
  const given = [
    ...ids.map(id => nodeOf<Actor | Team>(call, id, 'User', 'Bot', 'Team')),
    ...(input.userLogins ?? []).map(login =>
      found(world.actors.get(login.toLowerCase())),
    ),
    ...(input.teamSlugs ?? []).map(name => world.addTeam(name)),
  ];
  changeReviewers(
    call,
    pull,
    input.union ? union(pull.reviewers, given) : given,
  );
  return {pullRequest: pull, actor: call.viewer};
}

export const metadataMutations: Mutations = {
  addLabelsToLabelable: changing(union),
  removeLabelsFromLabelable: changing(difference),
  clearLabelsFromLabelable: changing(replace, {labelIds: []}),
  addAssigneesToAssignable: changing(union),
  removeAssigneesFromAssignable: changing(difference),
  replaceActorsForAssignable: changing(replace),
  requestReviews,
  requestReviewsByLogin: requestReviews,
};
