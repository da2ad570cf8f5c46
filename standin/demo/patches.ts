import type {ChangedFile} from '../world/types';
import {UPLOAD_PATCH} from './texts';

/** All that the pull request under review does to its main file. */
export const FINAL_UPLOAD_PATCH = UPLOAD_PATCH.replaceAll('retry', 'resume');

export const RESUME_UPLOAD_PATCH = `@@ -1,3 +1,3 @@
 import {loadConfig} from './config';
-import {retry} from './retry';
+import {resume} from './resume';
 import {send} from './transport';
@@ -7,4 +7,4 @@ export async function upload(file: Blob): Promise<void> {
   for (let offset = 0; offset < file.size; offset += chunkSize) {
     const chunk = file.slice(offset, offset + chunkSize);
-    await retry(() => send(chunk));
+    await resume(() => send(chunk));
   }`;

export const RESUME_PATCH = `@@ -0,0 +1,4 @@
+export async function resume(task) {
+  const at = await offset();
+  return retry(() => task(at));
+}`;

export const AWAIT_PATCH = `@@ -6,3 +6,3 @@
     try {
-      return task();
+      return await task();
     } catch (error) {`;

const versions = (sign: string, count: number, version: string): string[] =>
  Array.from(
    {length: count},
    (_, index) => `${sign}    "@harbor/part-${index}": "${version}",`,
  );

export const LOCK_FILE: ChangedFile = {
  filename: 'package-lock.json',
  patch: [
    '@@ -12,190 +12,212 @@',
    ...versions('-', 190, '2.3.0'),
    ...versions('+', 212, '2.4.0'),
  ].join('\n'),
};
