import {existsSync} from 'node:fs';
import * as v from 'valibot';

import {type AppConfig, configFrom} from 'src/domain/config';

export type Environment = Record<string, string | undefined>;

export type Settings = {
  port: number;
  hostname: string;
  dataDir: string;
  trustProxy: boolean;
  app: AppConfig;
};

const address = v.optional(
  v.pipe(
    v.string(),
    v.check(
      text => /^https?:\/\//i.test(text) && URL.canParse(text),
      'must be an address that starts with https:// or http://',
    ),
  ),
);

const schema = v.object({
  PORT: v.optional(
    v.pipe(
      v.string(),
      v.check(
        port => /^\d+$/.test(port) && Number(port) <= 65_535,
        'must be a number from 0 to 65535',
      ),
    ),
    '8081',
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  DATA_DIR: v.optional(v.string(), 'data'),
  TRUST_PROXY: v.optional(
    v.pipe(v.string(), v.parseBoolean(undefined, 'must be true or false')),
  ),
  GITHUB_API_URL: address,
  GITHUB_WEB_URL: address,
  GITHUB_STATUS_URL: address,
  SOURCE_URL: address,
  BACKEND_URL: address,
});

/**
 * The process's variables, with a `.env` file supplying those that are not set.
 */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

/** Throws an error that names each bad setting. A blank one counts as unset. */
export function readSettings(env: Environment): Settings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, text]) => [
      name,
      text?.trim() || undefined,
    ]),
  );
  const {success, output: data, issues} = v.safeParse(schema, given);
  if (!success) {
    const problems = issues.map(issue => {
      const name = String(v.getDotPath(issue));
      return `${name} ${issue.message}, not "${given[name]}".`;
    });
    throw new Error(problems.join('\n'));
  }
  return {
    port: Number(data.PORT),
    hostname: data.HOST,
    dataDir: data.DATA_DIR,
    trustProxy: data.TRUST_PROXY ?? false,
    // A served page always calls the backend that served it.
    app: {...configFrom(env), backendUrl: null},
  };
}
