import { getStringAsync } from 'expo-clipboard';

/** Empty where there is no text to paste, or the user will not allow it. */
export const readClipboard = (): Promise<string> => getStringAsync().catch(() => '');
