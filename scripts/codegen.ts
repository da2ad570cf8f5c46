import {codegen} from '@graphql-codegen/core';
import * as documentsPlugin from '@graphql-codegen/typed-document-node';
import * as typesPlugin from '@graphql-codegen/typescript-operations';
import {buildSchema, parse} from 'graphql';
import {readFileSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

const FOLDER = 'src/apis/github';
const OUTPUT = join(FOLDER, 'operations.generated.ts');
const SCHEMA = 'node_modules/@octokit/graphql-schema/schema.graphql';

/** Checks every .graphql file against GitHub's schema and writes its types. */
async function main(): Promise<void> {
  const schema = readFileSync(SCHEMA, 'utf8');
  const documents = readdirSync(FOLDER, {recursive: true, encoding: 'utf8'})
    .filter(name => name.endsWith('.graphql'))
    .sort()
    .map(name => join(FOLDER, name))
    .map(location => ({
      location,
      document: parse(readFileSync(location, 'utf8')),
    }));

  const source = await codegen({
    filename: OUTPUT,
    schema: parse(schema),
    schemaAst: buildSchema(schema),
    documents,
    pluginMap: {types: typesPlugin, documents: documentsPlugin},
    plugins: [{types: {}}, {documents: {}}],
    config: {
      documentMode: 'string',
      useTypeImports: true,
      mergeFragmentTypes: true,
      defaultScalarType: 'string',
    },
  });
  writeFileSync(OUTPUT, source);
}

void main();
