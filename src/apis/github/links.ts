import LinkHeader from 'http-link-header';

import type {Reply} from 'src/apis/http';

/**
 * The page number that a reply's Link header gives for `rel`. Callers ask for
 * pages by number, so that a token never follows an address from a header.
 */
export function linkedPage(reply: Reply, rel: 'next' | 'last'): number | null {
  const [link] = LinkHeader.parse(reply.headers.link ?? '').rel(rel);
  return link ? Number(new URL(link.uri).searchParams.get('page')) : null;
}
