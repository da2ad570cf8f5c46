import AsyncStorage from '@react-native-async-storage/async-storage';

const setItem = jest.mocked(AsyncStorage.setItem);
const store = setItem.getMockImplementation()!;
afterEach(() => void setItem.mockImplementation(store));

/** Makes the device refuse a write that takes it past so many characters. */
export function limitStorageTo(maxLength: number) {
  setItem.mockImplementation(async (key, value) => {
    const all = {
      ...(AsyncStorage as any).__INTERNAL_MOCK_STORAGE__,
      [key]: value,
    };
    if (Object.values(all).join('').length > maxLength) throw new Error('Full');
    return store(key, value);
  });
}
