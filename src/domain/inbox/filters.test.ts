import {filtersOf} from './filters';

const OPEN = {state: 'open'};
const MERGED = {state: 'merged'};
const BOTS = {state: 'open', isBotsAlone: true};

test.each([
  ['mention', 'Issue', {...MERGED, isBotsAlone: true}, 'forMe'],
  ['subscribed', 'RepositoryAdvisory', undefined, 'forMe'],
  ['security_alert', 'SomethingNew', undefined, 'forMe'],
  ['subscribed', 'RepositoryInvitation', undefined, 'forMe'],
  ['approval_requested', 'WorkflowRun', undefined, 'forMe'],
  ['review_requested', 'PullRequest', undefined, 'forMe'],
  ['review_requested', 'PullRequest', {state: 'draft'}, 'forMe'],
  ['review_requested', 'PullRequest', BOTS, 'everythingElse bots'],
  ['review_requested', 'PullRequest', MERGED, 'everythingElse finished'],
  ['comment', 'Issue', OPEN, 'forMe'],
  ['team_mention', 'Issue', OPEN, 'forMe'],
  ['assign', 'Issue', OPEN, 'forMe'],
  ['author', 'Issue', {...MERGED, hasWordsAfterEnd: true}, 'forMe'],
  [
    'subscribed',
    'Issue',
    {...MERGED, hasWordsAfterEnd: true},
    'everythingElse finished',
  ],
  ['subscribed', 'Issue', undefined, 'everythingElse'],
  ['ci_activity', 'CheckSuite', undefined, 'everythingElse ci'],
  ['subscribed', 'Release', undefined, 'everythingElse releases'],
  ['mention', 'Release', undefined, 'forMe'],
])('%s on %s with %j is under %s', (reason, type, details, expected) => {
  expect(filtersOf({reason, type}, details).join(' ')).toBe(`all ${expected}`);
});
