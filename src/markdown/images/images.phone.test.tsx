import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {Modal, Platform} from 'react-native';

import {BASE_OPTIONS, drawMarkdown, visibleText} from 'test/markdown';

import {imageRoute} from './imageRoute';
import {renderedImageAddress} from './renderedImages';

const UUID = '123e4567-e89b-12d3-a456-426614174000';
const ATTACHMENT = `https://github.com/user-attachments/assets/${UUID}`;
const SIGNED = `https://private-user-images.githubusercontent.com/1/2-${UUID}.png?jwt=a&b`;
const PROXIED = 'https://camo.githubusercontent.com/abc';
const FOREIGN = 'https://example.com/a.png?x=1&y=2';
const bodyHTML = `<img src="${PROXIED}" data-canonical-src="${FOREIGN.replace('&', '&amp;')}"><img src="${SIGNED.replace('&', '&amp;')}">`;
const resolveImage = async src => renderedImageAddress(bodyHTML, src);

const requested = () =>
  screen
    .UNSAFE_queryAllByType(Image)
    .flatMap(image => image.props.source?.uri ?? []);
const tell = (event, value) =>
  act(async () => screen.UNSAFE_getByType(Image).props[event](value));

async function draw(body, options) {
  const drawn = drawMarkdown(body, options);
  await act(async () => {});
  return drawn;
}

test.each([
  ['https://user-images.githubusercontent.com/1/a.png', 'direct'],
  ['https://github.com/a/b/actions/workflows/ci.yml/badge.svg', 'direct'],
  [ATTACHMENT, 'attachment'],
  ['http://raw.githubusercontent.com/a.png', 'foreign'],
  ['https://raw.githubusercontent.com.example.com/a.png', 'foreign'],
  ['https://github.com@example.com/a.png', 'foreign'],
  ['https://example.com\\@github.com/a.png', 'foreign'],
  ['https://someone.github.io/a.png', 'foreign'],
  [
    'https://github.com/a/b/raw/../../../login/oauth/authorize?x=a.png',
    'foreign',
  ],
  ['https://github.com/a/b/issues/1', 'foreign'],
  ['file:///a.png', undefined],
])('%s is %s', (src, kind) => {
  expect(imageRoute(src, BASE_OPTIONS)?.kind).toBe(kind);
});

test('loads signed and proxied addresses', async () => {
  await draw(`![](${ATTACHMENT}) ![](${FOREIGN})`, {resolveImage});
  expect(requested()).toEqual([SIGNED, PROXIED]);
});

test.each([
  ['no proxy', async () => null],
  ['a failed look-up', () => Promise.reject(new Error('offline'))],
  ['an answer on another site', async () => 'https://example.org/b.png'],
])("with %s, another site's image waits for a tap", async (_, resolve) => {
  await draw(`![chart](${FOREIGN})`, {resolveImage: resolve});
  expect(requested()).toEqual([]);
  fireEvent.press(screen.getByLabelText('chart. Tap to load from example.com'));
  expect(requested()).toEqual([FOREIGN]);
});

test("a README's image is its raw file, then a signed one, then a link", async () => {
  const raw = 'https://github.com/harbor/engine/raw/main/docs/a.png';
  const {onLink} = await draw('![a](docs/a.png)', {
    mode: 'readme',
    file: {ref: 'main', path: 'README.md'},
    resolveImage: async () => SIGNED,
  });
  expect(requested()).toEqual([raw]);
  await tell('onError');
  expect(requested()).toEqual([SIGNED]);
  await tell('onError');
  fireEvent.press(screen.getByLabelText(/Could not load/));
  expect(onLink).toHaveBeenCalledWith(raw);
});

test('keeps its proportions, also when drawn again, and opens full screen', async () => {
  const body = '<img alt="shot" width="300" height="300" src="/wide.png">';
  await draw(body);
  await tell('onLoad', {source: {width: 800, height: 200}});
  await draw(body);
  expect(screen.UNSAFE_getByType(Image).props.style).toContainEqual({
    aspectRatio: 4,
  });
  fireEvent.press(screen.getByRole('button', {name: 'shot'}));
  expect(requested()).toHaveLength(2);
  fireEvent.press(screen.getByLabelText('Close image'));
  expect(requested()).toHaveLength(1);
});

test('is measured unscaled, and its viewer rotates and bounds a huge one', async () => {
  await draw('![tall](/tall.png)');
  const image = () => screen.UNSAFE_getAllByType(Image).at(-1)!.props;
  expect(image().contentFit).toBe('none');
  await tell('onLoad', {source: {width: 1000, height: 40_000}});
  expect(image().contentFit).toBe('contain');

  fireEvent.press(screen.getByRole('button', {name: 'tall'}));
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain(
    'landscape',
  );
  expect(image()).toMatchObject({
    contentFit: 'fill',
    allowDownscaling: Platform.OS === 'android',
    style: {aspectRatio: 1 / 40},
  });
});

test('a badge flows with its words and follows its link', async () => {
  const {onLink} = await draw(
    '# **Built [![ci](/ci.svg)](https://ci.example.com) daily**',
  );
  expect(visibleText()).toBe('Built daily');
  fireEvent.press(screen.getByRole('link', {name: 'ci'}));
  expect(onLink).toHaveBeenCalledWith('https://ci.example.com/');
});

test("picks the colour scheme's picture", async () => {
  await draw(
    '<picture><source media="(prefers-color-scheme: dark)" srcset="/d.png"><source media="(prefers-color-scheme: light)" srcset="/l.png 1x, /l2.png 2x"><img src="/i.png"></picture> ![](/x.png#gh-dark-mode-only)',
  );
  expect(requested()).toEqual(['https://github.com/l.png']);
});
