import {
  type Category,
  colourWordOf,
  type Occasion,
  type Season,
  type Subtype,
} from '@hemline/domain';
import type { Picture } from '../../raster';
import { coloursOf } from './colours';
import { embeddingOf } from './embedding';
import { recogniseGarment, type Hints, type SubtypePrior } from './recognise';
import { shadesOf } from './shades';
import { traitsOf } from './traits';
import type { Pattern } from './vocabulary';

export interface GarmentDescription {
  category: Category;
  subtype: Subtype;
  /** Such as "Navy striped tee". */
  name: string;
  pattern: Pattern;
  material: string;
  /** One to three, as hex, the commonest first. */
  colours: string[];
  seasons: Season[];
  occasions: Occasion[];
  embedding: number[];
}

/** A second colour that covers this much of the piece is part of its name. */
const NAMED_SHARE = 0.38;

function nameOf(colours: ReturnType<typeof coloursOf>, pattern: Pattern, noun: string): string {
  const named = colours.filter(({ share }, rank) => rank === 0 || share >= NAMED_SHARE);
  const colour = named.map(({ hex }) => colourWordOf(hex)).join(' and ');
  const name = pattern === 'plain' ? `${colour} ${noun}` : `${colour} ${pattern} ${noun}`;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Takes a cut-out of any size, with or without its hanger. */
export async function describeGarment(
  cutout: Picture,
  hints: Hints = {},
  getPrior?: SubtypePrior,
): Promise<GarmentDescription> {
  // The shades are sampled on this thread while sharp resizes the networks' input on its own.
  const recognition = recogniseGarment(cutout, hints, getPrior);
  const shades = shadesOf(cutout);
  const { category, subtype, pattern, surface, featureVector } = await recognition;
  const colours = coloursOf(shades);
  const { noun, ...traits } = traitsOf(subtype, pattern, surface);
  return {
    category,
    subtype,
    name: nameOf(colours, pattern, noun),
    pattern,
    ...traits,
    colours: colours.map(({ hex }) => hex),
    embedding: embeddingOf(featureVector, shades),
  };
}
