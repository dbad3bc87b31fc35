export const LIMITS = {
  pictureMegabytes: 25,
  pictureMegapixels: 64,
  nameCharacters: 120,
  sizeChartRows: 40,
  garments: 5000,
} as const;

export const MAX_PICTURE_BYTES = LIMITS.pictureMegabytes * 1024 * 1024;
export const MAX_PICTURE_PIXELS = LIMITS.pictureMegapixels * 1_000_000;

/** The long side of a try-on, in pixels. A smaller photo is never enlarged. */
export const RENDER_SIDE = { standard: 1280, hd: 2560 } as const;
