import type {GitHubClient} from 'src/apis/github/client';
import {nodesOf, query} from 'src/apis/github/graphql';
import {
  type ListedIssueFragment,
  type ListedPullFragment,
  RepositoryIssuesDocument,
  RepositoryPullsDocument,
  SearchInRepositoryDocument,
} from 'src/apis/github/operations.generated';
import {toActor, toSubjectState} from 'src/apis/github/subjects';
import type {Page} from 'src/domain/page';
import {searchQuery} from 'src/domain/repository/searchQuery';
import type {ListedSubject, SubjectFilter} from 'src/domain/repository/types';
import {splitRepo} from 'src/domain/subject';

type Node = ListedIssueFragment | ListedPullFragment;
type Connection = {
  pageInfo: {hasNextPage: boolean; endCursor: string | null};
  nodes: (Node | Record<PropertyKey, never> | null)[] | null;
};

const toListed = (node: Node): ListedSubject => ({
  number: node.number,
  title: node.title,
  state: toSubjectState(node),
  author: toActor(node.author).login,
  comments: node.comments.totalCount,
  updatedAt: Date.parse(node.updatedAt),
});

async function fetchConnection(
  github: GitHubClient,
  filter: SubjectFilter,
  after: string | null,
): Promise<Connection> {
  if (filter.text) {
    const variables = {query: searchQuery(filter), after};
    return (await query(github, SearchInRepositoryDocument, variables)).data
      .search;
  }
  // Not a search, which lags behind new items and stops at 1,000.
  const where = {...splitRepo(filter.repo), after};
  const isOpen = filter.state === 'open';
  const {data, required} = await (filter.type === 'Issue'
    ? query(github, RepositoryIssuesDocument, {
        ...where,
        states: [isOpen ? 'OPEN' : 'CLOSED'],
      })
    : query(github, RepositoryPullsDocument, {
        ...where,
        states: isOpen ? ['OPEN'] : ['CLOSED', 'MERGED'],
      }));
  return required(data.repository).list;
}

export async function fetchSubjects(
  github: GitHubClient,
  filter: SubjectFilter,
  after: string | null,
): Promise<Page<ListedSubject>> {
  const connection = await fetchConnection(github, filter, after);
  const {hasNextPage, endCursor} = connection.pageInfo;
  return {
    items: nodesOf(connection)
      .filter((node): node is Node => 'number' in node)
      .map(toListed),
    next: hasNextPage ? endCursor : null,
  };
}
