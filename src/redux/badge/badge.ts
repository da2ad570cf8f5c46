import {BACKGROUND_RUN_MS} from 'src/device/backgroundFetch';
import type {PushGateway} from 'src/device/pushGateway';
import {deviceChanged} from 'src/redux/device/deviceSlice';
import {selectUnreadCount} from 'src/redux/inbox/selectors';
import type {Runtime} from 'src/redux/runtime/runtime';
import type {Session} from 'src/redux/runtime/session';
import {settingsChanged} from 'src/redux/settings/settingsSlice';
import {watch} from 'src/redux/store/watch';

/**
 * Keeps the icon's badge at the active account's unread count, with the app on
 * screen or not. Returns a function that stops it.
 */
export function syncBadge(runtime: Runtime, gateway: PushGateway): () => void {
  const {app} = runtime;
  const stops = [gateway.register()];
  let followed: Session | null = null;
  let unfollow: (() => void) | undefined;
  let written: number | null = null;
  let writing = Promise.resolve();

  async function readPermission(): Promise<void> {
    const isBadgeDenied = !(await gateway.isPermitted());
    if (isBadgeDenied === app.getState().device.isBadgeDenied) return;
    app.dispatch(deviceChanged({isBadgeDenied}));
  }

  async function write(count: number): Promise<void> {
    written = count;
    const canShowBadge = await gateway.setBadge(count);
    if (canShowBadge === app.getState().device.canShowBadge) return;
    app.dispatch(deviceChanged({canShowBadge}));
  }

  function update(): void {
    const {settings, device} = app.getState();
    const state = followed?.store.getState();
    const isWanted = state && settings.badgeEnabled;
    const count =
      isWanted && !device.isBadgeDenied ? selectUnreadCount(state) : 0;
    if (count !== written) writing = write(count);

    const canAsk =
      device.canShowBadge && device.isForeground && state?.inbox.hasLoaded;
    if (isWanted && canAsk && !settings.hasAskedForBadge) {
      app.dispatch(settingsChanged({hasAskedForBadge: true}));
      void gateway.askPermission().then(readPermission);
    }
  }

  /** Waits for the stored list, so that a launch never blanks the badge. */
  async function follow(): Promise<void> {
    const session = runtime.activeSession();
    await session?.persistence.loaded;
    if (session !== runtime.activeSession()) return;
    if (session !== followed) {
      unfollow?.();
      followed = session;
      unfollow = session?.store.subscribe(update);
    }
    update();
  }

  const started = runtime.loaded.then(readPermission).then(() => {
    stops.push(
      app.subscribe(() => void follow()),
      // The user may have been to the phone's settings meanwhile.
      watch(
        app,
        () => app.getState().device.isForeground,
        isBack => isBack && void readPermission(),
      ),
    );
    return follow();
  });

  gateway.onMessage(async () => {
    await started;
    // On screen, the inbox polls by itself.
    if (app.getState().device.isForeground) return;
    await Promise.all(
      runtime.allSessions().map(async ({persistence, inbox}) => {
        await persistence.loaded;
        await inbox.checkOnce(BACKGROUND_RUN_MS);
      }),
    );
    await readPermission();
    await follow();
    // The phone may suspend the app as soon as this returns.
    await Promise.all([runtime.flush(), writing]);
  });

  return () => [...stops, unfollow].forEach(stop => stop?.());
}
