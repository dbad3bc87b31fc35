import { Paths } from 'expo-file-system';
import {
  type ImageLibraryOptions,
  type ImagePickerResponse,
  launchImageLibrary,
} from 'react-native-image-picker';

const PICKER_FILE_PREFIX = 'rn_image_picker_';

function listPickerFiles() {
  return Paths.cache.list().filter(({ name }) => name.startsWith(PICKER_FILE_PREFIX));
}

/**
 * On Android the picker copies each selection into the cache directory up to three times, EXIF
 * included, and returns one copy. This deletes the others.
 */
export async function openGallery(options: ImageLibraryOptions): Promise<ImagePickerResponse> {
  const existingFiles = listPickerFiles();
  const response = await launchImageLibrary(options);
  const filesInUse = [...existingFiles, ...(response.assets ?? [])];
  for (const file of listPickerFiles()) {
    if (!filesInUse.some(({ uri }) => uri?.endsWith(file.name))) file.delete();
  }
  return response;
}
