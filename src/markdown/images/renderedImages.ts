import {Parser} from 'htmlparser2';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/i;

function sameAddress(one: string, other: string): boolean {
  return URL.canParse(one) && new URL(one).href === other;
}

/** Finds an image's proxied or signed address in GitHub's HTML for the same text. */
export function renderedImageAddress(
  bodyHTML: string,
  src: string,
): string | null {
  const uuid = UUID.exec(src)?.[0];
  let proxied: string | undefined;
  let signed: string | undefined;
  new Parser({
    onopentag(_tag, attributes) {
      const address = attributes.src ?? attributes.srcset;
      const original = attributes['data-canonical-src'];
      if (original) {
        if (original === src || sameAddress(original, src)) proxied ??= address;
      } else if (uuid && address?.includes(uuid)) signed ??= address;
    },
  }).end(bodyHTML);
  return proxied ?? signed ?? null;
}
