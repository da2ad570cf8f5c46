import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {cpSync, existsSync, readFileSync, symlinkSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {after, before, test} from 'node:test';

import {createSandbox} from './support/sandbox';

const {folder, env, remove} = createSandbox();
const project = join(folder, 'project');
const read = path => readFileSync(join(project, path), 'utf8');
const git = (cwd, command) =>
  execFileSync('git', command.split(' '), {cwd, encoding: 'utf8'})
    .split('\n')
    .filter(Boolean);

// In a copy, so that a developer's own ios/ and android/ are left alone.
before(() => {
  for (const path of git('.', 'ls-files -co --exclude-standard')) {
    if (existsSync(path)) cpSync(path, join(project, path));
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  git(project, 'init --quiet');
  git(project, 'add --all');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    {cwd: project, env: {...env, EXPO_OFFLINE: '1'}, stdio: 'pipe'},
  );
});
after(remove);

test('prebuild leaves the tree clean', () => {
  assert.deepEqual(git(project, 'ls-files -mo --exclude-standard'), []);
});

test('the iOS project has the scene life cycle', () => {
  assert.match(
    read('ios/Notifications/Info.plist'),
    /UIApplicationSceneManifest.*<string>EXExpoAppSceneDelegate</s,
  );
  const delegate = read('ios/Notifications/AppDelegate.swift');
  // The scene makes the window, but a background fetch has no scene.
  assert.doesNotMatch(delegate, /UIWindow\(/);
  assert.match(delegate, /initializeReactHost/);
  // RCTDevMenu.mm returns nil from `defaultConfiguration` in a release build.
  assert.match(delegate, /Configuration\.default\(\) \?\? /);
});

test('the iOS project asks for background fetch and nothing else', () => {
  const info = read('ios/Notifications/Info.plist').replace(/\s/g, '');
  assert.match(
    info,
    /UIBackgroundModes<\/key><array><string>fetch<\/string><\//,
  );
  assert.doesNotMatch(info, /UsageDescription|CFBundleURLSchemes/);
  assert.doesNotMatch(
    read('ios/Notifications/Notifications.entitlements'),
    /<key>/,
  );
});

test('the Android project has four permissions, no backups and no links', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = manifest
    .match(/<uses-permission [^>]*>/g)
    .filter(tag => !tag.includes('tools:node="remove"'))
    .map(tag => /name="[^"]*\.(\w+)"/.exec(tag)[1]);
  assert.deepEqual(asked.sort(), [
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /<activity.*android:scheme/s);
});
