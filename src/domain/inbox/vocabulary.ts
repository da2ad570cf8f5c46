import {capitalize, lowerCase} from 'es-toolkit/string';

import {describeType} from 'src/domain/subjectTypes';

import {ciRunOf, runsQuery} from './ciTitle';
import type {Notification} from './notification';

const NAMES = new Map([
  ['approval_requested', 'Approval requested'],
  ['assign', 'Assigned'],
  ['author', 'Author'],
  ['mention', 'Mentioned'],
  ['review_requested', 'Review requested'],
  ['team_mention', 'Team mentioned'],

  ['ci_activity', 'CI activity'],
  ['comment', 'Commented'],
  ['manual', 'Subscribed'],
]);

/** A reason in plain words, also one that is new to us. */
export function plainName(code: string): string {
  return NAMES.get(code) ?? capitalize(lowerCase(code));
}

/** The best page on the host that the notification alone can name. */
export function pageOf(row: Notification, webUrl: string): string {
  if (!row.repo) return `${webUrl}/notifications`;
  const run = ciRunOf(row);
  if (run)
    return `${webUrl}/${row.repo}/actions?query=${encodeURIComponent(runsQuery(run))}`;
  const {itemPath, listPath} = describeType(row.type);
  const path =
    itemPath && row.subjectId ? [itemPath, row.subjectId] : [listPath];
  return [webUrl, row.repo, ...path].filter(Boolean).join('/');
}
