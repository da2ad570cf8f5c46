import {ApiError} from '../apiError';
import type {ApiCall} from '../call';
import {canSee} from '../permissions';
import {isComment} from '../world/post';
import type {Repo, Topic} from '../world/types';
import {type PageArgs, connection} from './connection';
import {matchesQuery} from './resolvers';

const MAX_RESULTS = 1000;
const TERM = /(-?)(?:(\w+):)?(?:"([^"]*)"?|(\S+))/g;
/** Repeating one of these widens a search; any other term narrows it. */
const SCOPE_QUALIFIERS = ['repo', 'org', 'user'];

type Term = {isNegated: boolean; key: string; value: string};

/** The alternatives that a bare OR divides a query into. */
function parseQuery(query: string): Term[][] {
  const groups: Term[][] = [[]];
  let followsNot = false;
  for (const [all, minus, key = '', quoted, bare] of query.matchAll(TERM)) {
    if (all === 'OR') groups.push([]);
    else if (all !== 'AND' && all !== 'NOT') {
      const value = (quoted ?? bare ?? '').toLowerCase();
      groups.at(-1)?.push({isNegated: followsNot || !!minus, key, value});
    }
    followsNot = all === 'NOT';
  }
  return groups;
}

// Spaces at both ends make `includes` match whole words only.
const words = (text: string): string =>
  ` ${
    text
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu)
      ?.join(' ') ?? ''
  } `;

function hasText(topic: Topic, text: string, terms: Term[]): boolean {
  const scope = terms.flatMap(({key, value}) => (key === 'in' ? value : []));
  const parts = {
    title: [topic.title],
    body: [topic.body],
    comments: topic.timeline.filter(isComment).map(({body}) => body),
  };
  return (
    text.replace('#', '') === String(topic.number) ||
    Object.entries(parts)
      .filter(([name]) => !scope.length || scope.join().includes(name))
      .some(([, texts]) => texts.some(one => words(one).includes(words(text))))
  );
}

function topicMatches(
  topic: Topic,
  {key, value}: Term,
  terms: Term[],
): boolean {
  const {state, __typename, author, labels, assignees} = topic;
  const traits = [
    __typename === 'Issue' ? 'issue' : 'pr',
    __typename === 'Issue' ? '' : 'pull-request',
    state === 'OPEN' ? 'open' : 'closed',
    state === 'MERGED' ? 'merged' : 'unmerged',
  ];
  const values = {
    is: traits,
    type: traits,
    state: traits,
    author: [author?.login],
    label: labels.map(({name}) => name),
    assignee: assignees.map(({login}) => login),
  }[key];
  if (values) return values.some(one => one?.toLowerCase() === value);
  return hasText(topic, key ? `${key} ${value}` : value, terms);
}

function matchesTerms(
  call: ApiCall,
  item: Repo | Topic,
  terms: Term[],
): boolean {
  const repo = item.__typename === 'Repository' ? item : item.repository;
  const scopes = terms.filter(({key}) => SCOPE_QUALIFIERS.includes(key));
  const isIn = ({key, value}: Term): boolean =>
    value ===
    (key === 'repo' ? repo.nameWithOwner : repo.owner.login).toLowerCase();
  const passes = (term: Term): boolean =>
    item.__typename === 'Repository'
      ? matchesQuery(term.value, repo.nameWithOwner, repo.description)
      : topicMatches(item, term, terms);
  return (
    terms.length > 0 &&
    canSee(call, repo) &&
    (!scopes.length || scopes.some(isIn)) &&
    terms
      .filter(
        ({key}) => ![...SCOPE_QUALIFIERS, 'in', 'sort', 'fork'].includes(key),
      )
      .every(term => passes(term) !== term.isNegated)
  );
}

export function search(
  call: ApiCall,
  args: PageArgs & {query: string; type: string},
): object {
  const groups = parseQuery(args.query);
  const text = groups.flat().flatMap(({key, value}) => (key ? [] : value));
  if (text.join(' ').length > 256) {
    throw new ApiError(422, 'The search is longer than 256 characters.');
  }
  const isRepos = args.type === 'REPOSITORY';
  const repos = [...new Set(call.world.repos.values())];
  const order = args.query.includes('sort:created') ? 'createdAt' : 'updatedAt';
  const pool: (Repo | Topic)[] = isRepos
    ? repos.sort((a, b) => b.stargazerCount - a.stargazerCount)
    : repos
        .flatMap(repo => [...repo.topics.values()])
        .sort(
          (a, b) => b[order].localeCompare(a[order]) || b.number - a.number,
        );
  const hits = pool.filter(item =>
    groups.some(terms => matchesTerms(call, item, terms)),
  );
  return {
    ...connection(hits.slice(0, MAX_RESULTS), args),
    [isRepos ? 'repositoryCount' : 'issueCount']: hits.length,
  };
}
