import type { Corrections, Garment, HandleName, WornPiece } from '@hemline/domain';
import { useState } from 'react';
import type { Spot } from '@/components';
import { useCutoutPreview } from '@/queries/garments';
import { usePicture } from '@/queries/pictures';

const withinPicture = (share: number) => Math.min(Math.max(share, 0), 1);

/** The corrections being made to a garment, and the cut-out that they give. */
export function useCorrections(garment: Garment) {
  const saved = garment.corrections;
  const [draft, setDraft] = useState<Corrections>();
  const corrections = draft ?? saved;
  const { quarterTurns = 0, wornPiece } = corrections;

  const preview = useCutoutPreview(garment, { quarterTurns, wornPiece });
  const fresh = preview.isPlaceholderData ? undefined : preview.data;
  // The saved cut-out is already on the phone, so the screen opens without waiting for a preview.
  const stored = { ...garment.cutout, uri: usePicture(garment.imageUrl).data };
  const asSaved = quarterTurns === (saved.quarterTurns ?? 0) && wornPiece === saved.wornPiece;
  const cutout = asSaved
    ? { ...stored, ...fresh, uri: stored.uri ?? fresh?.uri }
    : (preview.data ?? stored);
  const current = asSaved || fresh !== undefined;

  return {
    corrections,
    changed: draft !== undefined,
    cutout,
    /** False while the picture on show is not yet the one asked for. */
    current,
    handles: current ? { ...cutout.handles, ...corrections.handles } : {},
    error: current ? null : preview.error,
    retry: () => void preview.refetch(),
    // Moved handles belong to one cut-out, so a turn or another piece starts afresh.
    rotate: () => setDraft({ quarterTurns: (quarterTurns + 1) % 4, wornPiece }),
    choosePiece: (piece: WornPiece) => setDraft({ quarterTurns, wornPiece: piece }),
    resetHandles: () => setDraft({ quarterTurns, wornPiece }),
    moveHandle: (name: HandleName, { x, y }: Spot) =>
      setDraft((before = saved) => ({
        ...before,
        handles: { ...before.handles, [name]: { x: withinPicture(x), y: withinPicture(y) } },
      })),
  };
}
