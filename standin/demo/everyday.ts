import type {World} from '../world';
import type {Span} from '../world/clock';
import type {PullSeed} from '../world/topics';
import type {Topic} from '../world/types';
import {BOT, deliver, passing} from './cast';

/** A short thread: an opening post, perhaps a reply, and perhaps an end. */
export type Story = {
  /** Such as `harbor/engine#12`. */
  ref: string;
  title: string;
  author: string;
  body: string;
  age: Span;
  reason?: string;
  labels?: string[];
  /** Makes it a pull request. */
  pull?: PullSeed;
  reply?: [author: string, body: string];
  end?: 'MERGED' | 'COMPLETED' | 'NOT_PLANNED' | 'DUPLICATE';
};

export const changing = (
  filename: string,
  before: string,
  after: string,
): PullSeed => ({
  files: [{filename, patch: `@@ -8 +8 @@\n-${before}\n+${after}`}],
});

/** A bot's pull request that moves `name` from one version to another. */
export function upgrade(
  ref: string,
  change: string,
  age: Span,
  end?: Story['end'],
): Story {
  const [name, from, to] = change.split(' ');
  const {files = []} = changing(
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

function open(world: World, story: Story): Topic {
  const {ref, title, author, body, labels, pull, reply, end} = story;
  const [repo, number] = ref.split('#');
  const at = world.clock.ago(reply || end ? '6d' : story.age);
  const seed = {number: Number(number), title, author, body, labels, at};
  if (!pull) return world.addIssue(repo, seed);
  const checks = passing('lint', 'test');
  const topic = world.addPull(repo, {checks, ...seed, ...pull});
  world.push(topic, title, {at});
  return topic;
}

export function tell(world: World, to: string, stories: Story[]): void {
  for (const story of stories) {
    const {reply, end, reason} = story;
    const topic = open(world, story);
    const at = world.clock.ago(story.age);
    const deed = {actor: reply?.[0] ?? 'ines', at};
    if (reason === 'assign') {
      world.setAssignees(topic, [world.addUser(to)], {at: topic.createdAt});
    }
    if (reply) world.addComment(topic, {author: reply[0], body: reply[1], at});
    if (end === 'MERGED' && topic.__typename === 'PullRequest') {
      world.merge(topic, deed);
      const {headRefName} = topic;
      world.addEvent(topic, 'HeadRefDeletedEvent', {...deed, headRefName});
    } else if (end) world.close(topic, {...deed, reason: end});
    deliver(world, topic, {to, reason});
  }
}
