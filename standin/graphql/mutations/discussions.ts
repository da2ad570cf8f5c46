import {remove} from 'es-toolkit';

import {ApiError} from '../../apiError';
import type {Discussion, DiscussionComment} from '../../world/types';
import {checkedPost} from '../../writes';
import {type Mutations, nodeOf} from '../resolvers';
import {editBody, editableNode} from './comments';

type Input = Record<'id' | 'discussionId' | 'commentId' | 'body', string> & {
  replyToId?: string | null;
};

export const discussionMutations: Mutations = {
  addDiscussionComment(call, {discussionId, replyToId, body}: Input) {
    const discussion = nodeOf<Discussion>(call, discussionId, 'Discussion');
    const parent = replyToId
      ? nodeOf<DiscussionComment>(call, replyToId, 'DiscussionComment')
      : null;
    if (parent?.replyTo)
      throw new ApiError(
        422,
        'Parent comment is already in a thread, cannot reply to it',
      );
    const seed = checkedPost(call, discussion, body);
    return {
      comment: call.world.addDiscussionComment(parent ?? discussion, seed),
    };
  },
  updateDiscussion: (call, {discussionId: id, body}: Input) => ({
    discussion: editBody(call, editableNode(call, id, 'Discussion'), body),
  }),
  updateDiscussionComment: (call, {commentId: id, body}: Input) => ({
    comment: editBody(call, editableNode(call, id, 'DiscussionComment'), body),
  }),
  /** A comment that has replies is wiped, and not removed. */
  deleteDiscussionComment(call, {id}: Input) {
    const comment = editableNode<DiscussionComment>(
      call,
      id,
      'DiscussionComment',
    );
    const {topic, replyTo, replies} = comment;
    if (topic.answer === comment) topic.answer = null;
    if (replies.length) {
      Object.assign(comment, {
        body: '',
        author: null,
        deletedAt: call.world.clock.now(),
      });
    } else {
      remove(replyTo?.replies ?? topic.comments, other => other === comment);
      call.world.nodes.delete(id);
    }
    return {comment};
  },
};
