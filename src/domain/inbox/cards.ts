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

type Placement = {
  /** The pinned cards, with the rows that still have a place in them. */
  placed: Card[];
  /** The card of each of those rows, by the row's id. */
  cardOf: Map<string, Card>;
  unplaced: Notification[];
};

/** Keeps rows in the places that they had when the user touched the list. */
export function placeRows(
  listed: Notification[],
  pinned: Card[],
  isCleared: (row: Notification) => boolean,
): Placement {
  const cardOf = new Map<string, Card>();
  if (!pinned.length) return {placed: [], cardOf, unplaced: listed};

  const unplaced = new Map<string, Notification>();
  for (const row of listed) unplaced.set(row.id, row);
  const placed = pinned.map(pinnedCard => {
    const card: Card = {...pinnedCard, rows: []};
    for (const asPinned of pinnedCard.rows) {
      const row = unplaced.get(asPinned.id);
      // A cleared row that is back with new activity counts as an arrival.
      if (!row || (row !== asPinned && isCleared(asPinned))) continue;
      unplaced.delete(row.id);
      cardOf.set(row.id, card);
      card.rows.push(row);
    }
    return card;
  });
  return {placed, cardOf, unplaced: [...unplaced.values()]};
}

/**
 * Leaves out the hidden rows, and reads only the cards that hold one. Rows with
 * no place go below the others, so nothing moves under the thumb.
 */
export function arrange(
  {placed, cardOf, unplaced}: Placement,
  hiddenIds: Set<string>,
): Arrangement {
  const isShown = (row: Notification): boolean => !hiddenIds.has(row.id);
  const affected = new Set([...hiddenIds].map(id => cardOf.get(id)));
  const cards = placed
    .map(card =>
      affected.has(card) ? {...card, rows: card.rows.filter(isShown)} : card,
    )
    .filter(card => card.rows.length);
  const loose = groupByRepo(unplaced.filter(isShown), String(placed.length));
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
