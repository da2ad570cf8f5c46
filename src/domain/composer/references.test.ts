import {withMention} from './mentions';
import {matchReferences, numbersFor, termAt, withReference} from './references';

const atEnd = (text: string) => ({text, start: text.length, end: text.length});
const issue = (number: number, title = '') =>
  ({number, title, state: 'open', type: 'Issue'}) as const;
const numbers = found => found.map(({number}) => number);

test.each([
  ['see #1', '1'],
  ['(#crash', 'crash'],
  ['見て#設定', '設定'],
  ['#crash on', 'crash on'],
  ['#crash\u00a0 on ', 'crash on'],
  ['#crash\non', null],
  ['#12 ', null],
  ['#12, and', null],
  ['#fff is the colour that we use here', null],
  ['#', null],
  ['# Heading', null],
  ['##a', null],
  ['#12.', null],
  ['other/repo#1', null],
  ['https://a.example/#top', null],
  ['&#39', null],
])('the term at the end of %j is %j', (text, term) => {
  expect(termAt(atEnd(text))).toBe(term);
});

test('a choice replaces the whole word at the cursor', () => {
  expect(
    withReference({text: 'a #crash b', start: 5, end: 5}, issue(12, 'Crash')),
  ).toEqual({
    text: 'a #12 b',
    start: 6,
    end: 6,
  });
});

test.each([
  ['@|can you look', '@tomas can you look'],
  ['@|a cat', '@tomas a cat'],
  ['@to|can you', '@tomas can you'],
  ['@to|mas hi', '@tomas hi'],
  ['see #1|and more', 'see #12 and more'],
  ['see #1|2 too', 'see #12 too'],
  ['#crash on|again', '#12 again'],
])('a choice in %j keeps the words after it', (marked, expected) => {
  const cursor = marked.indexOf('|');
  const editing = {text: marked.replace('|', ''), start: cursor, end: cursor};
  const {text} = marked.includes('@')
    ? withMention(editing, 'tomas')
    : withReference(editing, issue(12, 'Crash on start'));
  expect(text).toBe(expected);
});

test('numbers match by prefix, the exact one first, ten at most', () => {
  const recent = [21, 100, 19, 18, 17, 16, 15, 14, 13, 12, 11].map(n =>
    issue(n),
  );
  expect(numbers(matchReferences('１', recent, [issue(1), issue(12)]))).toEqual(
    [1, 11, 12, 13, 14, 15, 16, 17, 18, 19],
  );
});

test('text matches titles in any case, then what the host found', () => {
  const recent = [issue(1, 'ÜBERSETZUNG fehlt'), issue(2, 'Other')];
  expect(numbers(matchReferences('über', recent, [issue(7)]))).toEqual([1, 7]);
});

test('several words match a title in any order, the last one in part', () => {
  const recent = [issue(1, 'On start, a crash'), issue(2, 'Crash report')];
  expect(numbers(matchReferences('crash sta', recent, []))).toEqual([1]);
});

test('no number is asked for that GraphQL would refuse', () => {
  expect(numbersFor('2147483647')).toEqual([2147483647]);
  expect(numbersFor('99999999999')).toEqual([]);
});
