import {range} from 'es-toolkit';

import {type Reference, numbersFor} from 'src/domain/composer/references';
import {type Actor, splitRepo} from 'src/domain/subject';

import type {GitHubClient} from '../client';
import {nodesOf, query} from '../graphql';
import {
  type AnyReferenceFragment,
  MentionableUsersDocument,
  NumberedReferencesDocument,
  type NumberedReferencesQueryVariables,
  RecentReferencesDocument,
  TitledReferencesDocument,
} from '../operations.generated';
import {toActor, toSubjectState} from '../subjects';

const NUMBER_SLOTS = 11;

/** Most recently updated first. */
function toReferences(nodes: (object | null)[]): Reference[] {
  return nodes
    .filter((node): node is AnyReferenceFragment => !!node && 'number' in node)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    .map(node => ({
      number: node.number,
      title: node.title,
      state: toSubjectState(node),
      type: node.__typename,
    }));
}

export async function fetchRecentReferences(
  github: GitHubClient,
  repo: string,
): Promise<Reference[]> {
  const {data, required} = await query(
    github,
    RecentReferencesDocument,
    splitRepo(repo),
  );
  const {issues, pullRequests} = required(data.repository);
  return toReferences([...nodesOf(issues), ...nodesOf(pullRequests)]);
}

/** A number that is not in use comes back as null, which is no failure. */
async function fetchNumbered(
  github: GitHubClient,
  repo: string,
  numbers: number[],
): Promise<Reference[]> {
  if (!numbers.length) return [];
  const slots = range(NUMBER_SLOTS).map(i => [
    `n${i}`,
    numbers[i] ?? numbers[0],
  ]);
  const {data, required} = await query(github, NumberedReferencesDocument, {
    ...splitRepo(repo),
    ...Object.fromEntries(slots),
  } as NumberedReferencesQueryVariables);
  return toReferences(Object.values(required(data.repository)));
}

export async function searchReferences(
  github: GitHubClient,
  {repo, term}: {repo: string; term: string},
): Promise<Reference[]> {
  const numbers = numbersFor(term);
  if (numbers) return fetchNumbered(github, repo, numbers);
  // In quotes, so that it cannot act as a qualifier or an operator.
  const words = term.match(/[^\s"\\]+/g)?.map(word => `"${word}"`);
  if (!words) return [];
  const search = `repo:${repo} in:title ${words.join(' ')}`;
  const {data} = await query(github, TitledReferencesDocument, {
    issues: `is:issue ${search}`,
    pulls: `is:pr ${search}`,
  });
  return toReferences([...nodesOf(data.issues), ...nodesOf(data.pulls)]);
}

export async function searchPeople(
  github: GitHubClient,
  {repo, term}: {repo: string; term: string},
): Promise<Actor[]> {
  const {data, required} = await query(github, MentionableUsersDocument, {
    ...splitRepo(repo),
    term,
  });
  return nodesOf(required(data.repository).mentionableUsers).map(toActor);
}
