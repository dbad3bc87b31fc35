import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function readFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

/** True if `uri` is an existing file that the camera, the picker or the encoder made for the app. */
export function isCopyOnDisk(uri: string): boolean {
  // Any other scheme names the user's own file in their gallery.
  return uri.startsWith('file:') && new File(uri).exists;
}

export function discardCopy(uri: string): void {
  if (isCopyOnDisk(uri)) new File(uri).delete();
}

export function shareJpeg(uri: string): Promise<void> {
  return shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}
