import {act, configure, screen} from '@testing-library/react-native';

import {launch, signIn, startGitHub} from './phone';
import {renderApp} from './screens';

// The first screen of a test file also loads the later screens' code.
configure({asyncUtilTimeout: 15_000});

/** The app with a screen pushed over the inbox, after `seed(github)`. */
export async function openScreen(name, params, seed = (_github: any) => {}) {
  const github = await startGitHub();
  seed(github);
  const runtime = await launch();
  const session = await signIn(runtime, github);
  await renderApp(runtime);
  const {navigation} = screen.UNSAFE_root.find(
    node => node.props.route?.name === 'Tabs' && node.props.navigation,
  ).props;
  await act(async () => navigation.push(name, params));
  return {github, runtime, session};
}
