import type {GitHubClient} from 'src/apis/github/client';
import {query} from 'src/apis/github/graphql';
import {RepositoryOverviewDocument} from 'src/apis/github/operations.generated';
import type {Repository} from 'src/domain/repository/types';
import {splitRepo} from 'src/domain/subject';

/** Uses GraphQL: REST redirects after a rename, and iOS then drops the token. */
export async function fetchRepository(
  github: GitHubClient,
  repo: string,
): Promise<Repository> {
  const {data, required} = await query(
    github,
    RepositoryOverviewDocument,
    splitRepo(repo),
  );
  const {nameWithOwner, stargazerCount, hasIssuesEnabled, ...rest} = required(
    data.repository,
  );
  return {
    ...rest,
    repo: nameWithOwner,
    stars: stargazerCount,
    hasIssues: hasIssuesEnabled,
  };
}
