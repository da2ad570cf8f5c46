import {render, screen} from '@testing-library/react-native';

import {plainInlineText} from 'src/domain/inlineText';

import {InlineText} from './InlineText';
import {Text} from './Text';

test.each([
  ['Fix: a leak at 10:30:45', 'Fix: a leak at 10:30:45', []],
  [':bug: Fix `Pool` and `a`', '🐛 Fix Pool and a', ['Pool', 'a']],
  ['`:bug:` :nothing: :+1:', ':bug: :nothing: 👍', [':bug:']],
  ['Quote `` a`b `` here', 'Quote a`b here', ['a`b']],
  ['One ` tick, :constructor:', 'One ` tick, :constructor:', []],
  ['**not bold** <b>[x](y)</b>', '**not bold** <b>[x](y)</b>', []],
])('%j reads %j', (text, words, code) => {
  render(
    <Text>
      <InlineText text={text} />
    </Text>,
  );
  expect(screen.root).toHaveTextContent(words);
  expect(plainInlineText(text)).toBe(words);
  const spans = screen.toJSON().children.filter(child => child.children);
  expect(spans.flatMap(span => span.children)).toEqual(code);
});
