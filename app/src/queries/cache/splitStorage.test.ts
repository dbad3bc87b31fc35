import AsyncStorage from '@react-native-async-storage/async-storage';
import { splitStorage } from './splitStorage';

beforeEach(() => AsyncStorage.clear());

test('a long value is kept in pieces that Android can read, none splitting a character', async () => {
  const value = `x${'👗'.repeat(400_000)}${'裙'.repeat(900_000)}`;
  await splitStorage.setItem('cache', value);

  for (const [, piece] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
    expect(Buffer.byteLength(piece)).toBeLessThan(2_000_000);
    expect(piece.isWellFormed()).toBe(true);
  }
  expect((await splitStorage.getItem('cache')) === value).toBe(true);
});

test('a shorter value replaces a longer one, and removing leaves no piece', async () => {
  await splitStorage.setItem('cache', 'x'.repeat(1_200_000));
  await splitStorage.setItem('cache', 'short');
  expect(await splitStorage.getItem('cache')).toBe('short');

  await splitStorage.removeItem('cache');
  expect(await splitStorage.getItem('cache')).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
