export const REACTIONS = {
  '+1': {emoji: '👍', name: 'Thumbs up'},
  '-1': {emoji: '👎', name: 'Thumbs down'},
  laugh: {emoji: '😄', name: 'Laugh'},
  confused: {emoji: '😕', name: 'Confused'},
  heart: {emoji: '❤️', name: 'Heart'},
  hooray: {emoji: '🎉', name: 'Hooray'},
  rocket: {emoji: '🚀', name: 'Rocket'},
  eyes: {emoji: '👀', name: 'Eyes'},
} as const;

export type ReactionType = keyof typeof REACTIONS;

export const REACTION_TYPES = Object.keys(REACTIONS) as ReactionType[];
