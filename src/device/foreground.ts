import {AppState} from 'react-native';

/** Reports whether the app is on screen, now and on each change. */
export function watchForeground(
  report: (isForeground: boolean) => void,
): () => void {
  report(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', state =>
    report(state !== 'background'),
  );
  return () => subscription.remove();
}
