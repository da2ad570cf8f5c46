import {RequestError} from 'src/domain/failure';

import type {Inbox} from './inbox';
import {WriteRefused} from './readOnly';

/** A reason is made of our own words and numbers, never of the host's text. */
export type Finding = {
  verdict: 'confirmed' | 'contradicted' | 'could not tell';
  reason: string;
};

/** Something that the app assumes of GitHub, and that no source confirms. */
export type Assumption = {claim: string; check(inbox: Inbox): Promise<Finding>};

export const couldNotTell = (reason: string): Finding => ({
  verdict: 'could not tell',
  reason,
});

export const settled = (isTrue: boolean, reason: string): Finding => ({
  verdict: isTrue ? 'confirmed' : 'contradicted',
  reason,
});

/** One counterexample contradicts a claim. `cases` names them, in the plural. */
export function tally(results: boolean[], cases: string): Finding {
  if (!results.length) return couldNotTell(`found no ${cases}`);
  const count = results.filter(Boolean).length;
  const reason = `true for ${count} of ${results.length} ${cases}`;
  return settled(count === results.length, reason);
}

/** Leaves out the message, which can quote a token, a name or a reply. */
export function describeError(error: unknown): string {
  if (error instanceof WriteRefused) return 'refused, because it could write';
  if (error instanceof RequestError) {
    const {kind, status} = error.failure;
    return status ? `${kind}, HTTP ${status}` : kind;
  }
  return error instanceof Error ? `threw ${error.constructor.name}` : 'threw';
}
