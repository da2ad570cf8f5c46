import type {Instance} from '../engine/Instance';

/** The modules of expo-notifications, of which the app uses the badge. */
export function createNotificationModules({
  js,
  device,
}: Instance): Record<string, object> {
  const isIos = device.platform === 'ios';
  const permission = () => ({
    status: device.mayNotify ? 'granted' : 'undetermined',
    granted: device.mayNotify,
    canAskAgain: true,
    expires: 'never',
    ...(isIos && {ios: {allowsBadge: device.mayNotify || null}}),
  });

  return {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: js.promising(permission),
      requestPermissionsAsync: js.promising(() => {
        device.mayNotify = true;
        return permission();
      }),
    },
    ExpoBadgeModule: {
      getBadgeCountAsync: js.promising(() => device.badge),
      setBadgeCountAsync: js.promising((count: number) => {
        if (isIos && !device.mayNotify) return false;
        // At zero, BadgeHelper.kt cancels notifications and leaves the number.
        if (isIos || count !== 0) device.badge = count;
        return true;
      }),
    },
    // The app's own module, in modules/launcher-badge.
    ...(!isIos &&
      !device.isExpoGo && {
        LauncherBadge: {
          clear: js.promising(() => {
            device.badge = 0;
            return true;
          }),
        },
      }),
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: js.promising(),
    },
    NotificationsServerRegistrationModule: {
      getRegistrationInfoAsync: js.promising(),
    },
    ExpoBackgroundNotificationTasksModule: {},
    ExpoNotificationCategoriesModule: {},
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationPresenter: {},
    ExpoNotificationScheduler: {},
    ExpoNotificationsEmitter: {},
    ExpoNotificationsHandlerModule: {},
    ExpoPushTokenManager: {},
    ExpoTopicSubscriptionModule: {},
  };
}
