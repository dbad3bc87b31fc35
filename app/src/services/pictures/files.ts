import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function readFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

/** Removes a working copy that the camera, the picker or the encoder made for the app. */
export function discardCopy(uri: string): void {
  // Any other scheme names the user's own file in their gallery.
  if (!uri.startsWith('file:')) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function shareJpeg(uri: string): Promise<void> {
  return shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}
