import {isRunningInExpoGo} from 'expo';
import {Platform} from 'react-native';

/**
 * How many bytes the device stores for the app, in all. Our Android builds
 * raise AsyncStorage's limit (see app.config.ts), which Expo Go cannot. iOS
 * sets no limit, and gets the same as those builds.
 */
export function storageCapacity(): number {
  if (Platform.OS === 'web') return 5_000_000;
  return Platform.OS === 'android' && isRunningInExpoGo()
    ? 6_000_000
    : 32_000_000;
}
