import {ApiError} from '../../apiError';
import type {ApiCall} from '../../call';
import {
  can,
  canClose,
  canEdit,
  requireAllowed,
  requireRole,
} from '../../permissions';
import type {MergeMethod, Pull, Repo, Topic} from '../../world/types';
import {checkText, mergePull} from '../../writes';
import {type Mutations, nodeOf} from '../resolvers';
import {editBody} from './comments';
import {type Metadata, changeMetadata, topicNode} from './metadata';

type TopicInput = Metadata &
  Partial<
    Record<
      | 'id'
      | 'issueId'
      | 'pullRequestId'
      | 'title'
      | 'body'
      | 'state'
      | 'stateReason',
      string
    >
  >;

/** Issues and pull requests each have their own mutation for the same change. */
const updateMutation =
  (type: Topic['__typename'], fixed?: TopicInput) =>
  (call: ApiCall, given: TopicInput): object => {
    const {world, viewer: actor} = call;
    const input = {...given, ...fixed};
    const id = input.id ?? input.issueId ?? input.pullRequestId ?? '';
    const topic = nodeOf<Topic>(call, id, type);
    const {title, body, state, stateReason} = input;
    if (title != null || body != null) {
      requireAllowed(call, topic.repository, canEdit(call, topic));
    }
    if (state) requireAllowed(call, topic.repository, canClose(call, topic));

    changeMetadata(call, topic, input);
    if (title != null) world.rename(topic, checkText('Title', title), {actor});
    if (body != null) editBody(call, topic, body);
    if (state === 'OPEN') world.reopen(topic, {actor});
    if (state === 'CLOSED') {
      world.close(topic, {actor, reason: stateReason ?? undefined});
    }
    return {issue: topic, pullRequest: topic, actor};
  };

const lockMutation =
  (locked: boolean) =>
  (call: ApiCall, input: {lockableId: string; lockReason?: string}): object => {
    const {viewer: actor} = call;
    const topic = topicNode(call, input.lockableId);
    requireRole(call, topic.repository, 'WRITE');
    call.world.setLocked(topic, locked, {actor, reason: input.lockReason});
    return {lockedRecord: topic, unlockedRecord: topic, actor};
  };

type MergeInput = {
  pullRequestId: string;
  mergeMethod?: MergeMethod;
  commitHeadline?: string;
  expectedHeadOid?: string;
};

export const topicMutations: Mutations = {
  updateIssue: updateMutation('Issue'),
  closeIssue: updateMutation('Issue', {state: 'CLOSED'}),
  reopenIssue: updateMutation('Issue', {state: 'OPEN'}),
  updatePullRequest: updateMutation('PullRequest'),
  closePullRequest: updateMutation('PullRequest', {state: 'CLOSED'}),
  reopenPullRequest: updateMutation('PullRequest', {state: 'OPEN'}),
  lockLockable: lockMutation(true),
  unlockLockable: lockMutation(false),

  createIssue(call, input: TopicInput & {repositoryId: string}) {
    const repo = nodeOf<Repo>(call, input.repositoryId, 'Repository');
    requireRole(call, repo, 'READ');
    if (!repo.hasIssuesEnabled) {
      throw new ApiError(403, 'Issues are disabled for this repo');
    }
    const issue = call.world.addIssue(repo, {
      author: call.viewer,
      title: checkText('Title', input.title ?? '').trim(),
      body: checkText('Body', input.body ?? '', {mayBeBlank: true}),
    });
    if (can(call, repo, 'TRIAGE')) changeMetadata(call, issue, input);
    return {issue};
  },

  mergePullRequest(call, input: MergeInput) {
    const pull = nodeOf<Pull>(call, input.pullRequestId, 'PullRequest');
    mergePull(call, pull, {
      method: input.mergeMethod,
      title: input.commitHeadline,
      head: input.expectedHeadOid,
    });
    return {pullRequest: pull, actor: call.viewer};
  },
};
