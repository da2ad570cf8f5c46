import {Ajv} from 'ajv';
import addFormats from 'ajv-formats';
import {set} from 'es-toolkit/compat';
import {readFileSync} from 'node:fs';

import {startStandIn} from 'standin/index';

import {sampleCalls} from './openApiCalls';

type Json = Record<string, unknown>;
type Declared = {$ref?: string; content?: Json};
type Description = {
  components: {responses: Record<string, Declared>};
  paths: Record<string, Record<string, {responses: Record<number, Declared>}>>;
};

/** A reviver that turns OpenAPI 3.0's dialect into JSON Schema. */
function toJsonSchema(_key: string, value: unknown): unknown {
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
  const {nullable, oneOf, example, examples, ...schema} = value as Json;
  // GitHub's `oneOf` alternatives overlap, so a valid reply can match several.
  if (oneOf) schema.anyOf = oneOf;
  return nullable === true ? {anyOf: [schema, {type: 'null'}]} : schema;
}

async function check(file: string): Promise<boolean> {
  const text = readFileSync(file, 'utf8');
  const {components, paths} = JSON.parse(text, toJsonSchema) as Description;
  // The exceptions: GitHub sends null for these, as for an invitation.
  for (const field of ['url', 'latest_comment_url']) {
    set(
      components,
      `schemas.thread.properties.subject.properties.${field}.nullable`,
      true,
    );
  }
  const ajv = addFormats(new Ajv({strict: false, logger: false}));
  ajv.addSchema({components, paths}, 'github');

  function problemIn(route: string, status: number, body: string): string {
    const [method = '', template = ''] = route.split(' ');
    const verb = method.toLowerCase();
    const declared = paths[template]?.[verb]?.responses[status];
    if (!declared) return 'GitHub declares no such status';
    const shared = components.responses[declared.$ref?.split('/').pop() ?? ''];
    if (!(shared ?? declared).content) return body && 'GitHub declares no body';
    const key = encodeURIComponent(template.replaceAll('/', '~1'));
    const pointer =
      declared.$ref ?? `#/paths/${key}/${verb}/responses/${status}`;
    const $ref = `github${pointer}/content/application~1json/schema`;
    return ajv.validate({$ref}, JSON.parse(body || 'null'))
      ? ''
      : ajv.errorsText();
  }

  const {host, world, close} = await startStandIn({demo: true});
  const headers = {Authorization: `Bearer ${world.addToken('demo')}`};
  const calls = sampleCalls(world);
  let validCount = 0;
  for (const {route, values, body} of calls) {
    const [method, path] = route
      .replace(/\{(\w+)\}/g, (_all, name: string) => String(values[name]))
      .split(' ');
    const init = {method, headers, body: body && JSON.stringify(body)};
    const reply = await fetch(host.apiUrl + path, init);
    const problem = problemIn(route, reply.status, await reply.text());
    if (problem)
      console.error(`${method} ${path} (${reply.status}): ${problem}`);
    else validCount++;
  }
  await close();
  console.log(
    `${validCount} of ${calls.length} replies agree with the description.`,
  );
  return validCount === calls.length;
}

const [file] = process.argv.slice(2);
if (!file) {
  console.error('Usage: npm run check:openapi -- PATH_TO/api.github.com.json');
  process.exit(2);
}
void check(file).then(isValid => (process.exitCode = isValid ? 0 : 1));
