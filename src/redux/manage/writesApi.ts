import {sendDeletion, sendStateAction} from 'src/apis/github/manage/changes';
import {sendMerge} from 'src/apis/github/manage/merge';
import {sendChoices} from 'src/apis/github/manage/saveChoices';
import {
  type Choice,
  type ChoiceChange,
  type PickerKind,
  chosenIn,
  unappliedChoices,
} from 'src/domain/manage/choices';
import type {MergeRequest} from 'src/domain/manage/merging';
import {type StateAction, canDelete, canDo} from 'src/domain/manage/rights';
import {type PullRef, type SubjectRef, isFinished} from 'src/domain/subject';
import {commentsOf} from 'src/domain/thread/timeline';
import type {Comment, Thread} from 'src/domain/thread/types';
import {githubApi} from 'src/redux/api/githubApi';

import {threadMutation} from './threadMutation';

type ChoicesWrite = {
  subject: SubjectRef;
  kind: PickerKind;
  change: ChoiceChange;
};

const IS_APPLIED: Record<StateAction, (thread: Thread) => boolean> = {
  close: ({state}) => isFinished(state),
  reopen: ({state}) => !isFinished(state),
  lock: ({locked}) => locked,
  unlock: ({locked}) => !locked,
};

function unapplied(thread: Thread, {kind, change}: ChoicesWrite): Choice[] {
  return unappliedChoices(change, chosenIn(thread, kind));
}

export const {changeState, deleteComment, mergePull, saveChoices} =
  githubApi.injectEndpoints({
    endpoints: build => ({
      changeState: build.mutation(
        threadMutation<{subject: SubjectRef; action: StateAction}>({
          isAllowed: (thread, {action}) => canDo(thread, action),
          send: async (github, thread, {action}) => ({
            type: 'patchHeader',
            patch: await sendStateAction(github, thread, action),
          }),
          isApplied: (thread, {action}) => IS_APPLIED[action](thread),
        }),
      ),

      deleteComment: build.mutation(
        threadMutation<{subject: SubjectRef; comment: Comment}>({
          isAllowed: (_thread, {comment}) => canDelete(comment),
          async send(github, _thread, {comment}) {
            await sendDeletion(github, comment);
            return {type: 'removeComment', id: comment.id};
          },
          isApplied: (thread, {comment}) =>
            !commentsOf(thread).some(({id}) => id === comment.id),
        }),
      ),

      mergePull: build.mutation(
        threadMutation<{subject: PullRef} & MergeRequest>({
          isAllowed: thread => canDo(thread, 'merge'),
          async send(github, {repo}, {subject, ...request}) {
            await sendMerge(github, {...subject, repo}, request);
            return {type: 'patchHeader', patch: {state: 'merged'}};
          },
          isApplied: ({state}) => state === 'merged',
        }),
      ),

      saveChoices: build.mutation(
        threadMutation<ChoicesWrite>({
          isAllowed: (thread, {kind}) => canDo(thread, kind),
          send: (github, thread, {kind, change}) =>
            sendChoices(github, thread, kind, change),
          isApplied: (thread, write) => !unapplied(thread, write).length,
          // GitHub silently leaves out someone who cannot be assigned.
          verify(thread, write) {
            const names = unapplied(thread, write)
              // A team's request may at once be handed on to its members.
              .filter(({isTeam}) => !isTeam)
              .map(({name}) => name)
              .join(', ');
            const message = `GitHub ignored the change to ${names}.`;
            return names ? {kind: 'rejected', message} : null;
          },
        }),
      ),
    }),
  }).endpoints;
