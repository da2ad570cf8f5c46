// A browser badges an installed page without asking.
export async function isBadgeAllowed(): Promise<boolean> {
  return true;
}

export async function requestBadge(): Promise<void> {}

export async function writeBadge(count: number): Promise<boolean> {
  await navigator.setAppBadge?.(count);
  return true;
}
