import {type PostSeed, postFields} from './post';
import {addRepo} from './repos';
import {type WorldState, register} from './state';
import type {Release, Repo} from './types';

type ReleaseSeed = PostSeed &
  Partial<Pick<Release, 'tagName' | 'name' | 'isDraft' | 'isPrerelease'>>;

export function addRelease(
  store: WorldState,
  where?: string | Repo,
  seed: ReleaseSeed = {},
): Release {
  const repo = addRepo(store, where);
  const release = register(store, 'Release', {
    tagName: `v1.${repo.releases.length}.0`,
    name: null,
    isDraft: false,
    isPrerelease: false,
    ...seed,
    ...postFields(store, repo, seed),
  });
  repo.releases.push(release);
  return release;
}
