import type {Notification} from './notification';

export type Card = {key: string; repo: string; rows: Notification[]};

/** One card a repository, in the order of each one's first row. */
export function groupByRepo(rows: Notification[], keyPrefix = ''): Card[] {
  const cards = new Map<string, Card>();
  for (const row of rows) {
    const {repo} = row;
    const card = cards.get(repo);
    if (card) card.rows.push(row);
    else cards.set(repo, {key: `${keyPrefix}/${repo}`, repo, rows: [row]});
  }
  return [...cards.values()];
}

export type Arrangement = {
  /** Every card to draw, from the top. */
  cards: Card[];
  /** The last of those: the cards of rows that have no pinned place. */
  loose: Card[];
};

/**
 * Keeps rows in the places that they had when the user touched the list. What
 * has come since goes below them, so nothing moves under the thumb.
 */
export function arrange(
  listed: Notification[],
  pinned: Card[],
  isCleared: (row: Notification) => boolean,
): Arrangement {
  const unplaced = new Map<string, Notification>();
  for (const row of listed) unplaced.set(row.id, row);

  const cards: Card[] = [];
  for (const card of pinned) {
    const rows: Notification[] = [];
    for (const asPinned of card.rows) {
      const row = unplaced.get(asPinned.id);
      // A cleared row that is back with new activity counts as an arrival.
      if (!row || (row !== asPinned && isCleared(asPinned))) continue;
      unplaced.delete(row.id);
      rows.push(row);
    }
    if (rows.length) cards.push({...card, rows});
  }
  const loose = groupByRepo([...unplaced.values()], String(pinned.length));
  return {cards: [...cards, ...loose], loose};
}

/** The listed row after `id`, going round from the top but past no row twice. */
export function rowAfter(
  id: string,
  pinned: Card[],
  {cards, loose}: Arrangement,
  passedIds: string[],
): Notification | undefined {
  const listed = new Map(
    cards.flatMap(card => card.rows).map(row => [row.id, row]),
  );
  [id, ...passedIds].forEach(passed => listed.delete(passed));
  const order = [...pinned, ...loose].flatMap(card =>
    card.rows.map(row => row.id),
  );
  const at = order.indexOf(id) + 1;
  const next = [...order.slice(at), ...order].find(other => listed.has(other));
  return next === undefined ? undefined : listed.get(next);
}
