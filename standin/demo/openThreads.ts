import {passingChecks} from './common';
import {type ShortThread, oneLineChange} from './shortThreads';

/** The personal account's short threads that are still open. */
export const OPEN_THREADS: ShortThread[] = [
  {
    ref: 'harbor/engine#480',
    title: 'Treat an empty config file as defaults',
    author: 'kenji',
    age: '4h',
    reason: 'review_requested',
    labels: ['bug'],
    body: 'Fixes #471.',
    pull: {
      headRefName: 'empty-config',
      reviewers: ['demo'],
      ...oneLineChange(
        'src/config.ts',
        '  return parse(text);',
        '  return parse(text) ?? {};',
      ),
    },
    reply: ['tomas', 'Works for me. Ready to merge whenever you are.'],
  },
  {
    ref: 'harbor/engine#455',
    title: 'Stream chunks instead of buffering them',
    author: 'noor',
    age: '22h',
    labels: ['performance'],
    body: 'Halves peak memory on a 2 GB file.',
    pull: {
      headRefName: 'streams',
      mergeStateStatus: 'DIRTY',
      ...oneLineChange(
        'src/upload.ts',
        '    await send(chunk);',
        '    await send(chunk.stream());',
      ),
    },
    reply: ['mira', 'This has conflicts with main now. Could you rebase?'],
  },
  {
    ref: 'lantern/docs#88',
    title: 'Rewrite the install guide',
    author: 'demo',
    age: '5h',
    reason: 'author',
    labels: ['documentation'],
    body: 'Shorter, and in the order that people do things.',
    pull: {
      headRefName: 'install-guide',
      isDraft: true,
      mergeStateStatus: 'BLOCKED',
      checks: [
        ...passingChecks('build'),
        {
          name: 'links',
          state: 'FAILURE',
          description: '2 broken links',
          summary: 'Checked **214** links in 31 pages. Two lead nowhere.',
          steps: {
            'Build the site': 'SUCCESS',
            'Check links': 'FAILURE',
            'Upload the report': 'SKIPPED',
          },
          annotations: [
            {level: 'WARNING', message: 'The link cache was not restored.'},
            {
              title: 'Broken link',
              message: '404 for /downloads/latest',
              path: 'guide/install.md',
            },
            {
              title: 'Broken link',
              message: 'No heading matches #requirements',
              path: 'guide/install.md',
            },
          ],
          isRequired: true,
        },
        {
          name: 'preview',
          state: 'ERROR',
          isStatus: true,
          description: 'Deploy failed',
        },
      ],
      ...oneLineChange(
        'guide/install.md',
        'First, obtain a copy of the software.',
        'Download a release.',
      ),
    },
    reply: ['ines', 'Two links are broken in step 3'],
  },
  {
    ref: 'lantern/docs#91',
    title: 'Add a dark theme for code samples',
    author: 'pavel',
    age: '11h',
    reason: 'review_requested',
    body: 'It follows the system setting.',
    pull: {
      headRefName: 'dark-code',
      mergeStateStatus: 'BLOCKED',
      reviewers: ['demo'],
      checks: [
        ...passingChecks('build'),
        {name: 'screenshots', state: 'IN_PROGRESS'},
      ],
      ...oneLineChange(
        'theme/code.css',
        '  color-scheme: light;',
        '  color-scheme: light dark;',
      ),
    },
  },
  {
    ref: 'harbor/cli#131',
    title: 'Show the time remaining',
    author: 'tomas',
    age: '14h',
    reason: 'review_requested',
    body: 'Averages the last ten chunks, so the figure does not jump about.',
    pull: {
      headRefName: 'eta',
      unknownReads: 2,
      reviewers: ['demo'],
      ...oneLineChange(
        'src/progress.rs',
        '    print!("{percent}%");',
        '    print!("{percent}%, {eta} left");',
      ),
    },
  },
  {
    ref: 'harbor/cli#128',
    title: 'Paths with spaces fail on Windows',
    author: 'noor',
    age: '18h',
    reason: 'assign',
    labels: ['bug'],
    body: '`harbor push "My Files\\a.zip"` says that `My` does not exist.',
    reply: ['kenji', 'The wrapper script drops the quotes.'],
  },
  {
    ref: 'tidepool/react-tide-charts#915',
    title: 'Tooltips are cut off inside a dialog',
    author: 'kenji',
    age: '33h',
    body: 'The dialog has `overflow: hidden`.',
    reply: ['noor', 'Drawing them in a portal would solve it.'],
  },
];
