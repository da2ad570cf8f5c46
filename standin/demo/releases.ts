import type {World} from '../world';
import type {Duration} from '../world/clock';

const RELEASES: [repo: string, name: string, age: Duration, notes: string][] = [
  [
    'lantern/docs',
    'v3.0.0',
    '1d',
    '## Highlights\n\n- Search works offline, thanks to @ines\n- Pages build **twice as fast**\n\n## Breaking changes\n\nThe `sidebar` setting is now `navigation`:\n\n```yaml\nnavigation:\n  - guide/install.md\n```',
  ],
  [
    'tidepool/react-tide-charts',
    'v5.2.0: stacked areas',
    '2d',
    'Pass `stacked` to `<Area>` to draw series on top of each other.',
  ],
  ['tidepool/react-gestures', 'v1.0.0', '5d', 'The API is now stable.'],
  [
    'harbor/cli',
    'v0.9.2',
    '4d',
    '- Fixes a crash when the home folder is read-only',
  ],
];

export function seedReleases(world: World): void {
  for (const [repo, name, age, body] of RELEASES) {
    const at = world.clock.ago(age);
    const tagName = name.split(':')[0];
    const subject = world.addRelease(repo, {
      name,
      tagName,
      body,
      author: 'mira',
      at,
    });
    world.notify('demo', {subject, at});
  }
}

export function seedCommit(world: World): void {
  const patch =
    '@@ -1,3 +1,3 @@\n export const defaults = {\n-  timeoutMs: 60_000,\n+  timeoutMs: 15_000,\n };';
  const subject = world.addCommit(
    world.addRepo('harbor/engine'),
    'Lower the default time-out\n\nA stalled upload held its slot for a whole minute. Retries make a shorter wait safe; see #399.',
    {
      actor: 'kenji',
      at: world.clock.ago('3d'),
      files: [{filename: 'src/defaults.ts', patch}],
    },
  );
  const at = world.clock.ago('2d');
  const body = 'Is 15 seconds enough on a satellite link?';
  world.commentOnCommit(
    subject,
    [{author: 'noor', body, at}],
    'src/defaults.ts',
  );
  world.notify('demo', {subject, reason: 'comment', at});
}
