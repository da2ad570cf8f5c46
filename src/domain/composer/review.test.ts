import {describePending, findUnseenChange} from './review';

const pending = {id: 'R', body: '', commentCount: 1, commitOid: 'a'};
const status = (headOid, review: any = null) => ({headOid, pending: review});

test.each([
  [undefined, status('a'), null],
  [undefined, status('b'), 'new commits'],
  [status('b'), status('b'), null],
  [status('b'), status('c'), 'new commits'],
  [undefined, status('a', pending), 'pending review'],
  [status('a', pending), status('a', pending), null],
  [status('a', pending), status('a', {...pending, commentCount: 2}), 'pending'],
  [status('a', pending), status('a'), null],
])('a review of a, shown %j, with %j on GitHub: %s', (shown, now, words) => {
  expect(findUnseenChange('a', shown, now)).toEqual(
    words && expect.stringContaining(words),
  );
});

test.each([
  ['a', 'a', /with 1 comment\.$/],
  ['b', 'b', /is of a\. New commits/],
  ['a', 'b', /is of a\. New commits/],
  ['older', 'a', /is of a, a newer commit/],
])('a pending review of a, when I saw %s of %s', (seen, latest, words) => {
  expect(describePending(pending, seen, latest)).toMatch(words);
});
