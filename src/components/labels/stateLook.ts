import type {CheckState, SubjectState} from 'src/domain/subject';
import {describeType} from 'src/domain/subjectTypes';
import type {ColorName} from 'src/theme/colors';

import type {OcticonName} from './Icon';

export type Look = {name: string; icon: OcticonName; color: ColorName};

const STATES: Record<Exclude<SubjectState, 'open'>, Look> = {
  draft: {name: 'Draft', icon: 'git-pull-request-draft', color: 'secondary'},
  merged: {name: 'Merged', icon: 'git-merge', color: 'merged'},
  completed: {name: 'Closed', icon: 'issue-closed', color: 'merged'},
  notPlanned: {name: 'Not planned', icon: 'skip', color: 'secondary'},
  closed: {name: 'Closed', icon: 'git-pull-request-closed', color: 'danger'},
};

/** An open subject has the icon of its type. */
export function stateLook(state: SubjectState, type: string): Look {
  return state === 'open'
    ? {name: 'Open', icon: describeType(type).icon, color: 'open'}
    : STATES[state];
}

export const CHECK_LOOKS: Record<CheckState, Look> = {
  passing: {name: 'Checks pass', icon: 'check', color: 'open'},
  failing: {name: 'Checks fail', icon: 'x', color: 'danger'},
  pending: {name: 'Checks running', icon: 'dot-fill', color: 'warning'},
};
