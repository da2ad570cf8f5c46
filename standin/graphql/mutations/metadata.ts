import {difference, union} from 'es-toolkit';

import {ApiError, orNotFound} from '../../apiError';
import type {ApiCall} from '../../call';
import {hasRole, requireRole} from '../../permissions';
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

const MAX_ASSIGNEES = 10;

type Combine = <T>(current: T[], given: T[]) => T[];
const replace: Combine = (_, given) => given;

export type Metadata = {
  labelIds?: string[] | null;
  assigneeIds?: string[] | null;
  /** Null clears it. */
  milestoneId?: string | null;
};

export const topicNode = (call: ApiCall, id: string): Topic =>
  nodeOf<Topic>(call, id, 'Issue', 'PullRequest');

/** Changes whichever of labels, assignees and milestone are given. */
export function changeMetadata(
  call: ApiCall,
  topic: Topic,
  {labelIds, assigneeIds, milestoneId}: Metadata,
  combine = replace,
): void {
  const {world, viewer: actor} = call;
  const {repository} = topic;
  if (!labelIds && !assigneeIds && milestoneId === undefined) return;
  requireRole(call, repository, 'TRIAGE');
  if (labelIds) {
    const labels = labelIds.map(id => nodeOf<Label>(call, id, 'Label'));
    world.setLabels(topic, combine(topic.labels, labels), {actor});
  }
  if (assigneeIds) {
    const given = assigneeIds.map(id => nodeOf<Actor>(call, id, 'User'));
    // Someone who cannot be assigned is silently ignored.
    const users = combine(topic.assignees, given).filter(
      user =>
        topic.assignees.includes(user) || hasRole(user, repository, 'TRIAGE'),
    );
    if (users.length > MAX_ASSIGNEES) {
      throw new ApiError(422, `Assignees are limited to ${MAX_ASSIGNEES}.`);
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

type MetadataInput = Metadata & {
  labelableId?: string;
  assignableId?: string;
  actorIds?: string[];
};

const metadataMutation =
  (combine: Combine, fixed?: Metadata) =>
  (call: ApiCall, input: MetadataInput): object => {
    const topic = topicNode(
      call,
      input.labelableId ?? input.assignableId ?? '',
    );
    const metadata = {assigneeIds: input.actorIds, ...input, ...fixed};
    changeMetadata(call, topic, metadata, combine);
    return {labelable: topic, assignable: topic};
  };

type RequestReviewsInput = {pullRequestId: string; union?: boolean} & Partial<
  Record<
    'userIds' | 'teamIds' | 'botIds' | 'userLogins' | 'teamSlugs',
    string[]
  >
>;

function requestReviews(call: ApiCall, input: RequestReviewsInput): object {
  const {world} = call;
  const pull = nodeOf<Pull>(call, input.pullRequestId, 'PullRequest');
  const ids = [input.userIds, input.teamIds, input.botIds].flatMap(
    one => one ?? [],
  );
  const given = [
    ...ids.map(id => nodeOf<Actor | Team>(call, id, 'User', 'Bot', 'Team')),
    ...(input.userLogins ?? []).map(login =>
      orNotFound(world.actors.get(login.toLowerCase())),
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
  addLabelsToLabelable: metadataMutation(union),
  removeLabelsFromLabelable: metadataMutation(difference),
  clearLabelsFromLabelable: metadataMutation(replace, {labelIds: []}),
  addAssigneesToAssignable: metadataMutation(union),
  removeAssigneesFromAssignable: metadataMutation(difference),
  replaceActorsForAssignable: metadataMutation(replace),
  requestReviews,
  requestReviewsByLogin: requestReviews,
};
