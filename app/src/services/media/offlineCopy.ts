import pLimit from 'p-limit';
import { Failure } from '../failure';
import { adapters } from '../settings';
import { requestMedia } from './request';

// A grid full of tiles must leave connections free for an upload or a call.
const fewAtOnce = pLimit(3);

/** The address of a server's picture on this device, which is downloaded the first time. */
export async function localPicture(path: string): Promise<string> {
  const { mediaStore } = adapters;
  const kept = await mediaStore.getUrl(path);
  if (kept) return kept;

  await mediaStore.put(path, await fewAtOnce(requestMedia, { method: 'GET', query: { path } }));
  const fetched = await mediaStore.getUrl(path);
  if (!fetched) throw new Failure('not_found');
  return fetched;
}

export function forgetPictures(folder: string): Promise<void> {
  return adapters.mediaStore.deleteFolder(folder);
}
