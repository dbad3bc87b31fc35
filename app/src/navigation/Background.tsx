import { useAdditionQueue } from '@/screens/adding/useAdditionQueue';
import { useUnusedPhotoRemoval } from '@/screens/photo/useUnusedPhotoRemoval';
import { usePlannerUpkeep } from '@/screens/planner/usePlannerUpkeep';
import { useTryOnAnnouncements } from '@/screens/result/useTryOnAnnouncements';
import { useWardrobeUpkeep } from '@/screens/wardrobe/useWardrobeUpkeep';

/** What goes on for a signed-in account, whichever screen is open. */
export function Background() {
  useTryOnAnnouncements();
  useUnusedPhotoRemoval();
  useAdditionQueue();
  useWardrobeUpkeep();
  usePlannerUpkeep();
  return null;
}
