import type {ReactElement} from 'react';

import {Text} from 'src/components/labels/Text';

import type {Cell} from './cells';
import type {MarkdownOptions} from './options';

type Props = {cell: Cell; options: MarkdownOptions};

export function MarkdownCell({cell}: Props): ReactElement {
  return <Text selectable>{cell.text.slice(cell.from, cell.to)}</Text>;
}
