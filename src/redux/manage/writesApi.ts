import {sendDeletion, sendStateAction} from 'src/apis/github/manage/changes';
import {fetchMergeability, sendMerge} from 'src/apis/github/manage/merge';
import {sendChoices} from 'src/apis/github/manage/saveChoices';
import {RequestError} from 'src/domain/failure';
import {
  type Choice,
  type ChoiceChange,
  type PickerKind,
  choicesIn,
  chosenIn,
  isAmong,
  unappliedChange,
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
  return choicesIn(unappliedChange(change, chosenIn(thread, kind)));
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
            !commentsOf(thread).some(
              one => one.id === comment.id && !one.isDeleted,
            ),
        }),
      ),

      mergePull: build.mutation(
        threadMutation<{subject: PullRef} & MergeRequest>({
          isAllowed: thread => canDo(thread, 'merge'),
          async send(github, {repo}, {subject, ...request}) {
            const pull = {...subject, repo};
            // GitHub checks the head commit, but has no such check for the base.
            const {baseRef} = await fetchMergeability(github, pull);
            if (baseRef !== request.baseRef) {
              const message = `Not merged: the base branch is now ${baseRef}.`;
              throw new RequestError({kind: 'rejected', message});
            }
            await sendMerge(github, pull, request);
            return {type: 'patchHeader', patch: {state: 'merged'}};
          },
          isApplied: ({state}) => state === 'merged',
        }),
      ),

      saveChoices: build.mutation(
        threadMutation<ChoicesWrite>({
          isAllowed: (thread, {kind}) => canDo(thread, kind),
          readsFirst: true,
          async send(github, thread, {kind, change}) {
            const current = chosenIn(thread, kind);
            // There is only one, so any change would replace someone else's.
            const [milestone] = kind === 'milestone' ? current : [];
            if (milestone && !isAmong(choicesIn(change), milestone)) {
              const message = `Not saved: someone has set the milestone to ${milestone.name}.`;
              throw new RequestError({kind: 'rejected', message});
            }
            const rest = unappliedChange(change, current);
            if (choicesIn(rest).length)
              await sendChoices(github, thread, kind, rest);
          },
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
