declare module 'markdown-it-emoji/lib/data/full.mjs' {
  const emojiByCode: Record<string, string>;
  export default emojiByCode;
}
