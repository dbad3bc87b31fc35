import { type Outfit, outfitNameSchema, outfits } from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { deleteDocument, saveDocument } from '../services/firebase/documents';
import { currentProfileId } from './cache/account';
import { amendLive, liveList, newestFirst, useLive } from './cache/live';

const liveOutfits = liveList(outfits, newestFirst);

export function useOutfits() {
  return useLive(liveOutfits);
}

/** The data is null where the outfit has been deleted. */
export function useOutfit(id: string | undefined) {
  return useLive(liveOutfits, all => all.find(outfit => outfit.id === id) ?? null);
}

type Draft = Omit<Outfit, 'profileId' | 'createdAt'> & Partial<Outfit>;

/** Creates the outfit or replaces it, so a retry under the same id saves it once. */
export function useSaveOutfit() {
  return useMutation({
    mutationFn: async (draft: Draft): Promise<Outfit> => {
      const name = outfitNameSchema.parse(draft.name);
      const outfit = { createdAt: Date.now(), ...draft, name, profileId: currentProfileId() };
      await saveDocument(outfits, outfit.id, outfit);
      amendLive(
        liveOutfits,
        outfit.profileId,
        known => known && [outfit, ...known.filter(({ id }) => id !== outfit.id)].sort(newestFirst),
      );
      return outfit;
    },
  });
}

export function useDeleteOutfit() {
  return useMutation({ mutationFn: ({ id }: Outfit) => deleteDocument(outfits, id) });
}
