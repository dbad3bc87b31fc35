import type { MediaStore } from '@hemline/domain';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const ROOT = 'media';

const fileAt = (path: string) => new File(Paths.document, ROOT, path);

function remove(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

/** Files in the app's document directory. */
export const deviceStore: MediaStore = {
  async put(path, bytes) {
    // Written aside first, so that a kill midway leaves no half picture under the real name.
    const draft = fileAt(`${path}.${randomUUID()}`);
    draft.create({ intermediates: true });
    draft.write(bytes);
    await draft.move(fileAt(path), { overwrite: true });
  },
  getUrl(path) {
    const file = fileAt(path);
    return Promise.resolve(file.exists ? file.uri : null);
  },
  delete: path => remove(fileAt(path)),
  deleteFolder: folder => remove(new Directory(Paths.document, ROOT, folder)),
};
