import {createGitHubClient} from 'src/apis/github/client';
import {graphqlFailure} from 'src/apis/github/failures';
import {fetchChoices} from 'src/apis/github/manage/choices';
import {RequestError} from 'src/domain/failure';
import {chosenIn} from 'src/domain/manage/choices';
import {UNFETCHED_GAP} from 'src/domain/thread/timeline';
import {startGitHub} from 'test/phone';

import {fetchIssueOrPull} from './fetchIssueOrPull';
import {withSmallerRetry} from './paging';
import {toTimelinePage} from './timeline';

test('a token without read:org reads a pull request and lists people', async () => {
  const {world, host} = await startGitHub();
  const pull = world.addPull('o/n', {number: 1});
  world.setReviewers(pull, [world.addTeam('o/core'), world.addUser('mira')], {
    actor: 'ana',
  });
  const token = world.addToken('ana', {scopes: ['repo']});
  const github = createGitHubClient(host, {token: async () => token});
  const thread = await fetchIssueOrPull(
    github,
    {type: 'Issue', repo: 'o/n', number: 1},
    {},
  );
  expect(thread.pull.reviewers.map(({login}) => login)).toEqual([
    'a team',
    'mira',
  ]);
  expect(chosenIn(thread, 'reviewers')).toMatchObject([{name: 'mira'}]);
  const search = {repo: 'o/n', text: ''};
  expect(
    await fetchChoices(github, {...search, kind: 'reviewers'}, null),
  ).toEqual(await fetchChoices(github, {...search, kind: 'assignees'}, null));
});

test.each([
  [
    'stays, whatever the count, while the host has an earlier page',
    UNFETCHED_GAP,
    2,
    true,
  ],
  [
    'stays after a full page that the count does not explain',
    {count: 1, after: 'a', before: 'z'},
    2,
    true,
  ],
  ['closes on its last items', {count: 2, after: 'a', before: 'z'}, 2, false],
  ['closes on a short page', {count: 9, after: 'a', before: 'z'}, 100, false],
])('a gap %s', (_, from, asked, stays) => {
  const pageInfo = {
    hasPreviousPage: true,
    hasNextPage: true,
    startCursor: 'm',
    endCursor: 'n',
  };
  const issueItems = {filteredCount: 2, pageInfo, nodes: [null, null]};
  const {gap} = toTimelinePage({issueItems}, from, 'newest', asked);
  expect(gap?.before).toBe(stays ? 'm' : undefined);
});

test('a query past the resource limits is asked again, smaller', async () => {
  const failure = graphqlFailure([{type: 'RESOURCE_LIMITS_EXCEEDED'}]);
  const size = await withSmallerRetry(40, async size => {
    if (size > 10) throw new RequestError(failure);
    return size;
  });
  expect(size).toBe(10);
});
