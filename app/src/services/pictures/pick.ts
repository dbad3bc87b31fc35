import { Camera } from 'expo-camera';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Failure } from '../failure';
import type { RawPicture } from './prepare';

export type PictureSource = 'camera' | 'gallery';

const PICKER_FAILURES = {
  permission: 'camera_denied',
  camera_unavailable: 'camera_unavailable',
  others: 'not_a_picture',
} as const;

/** The app declares Android's camera permission, so the picker too needs it granted. */
export async function requireCamera(): Promise<void> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (!granted) throw new Failure('camera_denied');
}

/** Null where the user changes their mind. */
export async function pickPicture(source: PictureSource): Promise<RawPicture | null> {
  // The picker's browser camera loads a font from a third party, so the preview asks for a file.
  const shoots = source === 'camera' && Platform.OS !== 'web';
  if (shoots) await requireCamera();
  const { assets, errorCode } = await (shoots
    ? launchCamera({ mediaType: 'photo' })
    : launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 }));
  if (errorCode) throw new Failure(PICKER_FAILURES[errorCode]);
  const [asset] = assets ?? [];
  return asset?.uri ? { ...asset, uri: asset.uri } : null;
}
