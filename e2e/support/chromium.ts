import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const folders: string[] = (process.env.PATH ?? '').split(delimiter);
const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
    existsSync,
  );
if (!executablePath) {
  throw new Error('Put chromium on PATH, or set CHROMIUM_PATH.');
}

export const launchOptions = {executablePath, args: ['--disable-quic']};
