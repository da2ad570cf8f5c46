import type {Call} from '../../call';
import {Refusal} from '../../refusal';
import {can, canClose, canEdit, demand, demandRole} from '../../rights';
import type {MergeMethod, Pull, Repo, Topic} from '../../world/types';
import {checkText, mergePull} from '../../writes';
import {type Mutations, nodeOf} from '../resolvers';
import {rewrite} from './comments';
import {type Metadata, changeMetadata, topicNode} from './metadata';

type Input = Metadata &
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
const changing =
  (type: Topic['__typename'], fixed?: Input) =>
  (call: Call, given: Input): object => {
    const {world, viewer: actor} = call;
    const input = {...given, ...fixed};
    const id = input.id ?? input.issueId ?? input.pullRequestId ?? '';
    const topic = nodeOf<Topic>(call, id, type);
    const {title, body, state, stateReason} = input;
    if (title != null || body != null) {
      demand(call, topic.repository, canEdit(call, topic));
    }
    if (state) demand(call, topic.repository, canClose(call, topic));

    changeMetadata(call, topic, input);
    if (title != null) world.rename(topic, checkText('Title', title), {actor});
    if (body != null) rewrite(call, topic, body);
    if (state === 'OPEN') world.reopen(topic, {actor});
    if (state === 'CLOSED') {
      world.close(topic, {actor, reason: stateReason ?? undefined});
    }
    return {issue: topic, pullRequest: topic, actor};
  };

const locking =
  (locked: boolean) =>
  (call: Call, input: {lockableId: string; lockReason?: string}): object => {
    const {viewer: actor} = call;
    const topic = topicNode(call, input.lockableId);
    demandRole(call, topic.repository, 'WRITE');
    call.world.setLocked(topic, locked, {actor, reason: input.lockReason});
    return {lockedRecord: topic, unlockedRecord: topic, actor};
  };

type Merge = {
  pullRequestId: string;
  mergeMethod?: MergeMethod;
  commitHeadline?: string;
  expectedHeadOid?: string;
};

export const topicMutations: Mutations = {
  updateIssue: changing('Issue'),
  closeIssue: changing('Issue', {state: 'CLOSED'}),
  reopenIssue: changing('Issue', {state: 'OPEN'}),
  updatePullRequest: changing('PullRequest'),
  closePullRequest: changing('PullRequest', {state: 'CLOSED'}),
  reopenPullRequest: changing('PullRequest', {state: 'OPEN'}),
  lockLockable: locking(true),
  unlockLockable: locking(false),

  createIssue(call, input: Input & {repositoryId: string}) {
    const repo = nodeOf<Repo>(call, input.repositoryId, 'Repository');
    demandRole(call, repo, 'READ');
    if (!repo.hasIssuesEnabled) {
      throw new Refusal(403, 'Issues are disabled for this repo');
    }
    const issue = call.world.addIssue(repo, {
      author: call.viewer,
      title: checkText('Title', input.title ?? '').trim(),
      body: checkText('Body', input.body ?? '', {mayBeBlank: true}),
    });
    if (can(call, repo, 'TRIAGE')) changeMetadata(call, issue, input);
    return {issue};
  },

  mergePullRequest(call, input: Merge) {
    const pull = nodeOf<Pull>(call, input.pullRequestId, 'PullRequest');
    mergePull(call, pull, {
      method: input.mergeMethod,
      title: input.commitHeadline,
      head: input.expectedHeadOid,
    });
    return {pullRequest: pull, actor: call.viewer};
  },
};
