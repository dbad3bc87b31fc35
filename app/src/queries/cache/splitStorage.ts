import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read an entry of 2 MB, and a character may take three bytes. */
const PIECES = /[^]{1,500000}[\udc00-\udfff]?/g;

const pieceKey = (key: string, index: number) => `${key}.${index}`;

/** AsyncStorage for a value of any length. Its own key holds the number of pieces. */
export const splitStorage = {
  getItem: async (key: string): Promise<string | null> => {
    const length = Number(await AsyncStorage.getItem(key));
    const keys = Array.from({ length }, (_, index) => pieceKey(key, index));
    const pieces = await Promise.all(keys.map(piece => AsyncStorage.getItem(piece)));
    return length > 0 ? pieces.join('') : null;
  },

  setItem: (key: string, value: string): Promise<void> => {
    const pieces = value.match(PIECES) ?? [];
    const entries = pieces.map((piece, index) => [pieceKey(key, index), piece] as const);
    return AsyncStorage.multiSet([...entries, [key, String(pieces.length)]]);
  },

  removeItem: async (key: string): Promise<void> => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove([key, ...keys.filter(other => other.startsWith(`${key}.`))]);
  },
};
