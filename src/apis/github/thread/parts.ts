import {delay} from 'es-toolkit/promise';

import {worstMissing} from 'src/domain/thread/edits';
import type {Missing, Thread} from 'src/domain/thread/types';

import type {Call, GitHubClient} from '../client';
import type {GraphqlError} from '../failures';
import {query} from '../graphql';
import type {TypedDocumentString} from '../operations.generated';

export type PartOptions = Pick<Call, 'isBackground'> & {
  /** Called for each partial response. */
  onMissing(missing: Missing): void;
};

/** Gathers what the parts of one thread lacked. */
type PartTracker = {
  options: PartOptions;
  /** Says how current the thread is, once all of its parts have arrived. */
  finish(thread: Thread): Thread;
};

export function trackParts(wanted: {
  isBackground?: boolean;
  updatedAt?: number;
  known?: Thread;
}): PartTracker {
  let missing: Missing | undefined;
  return {
    options: {
      isBackground: wanted.isBackground,
      onMissing: next => (missing = worstMissing(missing, next)),
    },
    finish: thread => ({
      ...thread,
      missing,
      // The notification was known before the request was sent.
      currentAsOf: Math.max(
        thread.updatedAt,
        wanted.updatedAt ?? 0,
        wanted.known?.currentAsOf ?? 0,
      ),
    }),
  };
}

const LASTING_ERRORS = ['FORBIDDEN', 'NOT_FOUND', 'INSUFFICIENT_SCOPES'];

function hasNullEntry(value: unknown): boolean {
  if (!value || typeof value !== 'object') return false;
  if (Array.isArray(value) && value.includes(null)) return true;
  return Object.values(value).some(hasNullEntry);
}

function missingIn(part: unknown, errors: GraphqlError[]): Missing | null {
  if (errors.some(({type}) => !LASTING_ERRORS.includes(type ?? ''))) {
    return 'failed';
  }
  return errors.length || hasNullEntry(part) ? 'withheld' : null;
}

/** Fetches one part of a thread. Throws if `pick` finds none of it. */
export async function queryPart<Data, Variables extends object, Part>(
  github: GitHubClient,
  document: TypedDocumentString<Data, Variables>,
  variables: Variables,
  {onMissing, ...options}: PartOptions,
  pick: (data: Data) => Part | null | undefined,
): Promise<Part> {
  // A long thread takes many queries, and each has to fit the budget.
  while (options.isBackground && github.graphqlWait(1)) {
    await delay(github.graphqlWait(1));
  }
  const answer = await query(github, document, variables, options);
  const part = answer.required(pick(answer.data));
  const missing = missingIn(part, answer.errors);
  if (missing) onMissing(missing);
  return part;
}
