import type {World} from '../world';
import {PEOPLE, notifyAbout} from './common';
import {CRASH_REPORT, RESUME_PROPOSAL} from './texts';

const ENGINE = 'harbor/engine';
const SETUPS = [
  'a train',
  'hotel Wi-Fi',
  'a satellite link',
  '3G',
  'a flaky VPN',
  'a ferry',
  'a tethered phone',
];
const FINDINGS = [
  'it resumed at the right offset every time.',
  'the journal grew to about 40 KB, which seems fine.',
  'one chunk went twice, but the checksum matched.',
  'it stalled once, until I lowered `chunkSize`.',
  'no trouble at all. :tada:',
];

function seedCrash(world: World): void {
  const ago = world.clock.ago.bind(world.clock);
  const issue = world.addIssue(ENGINE, {
    number: 471,
    title: 'Crash when the config file is empty',
    author: 'kenji',
    body: CRASH_REPORT,
    at: ago('3d'),
    reactions: {THUMBS_UP: ['noor', 'pavel', 'ines'], CONFUSED: ['tomas']},
  });
  const repo = issue.repository;
  const triage = {actor: 'ines', at: ago('70h')};
  const labels = ['bug', 'needs repro'].map(name => world.addLabel(repo, name));
  world.setLabels(issue, labels, triage);
  world.setMilestone(issue, world.addMilestone(repo, '2.4'), triage);
  world.setAssignees(issue, [world.addUser('tomas')], triage);
  world.addComment(issue, {
    author: null,
    body: 'The same here, in a container.',
    at: ago('2d'),
  });
  world.addComment(issue, {
    author: 'pavel',
    body: 'Any news?',
    minimizedReason: 'off-topic',
    at: ago('30h'),
  });
  world.addComment(issue, {
    author: 'noor',
    body: 'Our crash rate since the upgrade:\n\n![Crashes by day](https://example.com/crashes.png)',
    at: ago('26h'),
  });
  const source = world.topic(ENGINE, 482);
  world.addEvent(issue, 'CrossReferencedEvent', {source, at: ago('5h')});
  world.addComment(issue, {
    author: 'tomas',
    body: '@demo can you reproduce this on 2.3?',
    at: ago('3h'),
  });
  notifyAbout(world, issue, {reason: 'mention'});
}

/** A thread too long to load at once, with a few unread items. */
function seedLongThread(world: World): void {
  const ago = world.clock.ago.bind(world.clock);
  const issue = world.addIssue(ENGINE, {
    number: 350,
    title: 'Resumable uploads',
    author: 'demo',
    body: RESUME_PROPOSAL,
    labels: ['enhancement'],
    milestone: '3.0',
    at: ago('60d'),
    reactions: {ROCKET: PEOPLE, HEART: ['mira', 'noor']},
  });
  world.rename(issue, 'Resume uploads after a restart', {at: ago('50d')});
  world.close(issue, {
    actor: 'stale[bot]',
    reason: 'NOT_PLANNED',
    at: ago('20d'),
  });
  world.reopen(issue, {actor: 'demo', at: ago('19d')});
  for (let n = 0; n < 140; n++) {
    world.addComment(issue, {
      author: PEOPLE[n % PEOPLE.length],
      body: `Tried build ${n + 1} on ${SETUPS[n % SETUPS.length]}: ${FINDINGS[n % FINDINGS.length]}`,
      at: ago(`${(140 - n) * 3 + 4}h`),
    });
  }
  notifyAbout(world, issue, {reason: 'author', read: '20h'});
}

/** Threads that the account can read but not comment on. */
function seedReadOnlyThreads(world: World): void {
  const ago = world.clock.ago.bind(world.clock);
  const locked = world.addIssue('tidepool/react-tide-charts', {
    number: 903,
    title: 'Should the default palette change?',
    author: 'noor',
    body: 'Two of the default colours are hard to tell apart.',
    at: ago('9d'),
  });
  world.addComment(locked, {
    author: 'demo',
    body: 'Patterns would help as well.',
    at: ago('8d'),
  });
  world.addComment(locked, {
    author: 'pavel',
    body: 'We have heard both sides, and will decide at the next release.',
    at: ago('28h'),
  });
  world.setLocked(locked, true, {
    actor: 'pavel',
    reason: 'TOO_HEATED',
    at: ago('28h'),
  });
  notifyAbout(world, locked, {reason: 'comment', read: '7d'});

  const archived = world.addIssue('quarry/legacy-sync', {
    number: 77,
    title: 'This project has moved',
    author: 'pavel',
    body: 'Work goes on in {{web}}/harbor/engine. Thank you for six good years.',
    at: ago('4d'),
  });
  notifyAbout(world, archived);
}

export function seedIssues(world: World): void {
  const at = world.clock.ago('700d');
  world.addIssue(ENGINE, {
    number: 1,
    title: 'Choose a licence',
    state: 'CLOSED',
    at,
  });
  world.addIssue(ENGINE, {
    number: 12,
    title: 'Progress stops at 99% on large files',
    body: 'The last chunk is counted only once the server has joined the file.',
    labels: ['bug', 'good first issue'],
    at,
  });
  seedCrash(world);
  seedLongThread(world);
  seedReadOnlyThreads(world);
}
