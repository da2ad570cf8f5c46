import type {Page} from 'src/domain/page';
import type {FoundRepository} from 'src/domain/search';

import type {GitHubClient} from '../client';
import {nodesOf, query} from '../graphql';
import {SearchRepositoriesDocument} from '../operations.generated';

export async function searchRepositories(
  github: GitHubClient,
  text: string,
  after: string | null,
): Promise<Page<FoundRepository>> {
  const {data, required} = await query(github, SearchRepositoriesDocument, {
    text,
    after,
  });
  const search = required(data.search);
  const {hasNextPage, endCursor} = search.pageInfo;
  return {
    items: nodesOf(search)
      .filter(node => node.__typename === 'Repository')
      .map(node => ({
        repo: node.nameWithOwner,
        ownerAvatarUrl: node.owner.avatarUrl,
        description: node.description,
        stars: node.stargazerCount,
        isPrivate: node.isPrivate,
      })),
    next: hasNextPage ? endCursor : null,
  };
}
