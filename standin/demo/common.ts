import type {World} from '../world';
import type {Duration} from '../world/clock';
import type {Repo, Topic} from '../world/types';

// Every name, project and conversation in the demo is invented.

export const BOT = 'depbot[bot]';
export const PEOPLE = ['mira', 'tomas', 'ines', 'kenji', 'noor', 'pavel'];

const NAMES = {
  demo: 'Demo Maintainer',
  'demo-work': 'Demo at Work',
  mira: 'Mira',
  tomas: 'Tomás',
  ines: 'Inês',
  kenji: 'Kenji',
  noor: 'Noor',
  pavel: 'Pavel',
};
const LABELS = {
  bug: 'd73a4a',
  dependencies: '0366d6',
  documentation: '0075ca',
  enhancement: 'a2eeef',
  'good first issue': '7057ff',
  'needs repro': 'fbca04',
  performance: 'f9d0c4',
};

export function seedPeople(world: World): void {
  for (const [login, name] of Object.entries(NAMES))
    world.addUser(login, {name});
}

/** A repository with the usual labels, which all of `PEOPLE` may write to. */
export function addProject(
  world: World,
  name: string,
  fields: Partial<Repo>,
): Repo {
  const repo = world.addRepo(name, {
    permission: fields.isPrivate ? null : 'READ',
    ...fields,
    permissions: {
      ...Object.fromEntries(PEOPLE.map(login => [login, 'WRITE' as const])),
      ...fields.permissions,
    },
  });
  for (const [label, color] of Object.entries(LABELS)) {
    world.addLabel(repo, label, {color});
  }
  return repo;
}

/** Adds a notification about `topic`. `read` is how long ago it was last read. */
export function notifyAbout(
  world: World,
  topic: Topic,
  {
    to = 'demo',
    reason = 'subscribed',
    read,
  }: {to?: string; reason?: string; read?: Duration} = {},
): void {
  const lastReadAt = read ? world.clock.ago(read) : null;
  world.notify(to, {topic, reason, at: topic.updatedAt, lastReadAt});
}

export const passingChecks = (
  ...names: string[]
): {name: string; state: string}[] =>
  names.map(name => ({name, state: 'SUCCESS'}));
