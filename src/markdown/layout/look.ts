import {isFollowable} from '../links';
import type {Element} from '../parse/element';
import type {Look} from './nodes';
import type {Scope} from './scope';

const LOOKS = new Map(
  Object.entries<Look>({
    'b strong dt th': {bold: true},
    'i em var cite dfn': {italic: true},
    's del strike': {strike: true},
    'ins u': {underline: true},
    'code tt samp #math': {code: true},
    kbd: {code: true, key: true},
    sub: {script: 'sub'},
    sup: {script: 'sup'},
    center: {align: 'center'},
  }).flatMap(([tags, look]) =>
    tags.split(' ').map(tag => [tag, look] as const),
  ),
);

/** The scope for what an element holds. Tags that are not listed change nothing. */
export function inside({tag, attributes}: Element, scope: Scope): Scope {
  const align = attributes.align?.toLowerCase();
  const href =
    tag === '#math'
      ? scope.place.pageUrl
      : tag === 'a' && attributes.href?.trim();
  const heading = /^h\d$/.test(tag);
  if (!LOOKS.has(tag) && !heading && !align && !href) return scope;
  const look = {...scope.look, ...LOOKS.get(tag)};
  if (heading) look.heading = Number(tag[1]);
  if (align === 'left' || align === 'center' || align === 'right')
    look.align = align;
  if (href && isFollowable(href)) look.href = href;
  return {...scope, look};
}
