import { launchImageLibrary } from 'react-native-image-picker';
import type * as native from './gallery';

export const openGallery: typeof native.openGallery = launchImageLibrary;
