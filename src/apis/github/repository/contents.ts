import {decode} from 'js-base64';

import {apiPath} from 'src/apis/github/apiPath';
import type {Call, GitHubClient} from 'src/apis/github/client';
import {query} from 'src/apis/github/graphql';
import {
  BlobTextDocument,
  WholeFolderDocument,
} from 'src/apis/github/operations.generated';
import {toFailure} from 'src/domain/failure';
import {
  type CodeLocation,
  type Contents,
  DEFAULT_REF,
  type FileContents,
  type FolderEntry,
  MAX_FILE_BYTES,
  foldersFirst,
  withLongerRef,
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
const COMPARED_LENGTH = 100_000;
const KINDS_BY_MODE: Record<number, FolderEntry['kind']> = {
  0o040000: 'folder',
  0o120000: 'symlink',
  0o160000: 'submodule',
};

/** Asks for a file or folder, and says which reading of its address was found. */
async function getContents<Body>(
  github: GitHubClient,
  place: CodeLocation,
  options: Pick<Call, 'isHtml'> = {},
): Promise<{body: Body; found: CodeLocation}> {
  const {repo, ref, path} = place;
  try {
    const {body} = await github.send<Body>({
      path: apiPath`/repos/${repo}/contents/${path}`,
      params: ref === DEFAULT_REF ? {} : {ref},
      ...options,
    });
    return {body, found: place};
  } catch (error) {
    const next = toFailure(error).kind === 'notFound' && withLongerRef(place);
    if (!next) throw error;
    return getContents(github, next, options);
  }
}

/** GitHub decides whether a file is binary, and which encoding it has. */
async function fetchBlob(
  github: GitHubClient,
  {repo, ref, path}: CodeLocation,
): Promise<{text: string | null; isTruncated: boolean}> {
  const {data, required} = await query(github, BlobTextDocument, {
    ...splitRepo(repo),
    expression: `${ref}:${path}`,
  });
  const object = required(data.repository?.object);
  const {isBinary, isTruncated, text} = required(
    'text' in object ? object : null,
  );
  return {text: isBinary ? null : text, isTruncated};
}

function toEntry({type, name, path, size, download_url}: Item): FolderEntry {
  if (type === 'dir') return {kind: 'folder', name, path, size};
  // A listing calls a submodule a file, but has nothing to download for it.
  if (!download_url) return {kind: 'submodule', name, path, size};
  return {kind: type === 'symlink' ? type : 'file', name, path, size};
}

async function readFile(
  github: GitHubClient,
  place: Omit<CodeLocation, 'path'>,
  item: Item,
): Promise<FileContents> {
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
  if (!size) return {kind: 'text', path, text: ''};
  const {text, isTruncated} = await fetchBlob(github, {...place, path});
  if (text === null) return {kind: 'binary', path};
  if (!isTruncated) return {kind: 'text', path, text};
  // GraphQL cuts text off below the size limit. REST has all the bytes, which
  // serve if they begin with that same text.
  const whole = decode(content);
  return whole.startsWith(text.slice(0, COMPARED_LENGTH))
    ? {kind: 'text', path, text: whole}
    : {kind: 'truncated', path};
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
    const {body, found} = await getContents<Item | Item[]>(github, place);
    const {ref, path} = found;
    if (!Array.isArray(body))
      return {ref, ...(await readFile(github, found, body))};
    const entries =
      body.length < MOST_LISTED
        ? body.map(toEntry)
        : await wholeFolder(github, found);
    return {kind: 'folder', ref, path, entries: foldersFirst(entries)};
  } catch (error) {
    // GitHub refuses the largest files outright.
    const {status, message} = toFailure(error);
    if (status === 403 && /too.large/i.test(message))
      return {kind: 'tooLarge', ref: place.ref, path: place.path};
    throw error;
  }
}

/** Null if the file is binary, missing or withheld. A long one is cut off. */
export async function fetchFileText(
  github: GitHubClient,
  file: CodeLocation,
): Promise<string | null> {
  try {
    return (await fetchBlob(github, file)).text;
  } catch (error) {
    const {kind} = toFailure(error);
    if (kind === 'notFound' || kind === 'forbidden') return null;
    throw error;
  }
}

/** Null if the repository has none. */
export async function fetchReadme(
  github: GitHubClient,
  repo: string,
): Promise<FileContents | null> {
  try {
    const path = apiPath`/repos/${repo}/readme`;
    const {body} = await github.send<Item>({path});
    return await readFile(github, {repo, ref: DEFAULT_REF}, body);
  } catch (error) {
    if (toFailure(error).kind === 'notFound') return null;
    throw error;
  }
}

/** GitHub's own rendering, which has its pictures' proxied and signed addresses. */
export async function fetchFileHtml(
  github: GitHubClient,
  file: CodeLocation,
): Promise<string> {
  return (await getContents<string>(github, file, {isHtml: true})).body;
}

/** By file name, an address signed for that file alone. A listing has them without the bytes. */
export async function fetchDownloadUrls(
  github: GitHubClient,
  folder: CodeLocation,
): Promise<Record<string, string | null>> {
  const {body} = await getContents<Item[]>(github, folder);
  return Object.fromEntries(body.map(item => [item.name, item.download_url]));
}
