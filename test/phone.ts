import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import {config} from 'src/device/config';
import {createRuntime} from 'src/redux/runtime/runtime';
import type {startStandIn} from 'standin/index';

type StandIn = Awaited<ReturnType<typeof startStandIn>>;

const cleanUps: (() => unknown)[] = [];

/** Closes all that was started, and leaves a phone with nothing stored. */
export async function resetPhone() {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  await AsyncStorage.clear();
  (SecureStore as any).items.clear();
}
afterEach(resetPhone);

export async function startGitHub(options = {}): Promise<StandIn> {
  const github = await requireOutside('standin').startStandIn(options);
  cleanUps.push(github.close);
  return github;
}

/** The real backend with a stand-in behind it, as the app's own settings. */
export async function startBackend() {
  const backend = await requireOutside(
    'server/testing/testBackend',
  ).startTestBackend();
  const before = {...config};
  cleanUps.push(backend.close, () => Object.assign(config, before));
  const {host} = backend.github;
  Object.assign(config, {
    host,
    backendUrl: backend.url,
    clientId: 'test-client',
  });
  return {...backend, github: backend.github as StandIn};
}

/** Starts the app's stores from whatever is stored, with no screens. */
export async function launch() {
  const runtime = createRuntime();
  cleanUps.push(runtime.close);
  await runtime.loaded;
  await runtime.activeSession()?.persistence.loaded;
  return runtime;
}

/** Kills the app once its changes are stored, and launches it again. */
export async function restart(runtime) {
  await runtime.flush();
  runtime.close();
  return launch();
}

export async function signIn(runtime, github: StandIn, login = 'ana') {
  const token = github.world.addToken(login);
  await runtime.signIn({
    host: github.host,
    profile: {
      userId: github.world.addUser(login).databaseId,
      login,
      avatarUrl: '',
    },
    credentials: {token, refreshToken: null},
    recordId: null,
  });
  const session = runtime.activeSession();
  await session.persistence.loaded;
  return session;
}
