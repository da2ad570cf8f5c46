import {isUtf8} from 'node:buffer';
import {extname} from 'node:path';

import {avatarUrl, repoUrl, withAddresses} from '../../addresses';
import {type GitEntry, entriesIn, entryAt} from '../../world/files';
import type * as world from '../../world/types';
import type {Resolvers} from '../resolvers';
import {rollupOf} from './checks';

/** GitHub cuts a blob's text off at about half a megabyte. */
const MAX_BYTES = 512_000;
const TYPES = {dir: 'tree', file: 'blob', symlink: 'blob', submodule: 'commit'};
const MODES = {
  dir: 0o40000,
  file: 0o100644,
  symlink: 0o120000,
  submodule: 0o160000,
};

export function gitObject(entry: GitEntry | null): object | null {
  if (!entry || entry.kind === 'submodule') return null;
  const __typename = entry.kind === 'dir' ? 'Tree' : 'Blob';
  return {__typename, id: `G_${entry.oid}`, ...entry};
}

const abbreviatedOid = ({oid}: {oid: string}): string => oid.slice(0, 7);
const isUtf16 = (bytes: Buffer): boolean =>
  bytes[0] === 0xff && bytes[1] === 0xfe;

/** Like GitHub, it knows some formats by their first bytes. */
const isBinary = ({bytes}: GitEntry): boolean =>
  bytes.toString('latin1', 0, 5) === '%PDF-' ||
  (!isUtf16(bytes) && bytes.subarray(0, 8000).includes(0));

function blobText({bytes}: GitEntry): string {
  if (isUtf16(bytes)) return bytes.toString('utf16le', 2, MAX_BYTES);
  return bytes.toString(isUtf8(bytes) ? 'utf8' : 'latin1', 0, MAX_BYTES);
}

export const Tree: Resolvers<GitEntry> = {
  abbreviatedOid,
  entries: ({repository, path}) => entriesIn(repository, path),
};

export const TreeEntry: Resolvers<GitEntry> = {
  type: ({kind}) => TYPES[kind],
  mode: ({kind}) => MODES[kind],
  size: ({kind, bytes}) => (kind === 'submodule' ? 0 : bytes.length),
  extension: ({name}) => extname(name),
  object: gitObject,
  submodule: ({kind, path, bytes, oid}) =>
    kind === 'submodule'
      ? {name: path, path, gitUrl: String(bytes), subprojectCommitOid: oid}
      : null,
};

export const Blob: Resolvers<GitEntry> = {
  abbreviatedOid,
  isBinary,
  byteSize: ({bytes}) => bytes.length,
  isTruncated: ({bytes}) => bytes.length > MAX_BYTES,
  text: (entry, call) =>
    isBinary(entry) ? null : withAddresses(call, blobText(entry)),
};

const gitActor: Resolvers<world.Commit>[string] = (commit, call) => ({
  user: commit.user?.__typename === 'User' ? commit.user : null,
  name: commit.user?.name ?? commit.user?.login ?? 'Unknown',
  avatarUrl: avatarUrl(call, commit.user?.login ?? 'ghost'),
  date: commit.committedDate,
});

const url: Resolvers<world.Commit>[string] = ({repository, oid}, call) =>
  `${repoUrl(call, repository)}/commit/${oid}`;

export const Commit: Resolvers<world.Commit> = {
  abbreviatedOid,
  url,
  commitUrl: url,
  author: gitActor,
  committer: gitActor,
  authors: (...given) => [gitActor(...given)],
  authoredDate: ({committedDate}) => committedDate,
  changedFilesIfAvailable: ({files}) => files.length,
  messageHeadline: ({message}) => message.split('\n')[0],
  messageBody: ({message}) => message.split('\n').slice(2).join('\n'),
  statusCheckRollup: ({pull, oid}) =>
    pull?.headRefOid === oid ? rollupOf(pull) : null,
  tree: ({repository}) => gitObject(entryAt(repository, '')),
  file: ({repository}, _, {path}: {path: string}) => entryAt(repository, path),
};
