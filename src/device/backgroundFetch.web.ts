export const BACKGROUND_RUN_MS = 25_000;

// A closed page cannot be woken. A hidden one still has the gateway's timer.
export function onBackgroundFetch(): void {}

export async function scheduleBackgroundFetch(): Promise<void> {}
