import type {StorageListener} from 'src/device/storage';
import type {AppStore} from 'src/redux/store/appStore';
import {watch} from 'src/redux/store/watch';

import {
  readFailed,
  readRetried,
  saveFailed,
  saveRecovered,
  selectIsStorageFull,
  unreadableEntryFound,
} from './storageStatusSlice';

const SAVE_RETRY_MS = 3000;

/** Puts the state of an owner's storage in the app's store, for the screens. */
export function createStorageListener(
  owner: string,
  getApp: () => AppStore,
): StorageListener {
  let wasAllSaved = true;
  return {
    onSaveResult(isAllSaved) {
      if (isAllSaved === wasAllSaved) return;
      wasAllSaved = isAllSaved;
      getApp().dispatch(isAllSaved ? saveRecovered(owner) : saveFailed(owner));
    },
    onUnreadable(name) {
      getApp().dispatch(unreadableEntryFound({owner, name}));
    },
    onReadFailed: () =>
      new Promise(retry => {
        const app = getApp();
        app.dispatch(readFailed());
        const stop = watch(
          app,
          () => app.getState().storageStatus.hasReadFailed,
          () => {
            stop();
            retry();
          },
        );
      }),
  };
}

/**
 * Tries failed reads and writes again when the app leaves or returns to the
 * screen, and writes also on a timer. Returns a function that stops it.
 */
export function retryStorageFailures(
  app: AppStore,
  flush: () => Promise<void>,
): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;
  const stops = [
    () => clearInterval(timer),
    watch(
      app,
      () => selectIsStorageFull(app.getState()),
      isFull => {
        clearInterval(timer);
        if (isFull) timer = setInterval(flush, SAVE_RETRY_MS);
      },
    ),
    watch(
      app,
      () => app.getState().device.isForeground,
      () => {
        if (app.getState().storageStatus.hasReadFailed) {
          app.dispatch(readRetried());
        }
        if (selectIsStorageFull(app.getState())) void flush();
      },
    ),
  ];
  return () => stops.forEach(stop => stop());
}
