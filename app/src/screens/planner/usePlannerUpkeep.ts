import { useOutfits } from '@/queries/outfits';
import { usePlanDelivery, usePlanEntries } from '@/queries/planEntries';
import { useForecast } from '@/queries/weather';
import { toastFailure } from '../shared/FailureNotice';

/** Keeps the planner's data on the phone for offline use, and sends what was marked meanwhile. */
export function usePlannerUpkeep(): void {
  useOutfits();
  usePlanEntries();
  useForecast();
  usePlanDelivery(toastFailure);
}
