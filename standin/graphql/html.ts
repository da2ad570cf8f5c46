import {unescape} from 'es-toolkit';
import MarkdownIt from 'markdown-it';

import {signature} from '../addresses';
import type {HostContext} from '../call';
import {sha} from '../world/state';

const markdown = new MarkdownIt({html: true, linkify: true, breaks: true});

/** Attachments get a signed address; pictures from other sites go through the proxy. */
function sourceAttributes(site: HostContext, source: string): string {
  const {webUrl} = site;
  const uuid = /\/user-attachments\/assets\/([\w-]+)/.exec(source)?.[1];
  if (uuid) {
    return `src="${webUrl}/private-user-images/1/1-${uuid}.png?${signature(site)}"`;
  }
  if (!/^https?:/.test(source) || source.startsWith(`${webUrl}/`)) {
    return `src="${source}"`;
  }
  const hex = Buffer.from(unescape(source)).toString('hex');
  return `src="${webUrl}/camo/${sha(source)}/${hex}" data-canonical-src="${source}"`;
}

/** Near enough to GitHub's HTML to find pictures in; it is not sanitised. */
export const htmlOf = (site: HostContext, body: string): string =>
  markdown
    .render(body)
    .replace(
      /(<img\b[^<>]*?\s)src=["']([^"']*)["']/g,
      (_, start, source) => start + sourceAttributes(site, source),
    );

export const textOf = (body: string): string =>
  unescape(markdown.render(body).replace(/<!--.*?-->|<[^<>]*>/gs, '')).trim();
