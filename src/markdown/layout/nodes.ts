import type {Fold} from '../folds';

type Align = 'left' | 'center' | 'right';

/** How text looks. Elements hand it down to all that they hold. */
export type Look = {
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
};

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

type Fields = {
  text: {content: string; look: Look};
  image: {image: ImageSource};
  paragraph: {look: Look};
  /** A line that holds images: a wrapping row, since a View cannot sit in a Text. */
  flow: {look: Look};
  /** Blocks one under another. `spaced` puts a gap above the first too. */
  stack: {spaced: boolean; tight: boolean};
  quote: {alert?: string; depth: number};
  item: {marker: string; checked?: boolean; depth: number};
  details: Fold & {open: boolean};
  code: {
    id: string;
    content: string;
    label?: string;
    columns: number;
    last: boolean;
  };
  table: {id: string};
  row: {header: boolean};
  /** With a `look`, it holds text directly: a view less in each of many cells. */
  cell: {width: number; look?: Look};
  rule: object;
  notice: {content: string};
};

export type NodeType = keyof Fields;

/** A node in the shape that react-native-markdown-display's renderer walks. */
export type Node<Type extends NodeType = NodeType> = {
  [T in Type]: Fields[T] & {
    type: T;
    key: string;
    children: Node[];
    /** It began in an earlier cell. */
    continued?: boolean;
  };
}[Type];

/** Keys nodes by place, so that opening a fold remounts nothing around it. */
export function keyed(root: Node): Node {
  root.children.forEach((child, index) => {
    child.key = `${index}`;
    keyed(child);
  });
  return root;
}

export function node<Type extends NodeType>(
  type: Type,
  fields: Fields[Type] & {continued?: boolean},
  children: Node[] = [],
): Node<Type> {
  return {type, key: '', children, ...fields} as Node<Type>;
}
