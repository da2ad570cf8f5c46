import {differenceBy, unionBy} from 'es-toolkit';

import {pullOf} from 'src/domain/thread/pull';
import type {Assignee, ThreadHeader} from 'src/domain/thread/types';

export type PickerKind = 'labels' | 'assignees' | 'reviewers' | 'milestone';

/** A label, a person, a team or a milestone. */
export type Choice = {
  id: string;
  /** For a team, "organisation/slug". */
  name: string;
  detail?: string | null;
  color?: string;
  avatarUrl?: string | null;
  isTeam?: boolean;
  isBot?: boolean;
  apiLogin?: string;
};

export type ChoiceChange = {added: Choice[]; removed: Choice[]};

/** GitHub's limits. */
export const MAX_CHOSEN: Record<PickerKind, number> = {
  labels: 100,
  assignees: 10,
  reviewers: Infinity,
  milestone: 1,
};

function personChoice({login, ...rest}: Assignee): Choice {
  return {...rest, name: login};
}

export function chosenIn(thread: ThreadHeader, kind: PickerKind): Choice[] {
  const {labels, assignees, milestone} = thread;
  switch (kind) {
    case 'labels':
      return labels;
    case 'assignees':
      return assignees.map(personChoice);
    case 'reviewers':
      // Choosing someone who has already reviewed asks them again.
      return (
        (pullOf(thread)?.reviewers ?? [])
          .filter(({isRequested}) => isRequested)
          // A team cannot be withdrawn without its slug.
          .filter(({isTeam, login}) => !isTeam || login.includes('/'))
          .map(personChoice)
      );
    case 'milestone':
      return milestone ? [{id: milestone.id, name: milestone.title}] : [];
  }
}

export function isAmong(choices: Choice[], choice: Choice): boolean {
  return choices.some(({id}) => id === choice.id);
}

export function toggled(
  kind: PickerKind,
  chosen: Choice[],
  choice: Choice,
): Choice[] {
  if (isAmong(chosen, choice)) return chosen.filter(({id}) => id !== choice.id);
  return kind === 'milestone' ? [choice] : [...chosen, choice];
}

/**
 * `attempted` holds the choices of earlier saves, which may have been applied in
 * part. So they count as changed even when they are back as they were.
 */
export function changeBetween(
  before: Choice[],
  after: Choice[],
  attempted: Choice[],
): ChoiceChange {
  const idOf = ({id}: Choice): string => id;
  return {
    added: differenceBy(after, differenceBy(before, attempted, idOf), idOf),
    removed: differenceBy(unionBy(before, attempted, idOf), after, idOf),
  };
}

/** The additions and removals that `current` does not reflect. */
export function unappliedChange(
  {added, removed}: ChoiceChange,
  current: Choice[],
): ChoiceChange {
  return {
    added: added.filter(choice => !isAmong(current, choice)),
    removed: removed.filter(choice => isAmong(current, choice)),
  };
}

export function choicesIn({added, removed}: ChoiceChange): Choice[] {
  return [...added, ...removed];
}

/** People type a login as they would mention it. */
export function searchTextFor(kind: PickerKind, typed: string): string {
  const isPerson = kind === 'assignees' || kind === 'reviewers';
  return isPerson ? typed.trim().replace(/^@([^/]*\/)?/, '') : typed.trim();
}
