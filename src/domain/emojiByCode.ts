// Metro loads a default import at once, and a named one when it is first used.
export {default as emojiByCode} from 'markdown-it-emoji/lib/data/full.mjs';
