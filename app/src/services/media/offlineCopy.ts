import pLimit from 'p-limit';
import { Failure } from '../failure';
import { adapters } from '../settings';
import { requestMedia } from './request';

// A grid full of tiles must leave connections free for an upload or a call.
const fewAtOnce = pLimit(3);

/** Downloads in flight. `forgetPictures` cancels one by removing it. */
const activeDownloads = new Set<{ path: string }>();

async function downloadPicture(path: string): Promise<void> {
  const { mediaStore } = adapters;
  const download = { path };
  activeDownloads.add(download);
  try {
    await mediaStore.put(path, await fewAtOnce(requestMedia, { method: 'GET', query: { path } }));
  } finally {
    const wasCancelled = !activeDownloads.delete(download);
    if (wasCancelled) await mediaStore.delete(path);
  }
}

/** The address of a server's picture on this device, which is downloaded the first time. */
export async function localPicture(path: string): Promise<string> {
  const { mediaStore } = adapters;
  const kept = await mediaStore.getUrl(path);
  if (kept) return kept;

  await downloadPicture(path);
  const fetched = await mediaStore.getUrl(path);
  if (!fetched) throw new Failure('not_found');
  return fetched;
}

export function forgetPictures(folder: string): Promise<void> {
  for (const download of activeDownloads) {
    if (download.path.startsWith(`${folder}/`)) activeDownloads.delete(download);
  }
  return adapters.mediaStore.deleteFolder(folder);
}
