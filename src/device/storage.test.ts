import AsyncStorage from '@react-native-async-storage/async-storage';

import {settingsChanged} from 'src/redux/settings/settingsSlice';
import {limitTo} from 'test/fullStorage';
import {launch, restart} from 'test/phone';

import {openStorage} from './storage';

const text = length => ({body: 'x'.repeat(length)});

test('on a full device, every cache makes way for what the user made', async () => {
  const [ana, bo] = [openStorage('ana'), openStorage('bo')];
  await bo.kept.write('draft', text(10));
  await bo.cache.write('inbox', text(800));
  limitTo(1000);
  expect(await ana.kept.write('draft', text(300))).toBe(true);
  expect(await ana.kept.read('draft')).toEqual(text(300));
  expect(await bo.kept.read('draft')).toEqual(text(10));
  expect(await bo.cache.read('inbox')).toBeUndefined();
});

test('a write that cannot fit says so: a kept entry stays, a cached one goes', async () => {
  const {kept, cache} = openStorage('ana');
  await kept.write('draft', text(10));
  await cache.write('inbox', text(10));
  limitTo(100);
  expect(await cache.write('inbox', text(200))).toBe(false);
  expect(await cache.read('inbox')).toBeUndefined();
  expect(await kept.write('draft', text(200))).toBe(false);
  expect(await kept.read('draft')).toEqual(text(10));
});

test('a write that had to make room does not undo a newer one', async () => {
  const {kept, cache} = openStorage('ana');
  await cache.write('inbox', text(800));
  limitTo(1000);
  await Promise.all([
    kept.write('draft', text(300)),
    kept.write('draft', text(5)),
  ]);
  expect(await kept.read('draft')).toEqual(text(5));
});

test('the app is told when a change could not be stored', async () => {
  const runtime = await launch();
  limitTo(0);
  runtime.app.dispatch(settingsChanged({defaultReaction: 'heart'}));
  await runtime.flush();
  expect(runtime.app.getState().device.isStorageFull).toBe(true);
});

test.each(['{"defaultReac', '', 'null', '7'])(
  'an entry damaged to %j comes back from its spare, or else as the default',
  async damage => {
    const reactionIn = ({app}) => app.getState().settings.defaultReaction;
    const first = await launch();
    first.app.dispatch(settingsChanged({defaultReaction: 'heart'}));
    await first.flush();
    await AsyncStorage.setItem('kept:app:settings', damage);
    const second = await restart(first);
    expect(reactionIn(second)).toBe('heart');
    await AsyncStorage.setItem('spare:app:settings', damage);
    expect(reactionIn(await restart(second))).toBe('+1');
  },
);

test('a wipe takes one owner only, and later writes with it', async () => {
  const [ana, anabel] = [openStorage('ana'), openStorage('anabel')];
  await ana.kept.write('draft', text(1));
  await anabel.cache.write('inbox', text(1));
  await ana.wipe();
  await ana.cache.write('inbox', text(1));
  expect(await AsyncStorage.getAllKeys()).toEqual(['cache:anabel:inbox']);
});
