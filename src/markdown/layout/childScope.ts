import {isFollowable} from 'src/markdown/links';
import {BLOCK_TAGS, type SourceElement} from 'src/markdown/parse/element';

import {directionOf} from './direction';
import type {TextFormat} from './nodes';
import type {LayoutScope} from './scope';

const TAG_FORMATS = new Map(
  Object.entries<TextFormat>({
    'b strong dt th': {bold: true},
    'i em var cite dfn': {italic: true},
    's del strike': {strike: true},
    'ins u': {underline: true},
    'code tt samp #math': {code: true},
    kbd: {code: true, key: true},
    sub: {script: 'sub'},
    sup: {script: 'sup'},
    center: {align: 'center'},
  }).flatMap(([tags, format]) =>
    tags.split(' ').map(tag => [tag, format] as const),
  ),
);

/**
 * The scope for an element's children. Tags that are not listed change nothing.
 */
export function childScope(
  element: SourceElement,
  scope: LayoutScope,
): LayoutScope {
  const {tag, attributes} = element;
  const direction =
    BLOCK_TAGS.has(tag) && !scope.isInList && directionOf(element);
  const changesDirection = direction === (scope.format.isRtl ? 'ltr' : 'rtl');
  const align = attributes.align?.toLowerCase();
  const href =
    tag === '#math'
      ? scope.options.pageUrl
      : tag === 'a' && attributes.href?.trim();
  const heading = /^h\d$/.test(tag);
  if (!TAG_FORMATS.has(tag) && !heading && !align && !href && !changesDirection)
    return scope;
  const format = {...scope.format, ...TAG_FORMATS.get(tag)};
  if (changesDirection) format.isRtl = direction === 'rtl';
  if (heading) format.heading = Number(tag[1]);
  if (align === 'left' || align === 'center' || align === 'right')
    format.align = align;
  if (href && isFollowable(href)) format.href = href;
  return {...scope, format};
}
