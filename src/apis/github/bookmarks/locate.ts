import {type Bookmarkable, toBookmarkable} from 'src/domain/bookmark';

import type {GitHubClient} from '../client';
import {query} from '../graphql';
import {LocateBookmarksDocument} from '../operations.generated';
import {toSubjectState} from '../subjects';

export const MAX_IDS = 100;

/** The current names, titles and states of these nodes, less any deleted or inaccessible. */
export async function locate(
  github: GitHubClient,
  ids: string[],
): Promise<Bookmarkable[]> {
  const {data} = await query(
    github,
    LocateBookmarksDocument,
    {ids},
    {isBackground: true},
  );
  // The host may answer with an id in a newer format, so go by position.
  return ids.flatMap((nodeId, index): Bookmarkable | [] => {
    const node = data.nodes[index];
    switch (node?.__typename) {
      case 'Repository': {
        const repo = node.nameWithOwner;
        return {nodeId, kind: 'repo', repo, number: null, title: repo};
      }
      case 'Issue':
      case 'PullRequest': {
        const {__typename: type, repository, number, title} = node;
        const repo = repository.nameWithOwner;
        const state = toSubjectState(node);
        return toBookmarkable({type, repo, number, id: nodeId, title, state});
      }
      default:
        return [];
    }
  });
}
