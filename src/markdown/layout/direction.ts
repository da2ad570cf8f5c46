import type {SourceElement} from '../parse/element';

/** A right-to-left letter (captured), markup to skip, or any other letter. */
const LETTER_OR_MARKUP =
  /([\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F])|<[^<>]*>|:[\w+-]+:|&\w+;|[a-zA-Z\u00C0-\u02AF\u0370-\u1FFF\u3040-\uD7FF]/g;
const SAMPLE_LENGTH = 300;
const SAMPLE_CHILDREN = 20;

type Direction = 'ltr' | 'rtl' | null;

const directions = new WeakMap<SourceElement, Direction>();

function firstLetterDirection({text, children}: SourceElement): Direction {
  for (const [found, rtl] of text
    .slice(0, SAMPLE_LENGTH)
    .matchAll(LETTER_OR_MARKUP)) {
    if (found.length === 1) return rtl ? 'rtl' : 'ltr';
  }
  for (const child of children.slice(0, SAMPLE_CHILDREN)) {
    const direction = directionOf(child);
    if (direction) return direction;
  }
  return null;
}

/** As HTML's `dir="auto"` decides: by the first letter. Null if there is none. */
export function directionOf(element: SourceElement): Direction {
  const given = element.attributes.dir?.toLowerCase();
  if (given === 'ltr' || given === 'rtl') return given;
  if (!element.text && !element.children.length) return null;
  if (!directions.has(element))
    directions.set(element, firstLetterDirection(element));
  return directions.get(element) ?? null;
}
