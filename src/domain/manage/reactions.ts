import {REACTION_TYPES, type ReactionType} from 'src/domain/reaction';
import type {Reactions} from 'src/domain/thread/types';

/** The reactions that the user has turned on or off, not yet confirmed. */
export type PendingReactions = Partial<Record<ReactionType, boolean>>;

export function unsentReactions(
  confirmed: Reactions,
  pendingReactions: PendingReactions,
): ReactionType[] {
  return REACTION_TYPES.filter(
    type =>
      pendingReactions[type] === !confirmed.viewerReactions.includes(type),
  );
}

/** The reactions as they will be once GitHub confirms the pending ones. */
export function withPendingReactions(
  confirmed: Reactions,
  pendingReactions: PendingReactions = {},
): Reactions {
  const reactions = {...confirmed.reactions};
  for (const type of unsentReactions(confirmed, pendingReactions)) {
    const count = (reactions[type] ?? 0) + (pendingReactions[type] ? 1 : -1);
    if (count > 0) reactions[type] = count;
    else delete reactions[type];
  }
  const viewerReactions = REACTION_TYPES.filter(
    type => pendingReactions[type] ?? confirmed.viewerReactions.includes(type),
  );
  return {reactions, viewerReactions, viewerCanReact: confirmed.viewerCanReact};
}
