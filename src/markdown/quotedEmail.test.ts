import {foldQuotedEmail} from './quotedEmail';

const FOOTER =
  'Reply to this email directly, view it on GitHub, or unsubscribe.';
const QUOTE = `> Original\n>\n> —\n> ${FOOTER}`;

const outsideFold = body =>
  foldQuotedEmail(body)
    .replace(/<details>[^]*<\/details>/, '…')
    .replace(/\s+/g, ' ')
    .trim();

test.each([
  [
    'a reply on top',
    `Yes\n\nOn Mon, 3 May, Ana ***@***.***> wrote:\n\n${QUOTE}`,
    'Yes …',
  ],
  ['CRLF', `Yes\r\nOn 3 May, Ana wrote:\r\n> ${FOOTER}\r\n`, 'Yes …'],
  [
    'a wrapped attribution',
    `Yes\n\nOn 3 May at 10:02 Ana <a@b.c>\nwrote:\n\n${QUOTE}`,
    'Yes …',
  ],
  [
    'another language',
    `Ja\n\nAm 3. Mai um 10:02 schrieb Ana:\n${QUOTE}`,
    'Ja …',
  ],
  ['no attribution', `Steps:\n${QUOTE}`, 'Steps: …'],
  ['a reply below', `On 3 May, Ana wrote:\n${QUOTE}\n\nYes`, '… Yes'],
  ['a reply between quotes', `> Ready?\n\nYes\n\n${QUOTE}`, '> Ready? Yes …'],
  ['no footer', 'Yes\n\nOn 3 May, Ana <a@b.c> wrote:\n> Ready?', 'Yes …'],
  [
    'Outlook',
    `Yes\n${'_'.repeat(32)}\nFrom: Ana\n\nReady?\n\n${FOOTER}`,
    'Yes …',
  ],
  ['QQ Mail', `好\n------- 原始邮件 -------\nReady?\n${FOOTER}`, '好 …'],
])('folds the quote: %s', (_, body, shown) => {
  expect(outsideFold(body)).toBe(shown);
});

test.each([
  'As Ana wrote:\n\n> Ready?',
  'As @ana wrote:\n\n> Ready?',
  'On 3 May, Ana <a@b.c> wrote:\n> Ready?\n\nYes',
  `The mail says "${FOOTER}"`,
  `\`\`\`\n${QUOTE}\n\`\`\``,
])('leaves %j alone', body => {
  expect(foldQuotedEmail(body)).toBe(body);
});
