import { LIMITS } from '@hemline/domain';
import { File, FileMode } from 'expo-file-system';
import { launchCamera } from 'react-native-image-picker';
import type { Outgoing } from '../media/upload';
import { discardCopy } from '../pictures/files';
import { openGallery } from '../pictures/gallery';
import { assetsOf, type PictureSource, requireCamera } from '../pictures/pick';

export interface Video extends Pick<Outgoing, 'bytes'> {
  seconds?: number;
  /** Removes the app's own copy. */
  discard: () => void;
}

function readPart(file: File, start: number, end: number) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

/** Null where the user changes their mind. */
export async function pickVideo(source: PictureSource): Promise<Video | null> {
  if (source === 'camera') await requireCamera();
  const response = await (source === 'camera'
    ? launchCamera({ mediaType: 'video', videoQuality: 'high', durationLimit: LIMITS.videoSeconds })
    : // The server reads HEVC, so iOS need not spend time converting it.
      openGallery({ mediaType: 'video', assetRepresentationMode: 'current' }));
  const [asset] = assetsOf(response, 'not_a_video');
  if (!asset) return null;

  const file = new File(asset.uri);
  return {
    seconds: asset.duration,
    bytes: { length: file.size, slice: (start, end) => readPart(file, start, end) },
    discard: () => discardCopy(asset.uri),
  };
}
