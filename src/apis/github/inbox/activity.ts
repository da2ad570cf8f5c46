import type {GitHubClient} from 'src/apis/github/client';
import {nodesOf, query} from 'src/apis/github/graphql';
import {RecentActivityDocument} from 'src/apis/github/operations.generated';
import {type Notification, issueOrPullOf} from 'src/domain/inbox/notification';
import type {Activity} from 'src/domain/inbox/ownActivity';
import {splitRepo} from 'src/domain/subject';

/** What has happened in a row's thread since a time. Null if not all is known. */
export async function fetchActivity(
  github: GitHubClient,
  row: Notification,
  since: number,
): Promise<Activity[] | null> {
  const subject = issueOrPullOf(row);
  if (!subject) return null;
  const {data, errors} = await query(github, RecentActivityDocument, {
    ...splitRepo(subject.repo),
    number: subject.number,
    since: new Date(since).toISOString(),
  });
  const topic = data.repository?.issueOrPullRequest;
  if (!topic || errors.length) return null;
  const isIssue = topic.__typename === 'Issue';
  const items = isIssue ? topic.issueItems : topic.pullItems;
  if (items.pageInfo.hasPreviousPage) return null;

  const activity = (at: string, by?: {login: string} | null): Activity => ({
    at: Date.parse(at),
    isViewer: by?.login === data.viewer.login,
  });
  const events = nodesOf<NonNullable<typeof items.nodes>[number] & {}>(
    items,
  ).flatMap(item => {
    if ('createdAt' in item) return activity(item.createdAt, item.actor);
    if (!('commit' in item)) return [];
    return activity(item.commit.committedDate, item.commit.committer?.user);
  });
  const reviews = (isIssue ? [] : nodesOf(topic.reviews)).flatMap(review =>
    review.submittedAt ? activity(review.submittedAt, review.author) : [],
  );
  const edits = [topic, ...nodesOf(topic.comments)].flatMap(post =>
    post.lastEditedAt ? activity(post.lastEditedAt, post.editor) : [],
  );
  return [...events, ...reviews, ...edits];
}
