import AsyncStorage from '@react-native-async-storage/async-storage';
import {storage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('a removed item reads as null', async () => {
  await storage.setItem('settings', '{}');
  expect(await storage.getItem('settings')).toBe('{}');

  await storage.removeItem('settings');

  expect(await storage.getItem('settings')).toBeNull();
});

test('a failed write rejects', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('full'));

  await expect(storage.setItem('settings', '{}')).rejects.toThrow('full');
});
