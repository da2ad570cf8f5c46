import {REACTION_TYPES, type ReactionType} from 'src/domain/reaction';
import type {Reactions} from 'src/domain/thread/types';

/** The reactions that the user has turned on or off, not yet confirmed. */
export type Wishes = Partial<Record<ReactionType, boolean>>;

export function unmetWishes(held: Reactions, wishes: Wishes): ReactionType[] {
  return REACTION_TYPES.filter(
    type => wishes[type] === !held.viewerReactions.includes(type),
  );
}

/** What the host will hold once the wishes are met. */
export function withWishes(held: Reactions, wishes: Wishes = {}): Reactions {
  const reactions = {...held.reactions};
  for (const type of unmetWishes(held, wishes)) {
    const count = (reactions[type] ?? 0) + (wishes[type] ? 1 : -1);
    if (count > 0) reactions[type] = count;
    else delete reactions[type];
  }
  const viewerReactions = REACTION_TYPES.filter(
    type => wishes[type] ?? held.viewerReactions.includes(type),
  );
  return {reactions, viewerReactions, viewerCanReact: held.viewerCanReact};
}
