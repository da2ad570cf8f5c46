import {standInClient} from 'test/standInClient';

const s = standInClient();

const inRepo = fields =>
  s.graphql(`{repository(owner: "Harbor", name: "engine") {${fields}}}`);
const typesOf = reply => reply.errors?.map(({type}) => type);

test('enforces page sizes, the node limit and scopes', async () => {
  s.world.addRepo();
  expect(typesOf(await inRepo('issues {nodes {id}}'))).toEqual([
    'MISSING_PAGINATION_BOUNDARIES',
  ]);
  expect(typesOf(await inRepo('issues(first: 101) {nodes {id}}'))).toEqual([
    'EXCESSIVE_PAGINATION',
  ]);
  const deep =
    'issues(first: 100) {nodes {comments(first: 100) {nodes {reactions(first: 100) {nodes {id}}}}}}';
  expect(typesOf(await inRepo(deep))).toEqual(['MAX_NODE_LIMIT_EXCEEDED']);
  s.token = s.world.addToken('ana', {scopes: ['repo']});
  expect(
    typesOf(await s.graphql('{node(id: "x") {... on Team {slug}}}')),
  ).toEqual(['INSUFFICIENT_SCOPES']);
});

test('charges points by connection fetches', async () => {
  s.world.addRepo();
  await inRepo(
    'issues(first: 100) {nodes {comments(first: 20) {nodes {reactions(first: 5) {totalCount}}}}}',
  );
  expect(s.requests.points()).toBe(21);
});

test('keeps partial data beside a typed error', async () => {
  s.world.addIssue(undefined, {author: null});
  expect(
    await inRepo(
      'a: issue(number: 1) {author {login}} b: issue(number: 9) {id}',
    ),
  ).toMatchObject({
    data: {repository: {a: {author: null}, b: null}},
    errors: [{type: 'NOT_FOUND', path: ['repository', 'b']}],
  });
});

test('pages and filters a timeline', async () => {
  const issue = s.world.addIssue();
  for (const n of [5, 4, 3, 2, 1]) {
    s.world.addComment(issue, {body: `${n}`, at: s.world.clock.ago(`${n}h`)});
  }
  s.world.close(issue);
  const page = async args =>
    (
      await inRepo(
        `issue(number: 1) {timelineItems(${args}) {totalCount filteredCount pageInfo {startCursor hasPreviousPage} nodes {... on IssueComment {body}}}}`,
      )
    ).data.repository.issue.timelineItems;
  const tail = await page('last: 3');
  expect(
    await page(`last: 2, before: "${tail.pageInfo.startCursor}"`),
  ).toMatchObject({
    totalCount: 6,
    filteredCount: 3,
    nodes: [{body: '4'}, {body: '3'}],
    pageInfo: {hasPreviousPage: true},
  });
  const since = s.world.clock.ago('150m');
  expect(
    await page(`first: 9, since: "${since}", itemTypes: [ISSUE_COMMENT]`),
  ).toMatchObject({
    totalCount: 6,
    filteredCount: 2,
  });
});

test('searches whole words, and widens with a second repo:', async () => {
  s.world.addIssue('a/one', {title: 'Upload fails'});
  s.world.addIssue('a/two', {title: 'Upload hangs'});
  const count = async query =>
    (
      await s.graphql(
        'query($query: String!) {search(query: $query, type: ISSUE, first: 9) {issueCount}}',
        {query},
      )
    ).data.search.issueCount;
  expect(await count('repo:a/one is:issue upload')).toBe(1);
  expect(await count('repo:a/one is:issue uplo')).toBe(0);
  expect(await count('repo:a/one upload repo:a/two')).toBe(2);
  expect(await count('repo:a/one "upload repo:a/two"')).toBe(0);
});

test('signs private attachments for five minutes, and proxies strangers', async () => {
  const repo = s.world.addRepo('harbor/engine', {isPrivate: true});
  const path = '/user-attachments/assets/ab-12';
  s.world.addIssue(repo, {
    body: `![]({{web}}${path}) ![](https://example.com/a.png)`,
  });
  const {bodyHTML} = (await inRepo('issue(number: 1) {bodyHTML}')).data
    .repository.issue;
  expect(bodyHTML).toContain('data-canonical-src="https://example.com/a.png"');
  const signed = /src="(.*?)"/.exec(bodyHTML)[1];
  expect((await fetch(s.host.webUrl + path)).status).toBe(404);
  expect((await fetch(signed)).status).toBe(200);
  s.world.clock.advance(300);
  expect((await fetch(signed)).status).toBe(404);
});

test('leaves events for writes, and refuses them without the right', async () => {
  const {id, repository, timeline} = s.world.addIssue();
  const label = s.world.addLabel(repository, 'bug');
  const write = () =>
    s.graphql(`mutation {
      addLabelsToLabelable(input: {labelableId: "${id}", labelIds: ["${label.id}"]}) {clientMutationId}
      closeIssue(input: {issueId: "${id}", stateReason: NOT_PLANNED}) {issue {stateReason}}
      lockLockable(input: {lockableId: "${id}"}) {lockedRecord {locked}}
      addComment(input: {subjectId: "${id}", body: "Bye"}) {commentEdge {node {viewerDidAuthor}}}
    }`);
  expect(typesOf(await write())).toBeUndefined();
  repository.permission = 'READ';
  expect(typesOf(await write())).toEqual(Array(4).fill('FORBIDDEN'));
  expect(timeline.map(item => item.__typename)).toEqual([
    'LabeledEvent',
    'ClosedEvent',
    'LockedEvent',
    'IssueComment',
  ]);
});

test('leaves a lone reply out of the timeline alone', async () => {
  const pull = s.world.addPull('a/b');
  s.world.addReview(pull, {threads: [{replies: [{body: 'Done'}]}]});
  const {data} =
    await s.graphql(`{ node(id: "${pull.id}") { ... on PullRequest {
    timelineItems { totalCount }
    reviews { totalCount }
    reviewThreads(first: 1) { nodes { comments { totalCount } } }
  } } }`);
  expect(data.node).toEqual({
    timelineItems: {totalCount: 1},
    reviews: {totalCount: 2},
    reviewThreads: {nodes: [{comments: {totalCount: 2}}]},
  });
});

test('gives part of the data when it runs out of resources', async () => {
  const ids = [s.world.addIssue().id, s.world.addIssue().id];
  s.faults.once('/graphql', {resourceLimit: 1});
  const {data, errors} = await s.graphql(
    'query ($ids: [ID!]!) { nodes(ids: $ids) { ... on Issue { comments { totalCount } } } }',
    {ids},
  );
  expect(data.nodes).toEqual([{comments: {totalCount: 0}}, null]);
  expect(errors).toMatchObject([
    {type: 'RESOURCE_LIMITS_EXCEEDED', path: ['nodes', 1, 'comments']},
  ]);
});
