import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

/** The least that has the structure of a whole JPEG. */
export const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 0, 2, 7, 7, 0xff, 0xd9);

export const TRANSPARENT_PNG = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR42mNgAAIAAAUAAen63NgAAAAASUVORK5CYII=',
    'base64',
  ),
);

const AS_NEW = {
  cameraAllowed: true,
  clipboard: '',
  /** What the camera takes and the gallery gives. */
  picture: { bytes: JPEG, width: 3000, height: 4000 },
  /** What the on-device checker says, or the error that it fails with. */
  verdict: { passed: true, failures: [], advice: [] },
};

const filesIn = folder =>
  folder.list().flatMap(entry => (entry instanceof Directory ? filesIn(entry) : entry.uri));

export const phone = {
  ...AS_NEW,

  setOnline: online => act(() => onlineManager.setOnline(online)),

  documents: () => filesIn(Paths.document),
  referencePhotoIds: () =>
    phone.documents().flatMap(uri => /\/reference\/.*\/(.+)\.jpg$/.exec(uri)?.[1] ?? []),
  temporaryFiles: () => filesIn(Paths.cache),

  writeTemporary(bytes, name = `${randomUUID()}.jpg`) {
    const file = new File(Paths.cache, name);
    file.create();
    file.write(bytes);
    return file.uri;
  },

  reset() {
    Object.assign(phone, AS_NEW);
    onlineManager.setOnline(true);
    for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  },
};
