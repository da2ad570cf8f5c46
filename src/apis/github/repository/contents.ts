import {decode} from 'js-base64';

import {apiPath} from 'src/apis/github/apiPath';
import type {Call, GitHubClient} from 'src/apis/github/client';
import {query} from 'src/apis/github/graphql';
import {WholeFolderDocument} from 'src/apis/github/operations.generated';
import {toFailure} from 'src/domain/failure';
import {
  type CodeLocation,
  type Contents,
  DEFAULT_REF,
  type FileContents,
  type FolderEntry,
  MAX_FILE_BYTES,
  foldersFirst,
} from 'src/domain/repository/contents';
import {splitRepo} from 'src/domain/subject';

type Item = {
  type: string;
  name: string;
  path: string;
  sha: string;
  size: number;
  download_url: string | null;
  content?: string;
  encoding?: string;
  target?: string;
  submodule_git_url?: string;
};

const MOST_LISTED = 1000;
const KINDS_BY_MODE: Record<number, FolderEntry['kind']> = {
  0o040000: 'folder',
  0o120000: 'symlink',
  0o160000: 'submodule',
};

const contentsCall = ({repo, ref, path}: CodeLocation): Call => ({
  path: apiPath`/repos/${repo}/contents/${path}`,
  params: ref === DEFAULT_REF ? {} : {ref},
});

function toEntry({type, name, path, size, download_url}: Item): FolderEntry {
  if (type === 'dir') return {kind: 'folder', name, path, size};
  // A listing calls a submodule a file, but has nothing to download for it.
  if (!download_url) return {kind: 'submodule', name, path, size};
  return {kind: type === 'symlink' ? type : 'file', name, path, size};
}

function toFile(item: Item): FileContents {
  const {type, path, sha, size, content = '', encoding, target = ''} = item;
  if (type === 'symlink') return {kind: type, path, target};
  if (type === 'submodule') {
    return {
      kind: type,
      path,
      gitUrl: item.submodule_git_url ?? '',
      commit: sha,
    };
  }
  if (size > MAX_FILE_BYTES || encoding === 'none')
    return {kind: 'tooLarge', path};
  const text = decode(content);
  // Git's own test, since the reply does not say.
  const isBinary = text.slice(0, 8000).includes('\0');
  return isBinary ? {kind: 'binary', path} : {kind: 'text', path, text};
}

async function wholeFolder(
  github: GitHubClient,
  {repo, ref, path}: CodeLocation,
): Promise<FolderEntry[]> {
  const {data, required} = await query(github, WholeFolderDocument, {
    ...splitRepo(repo),
    expression: `${ref}:${path}`,
  });
  const tree = required(data.repository?.object);
  return required('entries' in tree ? tree.entries : null).map(
    ({name, mode, size}) => ({
      kind: KINDS_BY_MODE[mode] ?? 'file',
      name,
      path: path ? `${path}/${name}` : name,
      size,
    }),
  );
}

export async function fetchContents(
  github: GitHubClient,
  place: CodeLocation,
): Promise<Contents> {
  try {
    const {body} = await github.send<Item | Item[]>(contentsCall(place));
    if (!Array.isArray(body)) return toFile(body);
    const entries =
      body.length < MOST_LISTED
        ? body.map(toEntry)
        : await wholeFolder(github, place);
    return {kind: 'folder', entries: foldersFirst(entries)};
  } catch (error) {
    // GitHub refuses the largest files outright.
    const {status, message} = toFailure(error);
    if (status === 403 && /too.large/i.test(message))
      return {kind: 'tooLarge', path: place.path};
    throw error;
  }
}

/** Null if the repository has none. */
export async function fetchReadme(
  github: GitHubClient,
  repo: string,
): Promise<FileContents | null> {
  try {
    return toFile(
      (await github.send<Item>({path: apiPath`/repos/${repo}/readme`})).body,
    );
  } catch (error) {
    if (toFailure(error).kind === 'notFound') return null;
    throw error;
  }
}

/** GitHub's own rendering, which has its pictures' proxied and signed addresses. */
export async function fetchReadmeHtml(
  github: GitHubClient,
  repo: string,
): Promise<string> {
  const path = apiPath`/repos/${repo}/readme`;
  return (await github.send<string>({path, isHtml: true})).body;
}

/** By path, an address signed for that file alone. A listing has them without the bytes. */
export async function fetchDownloadUrls(
  github: GitHubClient,
  folder: CodeLocation,
): Promise<Record<string, string | null>> {
  const {body} = await github.send<Item[]>(contentsCall(folder));
  return Object.fromEntries(body.map(item => [item.path, item.download_url]));
}
