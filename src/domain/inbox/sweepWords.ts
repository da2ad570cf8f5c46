export type Staying = {forMe: number; others: number; snoozed: number};

/** "The 9 for you stay, and so do 3 snoozed and anything newer." */
export function whatStays({forMe, others, snoozed}: Staying): string {
  const [first, ...rest] = [
    {count: forMe, words: `${forMe} for you`},
    {count: others, words: forMe ? `the other ${others}` : `other ${others}`},
    {count: snoozed, words: `${snoozed} snoozed`},
  ].filter(({count}) => count);
  if (!first) return 'Anything newer stays unread.';
  const verb = first.count === 1 ? 'stays' : 'stay';
  const also = rest.length
    ? `do ${rest.map(({words}) => words).join(', ')} and anything newer`
    : 'does anything newer';
  return `The ${first.words} ${verb}, and so ${also}.`;
}
