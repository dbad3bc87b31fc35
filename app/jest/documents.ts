import { profileIdFor } from '@hemline/domain';
import { randomUUID } from 'node:crypto';

export const AUTH_ID = 'shopper';
export const PROFILE_ID = profileIdFor(AUTH_ID);

const owned = (id = randomUUID()) => ({ id, profileId: PROFILE_ID });

export const aProfile = changes => ({
  ...owned(PROFILE_ID),
  authId: AUTH_ID,
  plan: 'free',
  premiumUntil: null,
  credits: 3,
  city: null,
  theme: 'system',
  units: 'cm',
  timeZone: 'UTC',
  photoConsentAt: 1,
  closing: false,
  createdAt: 1,
  ...changes,
});

export const someMeasurements = changes => ({
  ...owned(PROFILE_ID),
  shouldersCm: 40,
  chestCm: 97,
  waistCm: 80,
  hipsCm: 99,
  legCm: 78,
  heightCm: 170,
  source: 'edited',
  errorCm: {},
  updatedAt: 1,
  ...changes,
});

export const aCutout = changes => ({
  width: 600,
  height: 600,
  handles: { hemLeft: { x: 0.2, y: 0.9 }, hemRight: { x: 0.8, y: 0.9 } },
  placement: 'onBody',
  wornPieces: [],
  ...changes,
});

export const aGarment = ({ category = 'top', subtype = 'tee', ...changes } = {}) => ({
  ...owned(),
  name: 'Navy T-shirt',
  category,
  subtype,
  readAs: { category, subtype },
  material: 'cotton',
  materialConfirmed: false,
  colours: ['#1e2a4a'],
  seasons: ['summer'],
  occasions: ['casual'],
  brand: null,
  sizeChart: [],
  chartKind: 'garment',
  imageUrl: `${PROFILE_ID}/garments/cutout.png`,
  thumbnailUrl: `${PROFILE_ID}/garments/thumbnail.png`,
  cutout: aCutout(),
  corrections: {},
  source: 'photo',
  productUrl: null,
  owned: true,
  status: 'owned',
  boughtSize: null,
  wearCount: 0,
  lastWornOn: null,
  createdAt: Date.now(),
  updatedAt: Date.now(),
  ...changes,
});

export const anOutfit = (pieces, changes) => ({
  ...owned(),
  name: 'Friday',
  itemIds: pieces.map(({ id }) => id),
  source: 'manual',
  createdAt: Date.now(),
  ...changes,
});

export const aResult = (size, fit) => ({
  size,
  path: `${PROFILE_ID}/tryOns/${size}.jpg`,
  hdPath: null,
  width: 960,
  height: 1280,
  fits: [
    {
      fit: 'regular',
      ease: { chestCm: 3 },
      hem: { landmark: 'hip', aboveCm: -4 },
      approximate: false,
      ...fit,
    },
  ],
});

/** Finished, and neither kept nor discarded. */
export const aTryOn = (garment, changes) => ({
  ...owned(),
  garmentId: garment.id,
  garmentIds: [garment.id],
  pieces: [{ name: garment.name, category: garment.category }],
  photoId: 'elsewhere',
  uploadId: randomUUID(),
  status: 'done',
  stage: null,
  failure: null,
  quality: 'standard',
  creditCharged: true,
  fit: 'regular',
  recommendedSize: 'M',
  sizes: ['M'],
  results: [aResult('M')],
  resultUrl: aResult('M').path,
  batchId: null,
  createdAt: Date.now(),
  finishedAt: Date.now(),
  deadlineAt: null,
  expiresAt: Date.UTC(2031, 2, 14, 12),
  ...changes,
});
