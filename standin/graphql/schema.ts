import {once} from 'es-toolkit';
import {
  GraphQLFloat,
  type GraphQLSchema,
  buildSchema,
  isObjectType,
} from 'graphql';
import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

const PACKAGE = '@octokit/graphql-schema';

/** GitHub's published schema, built on first use. */
export const githubSchema = once((): GraphQLSchema => {
  // The package exports only an ES module, so `require` cannot find the file.
  const file = require.resolve
    .paths(PACKAGE)
    ?.map(folder => join(folder, PACKAGE, 'schema.graphql'))
    .find(path => existsSync(path));
  if (!file) throw new Error(`${PACKAGE} is not installed`);
  const schema = buildSchema(readFileSync(file, 'utf8'), {assumeValid: true});

  // GitHub sends ids that are too large for the Int that it declares.
  for (const type of Object.values(schema.getTypeMap()).filter(isObjectType)) {
    const {databaseId} = type.getFields();
    if (databaseId) databaseId.type = GraphQLFloat;
  }
  return schema;
});
