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

  // npm signals only its shell, and Debian's shell exits without passing it on.
  if (['start', 'serve'].includes(process.env.npm_lifecycle_event ?? '')) {
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && stop(), 500).unref();
  }
}
