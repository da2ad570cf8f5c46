import {PixelRatio} from 'react-native';

import {type Look, stateLook} from 'src/components/labels/stateLook';
import {ciRunOf, statusOf} from 'src/domain/inbox/ciTitle';
import type {Notification} from 'src/domain/inbox/notification';
import type {SubjectState} from 'src/domain/subject';
import {describeType} from 'src/domain/subjectTypes';

const CI_LOOKS = new Map<string | undefined, Omit<Look, 'name'>>([
  ['failure', {icon: 'x-circle', color: 'danger'}],
  ['success', {icon: 'check-circle', color: 'open'}],
]);

/** Grey until the state is known. */
export function rowLook(row: Notification, state?: SubjectState): Look {
  const {name, icon, group} = describeType(row.type);
  if (group === 'security') return {name, icon, color: 'danger'};
  const run = ciRunOf(row);
  const result = run && CI_LOOKS.get(statusOf(run));
  if (result) return {name, ...result};
  if (!state) return {name, icon, color: 'secondary'};
  const look = stateLook(state, row.type);
  return {...look, name: `${look.name} ${name.toLowerCase()}`};
}

/** A CI title ends with its result and branch, which must not be cut off. */
export const titleLinesOf = (row: Notification): number =>
  Math.ceil((ciRunOf(row) ? 5 : 2) * PixelRatio.getFontScale());
