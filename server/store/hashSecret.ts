import {createHash} from 'node:crypto';

/**
 * The hash that is stored in place of a secret. The secrets are random, so they
 * need no salt.
 */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
