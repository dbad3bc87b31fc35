import { Zip, ZipPassThrough } from 'fflate';
import { createExportFile, eraseExports } from './exportFile';

/** Below the zip format's limits of 4 GB and 65,535 files. */
const ARCHIVE_LIMITS = { bytes: 2 * 1024 ** 3, entries: 60_000 };
const READ_AT_ONCE = 4;

export interface ArchiveEntry {
  name: string;
  /** Null leaves the entry out. */
  read: () => Promise<Uint8Array | null> | Uint8Array;
}

function openArchive(name: string) {
  const file = createExportFile(`${name}.zip`);
  const held = { bytes: 0, entries: 0 };
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    file.append(bytes);
  });
  return {
    held,
    add(entryName: string, bytes: Uint8Array) {
      // Nearly every byte is a picture's, which would not shrink.
      const entry = new ZipPassThrough(entryName);
      zip.add(entry);
      entry.push(bytes, true);
      held.bytes += bytes.length;
      held.entries += 1;
    },
    share() {
      zip.end();
      return file.share();
    },
  };
}

/** Zips entries with only a few in memory, and shares the result: several files, if it is huge. */
export async function shareAsZip(
  name: string,
  entries: ArchiveEntry[],
  onProgress: (share: number) => void,
  limits = ARCHIVE_LIMITS,
): Promise<void> {
  eraseExports();
  let parts = 1;
  let archive = openArchive(name);
  for (let done = 0; done < entries.length; done += READ_AT_ONCE) {
    if (archive.held.bytes >= limits.bytes || archive.held.entries >= limits.entries) {
      await archive.share();
      archive = openArchive(`${name}-part-${++parts}`);
    }
    const group = entries.slice(done, done + READ_AT_ONCE);
    await Promise.all(
      group.map(async entry => {
        const bytes = await entry.read();
        if (bytes) archive.add(entry.name, bytes);
      }),
    );
    onProgress((done + group.length) / entries.length);
  }
  await archive.share();
}
