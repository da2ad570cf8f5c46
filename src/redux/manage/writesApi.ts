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
import {type SubjectRef, isFinished} from 'src/domain/subject';
import {commentsOf} from 'src/domain/thread/timeline';
import type {Comment, Thread} from 'src/domain/thread/types';

import {type Write, changeThread, reread} from './threadMutation';

const IS_APPLIED: Record<StateAction, (thread: Thread) => boolean> = {
  close: ({state}) => isFinished(state),
  reopen: ({state}) => !isFinished(state),
  lock: ({locked}) => locked,
  unlock: ({locked}) => !locked,
};

export function changeState(ref: SubjectRef, action: StateAction): Write {
  return changeThread(ref, {
    isAllowed: thread => canDo(thread, action),
    send: async (github, thread) => ({
      type: 'patchHeader',
      patch: await sendStateAction(github, thread, action),
    }),
    isMade: IS_APPLIED[action],
  });
}

export function deleteComment(ref: SubjectRef, comment: Comment): Write {
  return changeThread(ref, {
    isAllowed: () => canDelete(comment),
    async send(github) {
      await sendDeletion(github, comment);
      return {type: 'removeComment', id: comment.id};
    },
    isMade: thread => !commentsOf(thread).some(({id}) => id === comment.id),
  });
}

export function mergePull(ref: SubjectRef, request: MergeRequest): Write {
  return changeThread(ref, {
    isAllowed: thread => canDo(thread, 'merge'),
    async send(github, thread) {
      await sendMerge(github, thread, request);
      return {type: 'patchHeader', patch: {state: 'merged'}};
    },
    isMade: ({state}) => state === 'merged',
  });
}

export function saveChoices(
  ref: SubjectRef,
  kind: PickerKind,
  change: ChoiceChange,
): Write {
  const undoneIn = (thread: Thread): Choice[] =>
    unappliedChoices(change, chosenIn(thread, kind));
  return async dispatch => {
    let undone: Choice[] = [];
    const failure = await dispatch(
      changeThread(ref, {
        isAllowed: thread => canDo(thread, kind),
        async send(github, thread) {
          await sendChoices(github, thread, kind, change);
          // GitHub leaves out, without a word, someone who cannot be assigned.
          const held = await dispatch(reread(ref));
          // A team's request may at once be handed on to its members.
          if (held) undone = undoneIn(held).filter(({isTeam}) => !isTeam);
        },
        isMade: thread => !undoneIn(thread).length,
      }),
    );
    if (!undone.length) return failure;
    const names = undone.map(({name}) => name).join(', ');
    return {
      kind: 'rejected',
      message: `GitHub ignored the change to ${names}.`,
    };
  };
}
