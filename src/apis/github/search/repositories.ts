import type {Page} from 'src/domain/page';
import {type FoundRepository, pastedRepository} from 'src/domain/search';
import {splitRepo} from 'src/domain/subject';

import type {GitHubClient} from '../client';
import {nodesOf, query} from '../graphql';
import {
  FindRepositoryDocument,
  type FoundRepositoryFieldsFragment,
  SearchRepositoriesDocument,
} from '../operations.generated';

const toFound = (node: FoundRepositoryFieldsFragment): FoundRepository => ({
  repo: node.nameWithOwner,
  ownerAvatarUrl: node.owner.avatarUrl,
  description: node.description,
  stars: node.stargazerCount,
  isPrivate: node.isPrivate,
});

/** Not a search, which leaves out forks and does not know old names. */
async function findRepository(
  github: GitHubClient,
  repo: string,
): Promise<Page<FoundRepository>> {
  const {data, errors, required} = await query(
    github,
    FindRepositoryDocument,
    splitRepo(repo),
  );
  const isUnknown = errors.some(({type}) => type === 'NOT_FOUND');
  return {
    items: isUnknown ? [] : [toFound(required(data.repository))],
    next: null,
  };
}

export async function searchRepositories(
  github: GitHubClient,
  text: string,
  after: string | null,
): Promise<Page<FoundRepository>> {
  const pasted = pastedRepository(text, github.host.webUrl);
  if (pasted) return findRepository(github, pasted);
  const {data, required} = await query(github, SearchRepositoriesDocument, {
    text,
    after,
  });
  const search = required(data.search);
  const {hasNextPage, endCursor} = search.pageInfo;
  return {
    items: nodesOf(search)
      .filter(node => node.__typename === 'Repository')
      .map(toFound),
    next: hasNextPage ? endCursor : null,
  };
}
