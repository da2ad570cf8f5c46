import {act, render} from '@testing-library/react-native';

import {Root} from 'src/navigation/Root';

import {launch, signIn, startGitHub} from './phone';

/** Draws the whole app on a runtime, as a launch does. */
export async function renderApp(runtime) {
  const view = render(<Root runtime={runtime} />);
  await act(() => runtime.activeSession()?.persistence.loaded);
  return view;
}

/** A stand-in, and the app on screen signed in to it after `seed(world)`. */
export async function openApp(seed = (_world: any) => {}, login = 'ana') {
  const github = await startGitHub();
  seed(github.world);
  const runtime = await launch();
  const session = await signIn(runtime, github, login);
  await renderApp(runtime);
  return {github, runtime, session};
}
