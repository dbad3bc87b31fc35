import type { BodyMeasures, DrawnFit, SizeToDraw } from '@hemline/domain';
import type { GarmentReading } from '../garment/reading';
import type { Mask, Picture } from '../raster';

/** What the wearer says of their body. The photo supplies the rest. */
export type KnownBody = Partial<BodyMeasures> & { heightCm?: number };

export interface Piece {
  garment: GarmentReading;
  size: SizeToDraw;
}

export interface Render {
  /** The photo's framing, with every untouched pixel as it was. */
  picture: Picture;
  /** Where new cloth is visible. */
  mask: Mask;
  /** One for each piece, in the order given; null for shoes and accessories. */
  fits: (DrawnFit | null)[];
}

/** A person read once, who can then be dressed in any number of sizes. */
export interface FittingRoom {
  /** Throws a `Refusal` where the render fails its own check. */
  dress(pieces: Piece[], quality: 'standard' | 'hd'): Promise<Render>;
}
