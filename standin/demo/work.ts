import type {World} from '../world';
import {addProject} from './common';
import {
  type ShortThread,
  dependencyUpdate,
  oneLineChange,
  seedShortThreads,
} from './shortThreads';

const LOGIN = 'demo-work';

const THREADS: ShortThread[] = [
  {
    ref: 'kilnworks/billing#214',
    title: 'Round tax once for each invoice',
    author: 'ines',
    age: '12m',
    reason: 'review_requested',
    labels: ['bug'],
    body: 'Rounding each line left some totals a cent out.',
    pull: {
      headRefName: 'round-once',
      reviewers: [LOGIN, 'kilnworks/payments'],
      ...oneLineChange(
        'invoice.py',
        '    return sum(round(tax(line)) for line in lines)',
        '    return round(sum(tax(line) for line in lines))',
      ),
    },
  },
  {
    ref: 'kilnworks/billing#209',
    title: 'Refunds appear twice in the monthly report',
    author: 'noor',
    age: '2h',
    reason: 'assign',
    labels: ['bug'],
    body: 'December, by day:\n\n![Refunds by day]({{web}}/user-attachments/assets/0b9e7c52-41d3-4f68-a2c7-5d8e9f102a3b)',
    reply: ['tomas', 'Only those that cross midnight UTC.'],
  },
  {
    ref: 'kilnworks/billing#211',
    title: 'Store amounts as whole cents',
    author: LOGIN,
    age: '6h',
    reason: 'author',
    body: 'The first step away from floating point.',
    pull: {
      headRefName: 'cents',
      mergeStateStatus: 'BEHIND',
      ...oneLineChange('models.py', '    amount: float', '    cents: int'),
    },
    reply: ['mira', 'Looks right. It needs an update from main.'],
  },
  {
    ref: 'kilnworks/billing#205',
    title: 'Who is on call over the holiday?',
    author: 'pavel',
    age: '1d',
    reason: 'team_mention',
    body: '@kilnworks/payments please add your days.',
    reply: ['kenji', 'All covered now.'],
    end: 'COMPLETED',
  },
  {
    ref: 'kilnworks/storefront#640',
    title: 'Load product photos lazily',
    author: 'kenji',
    age: '3h',
    reason: 'review_requested',
    labels: ['performance'],
    body: 'The first screen now needs 60% fewer bytes.',
    pull: {
      headRefName: 'lazy-photos',
      isMergeQueueEnabled: true,
      reviewers: [LOGIN],
      ...oneLineChange(
        'src/Photo.tsx',
        '  <img src={src} alt={alt} />',
        '  <img src={src} alt={alt} loading="lazy" />',
      ),
    },
  },
  {
    ref: 'kilnworks/storefront#633',
    title: 'The basket empties after signing in',
    author: 'mira',
    age: '9h',
    reason: 'mention',
    body: 'A guest basket is replaced rather than merged.',
    reply: ['ines', `@${LOGIN} was that on purpose?`],
  },
  {
    ref: 'kilnworks/storefront#629',
    title: 'Add gift wrapping at checkout',
    author: 'tomas',
    age: '2d',
    body: 'Behind a flag for now.',
    pull: oneLineChange(
      'src/flags.ts',
      '  giftWrap: false,',
      '  giftWrap: isStaff,',
    ),
    end: 'MERGED',
  },
  dependencyUpdate('kilnworks/billing#213', 'pdf-writer 2.7.0 2.8.0', '5h'),
  dependencyUpdate(
    'kilnworks/billing#208',
    'currencies 1.4.1 1.4.2',
    '30h',
    'MERGED',
  ),
  dependencyUpdate('kilnworks/storefront#641', 'router 6.1.0 6.2.0', '4h'),
  dependencyUpdate(
    'kilnworks/storefront#637',
    'icons 3.0.0 3.1.0',
    '20h',
    'MERGED',
  ),
];

/** The second account, whose repositories are private to it. */
export function seedWork(world: World): void {
  const descriptions = {
    billing: 'Invoices, tax and refunds',
    storefront: 'The shop that customers see',
  };
  for (const [name, description] of Object.entries(descriptions)) {
    addProject(world, `kilnworks/${name}`, {
      description,
      isPrivate: true,
      permissions: {[LOGIN]: 'WRITE'},
      mergeMethods: ['SQUASH', 'REBASE'],
      contents: {'README.md': `# ${name}\n\n${description}.\n`},
    });
  }
  seedShortThreads(world, LOGIN, THREADS);
  const release = {
    type: 'Release',
    title: 'January release',
    at: world.clock.ago('1d'),
  };
  world.notify(LOGIN, {repo: 'kilnworks/storefront', ...release});
}
