import {FAILURES, RequestError, isTooHeavy} from 'src/domain/failure';

import type {Call, GitHubClient} from './client';
import {type GraphqlError, graphqlFailure} from './failures';
import type {TypedDocumentString} from './operations.generated';

type Body<Data> = {data?: Data; errors?: GraphqlError[]};

type QueryResult<Data> = {
  /** Possibly partial: whatever failed is null, and is named in `errors`. */
  data: Data;
  errors: GraphqlError[];
  /** Returns a part that the caller cannot do without, or throws why not. */
  required<T>(part: T | null | undefined): T;
};

/** One field of a team fails the whole query if the token lacks `read:org`. */
function withoutTeams(text: string): string {
  return text.replace(/\.\.\. on Team \{[^{}]*\}/g, '');
}

export async function query<Data, Variables extends object>(
  github: GitHubClient,
  document: TypedDocumentString<Data, Variables>,
  variables: Variables,
  options: Pick<Call, 'isBackground'> = {},
): Promise<QueryResult<Data>> {
  const text = document.toString().replace(/\s+/g, ' ');
  const operationName = text.match(/(?:query|mutation) (\w+)/)?.[1];
  const send = (query: string): Promise<{body?: Body<Data>}> =>
    github.send<Body<Data>>({
      ...options,
      method: 'POST',
      path: '/graphql',
      body: {query, operationName, variables},
    });
  let {body} = await send(text);
  const lacksScope =
    !body?.data &&
    body?.errors?.some(({type}) => type === 'INSUFFICIENT_SCOPES');
  if (lacksScope && withoutTeams(text) !== text) {
    ({body} = await send(withoutTeams(text)));
  }
  if (!body?.data && !body?.errors) throw new RequestError(FAILURES.garbled);

  const errors = body.errors ?? [];
  function required<T>(part: T | null | undefined): T {
    if (part === null || part === undefined) {
      throw new RequestError(graphqlFailure(errors));
    }
    return part;
  }
  return {data: required(body.data), errors, required};
}

/** As `query`, but throws if GitHub gave up on a part. One that is withheld is still null. */
export const queryWhole: typeof query = async (...request) => {
  const result = await query(...request);
  const faults = result.errors.filter(one => isTooHeavy(graphqlFailure([one])));
  if (faults.length) throw new RequestError(graphqlFailure(faults));
  return result;
};

/** Throws the host's reason unless the mutation was made. */
export async function mutate<Data extends object, Variables extends object>(
  github: GitHubClient,
  document: TypedDocumentString<Data, Variables>,
  variables: Variables,
): Promise<Data> {
  const {data, errors, required} = await query(github, document, variables);
  // An error deeper in the reply spoils only a field: the write went through.
  const refusals = errors.filter(error => (error.path?.length ?? 0) <= 1);
  if (refusals.length) throw new RequestError(graphqlFailure(refusals));
  Object.values(data).forEach(required);
  return data;
}

/** The entries of a connection, without the nulls that errors leave. */
export function nodesOf<Node>(
  connection: {nodes?: (Node | null)[] | null} | null | undefined,
): Node[] {
  return (connection?.nodes ?? []).filter(node => node !== null);
}
