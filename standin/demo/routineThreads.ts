import type {World} from '../world';
import type {Duration} from '../world/clock';
import {
  type ShortThread,
  dependencyUpdate,
  oneLineChange,
} from './shortThreads';

/** Threads that match the Finished and Bots filters. */
export const FINISHED_AND_BOT_THREADS: ShortThread[] = [
  dependencyUpdate('harbor/engine#479', 'parser 4.1.0 4.2.1', '6h', 'MERGED'),
  dependencyUpdate(
    'harbor/engine#478',
    'checksum 1.8.2 1.9.0',
    '13h',
    'MERGED',
  ),
  dependencyUpdate(
    'harbor/engine#477',
    'test-kit 9.0.1 9.1.0',
    '25h',
    'MERGED',
  ),
  dependencyUpdate('harbor/engine#481', 'bundler 6.4.0 7.0.0', '8h'),
  dependencyUpdate(
    'lantern/docs#90',
    'highlighter 2.0.3 2.1.0',
    '16h',
    'MERGED',
  ),
  dependencyUpdate('lantern/docs#92', 'search-index 3.3.0 3.4.0', '9h'),
  dependencyUpdate('lantern/docs#93', 'link-checker 0.9.4 1.0.0', '10h'),
  dependencyUpdate('harbor/cli#129', 'arg-reader 5.2.0 5.2.1', '27h', 'MERGED'),
  dependencyUpdate('harbor/cli#132', 'spinner 1.1.0 1.2.0', '15h'),
  dependencyUpdate('harbor/cli#133', 'colours 8.0.0 8.0.2', '17h'),
  dependencyUpdate(
    'tidepool/react-tide-charts#917',
    'scales 4.0.2 4.1.0',
    '2d',
    'MERGED',
  ),
  {
    ref: 'harbor/engine#466',
    title: 'Typo in the error message',
    author: 'pavel',
    age: '6h',
    body: '"Conection lost" is missing an n.',
    end: 'COMPLETED',
  },
  {
    ref: 'harbor/engine#468',
    title: 'Support uploads over FTP',
    author: 'noor',
    age: '21h',
    body: 'One of our partners has nothing else.',
    reply: ['mira', 'That is better as a plug-in. Happy to link to one.'],
    end: 'NOT_PLANNED',
  },
  {
    ref: 'harbor/engine#473',
    title: 'Exits without a message on start',
    author: 'pavel',
    age: '29h',
    body: 'Nothing is printed at all.',
    reply: ['tomas', 'Duplicate of #471'],
    end: 'DUPLICATE',
  },
  {
    ref: 'lantern/docs#85',
    title: 'Search ignores accents',
    author: 'ines',
    age: '31h',
    body: '"Configuração" finds nothing.',
    reply: ['kenji', 'Fixed in 3.0.0.'],
    end: 'COMPLETED',
  },
  {
    ref: 'lantern/docs#86',
    title: 'Keep the sidebar in place between pages',
    author: 'mira',
    age: '35h',
    body: 'It jumped to the top on every click.',
    pull: oneLineChange(
      'theme/sidebar.js',
      'sidebar.scrollTop = 0;',
      'sidebar.scrollTop = saved;',
    ),
    end: 'MERGED',
  },
  {
    ref: 'harbor/cli#125',
    title: 'Make --quiet the default',
    author: 'pavel',
    age: '2d',
    body: 'Scripts do not need a progress bar.',
    pull: oneLineChange(
      'src/options.rs',
      '    quiet: false,',
      '    quiet: true,',
    ),
    reply: ['pavel', 'Closing: it already checks for a terminal.'],
    end: 'NOT_PLANNED',
  },
  {
    ref: 'tidepool/react-tide-charts#910',
    title: 'Read axis labels aloud in order',
    author: 'noor',
    age: '3d',
    body: 'Screen readers met them from right to left.',
    pull: oneLineChange(
      'src/Axis.tsx',
      '  return ticks.reverse();',
      '  return ticks;',
    ),
    end: 'MERGED',
  },
];

const OTHER_SUBJECTS: [
  repo: string,
  type: string,
  title: string,
  reason: string,
  age: Duration,
][] = [
  [
    'lantern/docs',
    'CheckSuite',
    'CI workflow run failed for install-guide branch',
    'ci_activity',
    '7h',
  ],
  [
    'harbor/cli',
    'RepositoryDependabotAlertsThread',
    'A dependency of harbor/cli has a known vulnerability',
    'security_alert',
    '23h',
  ],
  [
    'harbor/cli',
    'WorkflowRun',
    'Release is waiting for approval',
    'approval_requested',
    '20h',
  ],
  [
    'harbor/cli',
    'RepositoryAdvisory',
    'Token shown in verbose logs',
    'subscribed',
    '3d',
  ],
  [
    'tidepool/react-gestures',
    'RepositoryInvitation',
    'Invitation to join tidepool/react-gestures from noor',
    'invitation',
    '4d',
  ],
];

/** The notifications that open on GitHub. */
export function seedOtherSubjects(world: World): void {
  for (const [repo, type, title, reason, age] of OTHER_SUBJECTS) {
    world.notify('demo', {repo, type, title, reason, at: world.clock.ago(age)});
  }
}
