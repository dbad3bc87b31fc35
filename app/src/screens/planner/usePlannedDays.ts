import {
  type Alert,
  alertsFor,
  type Day,
  type ForecastDay,
  type Garment,
  type Outfit,
} from '@hemline/domain';
import { useMemo } from 'react';
import { useGarments } from '@/queries/garments';
import { useOutfits } from '@/queries/outfits';
import { usePlanEntries } from '@/queries/planEntries';
import { useForecast } from '@/queries/weather';
import { piecesAmong } from '../outfits/usePieces';

export interface PlannedDay {
  date: Day;
  weather: ForecastDay | undefined;
  outfit: Outfit | undefined;
  /** What was worn, or else what is planned. */
  pieces: Garment[];
  worn: boolean;
  alerts: Alert[];
}

export function usePlannedDays(dates: Day[], today: Day): PlannedDay[] {
  const wardrobe = useGarments().data;
  const outfits = useOutfits().data;
  const entries = usePlanEntries().data;
  const forecast = useForecast().data;

  return useMemo(
    () =>
      dates.map(date => {
        const entry = entries?.find(each => each.date === date);
        const outfit = outfits?.find(({ id }) => id === entry?.outfitId);
        const weather = date >= today ? forecast?.find(each => each.date === date) : undefined;
        const pieces = piecesAmong(
          wardrobe,
          entry?.worn ? entry.wornItemIds : (outfit?.itemIds ?? []),
        );
        const worn = entry?.worn ?? false;
        // A warning is of use only while something can still be done about it.
        const alerts =
          date >= today && !worn
            ? alertsFor(
                { date, weather, outfit: outfit && { id: outfit.id, pieces } },
                entries ?? [],
              )
            : [];
        return { date, weather, outfit, pieces, worn, alerts };
      }),
    [dates, today, wardrobe, outfits, entries, forecast],
  );
}
