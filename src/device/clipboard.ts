/** Resolves to false where there is no clipboard module, as in Expo Go. */
export async function copyText(text: string): Promise<boolean> {
  try {
    // Loaded late, because it throws on import without its native module.
    const {default: Clipboard} =
      // eslint-disable-next-line @typescript-eslint/no-require-imports
      require('@react-native-clipboard/clipboard') as typeof import('@react-native-clipboard/clipboard');
    Clipboard.setString(text);
    return true;
  } catch {
    return false;
  }
}
