import {close, merge} from './changes';
import {notify} from './notifications';
import type {WorldState} from './state';
import {addComment, addIssue, addPull} from './topics';
import type {Notification, Topic} from './types';

const OWNERS = ['harbor', 'lantern', 'tidepool', 'quarry'];
const NAMES = ['engine', 'docs', 'cli', 'web', 'sdk'];
const PEOPLE = ['mira', 'tomas', 'ines', 'kenji', 'noor', 'pavel'];
const VERBS = ['Fix', 'Speed up', 'Document', 'Retry', 'Simplify', 'Test'];
const PARTS = ['uploads', 'the parser', 'sign-in', 'the cache', 'log output'];
const CASES = ['on Windows', 'behind a proxy', 'after a restart', 'in CI'];
const REMARKS = [
  'I can reproduce this on the latest release.',
  'Ready for **another look**.',
  'Could you add a test for the empty case?',
  'This also fixes the flaky run from last week.',
];
const REASONS = [
  ...Array<string>(8).fill('subscribed'),
  ...['review_requested', 'mention', 'author', 'assign', 'comment'],
];
const OTHER_TYPES = ['Release', 'Discussion', 'CheckSuite', 'Commit'];

type PopulateOptions = {seed?: number; repos?: number};

/** Adds `count` lifelike unread threads, newest first; the same for a seed. */
export function populate(
  store: WorldState,
  login: string,
  count: number,
  {seed = 1, repos = Math.ceil(Math.sqrt(count))}: PopulateOptions = {},
): Notification[] {
  let state = seed;
  const randomBelow = (limit: number): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
  const pick = <T>(list: T[]): T => list[randomBelow(list.length)] as T;

  function addSubject(repo: string, title: string, minutes: number): Topic {
    const kind = randomBelow(10);
    const isBot = kind < 2;
    const opening = {
      title: isBot
        ? `Bump ${pick(NAMES)}-kit to 4.${randomBelow(30)}.1`
        : title,
      author: isBot ? 'depbot[bot]' : pick(PEOPLE),
      body: `${title}.\n\n- [x] Reproduced\n- [ ] Covered by a test`,
      at: store.clock.ago(`${minutes + 600}m`),
    };
    const checks = [
      {name: 'test', state: randomBelow(5) ? 'SUCCESS' : 'FAILURE'},
    ];
    const topic =
      kind < 6
        ? addPull(store, repo, {...opening, checks, isDraft: kind === 5})
        : addIssue(store, repo, opening);
    const at = store.clock.ago(`${minutes}m`);
    if (!isBot) {
      addComment(store, topic, {author: pick(PEOPLE), body: pick(REMARKS), at});
    }
    if (randomBelow(3) === 0) {
      const eventSeed = {actor: pick(PEOPLE), at};
      if (kind < 5 && topic.__typename === 'PullRequest') {
        merge(store, topic, eventSeed);
      } else close(store, topic, eventSeed);
    }
    return topic;
  }

  return Array.from({length: count}, (_, index) => {
    // A few repositories are much busier than the rest.
    const n = Math.min(randomBelow(repos), randomBelow(repos));
    const suffix = n < 20 ? '' : `-${Math.floor(n / 20) + 1}`;
    const repo = `${OWNERS[n % 4]}/${NAMES[n % 5]}${suffix}`;
    const title = `${pick(VERBS)} ${pick(PARTS)} ${pick(CASES)}`;
    const minutes = 2 + index * 4;
    const at = store.clock.ago(`${minutes}m`);
    if (randomBelow(12) === 0) {
      return notify(store, login, {repo, title, at, type: pick(OTHER_TYPES)});
    }
    const topic = addSubject(repo, title, minutes);
    return notify(store, login, {topic, at, reason: pick(REASONS)});
  });
}
