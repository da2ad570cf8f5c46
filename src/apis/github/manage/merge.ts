import type {
  MergeMethod,
  MergeRequest,
  Mergeability,
} from 'src/domain/manage/merging';
import {type PullRef, splitRepo} from 'src/domain/subject';

import {apiPath} from '../apiPath';
import type {GitHubClient} from '../client';
import {query} from '../graphql';
import {MergeabilityDocument} from '../operations.generated';
import {toCheckState} from '../subjects';

const METHODS: MergeMethod[] = ['merge', 'squash', 'rebase'];

export async function fetchMergeability(
  github: GitHubClient,
  {repo, number}: PullRef,
): Promise<Mergeability> {
  const variables = {...splitRepo(repo), number};
  const {data, required} = await query(github, MergeabilityDocument, variables);
  const repository = required(data.repository);
  const pull = required(repository.pullRequest);
  const isAllowed = {
    merge: repository.mergeCommitAllowed,
    squash: repository.squashMergeAllowed,
    rebase: repository.rebaseMergeAllowed,
  };
  const methods = METHODS.filter(method => isAllowed[method]);
  // It is the last one used, which may have been turned off since.
  const usual = repository.viewerDefaultMergeMethod.toLowerCase();
  return {
    state: pull.state,
    isDraft: pull.isDraft,
    headOid: pull.headRefOid,
    baseRef: pull.baseRefName,
    checks:
      pull.statusCheckRollup && toCheckState(pull.statusCheckRollup.state),
    mergeable: pull.mergeable,
    mergeStateStatus: pull.mergeStateStatus,
    needsApproval: !!pull.reviewDecision && pull.reviewDecision !== 'APPROVED',
    hasQueue: pull.isMergeQueueEnabled,
    isStacked: !!pull.stack,
    methods,
    defaultMethod: methods.find(one => one === usual) ?? methods[0] ?? 'merge',
    titles: {merge: pull.mergeTitle, squash: pull.squashTitle},
  };
}

export async function sendMerge(
  github: GitHubClient,
  {repo, number}: PullRef,
  {method, title, headOid}: MergeRequest,
): Promise<void> {
  const line = method === 'rebase' ? '' : title.replace(/\s+/g, ' ').trim();
  await github.send({
    method: 'PUT',
    path: apiPath`/repos/${repo}/pulls/${number}/merge`,
    body: {merge_method: method, sha: headOid, commit_title: line || undefined},
  });
}
