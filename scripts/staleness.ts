import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';

const NOT_SOURCE = /\.(test|generated)\.|\.wasm$/;

export function filesIn(folder: string): string[] {
  return readdirSync(folder, {recursive: true, encoding: 'utf8'}).map(name =>
    join(folder, name),
  );
}

/** Whether a source in the root or in `folders` is newer than `output`. */
export function isStale(output: string, folders: string[]): boolean {
  const changedAt = (path: string): number =>
    statSync(path, {throwIfNoEntry: false})?.mtimeMs ?? 0;
  const builtAt = changedAt(output);
  return [
    ...readdirSync('.').filter(name => /^[^.].*\.(tsx?|js|json)$/.test(name)),
    ...folders.flatMap(filesIn),
  ].some(path => !NOT_SOURCE.test(path) && changedAt(path) > builtAt);
}
