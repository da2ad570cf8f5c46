import type {OcticonName} from 'src/components/labels/Icon';
import {type Look, stateLook} from 'src/components/labels/stateLook';
import type {Notification, RowDetails} from 'src/domain/inbox/notification';
import {plainName} from 'src/domain/inbox/vocabulary';

const ICONS = new Map<string, OcticonName>([
  ['Issue', 'issue-opened'],
  ['PullRequest', 'git-pull-request'],
  ['Commit', 'git-commit'],
  ['Release', 'tag'],
  ['Discussion', 'comment-discussion'],
  ['CheckSuite', 'workflow'],
  ['WorkflowRun', 'workflow'],
  ['RepositoryInvitation', 'mail'],
  ['RepositoryAdvisory', 'shield'],
  ['RepositoryDependabotAlertsThread', 'shield'],
  ['RepositoryVulnerabilityAlert', 'shield'],
]);

/** Grey until the state is known. */
export function rowLook({type}: Notification, details?: RowDetails): Look {
  const name = plainName(type);
  if (!details)
    return {name, icon: ICONS.get(type) ?? 'bell', color: 'secondary'};
  const look = stateLook(details.state, type === 'PullRequest');
  return {...look, name: `${look.name} ${name.toLowerCase()}`};
}
