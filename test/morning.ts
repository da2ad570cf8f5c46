// A morning's 300 notifications in 25 repositories, with the ones that need ana.

const BOT = 'depbot[bot]';

/** Each kind has its count, whether it needs ana, and makes a notification's fields. */
const KINDS: [
  number,
  boolean,
  (world, repo: string, at: string, i: number) => object,
][] = [
  [
    60,
    false,
    (world, repo, at, i) => ({
      topic: world.addPull(repo, {
        author: BOT,
        at,
        title: `Bump kit to 4.${i}`,
      }),
      reason: i % 2 ? 'review_requested' : 'subscribed',
    }),
  ],
  [
    48,
    false,
    (world, repo, at, i) => ({
      topic: world.addIssue(repo, {author: 'ines', state: 'CLOSED', at}),
      reason: ['subscribed', 'author', 'comment'][i % 3],
    }),
  ],
  [
    2,
    true,
    (world, repo, at) => ({
      topic: world.addIssue(repo, {author: 'ines', state: 'CLOSED', at}),
      reason: 'mention',
    }),
  ],
  [
    30,
    false,
    (_world, _repo, _at, i) => ({
      type: 'CheckSuite',
      reason: 'ci_activity',
      title: `Nightly workflow run failed for fix-${i} branch`,
    }),
  ],
  [
    10,
    false,
    (_world, _repo, _at, i) => ({type: 'Release', title: `v2.${i}.0`}),
  ],
  [10, false, () => ({type: 'Discussion', title: 'How do I share a cache?'})],
  [
    3,
    true,
    () => ({
      type: 'RepositoryDependabotAlertsThread',
      reason: 'security_alert',
      title: 'A dependency has a known vulnerability',
    }),
  ],
  [
    9,
    true,
    (world, repo, at, i) => ({
      topic: world.addPull(repo, {author: 'mira', at}),
      reason: ['review_requested', 'assign', 'team_mention'][i % 3],
    }),
  ],
  [
    128,
    false,
    (world, repo, at) => ({topic: world.addIssue(repo, {author: 'noor', at})}),
  ],
];

/** Adds them, spread over the last ten hours, and gives the ids that need ana. */
export function addMorning(world): string[] {
  const kinds = KINDS.flatMap(kind => Array(kind[0]).fill(kind));
  return kinds.flatMap(([, isForMe, make], i) => {
    // Multiplying by primes shuffles times and repositories apart from the kinds.
    const slot = (i * 131) % kinds.length;
    const repo = `harbor/project-${Math.floor((((i * 197) % 300) / 300) ** 2 * 25)}`;
    const at = world.clock.ago(`${2 * slot + 1}m`);
    const {id} = world.notify('ana', {repo, at, ...make(world, repo, at, i)});
    return isForMe ? [id] : [];
  });
}
