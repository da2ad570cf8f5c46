export type FileChange = {
  path: string;
  previousPath: string | null;
  /** "added", "modified", "removed", "renamed", and others that GitHub adds. */
  status: string;
  additions: number;
  deletions: number;
  patch: string | null;
  /** The blob's hash, by which an empty file is known. */
  sha: string | null;
};

export type ViewedFile = {path: string; isViewed: boolean};

/** GitHub lists no more of a pull request's files than this. */
export const MAX_FILES = 3000;

const EMPTY_BLOB = 'e69de29bb2d1d6434b8b29ae775ad8c2e48c5391';

/** Why GitHub sent no patch for a file. */
export function whyNoDiff(file: FileChange): string {
  if (file.additions + file.deletions > 0)
    return 'This diff is too large to display.';
  if (file.previousPath) {
    const verb = file.status === 'copied' ? 'Copied' : 'Renamed';
    return `${verb} from ${file.previousPath}, with no change to its text.`;
  }
  if (file.sha === EMPTY_BLOB) return 'This file is empty.';
  if (file.status === 'changed') return "Only this file's mode changed.";
  // GitHub also counts no lines once a whole pull request is past its limits.
  return 'This is a binary file, or too large for GitHub to compare.';
}

export function fileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
