import { Camera } from 'expo-camera';
import { Platform } from 'react-native';
import { type ImagePickerResponse, launchCamera } from 'react-native-image-picker';
import { Failure, type FailureKind } from '../failure';
import { openGallery } from './gallery';
import type { RawPicture } from './prepare';

export type PictureSource = 'camera' | 'gallery';

const PICKER_FAILURES = {
  permission: 'camera_denied',
  camera_unavailable: 'camera_unavailable',
} as const;

/** The app declares Android's camera permission, so the picker too needs it granted. */
export async function requireCamera(): Promise<void> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (!granted) throw new Failure('camera_denied');
}

/** What the picker gave. `unreadable` is the failure for a file that it could not open. */
export function assetsOf({ assets = [], errorCode }: ImagePickerResponse, unreadable: FailureKind) {
  if (errorCode)
    throw new Failure(errorCode === 'others' ? unreadable : PICKER_FAILURES[errorCode]);
  return assets.flatMap(({ uri, ...asset }) => (uri ? { ...asset, uri } : []));
}

/** Empty where the user changes their mind. The camera takes one at a time. */
export async function pickPictures(source: PictureSource, most: number): Promise<RawPicture[]> {
  // The picker's browser camera loads a font from a third party, so the preview asks for a file.
  const shoots = source === 'camera' && Platform.OS !== 'web';
  if (shoots) await requireCamera();
  const response = await (shoots
    ? launchCamera({ mediaType: 'photo' })
    : openGallery({ mediaType: 'photo', selectionLimit: most }));
  return assetsOf(response, 'not_a_picture');
}

export async function pickPicture(source: PictureSource): Promise<RawPicture | null> {
  const [picture] = await pickPictures(source, 1);
  return picture ?? null;
}
