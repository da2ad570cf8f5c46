import {
  type DocumentNode,
  type FieldNode,
  GraphQLError,
  type GraphQLNamedType,
  type GraphQLObjectType,
  type GraphQLSchema,
  Kind,
  type OperationDefinitionNode,
  type SelectionSetNode,
  getArgumentValues,
  getNamedType,
} from 'graphql';

const MAX_NODES = 500_000;

/** The scopes of which a token needs one to select any field of a type. */
const SCOPES: Record<string, string[]> = {
  Team: ['read:org', 'read:discussion', 'admin:org'],
  ProjectV2: ['read:project', 'project'],
  ProjectV2Item: ['read:project', 'project'],
};

type AnalysisInput = {
  schema: GraphQLSchema;
  document: DocumentNode;
  operation: OperationDefinitionNode;
  variables: Record<string, unknown>;
  scopes: string[];
};

type QueryAnalysis = {points: number; nodes: number; errors: GraphQLError[]};

/** GitHub's checks before it runs a query, and the cost by its formula. */
export function analyzeQuery(query: AnalysisInput): QueryAnalysis {
  const {schema, document, operation, variables, scopes} = query;
  const errors: GraphQLError[] = [];
  let fetches = 0;
  let nodes = 0;

  function addError(type: string, message: string, field?: FieldNode): void {
    const originalError = Object.assign(new Error(message), {type});
    errors.push(new GraphQLError(message, {nodes: field, originalError}));
  }

  function pageSize(field: FieldNode, args: Record<string, unknown>): number {
    const name = `\`${field.name.value}\``;
    const size = (args.first ?? args.last) as number | null | undefined;
    const isListed = field.selectionSet?.selections.some(
      one => one.kind !== Kind.FIELD || /^(nodes|edges)$/.test(one.name.value),
    );
    if (size == null && isListed) {
      const message = `You must provide a \`first\` or \`last\` value to properly paginate the ${name} connection.`;
      addError('MISSING_PAGINATION_BOUNDARIES', message, field);
    } else if (args.first != null && args.last != null) {
      const message = `Passing both \`first\` and \`last\` to paginate the ${name} connection is not supported.`;
      addError('INVALID_PAGINATION', message, field);
    } else if (size != null && (size > 100 || size < 1)) {
      const message = `Requesting ${size} records on the ${name} connection is outside the limit of 1 to 100 records.`;
      addError('EXCESSIVE_PAGINATION', message, field);
    }
    return size ?? 1;
  }

  function visitField(
    field: FieldNode,
    on: GraphQLNamedType,
    times: number,
  ): void {
    const name = field.name.value;
    if (name.startsWith('__')) return;
    const needed = SCOPES[on.name];
    if (needed && !needed.some(scope => scopes.includes(scope))) {
      const message = `Your token has not been granted the required scopes to execute this query. The '${name}' field requires one of the following scopes: ['${needed[0]}'], but your token has only been granted the: ['${scopes.join("', '")}'] scopes.`;
      addError('INSUFFICIENT_SCOPES', message, field);
    }
    const definition = (on as GraphQLObjectType).getFields()[name];
    if (!definition || !field.selectionSet) return;
    const type = getNamedType(definition.type);
    let size = 1;
    if (type.name.endsWith('Connection')) {
      size = pageSize(field, getArgumentValues(definition, field, variables));
      fetches += times;
      nodes += times * size;
    }
    visit(field.selectionSet, type, times * size);
  }

  function visit(
    set: SelectionSetNode,
    on: GraphQLNamedType,
    times: number,
  ): void {
    for (const selection of set.selections) {
      if (selection.kind === Kind.FIELD) {
        visitField(selection, on, times);
        continue;
      }
      const fragment =
        selection.kind === Kind.INLINE_FRAGMENT
          ? selection
          : document.definitions
              .filter(one => one.kind === Kind.FRAGMENT_DEFINITION)
              .find(one => one.name.value === selection.name.value);
      const type = schema.getType(
        fragment?.typeCondition?.name.value ?? on.name,
      );
      if (fragment && type) visit(fragment.selectionSet, type, times);
    }
  }

  const root = schema.getRootType(operation.operation);
  if (root) visit(operation.selectionSet, root, 1);
  if (nodes > MAX_NODES) {
    const message = `This query requests up to ${nodes.toLocaleString('en')} possible nodes which exceeds the maximum limit of 500,000.`;
    addError('MAX_NODE_LIMIT_EXCEEDED', message);
  }
  return {points: Math.max(1, Math.round(fetches / 100)), nodes, errors};
}
