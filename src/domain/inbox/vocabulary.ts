import {capitalize, lowerCase} from 'es-toolkit/string';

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
  ['CheckSuite', 'Checks'],
  ['RepositoryAdvisory', 'Advisory'],
  ['RepositoryDependabotAlertsThread', 'Alert'],
  ['RepositoryInvitation', 'Invitation'],
  ['RepositoryVulnerabilityAlert', 'Alert'],
]);

export function isForMe({reason}: Notification): boolean {
  return FOR_ME.has(reason);
}

/** A reason or a subject type in plain words, also one that is new to us. */
export function plainName(code: string): string {
  return NAMES.get(code) ?? capitalize(lowerCase(code));
}

// The page of one subject, and the page that lists its kind.
const PAGES = new Map<string, [one: string | null, list: string]>([
  ['Issue', ['issues', 'issues']],
  ['PullRequest', ['pull', 'pulls']],
  ['Commit', ['commit', 'commits']],
  ['Discussion', ['discussions', 'discussions']],
  ['Release', [null, 'releases']],
  ['CheckSuite', [null, 'actions']],
  ['WorkflowRun', [null, 'actions']],
  ['RepositoryAdvisory', [null, 'security/advisories']],
  ['RepositoryDependabotAlertsThread', [null, 'security/dependabot']],
  ['RepositoryVulnerabilityAlert', [null, 'security/dependabot']],
  ['RepositoryInvitation', [null, 'invitations']],
]);

/** The best page on the host that the notification alone can name. */
export function pageOf(row: Notification, webUrl: string): string {
  if (!row.repo) return `${webUrl}/notifications`;
  const [one, list] = PAGES.get(row.type) ?? [];
  const path = one && row.subjectId ? [one, row.subjectId] : [list];
  return [webUrl, row.repo, ...path].filter(Boolean).join('/');
}
