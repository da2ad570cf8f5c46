import {standInClient} from 'test/standInClient';

const s = standInClient();
const REPO = '/repos/harbor/engine';

test('merges only the head that was seen, and only once', async () => {
  const pull = s.world.addPull();
  const seen = pull.headRefOid;
  s.world.push(pull, 'One more');
  const merge = async sha =>
    (await s.send(`PUT ${REPO}/pulls/1/merge`, {sha, merge_method: 'squash'}))
      .status;
  expect(await merge(seen)).toBe(409);
  expect(await merge(pull.headRefOid)).toBe(200);
  expect(await merge(pull.headRefOid)).toBe(405);
  expect(pull.mergedWith.method).toBe('SQUASH');
});

test('takes a reply on a first comment, unless a review is pending', async () => {
  const pull = s.world.addPull();
  s.world.addReview(pull, {threads: [{replies: [{}]}]});
  const [first, second] = pull.reviewThreads[0].comments;
  const reply = async ({databaseId}) =>
    (
      await s.send(`POST ${REPO}/pulls/1/comments/${databaseId}/replies`, {
        body: 'Yes',
      })
    ).status;
  expect(await reply(second)).toBe(404);
  expect(await reply(first)).toBe(201);
  expect(pull.timeline.at(-1)).toMatchObject({state: 'COMMENTED', body: ''});
  s.world.addReview(pull, {author: 'ana', state: 'PENDING'});
  expect(await reply(first)).toBe(422);
});

test('serves odd paths, links, submodules and large files as GitHub does', async () => {
  s.world.addRepo('harbor/engine', {
    contents: {
      'a b/#1 50% é.md': 'hé',
      big: 'x'.repeat(2 ** 20 + 1),
      link: {symlink: 'a b/#1 50% é.md'},
      vendor: {submodule: 'https://example.com/v.git'},
    },
  });
  const get = path => s.json(`GET ${REPO}/contents${path}`);
  expect((await get('')).map(({type}) => type)).toEqual([
    'dir',
    'file',
    'symlink',
    'file',
  ]);
  expect(
    (await get(`/a%20b/${encodeURIComponent('#1 50% é.md')}`)).content,
  ).toBe('aMOp\n');
  expect((await get('/link')).content).toBe('aMOp\n');
  expect(await get('/big')).toMatchObject({encoding: 'none', content: ''});
  expect((await get('/vendor')).type).toBe('submodule');
  expect((await s.send(`GET ${REPO}/readme`)).status).toBe(404);
});
