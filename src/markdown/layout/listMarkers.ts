import type {SourceElement} from '../parse/element';

const BULLETS = ['•', '◦', '▪\uFE0E'];

const numbers = new WeakMap<SourceElement, Map<SourceElement, number>>();

function numberOf(item: SourceElement, list: SourceElement): number {
  let known = numbers.get(list);
  if (!known) {
    const start = Number.parseInt(list.attributes.start ?? '1', 10) || 0;
    const items = list.children.filter(({tag}) => tag === 'li');
    known = new Map(items.map((each, index) => [each, start + index]));
    numbers.set(list, known);
  }
  return known.get(item) ?? 1;
}

export function markerOf(
  item: SourceElement,
  list: SourceElement,
  depth: number,
): {marker: string; checked?: boolean} {
  const task = item.attributes[' task'];
  const checked = task ? task === 'x' : undefined;
  if (item.tag === 'dd') return {marker: ''};
  if (list.tag === 'ol') return {marker: `${numberOf(item, list)}.`, checked};
  return {marker: task ? '' : BULLETS[depth % BULLETS.length]!, checked};
}
