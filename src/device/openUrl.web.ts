// expo-linking would replace the app's own tab, ending a sign-in under way.
export async function openUrl(url: string): Promise<true> {
  window.open(url, '_blank', 'noopener,noreferrer');
  return true;
}
