import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import {Root} from 'src/navigation/Root';

// Loaded now, so that compiling it does not stall a test halfway.
import 'src/navigation/lazyScreens';

import type {Routes} from 'src/navigation/routes';

import {launch, signIn, startGitHub} from './phone';

configure({asyncUtilTimeout: 20_000});

/** Draws the whole app on a runtime, as a launch does. */
export async function renderApp(runtime) {
  const view = render(<Root runtime={runtime} />);
  await act(() => runtime.activeSession()?.persistence.loaded);
  await waitFor(() =>
    expect(runtime.app.getState().device.isLaunching).toBe(false),
  );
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

/** Pushes a screen, as a link to it does. */
export function goTo<Name extends keyof Routes>(
  name: Name,
  params: Routes[Name],
) {
  const [tabs] = screen.UNSAFE_root.findAll(
    ({props}) => props.route?.name === 'Tabs' && props.navigation,
  );
  act(() => tabs!.props.navigation.push(name, params));
}

/** Waits for text that the user can see. */
export const shown = (text: string | RegExp) => screen.findAllByText(text);

/** Waits for a control, and presses the topmost of that name. */
export async function tap(label: string | RegExp) {
  const controls = await screen.findAllByLabelText(label);
  fireEvent.press(controls.at(-1)!);
}
