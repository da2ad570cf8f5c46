import {BackgroundFetchResult, registerTaskAsync} from 'expo-background-fetch';
import {defineTask} from 'expo-task-manager';

const TASK = 'check-inbox';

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
