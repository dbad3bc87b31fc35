export { usePhotoChecker } from './usePhotoChecker';
