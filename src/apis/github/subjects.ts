import type {Actor, CheckState, SubjectState} from 'src/domain/subject';

import type {ActorFieldsFragment} from './operations.generated';

const GHOST: Actor = {login: 'ghost', avatarUrl: null, isBot: false};

/** A deleted user comes as null. */
export function toActor(actor: ActorFieldsFragment | null | undefined): Actor {
  if (!actor) return GHOST;
  const {login, avatarUrl, __typename} = actor;
  return {login, avatarUrl, isBot: __typename === 'Bot'};
}

/** The aliases that queries use, since `state` differs in type between the two. */
type StateFields =
  | {issueState: string; stateReason: string | null}
  | {pullState: string; isDraft: boolean};

export function toSubjectState(subject: StateFields): SubjectState {
  if ('issueState' in subject) {
    if (subject.issueState !== 'CLOSED') return 'open';
    const {stateReason} = subject;
    return !stateReason || stateReason === 'COMPLETED'
      ? 'completed'
      : 'notPlanned';
  }
  if (subject.pullState === 'MERGED') return 'merged';
  if (subject.pullState === 'CLOSED') return 'closed';
  return subject.isDraft ? 'draft' : 'open';
}

/** For GitHub's `StatusState`: a rollup, or one commit status. */
export function toCheckState(state: string): CheckState {
  if (state === 'SUCCESS') return 'passing';
  return state === 'FAILURE' || state === 'ERROR' ? 'failing' : 'pending';
}
