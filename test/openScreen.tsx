import {launch, signIn, startGitHub} from './phone';
import {goTo, renderApp} from './screens';

/** The app with a screen pushed over the inbox, after `seed(github)`. */
export async function openScreen(name, params, seed = (_github: any) => {}) {
  const github = await startGitHub();
  seed(github);
  const runtime = await launch();
  const session = await signIn(runtime, github);
  await renderApp(runtime);
  goTo(name, params);
  return {github, runtime, session};
}
