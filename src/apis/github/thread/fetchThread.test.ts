import {range} from 'es-toolkit';

import {createGitHubClient} from 'src/apis/github/client';
import {isCurrent} from 'src/domain/thread/landing';
import {commentsOf} from 'src/domain/thread/timeline';
import {visitOf} from 'src/domain/thread/visits';
import {standInClient} from 'test/standInClient';

import {fetchThread} from './fetchThread';

const s = standInClient();
const client = () => createGitHubClient(s.host, {token: async () => s.token});
const repo = 'harbor/engine';
const discussion = {type: 'Discussion', repo, number: 9} as const;
const bodiesOf = thread =>
  commentsOf(thread)
    .slice(1)
    .map(({body}) => body);

function seedLongDiscussion() {
  const topic = s.world.addDiscussion(repo, {number: 9});
  return range(130).flatMap(i => {
    const comment = s.world.addDiscussionComment(topic, {body: `${i}`});
    const replies = range(i === 120 ? 230 : i % 12).map(j =>
      s.world.addDiscussionComment(comment, {body: `${i}.${j}`}),
    );
    return [comment, ...replies].map(({body}) => body);
  });
}

test('a long discussion comes whole, also when GitHub gives up on a page', async () => {
  const bodies = seedLongDiscussion();
  s.faults.once({operation: 'DiscussionComments'}, 502);
  const thread = await fetchThread(client(), discussion, {});
  expect(bodiesOf(thread)).toEqual(bodies);
  expect(thread.missing).toBeUndefined();
});

test('a discussion fails if a page of replies does', async () => {
  seedLongDiscussion();
  s.faults.on({operation: 'DiscussionReplies'}, 'drop');
  await expect(fetchThread(client(), discussion, {})).rejects.toThrow(
    /connect/,
  );
});

test('a commit is found by a short hash, with all of its comments', async () => {
  const commit = s.world.addCommit(s.world.addRepo(repo), 'Tidy');
  const bodies = range(130).map(String);
  s.world.commentOnCommit(
    commit,
    bodies.map(body => ({body})),
  );
  const thread = await fetchThread(
    client(),
    {type: 'Commit', repo, oid: commit.oid.slice(0, 7)},
    {},
  );
  expect(thread).toMatchObject({oid: commit.oid, title: 'Tidy'});
  expect(bodiesOf(thread)).toEqual(bodies);
});

test('a commit dated in the future hides no later comment', async () => {
  const {oid} = s.world.addCommit(s.world.addRepo(repo), 'Tidy', {
    at: '2099-01-01T00:00:00Z',
  });
  const thread = await fetchThread(client(), {type: 'Commit', repo, oid}, {});
  const now = s.world.clock.ms();
  expect(isCurrent(thread, {updatedAt: now})).toBe(false);
  expect(visitOf(thread).readUpTo).toBeLessThan(now);
});

test.each(['v1.0.0', '@harbor/cli@1.0+é#2'])(
  'the release tagged %s is the one with its id',
  async tagName => {
    const {databaseId} = s.world.addRelease(repo, {tagName, author: null});
    const fetch = release =>
      fetchThread(client(), {type: 'Release', repo, release}, {});
    const thread = await fetch(`tag/${tagName}`);
    expect(thread).toMatchObject({title: tagName, opening: {body: ''}});
    expect(await fetch(String(databaseId))).toEqual(thread);
  },
);
