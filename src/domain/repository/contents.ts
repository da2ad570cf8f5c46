/** A file or folder. The top folder's path is empty. */
export type CodeLocation = {repo: string; ref: string; path: string};

export type FolderEntry = {
  kind: 'folder' | 'file' | 'symlink' | 'submodule';
  name: string;
  path: string;
  size: number;
};

/** `path` is the file's own, where a symbolic link led to it. */
export type FileContents = {path: string} & (
  | {kind: 'text'; text: string}
  | {kind: 'tooLarge' | 'binary'}
  | {kind: 'symlink'; target: string}
  | {kind: 'submodule'; gitUrl: string; commit: string}
);

export type Contents = FileContents | {kind: 'folder'; entries: FolderEntry[]};

/** Names the default branch, whatever it is called. */
export const DEFAULT_REF = 'HEAD';
export const MAX_FILE_BYTES = 1024 * 1024;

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
