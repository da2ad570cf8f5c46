import {TOO_DEEP} from '../limits';
import {BLOCK_TAGS, type Element, childrenIn} from '../parse/element';
import {expandInline} from '../parse/inline';
import {Run} from './Run';
import {codeOf, imageOf} from './leaves';
import {markerOf} from './listMarkers';
import {inside} from './look';
import {type Node, node} from './nodes';
import type {Scope} from './scope';
import {tableOf} from './table';

const isContinued = (element: Element, scope: Scope): boolean =>
  element.start < scope.range.from;

function deeper(scope: Scope, muted = scope.look.muted): Scope {
  return {...scope, depth: scope.depth + 1, look: {...scope.look, muted}};
}

/** What an element holds, as a stack of blocks. */
export function contentOf(element: Element, scope: Scope, tight = false): Node {
  const blocks = blocksOf(element, scope);
  const spaced =
    isContinued(element, scope) && blocks.length > 0 && !blocks[0]!.continued;
  return node('stack', {spaced, tight}, blocks);
}

function detailsOf(element: Element, scope: Scope): Node[] {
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

function blockOf(element: Element, parent: Element, scope: Scope): Node[] {
  const continued = isContinued(element, scope);
  const {depth} = scope;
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
      const content = contentOf(element, deeper(scope, !alert));
      return [node('quote', {alert, depth, continued}, [content])];
    }
    case 'ul':
    case 'ol':
    case 'dl':
      return [{...contentOf(element, scope, true), continued}];
    case 'li':
    case 'dd': {
      const content = contentOf(element, deeper(scope), true);
      return [
        node('item', {...markerOf(element, parent, depth), depth, continued}, [
          content,
        ]),
      ];
    }
    default:
      return blocksOf(element, scope);
  }
}

function blocksOf(container: Element, outer: Scope): Node[] {
  const blocks: Node[] = [];
  const run = new Run();
  function endRun(): void {
    const block = run.take(outer.look);
    if (!block) return;
    // A paragraph that was cut carries on with no gap.
    block.continued =
      blocks.length === 0 &&
      container.tag === 'p' &&
      isContinued(container, outer);
    blocks.push(block);
  }
  function visit(parent: Element, scope: Scope): void {
    for (const child of childrenIn(parent, scope.range)) {
      const {tag} = child;
      if (tag === '#text') run.addText(child.text, scope);
      else if (tag === '#inline')
        visit(expandInline(child, scope.definitions), scope);
      else if (tag === '#softbreak' && scope.place.mode === 'readme')
        run.addText(' ', scope);
      else if (tag === '#softbreak' || tag === 'br') run.addBreak();
      else if (tag === 'img' || tag === 'picture') {
        const image = imageOf(child, scope);
        if (image) run.addImage(image);
      } else if (tag === 'video' && child.attributes.src) {
        run.addText(
          'Video',
          inside(
            {...child, tag: 'a', attributes: {href: child.attributes.src}},
            scope,
          ),
        );
      } else if (BLOCK_TAGS.has(tag) || tag === '#too-deep') {
        endRun();
        for (const block of blockOf(child, parent, inside(child, scope)))
          blocks.push(block);
      } else visit(child, inside(child, scope));
    }
  }
  visit(container, outer);
  endRun();
  return blocks;
}
