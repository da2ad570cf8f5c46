import {capitalize, lowerCase} from 'es-toolkit/string';

/** How one subject of a type is identified within its repository. */
export type Address<Fields> = {
  fields: (keyof Fields)[];
  /** Reads the id at the end of the subject's URL. Null if it is not valid. */
  parse(id: string): Fields | null;
  /** The id in the URL of its page on GitHub. Null if that is not known. */
  pageId(fields: Fields): string | null;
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
  /** The parameter that searches the list, for a row that has no address. */
  searchParam?: string;
  /** The composer can add a comment to it. */
  takesComments?: boolean;
  /** How GitHub's search and stored bookmarks spell the type. */
  shortName?: string;
  /** A type with an address opens in the app, and any other on GitHub. */
  address?: unknown;
};

/** Issues, pull requests and discussions share one series of numbers. */
const BY_NUMBER: Address<{number: number}> = {
  fields: ['number'],
  parse: id => (/^0*[1-9]\d{0,8}$/.test(id) ? {number: Number(id)} : null),
  pageId: ({number}) => String(number),
  key: ({number}) => `#${number}`,
  label: ({number}) => `#${number}`,
};

const BY_HASH: Address<{oid: string}> = {
  fields: ['oid'],
  parse: id => (/^[\da-f]{7,40}$/i.test(id) ? {oid: id.toLowerCase()} : null),
  pageId: ({oid}) => oid,
  key: ({oid}) => `@${oid}`,
  label: ({oid}) => `@${oid.slice(0, 7)}`,
};

/** A notification names a release by its id, and a link as "tag/v1.0". */
const BY_ID_OR_TAG: Address<{release: string}> = {
  fields: ['release'],
  parse: id => (/^(\d+|tag\/.+)$/.test(id) ? {release: id} : null),
  pageId: ({release}) => (release.startsWith('tag/') ? release : null),
  key: ({release}) => `:release:${release}`,
  label: () => '',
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
    takesComments: true,
    shortName: 'issue',
    address: BY_NUMBER,
  },
  PullRequest: {
    name: 'Pull request',
    icon: 'git-pull-request',
    listPath: 'pulls',
    itemPath: 'pull',
    takesComments: true,
    shortName: 'pr',
    address: BY_NUMBER,
  },
  Discussion: {
    name: 'Discussion',
    icon: 'comment-discussion',
    listPath: 'discussions',
    itemPath: 'discussions',
    searchParam: 'discussions_q',
    takesComments: true,
    address: BY_NUMBER,
  },
  Commit: {
    name: 'Commit',
    icon: 'git-commit',
    listPath: 'commits',
    itemPath: 'commit',
    address: BY_HASH,
  },
  Release: {
    name: 'Release',
    group: 'releases',
    icon: 'tag',
    listPath: 'releases',
    itemPath: 'releases',
    address: BY_ID_OR_TAG,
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
