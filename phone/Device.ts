import {Clock} from './engine/Clock';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
export const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

/** A phone with the app installed: all that outlasts the app's process. */
export class Device {
  readonly clock = new Clock();
  readonly storage = new Map<string, string>();
  readonly keychain = new Map<string, string>();
  readonly backgroundTasks = new Set<string>();
  readonly openedUrls: string[] = [];
  clipboard = '';
  badge = 0;
  /** The user says yes when asked. */
  mayNotify = false;

  constructor(
    readonly platform: Platform,
    /** The addresses in the app's settings. It may call no other host. */
    readonly settings: Record<string, string>,
    readonly isExpoGo = false,
  ) {}
}
