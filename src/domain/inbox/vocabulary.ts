import {capitalize, lowerCase} from 'es-toolkit/string';

import {describeType} from 'src/domain/subjectTypes';

import type {Notification} from './notification';

const FOR_ME = new Map([
  ['approval_requested', 'Approval requested'],
  ['assign', 'Assigned'],
  ['author', 'Author'],
  ['mention', 'Mentioned'],
  ['review_requested', 'Review requested'],
  ['team_mention', 'Team mentioned'],
]);

const NAMES = new Map([
  ...FOR_ME,
  ['ci_activity', 'CI activity'],
  ['comment', 'Commented'],
  ['manual', 'Subscribed'],
]);

export function isForMe({reason}: Notification): boolean {
  return FOR_ME.has(reason);
}

/** A reason in plain words, also one that is new to us. */
export function plainName(code: string): string {
  return NAMES.get(code) ?? capitalize(lowerCase(code));
}

/** The best page on the host that the notification alone can name. */
export function pageOf(row: Notification, webUrl: string): string {
  if (!row.repo) return `${webUrl}/notifications`;
  const {itemPath, listPath} = describeType(row.type);
  const path =
    itemPath && row.subjectId ? [itemPath, row.subjectId] : [listPath];
  return [webUrl, row.repo, ...path].filter(Boolean).join('/');
}
