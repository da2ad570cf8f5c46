import type {GitHubClient} from 'src/apis/github/client';
import {nodesOf, query} from 'src/apis/github/graphql';
import {RecentActivityDocument} from 'src/apis/github/operations.generated';
import {fetchThread} from 'src/apis/github/thread/fetchThread';
import {type Notification, subjectOf} from 'src/domain/inbox/notification';
import type {Activity} from 'src/domain/inbox/ownActivity';
import {type SubjectRef, isIssueOrPull, splitRepo} from 'src/domain/subject';
import {commentsOf} from 'src/domain/thread/timeline';

/** For a subject that has no timeline to ask, and whose comments load whole. */
async function fetchCommentActivity(
  github: GitHubClient,
  subject: SubjectRef,
): Promise<Activity[] | null> {
  const thread = await fetchThread(github, subject, {});
  if (thread.missing) return null;
  return commentsOf(thread)
    .filter(({isCommitMessage}) => !isCommitMessage)
    .flatMap(({createdAt, editedAt, viewerDidAuthor}) => [
      {at: createdAt, isViewer: viewerDidAuthor},
      // The editor is not known, and an edit can add a mention.
      ...(editedAt ? [{at: editedAt, isViewer: false}] : []),
    ]);
}

/** What has happened in a row's thread since a time. Null if not all is known. */
export async function fetchActivity(
  github: GitHubClient,
  row: Notification,
  since: number,
): Promise<Activity[] | null> {
  const subject = subjectOf(row);
  if (!subject) return null;
  if (!isIssueOrPull(subject)) return fetchCommentActivity(github, subject);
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
