import {attempt} from 'es-toolkit';

import type {CodeLocation} from './repository/contents';
import {type SubjectRef, parseSubject} from './subject';
import {SUBJECT_TYPES, describeType} from './subjectTypes';

export type LinkTarget =
  | {kind: 'repository'; repo: string}
  | ({kind: 'code'; line?: number} & CodeLocation)
  | ({kind: 'thread'; anchor?: string; tab?: 'files'} & SubjectRef);

// First segments that are GitHub's own pages, and never an owner.
const RESERVED = new Set(
  `about account advisories apps codespaces collections contact copilot
  customer-stories dashboard enterprise enterprises events explore features
  issues login marketplace new notifications organizations orgs pricing pulls
  readme resources search security settings site solutions sponsors stars topics
  trending user-attachments users`.split(/\s+/),
);

const REPOSITORY_OR_SUBJECT =
  /^\/([\w-]+)\/([\w.-]+?)(?:\.git)?(?:\/(\w+)\/(\w+)(\/(?:files|changes))?)?\/?$/i;
const CODE =
  /^(\/[^/]+\/[^/]+)\/(?:blob|tree|raw)\/(?:refs\/(?:heads|tags)\/)?([^/]+)\/?(.*?)\/?$/;

function codeTarget({repo, ref, path}: CodeLocation, anchor = ''): LinkTarget {
  // A stray percent sign is part of the name.
  const decoded = (text: string): string =>
    attempt(() => decodeURIComponent(text))[1] ?? text;
  const line = Number(/^L(\d+)/.exec(anchor)?.[1]) || undefined;
  return {kind: 'code', repo, ref: decoded(ref), path: decoded(path), line};
}

/** The screen for an address on the account's own host, if the app has one. */
export function linkTarget(url: string, webUrl: string): LinkTarget | null {
  const plain = (address: string): string =>
    address.replace(/^https?:\/\/(www\.)?/i, '');
  const [address = '', anchor] = plain(url.trim()).split('#');
  const host = plain(webUrl).toLowerCase();
  if (!address.toLowerCase().startsWith(`${host}/`)) return null;

  const [path = ''] = address.slice(host.length).split('?');
  const [, top = path, ref, file = ''] = CODE.exec(path) ?? [];
  const [, owner = '', name, section, id = '', files] =
    REPOSITORY_OR_SUBJECT.exec(top) ?? [];
  if (!name || /^\.+$/.test(name) || RESERVED.has(owner.toLowerCase()))
    return null;
  const repo = `${owner}/${name}`;
  if (ref) return codeTarget({repo, ref, path: file}, anchor);
  if (!section) return {kind: 'repository', repo};
  const type = Object.keys(SUBJECT_TYPES).find(
    one => describeType(one).itemPath === section.toLowerCase(),
  );
  const subject = type && parseSubject(type, repo, id);
  if (!subject) return null;
  // A link to a review comment reads best in the conversation.
  const tab = files && !/^r\d/.test(anchor ?? '') ? 'files' : undefined;
  return {kind: 'thread', ...subject, anchor, tab};
}
