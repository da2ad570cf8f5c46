import {lruMemoize} from '@reduxjs/toolkit';
import {Parser} from 'htmlparser2';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;

/**
 * Each picture's address, under its original address if it is proxied, or else
 * under its ids. All the pictures of a text ask, so its HTML is parsed once.
 */
const addressesIn = lruMemoize(
  (bodyHTML: string): Map<string, string> => {
    const addresses = new Map<string, string>();
    new Parser({
      onopentag(_tag, attributes) {
        const address = attributes.src ?? attributes.srcset;
        if (!address) return;
        const original = attributes['data-canonical-src'];
        const keys = original
          ? [
              original,
              URL.canParse(original) ? new URL(original).href : original,
            ]
          : (address.match(UUID) ?? []);
        for (const key of keys) {
          if (!addresses.has(key)) addresses.set(key, address);
        }
      },
    }).end(bodyHTML);
    return addresses;
  },
  {maxSize: 4},
);

/** Finds an image's proxied or signed address in GitHub's HTML for the same text. */
export function renderedImageAddress(
  bodyHTML: string,
  src: string,
): string | null {
  const addresses = addressesIn(bodyHTML);
  const uuid = src.match(UUID)?.[0];
  return addresses.get(src) ?? addresses.get(uuid ?? src) ?? null;
}
