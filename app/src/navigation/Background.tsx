import { useUnusedPhotoRemoval } from '@/screens/photo/useUnusedPhotoRemoval';
import { useTryOnAnnouncements } from '@/screens/result/useTryOnAnnouncements';

/** What goes on for a signed-in account, whichever screen is open. */
export function Background() {
  useTryOnAnnouncements();
  useUnusedPhotoRemoval();
  return null;
}
