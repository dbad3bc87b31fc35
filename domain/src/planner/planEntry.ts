import { z } from 'zod';
import { type Day, daySchema, daysBetween } from '../calendar/days';
import { defineCollection, idSchema } from '../documents/collection';
import type { Garment } from '../garment/garment';
import { pieceIdsSchema } from '../outfit/outfit';

const planEntrySchema = z.object({
  id: z.string(),
  profileId: idSchema,
  date: daySchema,
  /** The outfit may have been deleted since. */
  outfitId: idSchema.nullable(),
  worn: z.boolean(),
  /** The pieces as they were when marked, whatever becomes of the outfit. Empty until then. */
  wornItemIds: pieceIdsSchema,
});
export type PlanEntry = z.infer<typeof planEntrySchema>;
export const planEntries = defineCollection('planEntries', planEntrySchema);

export type DayPlan = Pick<PlanEntry, 'date' | 'outfitId' | 'wornItemIds'>;

/** A day has one entry, which holds its whole state, so writing it twice changes nothing. */
export function planEntryFor(profileId: string, plan: DayPlan): PlanEntry {
  return { ...plan, id: `${profileId}_${plan.date}`, profileId, worn: plan.wornItemIds.length > 0 };
}

export const canMarkWorn = (date: Day, today: Day): boolean => date <= today;

type Wear = Pick<Garment, 'wearCount' | 'lastWornOn'>;

export function wearOf(garmentId: string, entries: PlanEntry[]): Wear {
  const days = entries
    .filter(({ wornItemIds }) => wornItemIds.includes(garmentId))
    .map(({ date }) => date)
    .sort();
  return { wearCount: days.length, lastWornOn: days.at(-1) ?? null };
}

export const DORMANT_AFTER_DAYS = 60;

export function isDormant(lastWornOn: Day | null, today: Day): boolean {
  return lastWornOn === null || daysBetween(lastWornOn, today) > DORMANT_AFTER_DAYS;
}

/** Owned pieces that lie unworn, the longest forgotten first. */
export function dormantPieces<Piece extends Pick<Garment, 'owned' | 'lastWornOn'>>(
  pieces: Piece[],
  today: Day,
): { forgotten: Piece[]; neverWorn: Piece[] } {
  const dormant = pieces.filter(({ owned, lastWornOn }) => owned && isDormant(lastWornOn, today));
  return {
    forgotten: dormant
      .filter(({ lastWornOn }) => lastWornOn !== null)
      .sort((a, b) => String(a.lastWornOn).localeCompare(String(b.lastWornOn))),
    neverWorn: dormant.filter(({ lastWornOn }) => lastWornOn === null),
  };
}
