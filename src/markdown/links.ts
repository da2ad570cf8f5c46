import type {MarkdownOptions} from './options';

type UrlBase = Pick<
  MarkdownOptions,
  'webUrl' | 'repository' | 'file' | 'pageUrl'
>;

/** In an e-mailed reply. Opening it would unsubscribe the reply's author. */
const UNSUBSCRIBE = /\/notifications\/unsubscribe(?:-auth)?\//;

/** A quick check for drawing: the address is relative, or http, https or mailto. */
export function isFollowable(href: string): boolean {
  if (UNSUBSCRIBE.test(href)) return false;
  return /^(?:https?|mailto):/i.test(href) || !/^[^/?#]*:/.test(href);
}

const encodePath = (path: string): string =>
  path.split('/').map(encodeURIComponent).join('/');

/** Resolves an address as GitHub's page would, or gives null if it is not safe to open. */
export function absoluteUrl(
  href: string,
  {webUrl, repository, file, pageUrl}: UrlBase,
  view: 'blob' | 'raw' = 'blob',
): URL | null {
  const root =
    file && `${webUrl}/${repository}/${view}/${encodePath(file.ref)}`;
  const base = file ? `${root}/${encodePath(file.path)}` : pageUrl;
  // In a README, a leading slash means the top of the repository.
  const target = root && /^\/(?!\/)/.test(href) ? root + href : href;
  if (!URL.canParse(target, base)) return null;
  const url = new URL(target, base);
  return /^(?:https?|mailto):$/.test(url.protocol) ? url : null;
}
