import type {startStandIn} from 'standin/index';
import type {Pull} from 'standin/world/types';

type World = Awaited<ReturnType<typeof startStandIn>>['world'];
type Values = Record<string, string | number | undefined>;
type SampleCall = {route: string; values: Values; body?: object};

const REPO = '/repos/{owner}/{repo}';
const PULL = `${REPO}/pulls/{pull_number}`;
const THREAD = '/notifications/threads/{thread_id}';
const PATHS = [
  '',
  'docs',
  'vendor',
  'vendor/checksum',
  'GUIDE.md',
  'test/fixtures/large-upload.log',
  'nope',
];

/**
 * Calls to make on the demo, in order, that produce each kind of REST reply.
 */
export function sampleCalls(world: World): SampleCall[] {
  // A low limit makes "mark all" answer 202.
  world.inbox.sweepLimit = 20;
  const pull = world.topic('harbor/engine', 482) as Pull;
  const release = world.inboxOf('demo').find(({title}) => title === 'v3.0.0');
  const usual: Values = {
    owner: 'harbor',
    repo: 'engine',
    pull_number: pull.number,
    thread_id: world.unreadIds('demo')[0],
    comment_id: pull.reviewThreads[0]?.comments[0]?.databaseId,
    release_id: release?.path?.split('/').pop(),
  };
  const call = (route: string, body?: object, values?: Values): SampleCall => ({
    route,
    body,
    values: {...usual, ...values},
  });
  const docs = {owner: 'lantern', repo: 'docs', tag: 'v3.0.0'};
  const reviewers = {reviewers: ['kenji']};
  return [
    call('GET /user'),
    call('GET /rate_limit'),
    call('GET /notifications'),
    call(`GET ${REPO}/notifications`),
    call(`GET ${THREAD}`),
    call(`PUT ${THREAD}/subscription`, {ignored: true}),
    call(`GET ${THREAD}/subscription`),
    call(`DELETE ${THREAD}/subscription`),
    call(`PATCH ${THREAD}`),
    call(`DELETE ${THREAD}`),
    call(`PUT ${REPO}/notifications`, {}, {repo: 'cli'}),
    call('PUT /notifications', {}),
    call(`GET ${REPO}`),
    call(`DELETE ${REPO}/subscription`),
    call(`GET ${REPO}/rules/branches/{branch}`, undefined, {branch: 'main'}),
    call(`GET ${REPO}/releases/{release_id}`, undefined, docs),
    call(`GET ${REPO}/releases/tags/{tag}`, undefined, docs),
    call(`GET ${REPO}/readme`),
    ...PATHS.map(path =>
      call(`GET ${REPO}/contents/{path}`, undefined, {path}),
    ),
    call(`GET ${PULL}/files`),
    call(`GET ${REPO}/commits/{ref}`, undefined, {ref: pull.headRefOid}),
    call(`GET ${REPO}/compare/{basehead}`, undefined, {
      basehead: `${pull.headRefOid}~1...${pull.headRefOid}`,
    }),
    call(`POST ${PULL}/comments/{comment_id}/replies`, {body: 'Done'}),
    call(`POST ${PULL}/requested_reviewers`, reviewers),
    call(`DELETE ${PULL}/requested_reviewers`, reviewers),
    call(`PUT ${PULL}/merge`, {sha: 'moved'}, {pull_number: 480}),
    call(`PUT ${PULL}/merge`, {}, {pull_number: 480}),
    call(`PUT ${PULL}/merge`, {}, {pull_number: 455}),
    call(`PUT ${PULL}/merge`, {merge_method: 'none'}),
  ];
}
