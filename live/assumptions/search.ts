import type {GitHubClient} from 'src/apis/github/client';
import {query} from 'src/apis/github/graphql';
import {TypedDocumentString} from 'src/apis/github/operations.generated';
import type {IssueOrPullRef} from 'src/domain/subject';

import {
  type Assumption,
  type Finding,
  couldNotTell,
  settled,
  tally,
} from '../findings';
import {type Inbox, querySubject, readEach} from '../inbox';

const NEW_FOR_MS = 5 * 60_000;

type Found = {search: {issueCount: number; nodes: {number?: number}[]}};
type SearchSample = IssueOrPullRef & {title: string; createdAt: string};

const SEARCH = new TypedDocumentString<Found, {text: string}>(`
  query LiveSearch($text: String!) {
    search(type: ISSUE, query: $text, first: 100) {
      issueCount
      nodes { ... on Issue { number } ... on PullRequest { number } }
    }
  }`);

/** Whether a search finds the subject. Null if it has too many hits to tell. */
async function finds(
  github: GitHubClient,
  {repo, type, number}: IssueOrPullRef,
  terms: string,
): Promise<boolean | null> {
  const text = `repo:${repo} is:${type === 'Issue' ? 'issue' : 'pr'} ${terms}`;
  const {data, required} = await query(github, SEARCH, {text});
  const {issueCount, nodes} = required(data.search);
  if (nodes.some(node => node.number === number)) return true;
  return issueCount > nodes.length ? null : false;
}

function loadSubjects({github, issues, pulls}: Inbox): Promise<SearchSample[]> {
  const fields = 'title createdAt';
  return readEach([...issues.slice(0, 3), ...pulls.slice(0, 3)], async ref => ({
    ...ref,
    ...(await querySubject<Pick<SearchSample, 'title' | 'createdAt'>>(
      github,
      ref,
      `... on Issue { ${fields} } ... on PullRequest { ${fields} }`,
    )),
  }));
}

/** For each subject that its whole term finds, whether its prefix does not. */
async function missesPrefix(
  inbox: Inbox,
  termsOf: (subject: SearchSample) => [whole: string, prefix: string] | null,
): Promise<boolean[]> {
  const results = await readEach(await loadSubjects(inbox), async subject => {
    const terms = termsOf(subject);
    if (!terms || !(await finds(inbox.github, subject, terms[0]))) return [];
    const isFound = await finds(inbox.github, subject, terms[1]);
    return isFound === null ? [] : [!isFound];
  });
  return results.flat();
}

export const SEARCH_ASSUMPTIONS: Assumption[] = [
  {
    claim: 'Search does not match the start of a word',
    async check(inbox: Inbox): Promise<Finding> {
      const results = await missesPrefix(inbox, ({title}) => {
        const word = /\b[a-z]{7,}\b/i.exec(title)?.[0];
        // Three letters of a long word are too few to be its stem.
        const start = word?.slice(0, 3);
        if (!word || RegExp(`\\b${start}\\b`, 'i').test(title)) return null;
        return [`in:title ${word}`, `in:title ${start}`];
      });
      return tally(results, 'long words in titles');
    },
  },
  {
    claim: 'Search does not match the start of a number',
    async check(inbox: Inbox): Promise<Finding> {
      const results = await missesPrefix(inbox, ({number, title}) => {
        const start = String(Math.floor(number / 10));
        // A body or a title may hold those digits for a reason of its own.
        if (number < 100 || title.includes(start)) return null;
        return [`in:title ${number}`, `in:title ${start}`];
      });
      return tally(results, 'numbers of three digits or more');
    },
  },
  {
    claim: 'Search is late to find new issues and pull requests',
    async check(inbox: Inbox): Promise<Finding> {
      const fresh = (await loadSubjects(inbox)).filter(
        ({createdAt}) => Date.now() - Date.parse(createdAt) < NEW_FOR_MS,
      );
      const found = await readEach(fresh, subject =>
        finds(inbox.github, subject, 'sort:created-desc'),
      );
      if (found.includes(false)) return settled(true, 'a new one was missing');
      return couldNotTell(
        found.length
          ? `all ${found.length} from the last five minutes were found by now`
          : 'found none from the last five minutes',
      );
    },
  },
  {
    claim: "GraphQL searches do not count against REST's 30 a minute",
    async check({github}: Inbox): Promise<Finding> {
      type Limits = {resources: {search: {used: number}}};
      const used = async (): Promise<number> =>
        (await github.send<Limits>({path: '/rate_limit'})).body.resources.search
          .used;
      const before = await used();
      await query(github, SEARCH, {text: 'is:issue author:@me'});
      const after = await used();
      if (after < before) return couldNotTell('the minute ended meanwhile');
      return settled(after === before, `one search used ${after - before}`);
    },
  },
];
