/** A file or folder. The top folder's path is empty. */
export type CodeLocation = {repo: string; ref: string; path: string};

/** Both ends are included. */
export type LineRange = {first: number; last: number};

/** What a link points at within a file. */
export type FileFocus = {
  lines?: LineRange;
  /** A heading of a Markdown file. */
  anchor?: string;
  /** Shows a Markdown file's source, and not its rendering. */
  isSource?: boolean;
};

export type FolderEntry = {
  kind: 'folder' | 'file' | 'symlink' | 'submodule';
  name: string;
  path: string;
  size: number;
};

/** `path` is the file's own, where a symbolic link led to it. */
export type FileContents = {path: string} & (
  | {kind: 'text'; text: string}
  | {kind: 'tooLarge' | 'binary' | 'truncated'}
  | {kind: 'symlink'; target: string}
  | {kind: 'submodule'; gitUrl: string; commit: string}
);

/** `ref` and `path` differ from those asked for when a branch's name holds a slash. */
export type Contents = {ref: string} & (
  FileContents | {kind: 'folder'; path: string; entries: FolderEntry[]}
);

/** Names the default branch, whatever it is called. */
export const DEFAULT_REF = 'HEAD';
export const MAX_FILE_BYTES = 1024 * 1024;

const MAX_SLASHES_IN_REF = 6;

export const isCommitId = (ref: string): boolean => /^[\da-f]{7,40}$/.test(ref);

/**
 * An address does not say where the branch's name ends and the path starts.
 * This is the reading that gives the branch one more segment, if there is one.
 */
export function withLongerRef({
  repo,
  ref,
  path,
}: CodeLocation): CodeLocation | null {
  const isWhole = ref === DEFAULT_REF || /^[\da-f]{40}$/.test(ref);
  if (!path || isWhole || ref.split('/').length > MAX_SLASHES_IN_REF)
    return null;
  const [segment, ...rest] = path.split('/');
  return {repo, ref: `${ref}/${segment}`, path: rest.join('/')};
}

export const isMarkdown = (path: string): boolean =>
  /\.(?:md|markdown|mdown|mkdn?)$/i.test(path);

export const baseName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

export const parentOf = (path: string): string =>
  path.split('/').slice(0, -1).join('/');

export function pageUrlOf(
  webUrl: string,
  {repo, ref, path}: CodeLocation,
): string {
  const segments = `${ref}/${path}`.split('/').map(encodeURIComponent);
  return `${webUrl}/${repo}/blob/${segments.join('/')}`;
}

/** Folders, then the rest, each by name whatever its case. */
export function foldersFirst(entries: FolderEntry[]): FolderEntry[] {
  const key = ({kind, name}: FolderEntry): string =>
    (kind === 'folder' || kind === 'submodule' ? '0' : '1') +
    name.toLowerCase();
  return entries
    .map(entry => ({entry, key: key(entry)}))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({entry}) => entry);
}

/** Where a symbolic link leads, or null if that is outside the repository. */
export function linkedPath(link: string, target: string): string | null {
  if (target.startsWith('/')) return null;
  const segments = link.split('/').slice(0, -1);
  for (const segment of target.split('/')) {
    if (segment === '..') {
      if (segments.pop() === undefined) return null;
    } else if (segment && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/** The web page for a submodule's address, which may be SSH or relative. */
export function submoduleUrl(gitUrl: string, repoUrl: string): string | null {
  const address = gitUrl
    .replace(/^(?:ssh|git):\/\/(?:[^@/]+@)?([^:/]+)(?::\d+)?/, 'https://$1')
    .replace(/^[\w.-]+@([^:/]+):/, 'https://$1/')
    .replace(/\.git\/?$/, '');
  const isWeb = /^(?:https?:\/\/|\.\.\/)/.test(address);
  return isWeb && URL.canParse(address, `${repoUrl}/`)
    ? new URL(address, `${repoUrl}/`).href
    : null;
}
