import {type PostSeed, moveOwnThread, postFields} from './post';
import {addLabel, addRepo} from './repos';
import {type WorldState, register} from './state';
import type {Discussion, DiscussionComment, Repo} from './types';

type DiscussionSeed = PostSeed &
  Partial<
    Pick<Discussion, 'number' | 'title' | 'closed' | 'locked' | 'poll'>
  > & {category?: string; labels?: string[]};

export function addDiscussion(
  store: WorldState,
  where?: string | Repo,
  {category = 'General', labels = [], ...seed}: DiscussionSeed = {},
): Discussion {
  const repo = addRepo(store, where);
  const {number = repo.lastNumber + 1} = seed;
  const discussion = register(store, 'Discussion', {
    number,
    title: `Discussion ${number}`,
    closed: false,
    locked: false,
    poll: null,
    ...seed,
    ...postFields(store, repo, seed),
    category: {name: category, isAnswerable: category === 'Q&A'},
    labels: labels.map(name => addLabel(store, repo, name)),
    answer: null,
    comments: [],
  });
  repo.discussions.set(number, discussion);
  repo.lastNumber = Math.max(repo.lastNumber, number);
  return discussion;
}

/** A top-level comment on a discussion, or a reply to such a comment. */
export function addDiscussionComment(
  store: WorldState,
  parent: Discussion | DiscussionComment,
  {isAnswer, ...seed}: PostSeed & {isAnswer?: boolean} = {},
): DiscussionComment {
  const [topic, replyTo] =
    'topic' in parent ? [parent.topic, parent] : [parent, null];
  const comment = register(store, 'DiscussionComment', {
    ...postFields(store, topic.repository, {body: 'Thanks!', ...seed}),
    topic,
    replyTo,
    replies: [],
    deletedAt: null,
  });
  (replyTo?.replies ?? topic.comments).push(comment);
  if (isAnswer) topic.answer = comment;
  // GitHub does not promise that a reply moves the discussion's time.
  if (!replyTo && topic.updatedAt < comment.createdAt)
    topic.updatedAt = comment.createdAt;
  moveOwnThread(store, topic, comment.author, comment.createdAt);
  return comment;
}
