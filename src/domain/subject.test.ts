import {parseSubject, refOf, subjectKey} from './subject';

test.each([
  ['Issue', 'O/n', '12', 'o/n#12'],
  ['PullRequest', 'o/N', '12', 'o/n#12'],
  ['Issue', 'o/n', '0', null],
  ['Issue', 'o/n', '1e3', null],
  ['Issue', 'o/n', '', null],
  ['Issue', '', '12', null],
  ['CheckSuite', 'o/n', '12', null],
  ['constructor', 'o/n', '12', null],
])('%s in "%s" with id "%s" has the key %s', (type, repo, id, key) => {
  const subject = parseSubject(type, repo, id);
  expect(subject && subjectKey(subject)).toBe(key);
});

test('a reference holds only what identifies its subject', () => {
  const ref = {type: 'Issue', repo: 'o/n', number: 1} as const;
  const thread = {...ref, title: 'Crash'};
  expect(refOf(thread)).toEqual(ref);
});
