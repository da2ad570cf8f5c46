/** Where an account's code host answers. No address ends in a slash. */
export type Host = {
  apiUrl: string;
  webUrl: string;
  statusUrl: string;
  isDemo: boolean;
};

export type AppConfig = {
  /** The host that "Use a token" signs in to. */
  host: Host;
  /** Null in a phone build that has no backend: only tokens sign in then. */
  backendUrl: string | null;
  /** The OAuth app's public id; null when "Sign in" leads to the demo. */
  clientId: string | null;
  sourceUrl: string | null;
};

/** The id of the JSON element in which the server hands a page its config. */
export const CONFIG_ELEMENT_ID = 'app-config';

export const SCOPES = ['repo', 'read:org', 'workflow', 'notifications'];

type Environment = Record<string, string | undefined>;

/** Reads the settings that the server and a phone build share. */
export function configFrom(env: Environment): AppConfig {
  const setting = (name: string): string | null =>
    env[name]?.trim().replace(/\/+$/, '') || null;
  return {
    host: {
      apiUrl: setting('GITHUB_API_URL') ?? 'https://api.github.com',
      webUrl: setting('GITHUB_WEB_URL') ?? 'https://github.com',
      statusUrl:
        setting('GITHUB_STATUS_URL') ??
        'https://www.githubstatus.com/api/v2/status.json',
      isDemo: false,
    },
    backendUrl: setting('BACKEND_URL'),
    clientId: setting('GITHUB_CLIENT_ID'),
    sourceUrl: setting('SOURCE_URL'),
  };
}
