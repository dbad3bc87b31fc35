import { useOutfits } from '@/queries/outfits';
import { usePlanDelivery, usePlanEntries } from '@/queries/planEntries';
import { toastFailure } from '../shared/FailureNotice';

/** Keeps outfits and the plan on the phone for offline use, and sends what was marked meanwhile. */
export function usePlannerUpkeep(): void {
  useOutfits();
  usePlanEntries();
  usePlanDelivery(toastFailure);
}
