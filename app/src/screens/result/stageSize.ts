import type { TryOnResult } from '@hemline/domain';
import type { Size } from '@/components';
import { margin, size, space } from '@/theme';

/** What stays in view below the picture: the fit, and above that the sizes. */
const RESERVED = { fit: 160, sizes: 60 };
/** On a small phone the picture comes first, and the fit scrolls. */
const LEAST = { height: 440, share: 0.75 };
const TOOLS_WIDTH = size.touch + space.sm;

/** The picture's place on the result screen. A tall one has a `width`, and the tools beside it. */
export function stageSize(room: Size, result: TryOnResult): { height: number; width?: number } {
  const reserved =
    (result.fits.some(Boolean) ? RESERVED.fit : 0) + (result.size === null ? 0 : RESERVED.sizes);
  const least = Math.min(LEAST.height, room.height * LEAST.share);
  const height = Math.max(room.height - reserved - space.lg, least);
  const across = room.width - 2 * margin.pictures;
  const aspect = result.width / result.height;

  // One that nearly fills the width runs a little over, rather than leave slivers beside it.
  if (across / aspect < height + space.xl) return { height: Math.max(across / aspect, height) };
  return { height, width: Math.min(height * aspect, across - TOOLS_WIDTH) };
}
