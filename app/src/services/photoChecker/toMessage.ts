import { File } from 'expo-file-system';
import type { PhotoMessage } from './messages';

/** Reads a temporary JPEG, and deletes it. */
export async function toMessage(uri: string): Promise<PhotoMessage> {
  const file = new File(uri);
  return `data:image/jpeg;base64,${await file.base64().finally(() => file.delete())}`;
}
