// Tildes fence the code, since backticks would all need escaping here.

export const ENGINE_README = `<h1 align="center">Harbor Engine</h1>
<p align="center">
  <img src="{{web}}/badges/build/passing.svg" alt="Build: passing">
  <img src="{{web}}/badges/npm/v2.3.1.svg" alt="npm: v2.3.1">
</p>

Resumable uploads for **slow and unreliable** networks. :anchor:

![Throughput by chunk size](docs/throughput.png)

## Install

~~~sh
npm install @harbor/engine
~~~

## Use

~~~ts
import {upload} from '@harbor/engine';

// Carries on from the last chunk that arrived.
await upload(file, {chunkSize: 512 * 1024, retries: 5});
~~~

| Option | Default | Meaning |
| --- | ---: | --- |
| \`chunkSize\` | 1 MB | Bytes in each request |
| \`retries\` | 3 | Attempts for each chunk |

> [!TIP]
> Read [getting started](docs/getting%20started.md) first, then browse [the source](src).

Released under the [MIT licence](./LICENSE).
`;

export const CRASH_REPORT = `<!-- Thanks for reporting a bug! Please fill in each section. -->
### What happened

With an empty \`harbor.yml\`, the process exits before it logs anything. It ~~never~~ only happens since 2.3.

### Steps

1. Run \`touch harbor.yml\`
2. Start an upload
3. Press <kbd>Ctrl</kbd>+<kbd>C</kbd> and try again

<details>
<summary>Stack trace</summary>

~~~
TypeError: Cannot read properties of null (reading 'chunkSize')
    at loadConfig (src/config.ts:6:24)
    at upload (src/upload.ts:5:18)
~~~

</details>

| Version | Linux | macOS | Windows |
| --- | :-: | :-: | :-: |
| 2.2.4 | :white_check_mark: | :white_check_mark: | :white_check_mark: |
| 2.3.1 | :x: | :x: | :x: |

> [!WARNING]
> An upload in progress is lost.[^1]

[^1]: The same symptom as #12, from another cause.
`;

export const RESUME_PROPOSAL = `Uploads should survive a restart of the process. This issue gathers the design.

~~~mermaid
graph LR
  Chunk --> Journal --> Server
~~~

The journal adds about $n / 512$ writes for $n$ kilobytes:

![Writes by file size]({{web}}/user-attachments/assets/6f1d2c3e-8a4b-4c5d-9e6f-0a1b2c3d4e5f)

- [x] Agree on the journal's format
- [ ] Write it
  - [ ] On POSIX
  - [ ] On Windows
- [ ] Describe it in lantern/docs#88
`;

export const UPLOAD_SOURCE = `import {loadConfig} from './config';
import {send} from './transport';

export async function upload(file: Blob): Promise<void> {
  const {chunkSize} = loadConfig();
  for (let offset = 0; offset < file.size; offset += chunkSize) {
    const chunk = file.slice(offset, offset + chunkSize);
    await send(chunk);
  }
}
`;

export const UPLOAD_PATCH = `@@ -1,10 +1,11 @@
 import {loadConfig} from './config';
+import {retry} from './retry';
 import {send} from './transport';
 
 export async function upload(file: Blob): Promise<void> {
   const {chunkSize} = loadConfig();
   for (let offset = 0; offset < file.size; offset += chunkSize) {
     const chunk = file.slice(offset, offset + chunkSize);
-    await send(chunk);
+    await retry(() => send(chunk));
   }
 }`;

export const RETRY_PATCH = `@@ -0,0 +1,13 @@
+import {setTimeout as sleep} from 'node:timers/promises';
+
+/** Tries again after a dropped connection, waiting longer each time. */
+export async function retry<T>(task: () => Promise<T>, tries = 3): Promise<T> {
+  for (let attempt = 1; ; attempt++) {
+    try {
+      return await task();
+    } catch (error) {
+      if (attempt === tries) throw error;
+      await sleep(250 * attempt);
+    }
+  }
+}
\\ No newline at end of file`;
