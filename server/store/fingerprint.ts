import {createHash} from 'node:crypto';

/** What is kept in place of a secret. Ours are random, so none needs a salt. */
export function fingerprint(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
