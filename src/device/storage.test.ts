import AsyncStorage from '@react-native-async-storage/async-storage';

import {limitStorageTo} from 'test/fullStorage';

import {openStorage} from './storage';

afterEach(() => AsyncStorage.clear());

const text = length => ({body: 'x'.repeat(length)});
const asIs = json => json;

function open(owner) {
  const listener = {
    onSaveResult: jest.fn(),
    onUnreadable: jest.fn(),
    onReadFailed: jest.fn(),
  };
  return {...openStorage(owner, listener), ...listener};
}

test('on a full device, every cache makes way for user data', async () => {
  const [ana, bo] = [open('ana'), open('bo')];
  await bo.userData.write('draft', text(10));
  await bo.cache.write('inbox', text(800));
  limitStorageTo(1000);
  await ana.userData.write('draft', text(300));
  expect(ana.onSaveResult.mock.calls).toEqual([[true]]);
  expect(await ana.userData.read('draft', asIs)).toEqual(text(300));
  expect(await bo.userData.read('draft', asIs)).toEqual(text(10));
  expect(await bo.cache.read('inbox')).toBeUndefined();
});

test('a write that cannot fit says so: user data stays, a cached entry goes', async () => {
  const {userData, cache, onSaveResult} = open('ana');
  await userData.write('draft', text(10));
  await cache.write('inbox', text(10));
  limitStorageTo(100);
  expect(await cache.write('inbox', text(200))).toBe(false);
  expect(await cache.read('inbox')).toBeUndefined();
  await userData.write('draft', text(200));
  expect(onSaveResult).toHaveBeenLastCalledWith(false);
  expect(await userData.read('draft', asIs)).toEqual(text(10));
});

test('a write that had to make room does not undo a newer one', async () => {
  const {userData, cache} = open('ana');
  await cache.write('inbox', text(800));
  limitStorageTo(1000);
  const older = userData.write('draft', text(300));
  await Promise.resolve();
  await Promise.all([older, userData.write('draft', text(5))]);
  expect(await userData.read('draft', asIs)).toEqual(text(5));
});

test('an unreadable entry stays in place while there is no room to set it aside', async () => {
  const damaged = `{"body":"${'y'.repeat(100)}`;
  await AsyncStorage.setItem('kept:ana:draft', damaged);
  const {userData, flush} = open('ana');
  expect(await userData.read('draft', asIs)).toBeUndefined();
  limitStorageTo(150);
  await userData.write('draft', text(1));
  expect(await AsyncStorage.getItem('kept:ana:draft')).toBe(damaged);

  limitStorageTo(Infinity);
  await flush();
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([
    ['kept:ana:draft', '{"body":"x"}'],
    [expect.stringMatching(/^unreadable:ana:draft:/), damaged],
    ['spare:ana:draft', '{"body":"x"}'],
  ]);
});

test('a wipe takes one owner only, and later writes with it', async () => {
  const [ana, anabel] = [open('ana'), open('anabel')];
  await AsyncStorage.setItem('unreadable:ana:draft:1', '{');
  void ana.userData.write('draft', text(1));
  await anabel.cache.write('inbox', text(1));
  await ana.wipe();
  await ana.cache.write('inbox', text(1));
  expect(await AsyncStorage.getAllKeys()).toEqual(['cache:anabel:inbox']);
});
