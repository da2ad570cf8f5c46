import {validateDraft, withQuote} from './draft';
import {draftKey} from './target';

const ref = {type: 'Issue', repo: 'o/n', number: 1} as const;
const comment = {...ref, kind: 'comment', subjectId: 'I'} as const;
const issue = {kind: 'issue', repo: 'o/n'} as const;
const edit = {
  ...ref,
  kind: 'edit',
  post: 'comment',
  id: 'C',
  body: 'a\r\nb',
} as const;
const reply = {
  ...ref,
  kind: 'reply',
  reviewThreadId: 'T',
  firstCommentId: '1',
} as const;

test.each([
  ['a blank comment', comment, '', ' \n\u3000', false],
  ['65,536 emoji', comment, '', '🎉'.repeat(65_536), true],
  ['65,537 letters', comment, '', 'a'.repeat(65_537), false],
  ['CRLF that fits as LF', comment, '', 'a\r\n'.repeat(32_768), true],
  ['an issue with a blank title', issue, '  ', 'text', false],
  ['an issue with no body', issue, '🎉'.repeat(256), '', true],
  ['a title of 257', issue, 'a'.repeat(257), '', false],
  ['an edit that changes nothing', edit, '', 'a\nb', false],
  ['an emptied comment', edit, '', '', false],
  ['an emptied opening post', {...edit, post: 'Issue'} as const, '', '', true],
])('whether %s can be sent', (_, target, title, body, canSend) => {
  expect(validateDraft(target, {title, body}).canSend).toBe(canSend);
});

test('the counter appears above 60,000 characters', () => {
  const counter = (n: number) =>
    validateDraft(comment, {title: '', body: '🎉'.repeat(n)}).counter;
  expect([counter(60_000), counter(60_001)]).toEqual([null, 60_001]);
});

test('a quote goes below the draft, once', () => {
  const quoted = withQuote('Mine', 'a\r\n\r\nb\n');
  expect(quoted).toBe('Mine\n\n> a\n>\n> b\n\n');
  expect(withQuote(quoted, 'a\n\nb')).toBe(quoted);
  expect(withQuote('> about', 'a')).toBe('> about\n\n> a\n\n');
});

test('each target has its own draft, whatever the case of the name', () => {
  expect(new Set([comment, issue, edit, reply].map(draftKey)).size).toBe(4);
  expect(draftKey({...comment, repo: 'O/N'})).toBe(draftKey(comment));
});
