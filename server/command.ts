/** Runs a command's body; a failure prints its message, with no stack. */
export function runCommand(body: () => Promise<void>): void {
  body().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}

/** Calls `stop` on Ctrl-C, or when the terminal or a service manager ends us. */
export function onStop(stop: () => unknown): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, stop);
}
