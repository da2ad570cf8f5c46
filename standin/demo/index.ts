import type {World} from '../world';
import {sha} from '../world/state';
import {seedPeople} from './common';
import {seedDiscussions} from './discussions';
import {seedIssues} from './issues';
import {OPEN_THREADS} from './openThreads';
import {seedProjects} from './projects';
import {seedCommit, seedReleases} from './releases';
import {seedReview} from './review';
import {FINISHED_AND_BOT_THREADS, seedOtherSubjects} from './routineThreads';
import {seedShortThreads} from './shortThreads';
import {seedWork} from './work';

const LOGINS = ['demo', 'demo-work'];

export function seedDemo(world: World): void {
  seedPeople(world);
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
  seedShortThreads(world, 'demo', [
    ...OPEN_THREADS,
    ...FINISHED_AND_BOT_THREADS,
  ]);
  seedDiscussions(world);
  seedReleases(world);
  seedCommit(world);
  seedOtherSubjects(world);
  seedWork(world);
}
