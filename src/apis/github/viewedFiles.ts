import type {ViewedFile} from 'src/domain/files/fileChange';
import type {Page} from 'src/domain/page';

import type {GitHubClient} from './client';
import {mutate, nodesOf, query} from './graphql';
import {
  MarkFileViewedDocument,
  UnmarkFileViewedDocument,
  ViewedFilesDocument,
} from './operations.generated';

export async function fetchViewedFiles(
  github: GitHubClient,
  id: string,
  after: string | null,
): Promise<Page<ViewedFile>> {
  const {data, required} = await query(github, ViewedFilesDocument, {
    id,
    after,
  });
  const files = required(
    data.node?.__typename === 'PullRequest' ? data.node.files : null,
  );
  return {
    // A file that changed after it was ticked is DISMISSED.
    items: nodesOf(files).map(({path, viewerViewedState}) => ({
      path,
      isViewed: viewerViewedState === 'VIEWED',
    })),
    next: files.pageInfo.hasNextPage ? files.pageInfo.endCursor : null,
  };
}

export async function sendViewed(
  github: GitHubClient,
  id: string,
  {path, isViewed}: ViewedFile,
): Promise<void> {
  if (isViewed) await mutate(github, MarkFileViewedDocument, {id, path});
  else await mutate(github, UnmarkFileViewedDocument, {id, path});
}
