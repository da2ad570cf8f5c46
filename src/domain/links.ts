import {attempt} from 'es-toolkit';

import type {CodeLocation, FileFocus} from './repository/contents';
import {type SubjectRef, parseSubject} from './subject';
import {SUBJECT_TYPES, describeType} from './subjectTypes';

export type LinkTarget =
  | {kind: 'repository'; repo: string}
  | ({kind: 'code'} & CodeLocation & FileFocus)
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
  /^\/([\w-]+)\/([\w.-]+?)(?:\.git)?(?:\/(\w+)\/(.+?)(\/(?:files|changes))?)?\/?$/i;
const CODE =
  /^(\/[^/]+\/[^/]+)\/(?:blob|tree|raw)\/(?:refs\/(?:heads|tags)\/)?([^/]+)\/?(.*?)\/?$/;

const LINES = /^L([1-9]\d*)(?:C\d+)?(?:-L?([1-9]\d*)(?:C\d+)?)?$/;

// A stray percent sign is part of the name.
const decoded = (text: string): string =>
  attempt(() => decodeURIComponent(text))[1] ?? text;

function fileFocus({query, anchor}: SiteAddress): FileFocus {
  const [, start, end = start] = LINES.exec(anchor ?? '') ?? [];
  if (!start) return /\bplain=1\b/.test(query) ? {isSource: true} : {anchor};
  const ends = [Number(start), Number(end)];
  const lines = {first: Math.min(...ends), last: Math.max(...ends)};
  return {lines, isSource: true};
}

type SiteAddress = {path: string; query: string; anchor?: string};

/** The parts of an address on the account's own host. Null for any other. */
export function siteAddress(url: string, webUrl: string): SiteAddress | null {
  const plain = (address: string): string =>
    address.replace(/^https?:\/\/(www\.)?/i, '');
  const [address = '', anchor] = plain(url.trim()).split('#');
  const host = plain(webUrl).toLowerCase();
  if (!address.toLowerCase().startsWith(`${host}/`)) return null;
  const [path = '', query = ''] = address.slice(host.length).split('?');
  return {path, query, anchor};
}

/** The screen for an address on the account's own host, if the app has one. */
export function linkTarget(url: string, webUrl: string): LinkTarget | null {
  const address = siteAddress(url, webUrl);
  if (!address) return null;
  const {path, anchor} = address;
  const [, top = path, ref, file = ''] = CODE.exec(path) ?? [];
  const [, owner = '', name, section, id = '', files] =
    REPOSITORY_OR_SUBJECT.exec(top) ?? [];
  if (!name || /^\.+$/.test(name) || RESERVED.has(owner.toLowerCase()))
    return null;
  const repo = `${owner}/${name}`;
  if (ref) {
    const place = {repo, ref: decoded(ref), path: decoded(file)};
    return {kind: 'code', ...place, ...fileFocus(address)};
  }
  if (!section) return {kind: 'repository', repo};
  const type = Object.keys(SUBJECT_TYPES).find(
    one => describeType(one).itemPath === section.toLowerCase(),
  );
  const subject = type && parseSubject(type, repo, decoded(id));
  if (!subject) return null;
  // A link to a review comment reads best in the conversation.
  const tab = files && !/^r\d/.test(anchor ?? '') ? 'files' : undefined;
  return {kind: 'thread', ...subject, anchor, tab};
}
