/** An issue or pull request. `repo` is "owner/name". */
export type SubjectRef = {repo: string; number: number};

export type SubjectState =
  | 'open'
  | 'draft'
  | 'merged'
  | 'completed'
  | 'notPlanned'
  /** A pull request closed without merging. */
  | 'closed';

export type CheckState = 'passing' | 'failing' | 'pending';

export type Actor = {login: string; avatarUrl: string | null; isBot: boolean};

export function isFinished(state: SubjectState): boolean {
  return state !== 'open' && state !== 'draft';
}

export function splitRepo(repo: string): {owner: string; name: string} {
  const [owner = '', name = ''] = repo.split('/');
  return {owner, name};
}
