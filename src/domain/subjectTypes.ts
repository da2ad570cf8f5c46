import {capitalize, lowerCase} from 'es-toolkit/string';

/** How one subject of a type is identified within its repository. */
export type Address<Fields> = {
  fields: (keyof Fields)[];
  /** Reads the last segment of the subject's URL. Null if it is not valid. */
  parse(segment: string): Fields | null;
  /** Follows the repository's name in the keys of caches and drafts. */
  key(fields: Fields): string;
  /** Follows the repository's name on screen. */
  label(fields: Fields): string;
};

type SubjectTypeEntry = {
  name: string;
  /** An Octicon. */
  icon: string;
  /** Decides which filter its rows fall under, and how they look. */
  group?: 'security' | 'invitation' | 'ci' | 'releases';
  /** The repository's page that lists this type. */
  listPath?: string;
  /** The path before a subject's id in the URL of its own page. */
  itemPath?: string;
  /** How GitHub's search and stored bookmarks spell the type. */
  shortName?: string;
  /** A type with an address opens in the app, and any other on GitHub. */
  address?: unknown;
};

/** Issues, pull requests and discussions share one series of numbers. */
const BY_NUMBER: Address<{number: number}> = {
  fields: ['number'],
  parse: segment =>
    /^0*[1-9]\d{0,8}$/.test(segment) ? {number: Number(segment)} : null,
  key: ({number}) => `#${number}`,
  label: ({number}) => `#${number}`,
};

const ALERT = {
  name: 'Security alert',
  group: 'security',
  icon: 'shield',
  listPath: 'security/dependabot',
} as const;

/** Everything that a notification can be about, by GitHub's name for its type. */
export const SUBJECT_TYPES = {
  Issue: {
    name: 'Issue',
    icon: 'issue-opened',
    listPath: 'issues',
    itemPath: 'issues',
    shortName: 'issue',
    address: BY_NUMBER,
  },
  PullRequest: {
    name: 'Pull request',
    icon: 'git-pull-request',
    listPath: 'pulls',
    itemPath: 'pull',
    shortName: 'pr',
    address: BY_NUMBER,
  },
  Discussion: {
    name: 'Discussion',
    icon: 'comment-discussion',
    listPath: 'discussions',
    itemPath: 'discussions',
  },
  Commit: {
    name: 'Commit',
    icon: 'git-commit',
    listPath: 'commits',
    itemPath: 'commit',
  },
  Release: {
    name: 'Release',
    group: 'releases',
    icon: 'tag',
    listPath: 'releases',
  },
  CheckSuite: {
    name: 'Checks',
    group: 'ci',
    icon: 'workflow',
    listPath: 'actions',
  },
  WorkflowRun: {
    name: 'Workflow run',
    group: 'ci',
    icon: 'workflow',
    listPath: 'actions',
  },
  RepositoryAdvisory: {
    name: 'Security advisory',
    group: 'security',
    icon: 'shield',
    listPath: 'security/advisories',
  },
  RepositoryDependabotAlertsThread: ALERT,
  RepositoryVulnerabilityAlert: ALERT,
  RepositoryInvitation: {
    name: 'Invitation',
    group: 'invitation',
    icon: 'mail',
    listPath: 'invitations',
  },
} as const satisfies Record<string, SubjectTypeEntry>;

type KnownIcon = (typeof SUBJECT_TYPES)[keyof typeof SUBJECT_TYPES]['icon'];
type Description = SubjectTypeEntry & {icon: KnownIcon | 'bell'};

const BY_TYPE = new Map(Object.entries(SUBJECT_TYPES));

/** GitHub keeps adding types, so an unknown one gets a default. */
export function describeType(type: string): Description {
  return BY_TYPE.get(type) ?? {name: capitalize(lowerCase(type)), icon: 'bell'};
}
