import {actorOf} from './people';
import type {Store} from './store';
import {type Deed, addCommit, addEvent} from './topics';
import type {
  Actor,
  Label,
  MergeMethod,
  Milestone,
  Pull,
  Team,
  Topic,
} from './types';

// Each change leaves the timeline event that GitHub would.

export function close(
  store: Store,
  topic: Topic,
  {reason = 'COMPLETED', ...deed}: Deed & {reason?: string} = {},
): void {
  if (topic.state !== 'OPEN') return;
  const stateReason = topic.__typename === 'Issue' ? reason : null;
  const event = addEvent(store, topic, 'ClosedEvent', {...deed, stateReason});
  topic.state = 'CLOSED';
  topic.stateReason = stateReason;
  topic.closedAt = event.createdAt;
}

export function reopen(store: Store, topic: Topic, deed: Deed = {}): void {
  if (topic.state !== 'CLOSED') return;
  const stateReason = topic.__typename === 'Issue' ? 'REOPENED' : null;
  Object.assign(topic, {state: 'OPEN', stateReason, closedAt: null});
  addEvent(store, topic, 'ReopenedEvent', {...deed, stateReason});
}

export function setLocked(
  store: Store,
  topic: Topic,
  locked: boolean,
  {reason = null, ...deed}: Deed & {reason?: string | null} = {},
): void {
  if (topic.locked === locked) return;
  topic.locked = locked;
  topic.activeLockReason = reason;
  const type = locked ? 'LockedEvent' : 'UnlockedEvent';
  addEvent(store, topic, type, {...deed, lockReason: reason});
}

export function rename(
  store: Store,
  topic: Topic,
  currentTitle: string,
  deed: Deed = {},
): void {
  const previousTitle = topic.title;
  if (previousTitle === currentTitle) return;
  topic.title = currentTitle;
  const titles = {previousTitle, currentTitle};
  addEvent(store, topic, 'RenamedTitleEvent', {...deed, ...titles});
}

/** Makes `held` equal `wanted`, reporting each member that came or went. */
function replace<T>(
  held: T[],
  wanted: T[],
  report: (member: T, isAdded: boolean) => void,
): void {
  const next = [...new Set(wanted)];
  for (const old of held) if (!next.includes(old)) report(old, false);
  for (const member of next) if (!held.includes(member)) report(member, true);
  held.splice(0, held.length, ...next);
}

export function setLabels(
  store: Store,
  topic: Topic,
  labels: Label[],
  deed: Deed = {},
): void {
  replace(topic.labels, labels, (label, isAdded) => {
    const type = isAdded ? 'LabeledEvent' : 'UnlabeledEvent';
    addEvent(store, topic, type, {...deed, label});
  });
}

export function setAssignees(
  store: Store,
  topic: Topic,
  assignees: Actor[],
  deed: Deed = {},
): void {
  replace(topic.assignees, assignees, (assignee, isAdded) => {
    const type = isAdded ? 'AssignedEvent' : 'UnassignedEvent';
    addEvent(store, topic, type, {...deed, assignee});
  });
}

export function setReviewers(
  store: Store,
  pull: Pull,
  reviewers: (Actor | Team)[],
  deed: Deed = {},
): void {
  replace(pull.reviewers, reviewers, (requestedReviewer, isAdded) => {
    const type = isAdded ? 'ReviewRequestedEvent' : 'ReviewRequestRemovedEvent';
    addEvent(store, pull, type, {...deed, requestedReviewer});
  });
}

export function setMilestone(
  store: Store,
  topic: Topic,
  milestone: Milestone | null,
  deed: Deed = {},
): void {
  const held = topic.milestone ? [topic.milestone] : [];
  replace(held, milestone ? [milestone] : [], ({title}, isAdded) => {
    const type = isAdded ? 'MilestonedEvent' : 'DemilestonedEvent';
    addEvent(store, topic, type, {...deed, milestoneTitle: title});
  });
  topic.milestone = milestone;
}

/** Merges a pull request, and gives the new commit's hash. */
export function merge(
  store: Store,
  pull: Pull,
  {
    method = 'MERGE',
    title = pull.title,
    ...deed
  }: Deed & {method?: MergeMethod; title?: string} = {},
): string {
  const commit = addCommit(store, pull.repository, title, deed);
  const mergeRefName = pull.baseRefName;
  addEvent(store, pull, 'MergedEvent', {...deed, commit, mergeRefName});
  // GitHub records a close beside every merge.
  close(store, pull, deed);
  pull.state = 'MERGED';
  pull.mergedBy = actorOf(store, deed.actor);
  pull.mergedWith = {method, title};
  return commit.oid;
}
