import {pastedRepository, withRecent} from './search';

test('the newest 15 searches are kept, and a repeat pushes none out', () => {
  const typed = [...'abcdefghijklmnopq', 'H'];
  const recent = typed.reduce(
    (all, query, searchedAt) => withRecent(all, {query, searchedAt}),
    [],
  );
  expect(recent.map(({query}) => query).join('')).toBe('Hqponmlkjigfedc');
});

test.each([
  ['https://github.com/o/n.js', 'o/n.js'],
  ['HTTP://www.GitHub.com/o/n/', 'o/n'],
  ['github.com/o/n/actions/runs/1?check=2#step', 'o/n'],
  ['git clone git@github.com:o/n.git', 'o/n'],
  ['git@github.com:42/n.git', '42/n'],
  ['<https://git.example:8443/o/n>', 'o/n'],
  ['https://other.example/o/n', null],
  ['o/n', null],
])('the repository in %s is %s', (text, repo) => {
  expect(pastedRepository(text, 'https://git.example:8443')).toBe(repo);
});
