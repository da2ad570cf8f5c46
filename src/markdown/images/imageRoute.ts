import {absoluteUrl} from '../links';
import type {MarkdownOptions} from '../options';

/**
 * `direct` loads at once. An `attachment` prefers its signed address. A
 * `foreign` one loads through GitHub's proxy, or after a tap.
 */
export type ImageRoute = {
  kind: 'direct' | 'attachment' | 'foreign';
  url: string;
};

const CONTENT_HOST =
  /^(?:(?:raw|gist|media|camo|avatars\d?|cloud|user-images|private-user-images|repository-images)\.githubusercontent|github\.githubassets)\.com$/;
const ATTACHMENT =
  /^\/(?:user-attachments\/assets|[^/]+\/[^/]+\/assets\/\d+)\/[\w-]+$/;
const REPOSITORY_FILE = /^(\/[^/]+\/[^/]+)\/(?:blob|raw)\//;
const IMAGE_FILE = /\.(?:png|jpe?g|gif|svg|webp|avif)$/i;
/** Sign-in and app pages can redirect to any site. */
const REDIRECTING =
  /^\/+(?:login|logout|sessions?|apps|marketplace|orgs|enterprises)\//i;

function isContentHost({protocol, host}: URL): boolean {
  return protocol === 'https:' && CONTENT_HOST.test(host);
}

/** Whether an address that claims to be signed or proxied really is GitHub's. */
export function isOnGitHub(address: string, webUrl: string): boolean {
  if (!URL.canParse(address)) return false;
  const url = new URL(address);
  return (
    isContentHost(url) ||
    (url.origin === new URL(webUrl).origin && !REDIRECTING.test(url.pathname))
  );
}

export function imageRoute(
  src: string,
  options: Pick<MarkdownOptions, 'webUrl' | 'repository' | 'file' | 'pageUrl'>,
): ImageRoute | null {
  if (/^data:image\//i.test(src)) return {kind: 'direct', url: src};
  const url = absoluteUrl(src, options, 'raw');
  if (!url || url.protocol === 'mailto:') return null;
  if (!isOnGitHub(url.href, options.webUrl))
    return {kind: 'foreign', url: url.href};
  if (isContentHost(url)) return {kind: 'direct', url: url.href};
  if (ATTACHMENT.test(url.pathname)) return {kind: 'attachment', url: url.href};
  const isImage =
    REPOSITORY_FILE.test(url.pathname) || IMAGE_FILE.test(url.pathname);
  url.pathname = url.pathname.replace(REPOSITORY_FILE, '$1/raw/');
  return {kind: isImage ? 'direct' : 'foreign', url: url.href};
}
