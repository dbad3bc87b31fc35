import { batchTerms, type Garment } from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { cancelBatch, queueBatch, useBatches } from '@/queries/batches';
import { currentProfileId } from '@/queries/cache/account';
import { useGarments } from '@/queries/garments';
import { useProfile } from '@/queries/profile';
import { changeDeviceRecord, useDeviceRecord } from '@/stores/deviceRecord';
import { useNow } from '../shared/clock';

export const isDrawable = ({ cutout }: Garment) => cutout.placement !== 'undrawable';

export function keepDraft(pieces: Garment[]): void {
  changeDeviceRecord(currentProfileId(), () => ({ batchDraft: pieces.map(({ id }) => id) }));
}

/**
 * The coming night's queue: a draft on this phone until it is confirmed, and the server's after.
 * `queue` is undefined while `awaited` has no data.
 */
export function useBatchQueue() {
  const queries = [useProfile(), useBatches(), useGarments()] as const;
  const [{ data: profile }, { data: known }, { data: wardrobe }] = queries;
  const { batchDraft = [] } = useDeviceRecord();
  const now = useNow();
  const terms = profile && known ? batchTerms(profile, known, now) : undefined;
  const confirmed = terms?.confirmed;

  const change = useMutation({
    mutationFn: async (pieces: Garment[]) => {
      if (!confirmed) keepDraft(pieces);
      else if (pieces.length === 0) await cancelBatch(confirmed);
      else await queueBatch(pieces);
    },
  });

  const saved = (confirmed?.itemIds ?? batchDraft).flatMap(
    id => wardrobe?.find(garment => garment.id === id) ?? [],
  );
  const pieces = change.isPending ? change.variables : saved;
  return {
    queue: terms && profile && wardrobe ? { ...terms, profile, wardrobe, pieces } : undefined,
    awaited: queries.find(({ data }) => !data) ?? queries[0],
    change,
  };
}
export type Queue = NonNullable<ReturnType<typeof useBatchQueue>['queue']>;
