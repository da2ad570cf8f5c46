import {capitalize, lowerCase} from 'es-toolkit/string';

import {subjectUrl} from 'src/domain/subject';
import {describeType} from 'src/domain/subjectTypes';

import {ciRunOf, runsQuery} from './ciTitle';
import {type Notification, subjectOf} from './notification';

const NAMES = new Map([
  ['approval_requested', 'Approval requested'],
  ['assign', 'Assigned'],
  ['author', 'Author'],
  ['mention', 'Mentioned'],
  ['review_requested', 'Review requested'],
  ['team_mention', 'Team mentioned'],

  ['subscribed', 'Subscribed'],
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
  const subject = subjectOf(row);
  if (subject) return subjectUrl(webUrl, subject);
  const {listPath, searchParam} = describeType(row.type);
  const list = [webUrl, row.repo, listPath].filter(Boolean).join('/');
  if (!searchParam) return list;
  // In quotes, so that no word of the title is taken for a qualifier.
  const search = `"${row.title.replace(/["\\]/g, ' ').trim()}" in:title`;
  return `${list}?${searchParam}=${encodeURIComponent(search)}`;
}
