import {withEmoji} from 'src/domain/inlineText';
import {linkTarget, siteAddress} from 'src/domain/links';
import {isCommitId} from 'src/domain/repository/contents';

import type {Permalink} from './nodes';
import type {LayoutOptions} from './scope';

export const SHORT_HASH = 7;

const UPLOAD =
  /^\/(?:user-attachments\/assets|[^/]+\/[^/]+\/assets\/\d+)\/[\w-]+$/;
const OLDER_UPLOAD =
  /^https:\/\/(?:private-)?user-images\.githubusercontent\.com\/[^?#]+\.(?:mp4|mov|webm)(?:[?#]|$)/i;
const IN_REPOSITORY = /^\/([\w-]+\/[\w.-]+)\/(.+?)\/?$/;
const THREAD = /^(?:issues|pull|discussions)\/(\d+)(\/(?:files|changes))?$/;
const COMMIT = /^(?:commit|pull\/\d+\/commits)\/([\da-f]{7,40})$/;
const COMPARISON = /^compare\/(.+\.\..+)$/;
const ADVISORY = /\/advisories\/(GHSA(?:-\w{4}){3})\/?$/;
const COMMENT_ANCHOR = /^(?:\w*comment-|discussion_r|r|event-|issue-)\d+$/;

function anchorNote(anchor = ''): string {
  if (anchor.startsWith('pullrequestreview-')) return ' (review)';
  return COMMENT_ANCHOR.test(anchor) ? ' (comment)' : '';
}

/** The reference that GitHub shows in place of one of its own addresses. */
function shortAddress(
  path: string,
  anchor: string | undefined,
  repository: string,
): string | undefined {
  const [, repo = '', rest = ''] = IN_REPOSITORY.exec(path) ?? [];
  const named = repo.toLowerCase() === repository.toLowerCase() ? '' : repo;
  const note = anchorNote(anchor);
  const [, number, files] = THREAD.exec(rest) ?? [];
  if (number) return files && !note ? undefined : `${named}#${number}${note}`;
  const revision =
    COMMIT.exec(rest)?.[1]?.slice(0, SHORT_HASH) ??
    COMPARISON.exec(rest)?.[1]?.replace(/\b[\da-f]{40}\b/g, hash =>
      hash.slice(0, SHORT_HASH),
    );
  if (revision) return `${named && `${named}@`}${revision}${note}`;
  return ADVISORY.exec(path)?.[1];
}

/** The words of a link. Only a pasted address changes, as on GitHub. */
export function linkLabel(
  text: string,
  href: string,
  {mode, webUrl, repository}: LayoutOptions,
): string {
  if (text !== href) return withEmoji(text);
  const {path = '', anchor} = siteAddress(href, webUrl) ?? {};
  // GitHub writes an uploaded video as a bare address, and a picture as an image.
  if (UPLOAD.test(path) || OLDER_UPLOAD.test(href)) return 'Video';
  return (mode === 'comment' && shortAddress(path, anchor, repository)) || text;
}

/** The lines that a pasted address names, if it is tied to a commit. */
export function permalinkOf(
  href: string,
  {mode, webUrl}: LayoutOptions,
): Permalink | undefined {
  const target = mode === 'comment' ? linkTarget(href, webUrl) : null;
  if (target?.kind !== 'code' || !target.lines || !isCommitId(target.ref))
    return undefined;
  const {repo, ref, path, lines} = target;
  return {href, place: {repo, ref, path}, lines};
}
