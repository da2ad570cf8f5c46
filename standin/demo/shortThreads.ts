import type {World} from '../world';
import type {Duration} from '../world/clock';
import type {PullSeed} from '../world/topics';
import type {Topic} from '../world/types';
import {BOT, notifyAbout, passingChecks} from './common';

/** A short thread: an opening post, with an optional reply and final state. */
export type ShortThread = {
  /** Such as `harbor/engine#12`. */
  ref: string;
  title: string;
  author: string;
  body: string;
  age: Duration;
  reason?: string;
  labels?: string[];
  /** Makes it a pull request. */
  pull?: PullSeed;
  reply?: [author: string, body: string];
  end?: 'MERGED' | 'COMPLETED' | 'NOT_PLANNED' | 'DUPLICATE';
};

export const oneLineChange = (
  filename: string,
  before: string,
  after: string,
): PullSeed => ({
  files: [{filename, patch: `@@ -8 +8 @@\n-${before}\n+${after}`}],
});

/** A bot's pull request that moves `name` from one version to another. */
export function dependencyUpdate(
  ref: string,
  change: string,
  age: Duration,
  end?: ShortThread['end'],
): ShortThread {
  const [name, from, to] = change.split(' ');
  const {files = []} = oneLineChange(
    'package.json',
    `    "${name}": "${from}",`,
    `    "${name}": "${to}",`,
  );
  return {
    ref,
    age,
    end,
    title: `Bump ${name} to ${to}`,
    author: BOT,
    body: `Bumps \`${name}\` from ${from} to ${to}.\n\n<details>\n<summary>Release notes</summary>\n<ul><li>Starts faster</li><li>Fixes a leak when a stream ends early</li></ul>\n</details>`,
    labels: ['dependencies'],
    pull: {
      headRefName: `depbot/${name}-${to}`,
      files: [
        {filename: 'package-lock.json', additions: 2140, deletions: 1985},
        ...files,
      ],
    },
  };
}

function addSubject(world: World, thread: ShortThread): Topic {
  const {ref, title, author, body, labels, pull, reply, end} = thread;
  const [repo, number] = ref.split('#');
  const at = world.clock.ago(reply || end ? '6d' : thread.age);
  const seed = {number: Number(number), title, author, body, labels, at};
  if (!pull) return world.addIssue(repo, seed);
  const checks = passingChecks('lint', 'test');
  const topic = world.addPull(repo, {checks, ...seed, ...pull});
  world.push(topic, title, {at});
  return topic;
}

export function seedShortThreads(
  world: World,
  to: string,
  threads: ShortThread[],
): void {
  for (const thread of threads) {
    const {reply, end, reason} = thread;
    const topic = addSubject(world, thread);
    const at = world.clock.ago(thread.age);
    const eventSeed = {actor: reply?.[0] ?? 'ines', at};
    if (reason === 'assign') {
      world.setAssignees(topic, [world.addUser(to)], {at: topic.createdAt});
    }
    if (reply) world.addComment(topic, {author: reply[0], body: reply[1], at});
    if (end === 'MERGED' && topic.__typename === 'PullRequest') {
      world.merge(topic, eventSeed);
      const {headRefName} = topic;
      world.addEvent(topic, 'HeadRefDeletedEvent', {...eventSeed, headRefName});
    } else if (end) world.close(topic, {...eventSeed, reason: end});
    notifyAbout(world, topic, {to, reason});
  }
}
