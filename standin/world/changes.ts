import {actorOf} from './people';
import type {WorldState} from './state';
import {type EventSeed, addCommit, addEvent} from './topics';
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
  store: WorldState,
  topic: Topic,
  {reason = 'COMPLETED', ...eventSeed}: EventSeed & {reason?: string} = {},
): void {
  if (topic.state !== 'OPEN') return;
  const stateReason = topic.__typename === 'Issue' ? reason : null;
  const event = addEvent(store, topic, 'ClosedEvent', {
    ...eventSeed,
    stateReason,
  });
  topic.state = 'CLOSED';
  topic.stateReason = stateReason;
  topic.closedAt = event.createdAt;
}

export function reopen(
  store: WorldState,
  topic: Topic,
  eventSeed: EventSeed = {},
): void {
  if (topic.state !== 'CLOSED') return;
  const stateReason = topic.__typename === 'Issue' ? 'REOPENED' : null;
  Object.assign(topic, {state: 'OPEN', stateReason, closedAt: null});
  addEvent(store, topic, 'ReopenedEvent', {...eventSeed, stateReason});
}

export function setLocked(
  store: WorldState,
  topic: Topic,
  locked: boolean,
  {reason = null, ...eventSeed}: EventSeed & {reason?: string | null} = {},
): void {
  if (topic.locked === locked) return;
  topic.locked = locked;
  topic.activeLockReason = reason;
  const type = locked ? 'LockedEvent' : 'UnlockedEvent';
  addEvent(store, topic, type, {...eventSeed, lockReason: reason});
}

export function rename(
  store: WorldState,
  topic: Topic,
  currentTitle: string,
  eventSeed: EventSeed = {},
): void {
  const previousTitle = topic.title;
  if (previousTitle === currentTitle) return;
  topic.title = currentTitle;
  const titles = {previousTitle, currentTitle};
  addEvent(store, topic, 'RenamedTitleEvent', {...eventSeed, ...titles});
}

/** Makes `current` equal `wanted`, reporting each member added or removed. */
function replace<T>(
  current: T[],
  wanted: T[],
  report: (member: T, isAdded: boolean) => void,
): void {
  const next = [...new Set(wanted)];
  for (const old of current) if (!next.includes(old)) report(old, false);
  for (const member of next)
    if (!current.includes(member)) report(member, true);
  current.splice(0, current.length, ...next);
}

export function setLabels(
  store: WorldState,
  topic: Topic,
  labels: Label[],
  eventSeed: EventSeed = {},
): void {
  replace(topic.labels, labels, (label, isAdded) => {
    const type = isAdded ? 'LabeledEvent' : 'UnlabeledEvent';
    addEvent(store, topic, type, {...eventSeed, label});
  });
}

export function setAssignees(
  store: WorldState,
  topic: Topic,
  assignees: Actor[],
  eventSeed: EventSeed = {},
): void {
  replace(topic.assignees, assignees, (assignee, isAdded) => {
    const type = isAdded ? 'AssignedEvent' : 'UnassignedEvent';
    addEvent(store, topic, type, {...eventSeed, assignee});
  });
}

export function setReviewers(
  store: WorldState,
  pull: Pull,
  reviewers: (Actor | Team)[],
  eventSeed: EventSeed = {},
): void {
  replace(pull.reviewers, reviewers, (requestedReviewer, isAdded) => {
    const type = isAdded ? 'ReviewRequestedEvent' : 'ReviewRequestRemovedEvent';
    addEvent(store, pull, type, {...eventSeed, requestedReviewer});
  });
}

export function setMilestone(
  store: WorldState,
  topic: Topic,
  milestone: Milestone | null,
  eventSeed: EventSeed = {},
): void {
  const current = topic.milestone ? [topic.milestone] : [];
  replace(current, milestone ? [milestone] : [], ({title}, isAdded) => {
    const type = isAdded ? 'MilestonedEvent' : 'DemilestonedEvent';
    addEvent(store, topic, type, {...eventSeed, milestoneTitle: title});
  });
  topic.milestone = milestone;
}

/** Merges a pull request, and gives the new commit's hash. */
export function merge(
  store: WorldState,
  pull: Pull,
  {
    method = 'MERGE',
    title = pull.title,
    ...eventSeed
  }: EventSeed & {method?: MergeMethod; title?: string} = {},
): string {
  const commit = addCommit(store, pull.repository, title, eventSeed);
  const mergeRefName = pull.baseRefName;
  addEvent(store, pull, 'MergedEvent', {...eventSeed, commit, mergeRefName});
  // GitHub records a close beside every merge.
  close(store, pull, eventSeed);
  pull.state = 'MERGED';
  pull.mergedBy = actorOf(store, eventSeed.actor);
  pull.mergedWith = {method, title};
  return commit.oid;
}
