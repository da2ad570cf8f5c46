const MAX_RECENT = 15;
/** GitHub refuses a longer search. */
const LONGEST_SEARCH = 256;
// Such as "https://github.com/o/n/issues/3" and "git@github.com:o/n.git".
const ADDRESS =
  /^(?:git clone )?[<("'“]?(?:[a-z+]+:\/\/)?(?:git@|www\.)?([\w.-]+(?::\d+(?=\/[^/]+\/))?)[/:]([\w-]+)\/([\w.-]+?)(?:\.git)?(?:[/?#]\S*|[>)"'”.,]*)$/i;

export type RecentSearch = {query: string; searchedAt: number};

export type FoundRepository = {
  repo: string;
  ownerAvatarUrl: string;
  description: string | null;
  stars: number;
  isPrivate: boolean;
};

/** Typed or pasted text, as it is sent and remembered. */
export function tidySearch(text: string): string {
  return text
    .normalize()
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

/** Puts a search first, in place of any that differs only in letter case. */
export function withRecent(
  recent: RecentSearch[],
  search: RecentSearch,
): RecentSearch[] {
  const folded = search.query.toLowerCase();
  const others = recent.filter(({query}) => query.toLowerCase() !== folded);
  return [search, ...others].slice(0, MAX_RECENT);
}

export function searchProblem(query: string): string | null {
  return [...query].length > LONGEST_SEARCH
    ? `A search can have at most ${LONGEST_SEARCH} characters.`
    : null;
}

/** The "owner/name" in a pasted page or clone address, on the host or github.com. */
export function pastedRepository(text: string, webUrl: string): string | null {
  const [, host = '', owner, name] = ADDRESS.exec(text) ?? [];
  const isKnown = [webUrl.replace(/^\w+:\/\/|\/.*/g, ''), 'github.com'].some(
    known => known.toLowerCase() === host.toLowerCase(),
  );
  return isKnown ? `${owner}/${name}` : null;
}
