import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {Field} from 'src/components/inputs/Field';

import {Banner} from './Banner';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
beforeEach(() => announce.mockClear());

test("a field's error is read out once, and again when it changes", () => {
  render(<Field label="Token" />);
  for (const error of ['Too short', 'Too short', 'Refused', null]) {
    screen.rerender(<Field label="Token" error={error} />);
  }
  expect(announce.mock.calls).toEqual([['Too short'], ['Refused']]);
});

test('a banner is read out', () => {
  render(<Banner message="Not sent" />);
  expect(announce.mock.calls).toEqual([['Not sent']]);
});
