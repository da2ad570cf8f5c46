import {withRecent} from './search';

test('the newest 15 searches are kept, and a repeat pushes none out', () => {
  const typed = [...'abcdefghijklmnopq', 'H'];
  const recent = typed.reduce(
    (all, query, searchedAt) => withRecent(all, {query, searchedAt}),
    [],
  );
  expect(recent.map(({query}) => query).join('')).toBe('Hqponmlkjigfedc');
});
