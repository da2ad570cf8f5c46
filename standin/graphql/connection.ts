export type PageArgs = {
  first?: number | null;
  last?: number | null;
  before?: string | null;
  after?: string | null;
  skip?: number | null;
};

const idOf = (item: unknown): string => (item as {id?: string}).id ?? '';

const cursorOf = (item: unknown, index: number): string =>
  Buffer.from(`${index}:${idOf(item)}`).toString('base64');

/** The index of a cursor's item, or a position between two if it was removed. */
function positionOf(items: unknown[], cursor: string): number {
  const [index, id] = Buffer.from(cursor, 'base64').toString().split(':');
  if (!/^\d+$/.test(index ?? '')) {
    const message = `\`${cursor}\` does not appear to be a valid cursor.`;
    throw Object.assign(new Error(message), {type: 'INVALID_CURSOR_ARGUMENTS'});
  }
  if (!id) return Number(index);
  const position = items.findIndex(item => idOf(item) === id);
  return position < 0 ? Number(index) - 0.5 : position;
}

/** A page of those `items` that pass `keep`. Cursors stay valid under another filter. */
export function connection<T>(
  items: T[],
  {first, last, before, after, skip}: PageArgs,
  keep: (item: T) => boolean = () => true,
): object {
  const from = after ? positionOf(items, after) : -1;
  const to = before ? positionOf(items, before) : Infinity;
  const kept = items
    .map((node, index) => ({node, index}))
    .filter(({node}) => keep(node));
  const between = kept.filter(({index}) => index > from && index < to);
  const rest = between.slice(skip ?? 0);
  const page = last ? rest.slice(-last) : rest.slice(0, first ?? undefined);
  const edges = page.map(({node, index}) => ({
    node,
    cursor: cursorOf(node, index),
  }));
  return {
    nodes: page.map(({node}) => node),
    edges,
    totalCount: items.length,
    filteredCount: between.length,
    pageCount: page.length,
    pageInfo: {
      startCursor: edges[0]?.cursor,
      endCursor: edges.at(-1)?.cursor,
      hasPreviousPage: page.length > 0 && page[0] !== kept[0],
      hasNextPage: page.length > 0 && page.at(-1) !== kept.at(-1),
    },
  };
}
