import type {CodeLocation} from 'src/domain/repository/contents';
import type {SuggestionBase} from 'src/domain/thread/excerpt';

/** What the renderer needs to know about where a text is shown. */
export type MarkdownOptions = {
  /** A comment keeps its line breaks and links references; a README does not. */
  mode: 'comment' | 'readme';
  /** The account's website, such as https://github.com. */
  webUrl: string;
  /** `owner/name`. */
  repository: string;
  /** The repository's highest issue number, which tells `#123456` from a colour. */
  newestNumber?: number;
  /** Where a README lives, for its relative links and images. */
  file?: {ref: string; path: string};
  /** The text's own page on GitHub. */
  pageUrl: string;
  /**
   * False where a long press opens a menu, since it would also start a
   * selection.
   */
  isSelectable?: boolean;
  /** The lines that a review comment is on, which its suggestions replace. */
  suggestionBase?: SuggestionBase;
  /** Gets an absolute http, https or mailto address. */
  onLink: (url: string) => void;
  /** Gives GitHub's signed or proxied address for an image, if it has one. */
  resolveImage?: (src: string) => Promise<string | null>;
  /** Gives a file's text for a permalink, or null if it has none. Rejects if a retry may help. */
  loadFile?: (place: CodeLocation) => Promise<string | null>;
  /** Scrolls to the cell that holds an in-page anchor or a footnote. */
  onJump?: (cellKey: string) => void;
};
