/** `waiting` means that another browser tab is running the app. */
export type InstanceStatus = 'checking' | 'waiting' | 'running';

/** Calls `start` once no other copy of the app runs. A phone has only one. */
export function runAsSingleInstance(start: () => void): void {
  start();
}

export function useInstanceStatus(): InstanceStatus {
  return 'running';
}
