import {TurboModuleRegistry} from 'react-native';

import {copyText} from './clipboard';

const mockImport = jest.fn();
jest.mock('@react-native-clipboard/clipboard', () => mockImport());

test('in Expo Go, copies without importing the missing library', async () => {
  const modules: any = {Clipboard: {setString: jest.fn()}};
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation(name => modules[name]);
  expect(await copyText('ABCD-1234')).toBe(true);
  expect(modules.Clipboard.setString).toHaveBeenCalledWith('ABCD-1234');

  delete modules.Clipboard;
  expect(await copyText('ABCD-1234')).toBe(false);
  expect(mockImport).not.toHaveBeenCalled();
});
