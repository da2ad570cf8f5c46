import {act, render, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';

import {OnlineContext} from 'src/components/OnlineContext';

import {Avatar} from './Avatar';

const avatar = isOnline => (
  <OnlineContext value={isOnline}>
    <Avatar name="mira" url="https://example.com/mira.png" size={24} />
  </OnlineContext>
);

test('a picture that failed offline is asked for again when the connection returns', () => {
  render(avatar(false));
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  screen.rerender(avatar(true));
  expect(screen.UNSAFE_getByType(Image).props.source).toMatch(/mira\.png$/);
});
