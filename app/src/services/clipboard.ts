import { getStringAsync, getUrlAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

/** Empty where there is nothing to paste, or the user will not allow it. */
export async function readClipboard(): Promise<string> {
  const text = await getStringAsync().catch(() => '');
  // On iOS a copied link may have no text beside it.
  return text === '' && Platform.OS === 'ios' ? ((await getUrlAsync()) ?? '') : text;
}
