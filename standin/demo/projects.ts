import {picture} from '../web/pictures';
import type {World} from '../world';
import {addProject} from './common';
import {ENGINE_README, UPLOAD_SOURCE} from './texts';

const readme = (title: string, text: string): Record<string, string> => ({
  'README.md': `# ${title}\n\n${text}\n`,
});

function seedEngine(world: World): void {
  const chart = picture('throughput');
  const repo = addProject(world, 'harbor/engine', {
    description: 'Resumable uploads for slow and unreliable networks',
    language: 'TypeScript',
    stargazerCount: 4820,
    permissions: {demo: 'MAINTAIN'},
    contents: {
      '.github/workflows/ci.yml':
        'name: CI\non: [push]\njobs:\n  test:\n    runs-on: ubuntu-latest\n    steps:\n      - run: npm test\n',
      'README.md': ENGINE_README,
      LICENSE: 'Released under the MIT licence.\n',
      'GUIDE.md': {symlink: 'docs/getting started.md'},
      'package.json':
        '{\n  "name": "@harbor/engine",\n  "version": "2.3.1"\n}\n',
      'docs/getting started.md':
        '# Getting started\n\nPass a file to `upload`. Back to the [README](../README.md).\n',
      'docs/C# client/notes #1.md':
        '# The C# client\n\nIt is not written yet.\n',
      'docs/日本語/はじめに.md':
        '# はじめに\n\n中断したアップロードを再開できます。\n',
      'docs/throughput.png': chart,
      'src/config.ts':
        "import {readFileSync} from 'node:fs';\nimport {parse} from './parser';\n\nexport function loadConfig(): {chunkSize: number} {\n  const config = parse(readFileSync('harbor.yml', 'utf8'));\n  return {chunkSize: config.chunkSize ?? 1024 * 1024};\n}\n",
      'src/upload.ts': UPLOAD_SOURCE,
      'test/fixtures/empty.yml': '',
      'test/fixtures/large-upload.log': 'chunk sent and acknowledged\n'.repeat(
        50_000,
      ),
      'test/fixtures/sample.bin': chart,
      'vendor/checksum': {submodule: 'https://example.com/checksum.git'},
    },
  });
  world.addMilestone(repo, '2.3', {state: 'CLOSED'});
  world.addMilestone(repo, '2.4');
  world.addMilestone(repo, '3.0');
  world.addTeam('harbor/core');
}

/** The repositories that the personal account follows. */
export function seedProjects(world: World): void {
  seedEngine(world);
  addProject(world, 'lantern/docs', {
    description: 'A documentation site that builds in a second',
    language: 'Go',
    stargazerCount: 1290,
    permissions: {demo: 'WRITE'},
    mergeMethods: ['SQUASH'],
    contents: {
      ...readme('Lantern', 'Start with the [install guide](guide/install.md).'),
      'guide/install.md':
        '# Install\n\n1. Download a release.\n2. Run `lantern serve`.\n',
    },
  });
  addProject(world, 'harbor/cli', {
    description: 'Harbor on the command line',
    language: 'Rust',
    stargazerCount: 612,
    permissions: {demo: 'ADMIN'},
    contents: {'src/main.rs': 'fn main() {\n    harbor::run();\n}\n'},
  });
  addProject(world, 'tidepool/react-tide-charts', {
    description: 'Small, accessible charts for React',
    language: 'TypeScript',
    stargazerCount: 12_400,
    contents: readme(
      'Tide Charts',
      'Small, accessible charts for React.\n\n![A bar chart]({{web}}/images/bars.png)',
    ),
  });
  addProject(world, 'tidepool/react-gestures', {
    description: 'Swipes and pinches as React hooks',
    language: 'TypeScript',
    stargazerCount: 860,
    hasIssuesEnabled: false,
    contents: readme('Gestures', 'Swipes and pinches as React hooks.'),
  });
  addProject(world, 'quarry/legacy-sync', {
    description: 'Replaced by Harbor Engine',
    language: 'Python',
    stargazerCount: 233,
    isArchived: true,
    contents: {
      'README.rst': 'legacy-sync\n===========\n\nNo longer maintained.\n',
    },
  });
  addProject(world, 'demo/scratch', {description: 'Nothing here yet'});
}
