import type {Fold} from '../folds';
import type {MarkdownOptions} from '../options';
import type {SourceRange} from '../parse/element';
import type {Definitions} from '../parse/markdownIt';
import type {TextFormat} from './nodes';

export type LayoutOptions = Pick<
  MarkdownOptions,
  'mode' | 'webUrl' | 'repository' | 'pageUrl' | 'newestNumber'
>;

/** What laying out one cell needs to know, at one depth of the tree. */
export type LayoutScope = {
  range: SourceRange;
  options: LayoutOptions;
  definitions: Definitions;
  toggled: Fold[];
  format: TextFormat;
  /** The number of enclosing quotes and lists. */
  depth: number;
  /** Called for each block that is laid out, even if it shows nothing. */
  onBlock?: () => void;
  /** A list's items all take the list's direction. */
  isInList?: boolean;
};
