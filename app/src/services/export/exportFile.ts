import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'export');

/** Not done after sharing, since the receiving app may read the file much later. */
export function eraseExports(): void {
  if (folder().exists) folder().delete();
}

/** A zip file that is written as its bytes come, and then handed to the share sheet. */
export function createExportFile(name: string) {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  return {
    append: (bytes: Uint8Array): void => file.write(bytes, { append: true }),
    share: () => shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
  };
}
