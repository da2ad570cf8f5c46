import type {CodeLocation, LineRange} from 'src/domain/repository/contents';

import type {Fold} from '../folds';

type Align = 'left' | 'center' | 'right';

/** Text formatting. An element's children inherit it. */
export type TextFormat = {
  bold?: boolean;
  italic?: boolean;
  strike?: boolean;
  underline?: boolean;
  code?: boolean;
  key?: boolean;
  script?: 'sub' | 'sup';
  href?: string;
  heading?: number;
  align?: Align;
  muted?: boolean;
  isRtl?: boolean;
};

/** Most text has no formatting, and needs no view of its own. */
export function isPlain(format: TextFormat): boolean {
  return !(
    format.bold ||
    format.italic ||
    format.strike ||
    format.underline ||
    format.code ||
    format.script ||
    format.href
  );
}

export type ImageSource = {
  src: string;
  /** A `picture` element's sources for each colour scheme. */
  light?: string;
  dark?: string;
  alt: string;
  width?: string;
  height?: string;
  href?: string;
};

export type Permalink = {href: string; place: CodeLocation; lines: LineRange};

type Fields = {
  text: {content: string; format: TextFormat};
  image: {image: ImageSource};
  paragraph: {format: TextFormat};
  /** A line that holds images: a wrapping row, since a View cannot sit in a Text. */
  flow: {format: TextFormat};
  /** A column of blocks. `spaced` also puts a gap above the first. */
  stack: {spaced: boolean; tight: boolean; minHeight?: number};
  quote: {alert?: string; depth: number; isRtl?: boolean};
  item: {marker: string; checked?: boolean; depth: number; isRtl?: boolean};
  details: Fold & {open: boolean};
  code: {
    id: string;
    content: string;
    label?: string;
    columns: number;
    last: boolean;
  };
  snippet: Permalink;
  table: {id: string};
  row: {header: boolean};
  /**
   * With a `format`, the cell holds its text directly, which saves a view for
   * each cell.
   */
  cell: {width: number; format?: TextFormat};
  rule: object;
  notice: {content: string};
};

export type NodeType = keyof Fields;

/** A node in the shape that react-native-markdown-display's renderer walks. */
export type LayoutNode<Type extends NodeType = NodeType> = {
  [T in Type]: Fields[T] & {
    type: T;
    key: string;
    children: LayoutNode[];
    /** It began in an earlier cell. */
    continued?: boolean;
  };
}[Type];

/**
 * Keys nodes by index, so that opening a `details` remounts nothing around it.
 */
export function assignKeys(root: LayoutNode): LayoutNode {
  root.children.forEach((child, index) => {
    child.key = `${index}`;
    assignKeys(child);
  });
  return root;
}

export function node<Type extends NodeType>(
  type: Type,
  fields: Fields[Type] & {continued?: boolean},
  children: LayoutNode[] = [],
): LayoutNode<Type> {
  return {type, key: '', children, ...fields} as LayoutNode<Type>;
}
