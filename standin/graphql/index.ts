import {memoize} from 'es-toolkit';
import {
  type DocumentNode,
  type ExecutionResult,
  GraphQLError,
  executeSync,
  getOperationAST,
  getVariableValues,
  parse,
  validate,
} from 'graphql';
import type {Context} from 'hono';

import type {Env} from '../call';
import {bodyOf} from '../rest/request';
import {analyzeQuery} from './limits';
import {resolveField} from './resolveField';
import {githubSchema} from './schema';

type ValidatedQuery = {
  document?: DocumentNode;
  errors: readonly GraphQLError[];
};

const parseAndValidate = memoize((query: string): ValidatedQuery => {
  try {
    const document = parse(query);
    return {document, errors: validate(githubSchema(), document)};
  } catch (error) {
    if (error instanceof GraphQLError) return {errors: [error]};
    throw error;
  }
});

function run(c: Context<Env>): ExecutionResult {
  const {call, logged, resourceLimit = Infinity} = c.var;
  const {query = '', operationName} = bodyOf<Record<string, string>>(c);
  const {document, errors} = parseAndValidate(query);
  if (!document || errors.length) return {errors};
  const operation = getOperationAST(document, operationName);
  if (!operation) return {errors: [new GraphQLError('No such operation')]};

  const schema = githubSchema();
  const {variableDefinitions = []} = operation;
  const given = logged.variables ?? {};
  const values = getVariableValues(schema, variableDefinitions, given);
  if (values.errors) return {errors: values.errors};
  const cost = analyzeQuery({
    schema,
    document,
    operation,
    variables: values.coerced,
    scopes: call.token.scopes,
  });
  if (cost.errors.length) return {errors: cost.errors};

  logged.points = cost.points;
  return executeSync({
    schema,
    document,
    operationName,
    variableValues: given,
    rootValue: {},
    contextValue: {...call, cost, connectionsLeft: resourceLimit},
    fieldResolver: resolveField,
  });
}

/** Always 200. Errors have GitHub's `type`, beside whatever data there is. */
export function graphql(c: Context<Env>): Response {
  const {data, errors} = run(c);
  return c.json({
    data,
    errors: errors?.map(error => ({
      type: (error.originalError as {type?: string} | undefined)?.type,
      ...error.toJSON(),
    })),
  });
}
