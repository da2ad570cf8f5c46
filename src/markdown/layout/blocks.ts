import {TOO_DEEP} from '../limits';
import {BLOCK_TAGS, type SourceElement, childrenIn} from '../parse/element';
import {expandInline} from '../parse/inline';
import {InlineBuilder} from './InlineBuilder';
import {childScope} from './childScope';
import {codeOf, imageOf} from './leaves';
import {markerOf} from './listMarkers';
import {type LayoutNode, node} from './nodes';
import type {LayoutScope} from './scope';
import {permalinkOf} from './siteLinks';
import {tableOf} from './table';

const isContinued = (element: SourceElement, scope: LayoutScope): boolean =>
  element.start < scope.range.from;

function indentedScope(
  scope: LayoutScope,
  muted = scope.format.muted,
): LayoutScope {
  return {...scope, depth: scope.depth + 1, format: {...scope.format, muted}};
}

/** What an element holds, as a stack of blocks. */
export function contentOf(
  element: SourceElement,
  scope: LayoutScope,
  tight = false,
): LayoutNode {
  const blocks = blocksOf(element, scope);
  const spaced =
    isContinued(element, scope) && blocks.length > 0 && !blocks[0]!.continued;
  return node('stack', {spaced, tight}, blocks);
}

function detailsOf(element: SourceElement, scope: LayoutScope): LayoutNode[] {
  const {id, start, attributes} = element;
  const open =
    (attributes.open !== undefined) !==
    scope.toggled.some(fold => fold.id === id);
  const continued = isContinued(element, scope);
  if (continued)
    return open
      ? [
          node('details', {id, start, open, continued}, [
            contentOf(element, scope),
          ]),
        ]
      : [];
  const summary = element.children.find(({tag}) => tag === 'summary');
  const rest = {
    ...element,
    children: element.children.filter(child => child !== summary),
  };
  const title = contentOf(
    summary ?? {
      ...element,
      children: [{...element, tag: '#text', text: 'Details', children: []}],
    },
    scope,
  );
  return [
    node(
      'details',
      {id, start, open},
      open ? [title, contentOf(rest, scope)] : [title],
    ),
  ];
}

function blockOf(
  element: SourceElement,
  parent: SourceElement,
  scope: LayoutScope,
): LayoutNode[] {
  const continued = isContinued(element, scope);
  const {depth} = scope;
  const {isRtl} = scope.format;
  scope.onBlock?.();
  switch (element.tag) {
    case 'hr':
      return [node('rule', {})];
    case '#too-deep':
      return [node('notice', {content: TOO_DEEP})];
    case 'pre':
      return [codeOf(element, scope)];
    case 'table':
      return tableOf(element, scope, contentOf);
    case 'details':
      return detailsOf(element, scope);
    case 'blockquote': {
      const alert = element.attributes[' alert'];
      const content = contentOf(element, indentedScope(scope, !alert));
      return [node('quote', {alert, depth, isRtl, continued}, [content])];
    }
    case 'ul':
    case 'ol':
    case 'dl':
      return [
        {...contentOf(element, {...scope, isInList: true}, true), continued},
      ];
    case 'li':
    case 'dd': {
      const content = contentOf(element, indentedScope(scope), true);
      return [
        node(
          'item',
          {...markerOf(element, parent, depth), depth, isRtl, continued},
          [content],
        ),
      ];
    }
    default:
      return blocksOf(element, scope);
  }
}

function blocksOf(container: SourceElement, outer: LayoutScope): LayoutNode[] {
  const blocks: LayoutNode[] = [];
  const inline = new InlineBuilder();
  function flushInline(): void {
    const block = inline.take(outer.format);
    if (!block) return;
    // A paragraph that is split between cells has no gap at the split.
    block.continued =
      blocks.length === 0 &&
      container.tag === 'p' &&
      isContinued(container, outer);
    blocks.push(block);
  }
  function visit(parent: SourceElement, scope: LayoutScope): void {
    for (const child of childrenIn(parent, scope.range)) {
      const {tag} = child;
      const {href} = child.attributes;
      const permalink =
        href &&
        href === child.children[0]?.text &&
        permalinkOf(href, scope.options);
      if (permalink) {
        flushInline();
        blocks.push(node('snippet', permalink));
      } else if (tag === '#text') inline.addText(child.text, scope);
      else if (tag === '#inline') {
        if (child.text) visit(expandInline(child, scope.definitions), scope);
      } else if (tag === '#softbreak' && scope.options.mode === 'readme')
        inline.addText(' ', scope);
      else if (tag === '#softbreak' || tag === 'br') inline.addBreak();
      else if (tag === 'img' || tag === 'picture') {
        const image = imageOf(child, scope);
        if (image) inline.addImage(image);
      } else if (tag === 'video' && child.attributes.src) {
        inline.addText(
          'Video',
          childScope(
            {...child, tag: 'a', attributes: {href: child.attributes.src}},
            scope,
          ),
        );
      } else if (BLOCK_TAGS.has(tag) || tag === '#too-deep') {
        flushInline();
        for (const block of blockOf(child, parent, childScope(child, scope)))
          blocks.push(block);
      } else visit(child, childScope(child, scope));
    }
  }
  visit(container, outer);
  flushInline();
  return blocks;
}
