import type {World} from '../world';
import {sha} from '../world/store';
import {seedCast} from './cast';
import {tell} from './everyday';
import {seedIssues} from './issues';
import {SWEEPABLE, seedOtherSubjects} from './noise';
import {OPEN_THREADS} from './openThreads';
import {seedProjects} from './projects';
import {seedReview} from './review';
import {seedWork} from './work';

const LOGINS = ['demo', 'demo-work'];

export function seedDemo(world: World): void {
  seedCast(world);
  world.device.logins = LOGINS;
  for (const login of LOGINS) {
    // The same on every start, so that a restart signs nobody out.
    const value = `gho_${sha(login).slice(0, 36)}`;
    world.device.fixedTokens[login] = value;
    world.addToken(login, {kind: 'oauth', value});
  }
  seedProjects(world);
  seedReview(world);
  seedIssues(world);
  tell(world, 'demo', [...OPEN_THREADS, ...SWEEPABLE]);
  seedOtherSubjects(world);
  seedWork(world);
}
