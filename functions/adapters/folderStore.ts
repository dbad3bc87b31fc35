import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { mediaPathSchema, type ServerMediaStore } from '@hemline/domain';
import writeFileAtomic from 'write-file-atomic';

const NO_SUCH_FILE = ['ENOENT', 'ENOTDIR', 'EISDIR'];

function nullIfMissing(error: unknown): null {
  if (NO_SUCH_FILE.includes((error as NodeJS.ErrnoException).code ?? '')) return null;
  throw error;
}

/** Files below a folder. Once deployed, that must be a mount that every instance shares. */
export function folderStore(root: string): ServerMediaStore {
  const locate = (name: string) => path.join(root, mediaPathSchema.parse(name));
  return {
    async put(name, bytes) {
      await mkdir(path.dirname(locate(name)), { recursive: true });
      await writeFileAtomic(
        locate(name),
        Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
      );
    },
    async read(name) {
      return await readFile(locate(name)).catch(nullIfMissing);
    },
    async getUrl(name) {
      const entry = await stat(locate(name)).catch(nullIfMissing);
      return entry?.isFile() ? pathToFileURL(locate(name)).href : null;
    },
    async list(folder) {
      const options = { recursive: true, withFileTypes: true } as const;
      const entries = await readdir(locate(folder), options).catch(nullIfMissing);
      return (entries ?? [])
        .filter(entry => entry.isFile())
        .map(entry => path.relative(root, path.join(entry.parentPath, entry.name)))
        .map(name => name.replaceAll(path.sep, '/'))
        .sort();
    },
    async delete(name) {
      await rm(locate(name), { force: true });
    },
    async deleteFolder(folder) {
      // A file that lands meanwhile makes the first try fail.
      await rm(locate(folder), { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
