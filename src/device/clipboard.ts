import {type TurboModule, TurboModuleRegistry} from 'react-native';

type Clipboard = TurboModule & {setString(text: string): void};

function findClipboard(): Clipboard | null {
  // Without its native module the library throws on import, which Metro reports
  // as fatal even inside a `try`. Expo Go has only React Native's own module.
  if (!TurboModuleRegistry.get('RNCClipboard')) {
    return TurboModuleRegistry.get<Clipboard>('Clipboard');
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@react-native-clipboard/clipboard').default;
}

/** Resolves to whether the text was copied. */
export async function copyText(text: string): Promise<boolean> {
  const clipboard = findClipboard();
  clipboard?.setString(text);
  return Boolean(clipboard);
}
