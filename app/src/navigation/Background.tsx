import { useAdditionQueue } from '@/screens/adding/useAdditionQueue';
import { useBatchAnnouncements } from '@/screens/batch/useBatchAnnouncements';
import { useOutstandingPurchases } from '@/screens/credits/useOutstandingPurchases';
import { useUnusedPhotoRemoval } from '@/screens/photo/useUnusedPhotoRemoval';
import { usePlannerUpkeep } from '@/screens/planner/usePlannerUpkeep';
import { useAccountClosure, usePreviousAccountCleanup } from '@/screens/profile/useForgetAccount';
import { useTryOnAnnouncements } from '@/screens/result/useTryOnAnnouncements';
import { useWardrobeUpkeep } from '@/screens/wardrobe/useWardrobeUpkeep';

/** What goes on for a signed-in account, whichever screen is open. */
export function Background() {
  useTryOnAnnouncements();
  useUnusedPhotoRemoval();
  useAdditionQueue();
  useWardrobeUpkeep();
  usePlannerUpkeep();
  useOutstandingPurchases();
  useBatchAnnouncements();
  useAccountClosure();
  usePreviousAccountCleanup();
  return null;
}
