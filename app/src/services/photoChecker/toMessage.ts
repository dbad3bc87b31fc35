import { File } from 'expo-file-system';
import type { PictureFormat } from '../pictures/encode';
import type { PhotoMessage } from './messages';

/** Reads a temporary picture, and deletes it. */
export async function toMessage(uri: string, format: PictureFormat): Promise<PhotoMessage> {
  const file = new File(uri);
  return `data:image/${format};base64,${await file.base64().finally(() => file.delete())}`;
}
