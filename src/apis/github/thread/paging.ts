import {isTooHeavy, toFailure} from 'src/domain/failure';

export type Connection<Node> = {
  pageInfo: {hasNextPage: boolean; endCursor: string | null};
  nodes: (Node | null)[] | null;
};

export const FULL_PAGE = 100;

/** GitHub gives up on a query after 10 s, and may manage a smaller one. */
export async function withSmallerRetry<T>(
  size: number,
  fetchPage: (size: number) => Promise<T>,
): Promise<T> {
  try {
    return await fetchPage(size);
  } catch (error) {
    if (!isTooHeavy(toFailure(error))) throw error;
    return fetchPage(Math.ceil(size / 4));
  }
}

/** The nodes of `page` and of every page after it. */
export async function allNodes<Node>(
  page: Connection<Node>,
  size: number,
  fetchPage: (paging: {
    size: number;
    after: string | null;
  }) => Promise<Connection<Node>>,
): Promise<Node[]> {
  const nodes = [...(page.nodes ?? [])];
  let {pageInfo} = page;
  while (pageInfo.hasNextPage) {
    const after = pageInfo.endCursor;
    const next = await withSmallerRetry(size, size => fetchPage({size, after}));
    nodes.push(...(next.nodes ?? []));
    if (next.pageInfo.endCursor === after) break;
    pageInfo = next.pageInfo;
  }
  return nodes.filter(node => node !== null);
}
