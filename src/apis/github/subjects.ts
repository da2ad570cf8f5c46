import type {Actor, CheckState, SubjectState} from 'src/domain/subject';

import type {ActorFieldsFragment} from './operations.generated';

const GHOST: Actor = {login: 'ghost', avatarUrl: null, isBot: false};

/** Copilot reviews under one bot account and writes code under another. */
const COPILOT = /^copilot-(?:swe-agent|pull-request-reviewer)(?:\[bot\])?$/;

/** The name that GitHub shows for a login, or for a commit's author. */
export function toLogin(login: string | null | undefined): string {
  return login?.replace(COPILOT, 'Copilot') ?? GHOST.login;
}

/** A deleted user comes as null. */
export function toActor(actor: ActorFieldsFragment | null | undefined): Actor {
  if (!actor) return GHOST;
  const login = toLogin(actor.login);
  return {
    login,
    ...(login !== actor.login && {apiLogin: actor.login}),
    avatarUrl: actor.avatarUrl,
    isBot: actor.__typename === 'Bot',
  };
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
