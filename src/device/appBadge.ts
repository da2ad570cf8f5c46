import {requireOptionalNativeModule} from 'expo';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

export async function isBadgeAllowed(): Promise<boolean> {
  const {granted, ios} = await Notifications.getPermissionsAsync();
  // iOS has a switch for badges apart from the one for notifications.
  return granted && ios?.allowsBadge !== false;
}

/** Asks for the badge alone: the app shows no alert and plays no sound. */
export async function requestBadge(): Promise<void> {
  if (Platform.OS === 'android') {
    // Android 13 shows its prompt only to an app that has a channel.
    await Notifications.setNotificationChannelAsync('badge', {
      name: 'Unread count',
      importance: Notifications.AndroidImportance.MIN,
      showBadge: true,
    });
  }
  await Notifications.requestPermissionsAsync({
    ios: {allowBadge: true, allowAlert: false, allowSound: false},
  });
}

/** See modules/launcher-badge. Expo Go lacks it, and its icon is not ours. */
type LauncherBadge = {clear(): Promise<boolean>};

/** Resolves to false where the icon cannot show a count. */
export async function writeBadge(count: number): Promise<boolean> {
  if (Platform.OS !== 'android') {
    await Notifications.setBadgeCountAsync(count);
    return true;
  }
  const launcher = requireOptionalNativeModule<LauncherBadge>('LauncherBadge');
  if (!launcher) return false;
  return count ? Notifications.setBadgeCountAsync(count) : launcher.clear();
}
