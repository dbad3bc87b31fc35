export const LIMITS = {
  pictureMegabytes: 25,
  pictureMegapixels: 64,
  videoSeconds: 20,
  videoMegabytes: 200,
  nameCharacters: 120,
  messageCharacters: 2000,
  sizeChartRows: 40,
  pastedCharacters: 20_000,
  pageMegabytes: 8,
  shopRedirects: 5,
  shopSeconds: 10,
  shopPictures: 16,
  garments: 5000,
  adsPerDay: 5,
  freeBatchPieces: 5,
  premiumBatchPieces: 10,
} as const;

export const MAX_PICTURE_BYTES = LIMITS.pictureMegabytes * 1024 * 1024;
export const MAX_PICTURE_PIXELS = LIMITS.pictureMegapixels * 1_000_000;
export const MAX_VIDEO_BYTES = LIMITS.videoMegabytes * 1024 * 1024;

/** Cuts text to the length of a name, and never through a surrogate pair. */
export function truncateName(text: string): string {
  return text
    .slice(0, LIMITS.nameCharacters)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

/** A camera that is told to stop at the limit overruns it a little. */
export const MAX_VIDEO_SECONDS = LIMITS.videoSeconds + 1;

/** The long side of a try-on, in pixels. A smaller photo is never enlarged. */
export const RENDER_SIDE = { standard: 1280, hd: 2560 } as const;
