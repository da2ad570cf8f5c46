import {randomUUID} from 'node:crypto';

import type {Untyped} from '../engine/Engine';
import type {Instance} from '../engine/Instance';

const EVENT_NAME = 'TaskManager.executeTask';

/** Background fetch, after TaskService.java and EXTaskService.m. */
export class TaskManager {
  readonly modules: Record<string, object>;
  /** What each run has reported, by its id. */
  readonly results = new Map<string, unknown>();

  constructor(private readonly instance: Instance) {
    const {js, device} = instance;
    this.modules = {
      ExpoTaskManager: {
        EVENT_NAME,
        notifyTaskFinishedAsync: js.promising(
          (_: string, {eventId, result}: Untyped) =>
            void this.results.set(eventId, result),
        ),
      },
      ExpoBackgroundFetch: {
        registerTaskAsync: js.promising((name: string) => {
          if (device.isExpoGo) throw new Error('Not available in Expo Go.');
          device.backgroundTasks.add(name);
        }),
      },
    };
  }

  /** Starts a task, and returns the run's id. */
  start(taskName: string): string {
    const {js} = this.instance;
    const executionInfo = {eventId: randomUUID(), taskName};
    js.post(() =>
      js.global.expo.modules.ExpoTaskManager.emit(
        EVENT_NAME,
        js.copy({data: {}, error: null, executionInfo}),
      ),
    );
    return executionInfo.eventId;
  }
}
