import {fireEvent, render, screen} from '@testing-library/react-native';

import {MarkdownCell} from 'src/markdown/MarkdownCell';
import {markdownCells} from 'src/markdown/cells';

export const BASE_OPTIONS = {
  mode: 'comment',
  webUrl: 'https://github.com',
  repository: 'harbor/engine',
  pageUrl: 'https://github.com/harbor/engine/issues/7',
};

let texts = 0;

/** Draws every cell of a body. */
export function drawMarkdown(body, overrides = {}) {
  const options = {...BASE_OPTIONS, onLink: jest.fn(), ...overrides};
  const cells = markdownCells(`text${texts++}`, body);
  render(
    <>
      {cells.map(cell => (
        <MarkdownCell key={cell.key} cell={cell} options={options} />
      ))}
    </>,
  );
  return {cells, ...options};
}

export function expandAllDetails() {
  for (;;) {
    const [closed] = screen
      .queryAllByRole('button', {expanded: false})
      .filter(button => button.props.accessibilityState.expanded === false);
    if (!closed) return;
    fireEvent.press(closed);
  }
}

export const collapse = text => text.replace(/\s+/g, ' ').trim();

/** The words on screen, without list markers, icons, images and whatever `skip` picks. */
export function visibleText(skip = () => false) {
  function read(node, inText) {
    if (typeof node === 'string') return node;
    if (!node) return '';
    if (Array.isArray(node))
      return node.map(each => read(each, inText)).join('');
    if (inText && node.type !== 'Text')
      throw new Error(`A ${node.type} is inside a Text`);
    const {testID, style} = node.props;
    if (
      testID === 'marker' ||
      testID === 'image' ||
      node.props['aria-hidden'] ||
      skip(style)
    )
      return ' ';
    const inner = read(node.children, node.type === 'Text');
    return inText ? inner : ` ${inner} `;
  }
  return collapse(read(screen.toJSON(), false));
}
