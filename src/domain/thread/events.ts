import {counted} from 'src/domain/wording';

/** What follows the actor's name, given the details of like events in a row. */
type Phrase = (details: string, count: number) => string;

const plural = (count: number): string => (count > 1 ? 's' : '');
const after = (words: string, details: string): string =>
  details && ` ${words} ${details}`;

const PHRASES = {
  labeled: (names, count) => `added the ${names} label${plural(count)}`,
  unlabeled: (names, count) => `removed the ${names} label${plural(count)}`,
  assigned: names => `assigned ${names}`,
  unassigned: names => `unassigned ${names}`,
  milestoned: title => `added this to the ${title} milestone`,
  demilestoned: title => `removed this from the ${title} milestone`,
  reviewRequested: names => `requested a review${after('from', names)}`,
  reviewUnrequested: names => `withdrew a review request${after('to', names)}`,
  reviewDismissed: whose => `dismissed a review${after('by', whose)}`,
  renamed: change => `changed the title ${change}`,
  mentioned: (_, count) =>
    `mentioned this${count > 1 ? ` ${count} times` : ''}`,
  referenced: (_, count) => `referenced this in ${counted(count, 'commit')}`,
  duplicate: () => 'marked this as a duplicate',
  committed: (_, count) => `pushed ${counted(count, 'commit')}`,
  forcePushed: (to, count) =>
    count > 1
      ? `force-pushed ${count} times`
      : `force-pushed${after('to', to)}`,
  baseChanged: name => `changed the base branch to ${name}`,
  drafted: () => 'marked this as a draft',
  ready: () => 'marked this ready for review',
  autoMergeOn: () => 'turned on auto-merge',
  autoMergeOff: () => 'turned off auto-merge',
  queued: () => 'added this to the merge queue',
  dequeued: () => 'removed this from the merge queue',
  closed: reason => `closed this${after('as', reason)}`,
  reopened: () => 'reopened this',
  merged: base => `merged this into ${base}`,
  locked: reason => `locked this${after('as', reason)}`,
  unlocked: () => 'unlocked this',
  transferred: repo => `transferred this${after('from', repo)}`,
  branchDeleted: name => `deleted the ${name} branch`,
  branchRestored: () => 'restored the branch',
  deployed: environment => `deployed this${after('to', environment)}`,
  pinned: () => 'pinned this',
  unpinned: () => 'unpinned this',
  commentPinned: () => 'pinned a comment',
  commentUnpinned: () => 'unpinned a comment',
} satisfies Record<string, Phrase>;

export type EventType = keyof typeof PHRASES;

type EventSummary = {type: EventType; detail?: string};

/** "a", "a and b", "a, b and c". */
function listed(words: string[]): string {
  const last = words[words.length - 1] ?? '';
  return words.length > 1
    ? `${words.slice(0, -1).join(', ')} and ${last}`
    : last;
}

/** Says what one actor did in a run of events, without the actor's name. */
export function describeRun(run: EventSummary[]): string {
  const clauses: {type: EventType; details: string[]}[] = [];
  for (const {type, detail = ''} of run) {
    const last = clauses[clauses.length - 1];
    if (last?.type === type) last.details.push(detail);
    else clauses.push({type, details: [detail]});
  }
  return listed(
    clauses.map(({type, details}) => {
      const phrase: Phrase = PHRASES[type];
      const named = [...new Set(details)].filter(Boolean);
      return phrase(listed(named), details.length);
    }),
  );
}
