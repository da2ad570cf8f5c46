import {type Host, SCOPES} from './config';

const MAX_LENGTH = 512;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const QUOTES = /["'`\u2018-\u201f«»]/g;
const SCHEME = /^\s*(authorization:\s*)?(bearer|token)\s+/i;

/** The token in pasted text, less whatever was copied along with it. */
export function tokenIn(pasted: string): string {
  return pasted
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(QUOTES, '')
    .replace(SCHEME, '')
    .replace(/\s/g, '');
}

const REFUSALS: [RegExp, string][] = [
  [/^$/, 'Paste a token first.'],
  [
    /^github_pat_/,
    'This is a fine-grained token, and GitHub keeps notifications from those. Create a classic token, which starts with ghp_.',
  ],
  [
    /^gh[usr]_/,
    'This token belongs to a GitHub App, and GitHub keeps notifications from those. Create a classic token, which starts with ghp_.',
  ],
  [
    /[^!-~]/,
    'This has characters that no token has. Copy the token again, with nothing around it.',
  ],
];

/** Why a token cannot work, where that shows without asking the host. */
export function tokenRefusal(token: string): string | null {
  if (token.length > MAX_LENGTH) return 'This is too long to be a token.';
  return REFUSALS.find(([pattern]) => pattern.test(token))?.[1] ?? null;
}

/** Why a token with these scopes cannot open the inbox. */
export function scopeRefusal(scopes: string[]): string | null {
  return scopes.includes('repo') || scopes.includes('notifications')
    ? null
    : 'This token cannot read your inbox. Give it the repo and notifications scopes on GitHub.';
}

const NEEDS = [
  {scopes: ['repo'], loss: 'open private repositories, or reply'},
  {scopes: ['read:org', 'write:org', 'admin:org'], loss: 'see teams'},
  {scopes: ['workflow'], loss: 'merge workflow changes'},
];

/** What a token that can open the inbox still cannot do. */
export function scopeWarning(scopes: string[]): string | null {
  const unmet = NEEDS.filter(
    need => !need.scopes.some(scope => scopes.includes(scope)),
  );
  if (!unmet.length) return null;
  const losses = unmet.map(({loss, scopes: [name]}) => `${loss} (${name})`);
  return `Missing scopes: this token may fail to ${losses.join('; ')}.`;
}

/** GitHub's form for a new classic token, with the scopes ticked. */
export function newTokenUrl({webUrl}: Host): string {
  return `${webUrl}/settings/tokens/new?description=Notifications&scopes=${SCOPES.join(',')}`;
}
