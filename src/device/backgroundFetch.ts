import {BackgroundFetchResult, registerTaskAsync} from 'expo-background-fetch';
import {defineTask} from 'expo-task-manager';
import {Platform} from 'react-native';

const TASK = 'check-inbox';

/**
 * How long a background run may work; timers run meanwhile. iOS allows 30
 * seconds, launch included. Android's alarm holds nothing awake, and Android 14
 * freezes an idle process after 10.
 */
export const BACKGROUND_RUN_MS = Platform.OS === 'android' ? 8_000 : 25_000;

/** `run` resolves to whether it fetched anything. */
export function onBackgroundFetch(run: () => Promise<boolean>): void {
  defineTask(TASK, async () =>
    (await run())
      ? BackgroundFetchResult.NewData
      : BackgroundFetchResult.NoData,
  );
}

export function scheduleBackgroundFetch(seconds: number): Promise<void> {
  return registerTaskAsync(TASK, {
    minimumInterval: seconds,
    stopOnTerminate: false,
    startOnBoot: true,
  });
}
