import {type ComponentType, type ReactElement, use} from 'react';

type Screens = typeof import('./lazyScreens');

let screens: Screens | undefined;
let loading: Promise<Screens> | undefined;

/**
 * Called once the inbox shows, so that the first tap does not wait for the
 * import.
 */
export function loadLazyScreens(): Promise<Screens> {
  loading ??= import('./lazyScreens').then(
    loaded => (screens = loaded),
    (error: unknown) => {
      // Keep the rejection until the screen has shown it; a later retry imports
      // again.
      setTimeout(() => (loading = undefined), 500);
      throw error;
    },
  );
  return loading;
}

export function lazyScreen<Name extends keyof Screens>(
  name: Name,
): Screens[Name] {
  return function LazyScreen(props: object): ReactElement {
    const loaded = screens ?? use(loadLazyScreens());
    const Screen = loaded[name] as ComponentType<object>;
    return <Screen {...props} />;
  } as Screens[Name];
}
