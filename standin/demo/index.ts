import type {World} from '../world';
import {sha} from '../world/store';

const LOGINS = ['demo', 'demo-work'];

export function seedDemo(world: World): void {
  world.device.logins = LOGINS;
  for (const login of LOGINS) {
    // The same on every start, so that a restart signs nobody out.
    const value = `gho_${sha(login).slice(0, 36)}`;
    world.device.fixedTokens[login] = value;
    world.addToken(login, {kind: 'oauth', value});
  }
  world.populate('demo', 42);
  world.populate('demo-work', 12, {seed: 2});
}
