import {memoize} from 'es-toolkit';
import {readFileSync} from 'node:fs';
import {SourceMap} from 'node:module';
import {join} from 'node:path';
import {Script} from 'node:vm';

import type {Platform} from './Device';

export const BUNDLES = 'dist/phone';
/** Written last, so its time is that of the last whole export. */
export const APP_CONFIG = join(BUNDLES, 'app.config.json');

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

export const readAppConfig = (): object => readJson(APP_CONFIG);

export function bundlePath(platform: Platform, folder = BUNDLES): string {
  const {fileMetadata} = readJson(join(folder, 'metadata.json'));
  return join(folder, fileMetadata[platform].bundle);
}

export const loadBundle = memoize(
  (platform: Platform) =>
    new Script(readFileSync(bundlePath(platform), 'utf8'), {
      filename: `${platform}.bundle`,
    }),
);

const loadMap = memoize(
  (platform: Platform) =>
    new SourceMap(readJson(`${bundlePath(platform)}.map`)),
);

/** Turns the places in a minified stack trace into source files and lines. */
export function symbolicate(text: string): string {
  return text.replace(
    /(ios|android)\.bundle:(\d+):(\d+)/g,
    (place, platform, line, column) => {
      const entry = loadMap(platform).findEntry(line - 1, column - 1);
      return 'originalSource' in entry
        ? `${entry.originalSource}:${entry.originalLine + 1}`
        : place;
    },
  );
}
