import type {Fold} from '../folds';
import type {MarkdownOptions} from '../options';
import type {Range} from '../parse/element';
import type {Definitions} from '../parse/markdownIt';
import type {Look} from './nodes';

export type Place = Pick<
  MarkdownOptions,
  'mode' | 'webUrl' | 'repository' | 'pageUrl'
>;

/** What laying out one cell needs to know, at one depth of the tree. */
export type Scope = {
  range: Range;
  place: Place;
  definitions: Definitions;
  toggled: Fold[];
  look: Look;
  /** How many quotes and lists lie around. */
  depth: number;
};
