import {difference, union} from 'es-toolkit';
import {type Context, Hono} from 'hono';

import {ApiError, orNotFound} from '../apiError';
import type {Env} from '../call';
import {MAX_FILES} from '../world/files';
import type {Actor, MergeMethod, Pull, Team} from '../world/types';
import {
  changeReviewers,
  checkedPost,
  mergePull,
  pendingReview,
} from '../writes';
import {bodyOf, pageOf, repoOf} from './request';
import {fileJson, pullJson, replyJson} from './shapes/pull';

function pullOf(c: Context<Env>): Pull {
  const topic = repoOf(c).topics.get(Number(c.req.param('number')));
  return orNotFound(topic?.__typename === 'PullRequest' && topic);
}

const invalid = (message: string): ApiError =>
  new ApiError(422, 'Validation Failed', {errors: [{code: 'custom', message}]});

function reply(c: Context<Env>): Response {
  const {call} = c.var;
  const pull = pullOf(c);
  // Only a thread's first comment takes replies.
  const thread = orNotFound(
    pull.reviewThreads.find(
      ({comments}) => String(comments[0]?.databaseId) === c.req.param('id'),
    ),
    'Parent comment not found',
  );
  const seed = checkedPost(call, pull, bodyOf<{body: string}>(c).body ?? '');
  if (pendingReview(call, pull)) {
    throw invalid('user_id can only have one pending review per pull request');
  }
  return c.json(replyJson(call, call.world.addReply(thread, seed)), 201);
}

function merge(c: Context<Env>): Response {
  const {
    sha,
    commit_title,
    merge_method = 'merge',
  } = bodyOf<Record<string, string>>(c);
  if (!['merge', 'squash', 'rebase'].includes(merge_method)) {
    throw invalid(`${merge_method} is not a merge method`);
  }
  const commit = mergePull(c.var.call, pullOf(c), {
    method: merge_method.toUpperCase() as MergeMethod,
    title: commit_title,
    head: sha,
  });
  const message = 'Pull Request successfully merged';
  return c.json({sha: commit, merged: true, message});
}

function requestReviewers(c: Context<Env>): Response {
  const {call} = c.var;
  const pull = pullOf(c);
  const isAdding = c.req.method === 'POST';
  const {reviewers, team_reviewers = []} = bodyOf<Record<string, string[]>>(c);
  if (!isAdding && !reviewers) {
    throw new ApiError(
      422,
      'Invalid request.\n\n"reviewers" wasn\'t supplied.',
    );
  }
  const given = [
    ...(reviewers ?? []).map(login =>
      call.world.actors.get(login.toLowerCase()),
    ),
    ...team_reviewers.map(slug =>
      call.world.teams.find(
        team =>
          team.slug === slug && team.organization === pull.repository.owner,
      ),
    ),
  ];
  if (given.includes(undefined)) throw invalid('Could not resolve a reviewer');
  const combine = isAdding ? union : difference;
  changeReviewers(
    call,
    pull,
    combine(pull.reviewers, given as (Actor | Team)[]),
  );
  return c.json(pullJson(call, pull), isAdding ? 201 : 200);
}

export const pulls = new Hono<Env>()
  .basePath('/pulls/:number')
  .get('/files', c => {
    const pull = pullOf(c);
    const page = pageOf(c, pull.files.slice(0, MAX_FILES));
    return c.json(
      page.map(file =>
        fileJson(c.var.call, pull.repository, pull.headRefOid, file),
      ),
    );
  })
  .post('/comments/:id/replies', reply)
  .put('/merge', merge)
  .on(['POST', 'DELETE'], '/requested_reviewers', requestReviewers);
