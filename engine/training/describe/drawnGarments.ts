// Random garments with their subtypes. A cut-out has no scale, so labels follow proportions.
import type { Subtype } from '@hemline/domain';
import { wcagLuminance } from 'culori';
import type { Cut, Detail, Dice, Look, TorsoCut, TrousersCut } from '../garment/drawing';
import { randomSkirt, randomTrousers } from '../garment/random/cut';
import { randomPose, randomSleeve, someOf } from '../garment/random/elements';
import { randomColour, randomLook } from '../garment/random/look';
import { randomTorso } from '../garment/random/torso';

export interface DrawnGarment {
  cut: Cut;
  look: Look;
  /** Empty if the cut is ambiguous even to a person. */
  subtype: Subtype[];
}

type GarmentSampler = (dice: Dice) => DrawnGarment;

const FLAT_LAY_PROBABILITY = 0.15;
/** Length over chest width. */
const MAX_TOP_RATIO = 2.25;
const MIN_DRESS_RATIO = 2.4;

const getLengthRatio = ({ length, chest }: TorsoCut) => length / (2 * chest);

function samplePlainLook(dice: Dice): Look {
  const look = randomLook(dice);
  return look.fabrics.main.print ? samplePlainLook(dice) : look;
}

function listTopSubtypes(cut: TorsoCut): Subtype[] {
  const { neck, sleeve, details, opening } = cut;
  if (getLengthRatio(cut) > MAX_TOP_RATIO) return [];
  if (!sleeve) return details.includes('zip') ? [] : ['sleeveless'];
  if (neck.finish === 'hood') return ['hoodie'];
  if (neck.finish === 'lapel' || details.includes('zip')) return [];
  if (opening) return neck.finish === 'band' ? ['cardigan'] : [];
  if (neck.finish === 'collar') return [details.includes('buttons') ? 'shirt' : 'polo'];
  if (sleeve.length < 34) return ['tee'];
  return details.includes('buttons') ? ['cardigan', 'shirt'] : ['longSleeve', 'jumper'];
}

const sampleTop: GarmentSampler = dice => {
  const cut = randomTorso('top', dice.chance(FLAT_LAY_PROBABILITY), dice);
  return { cut, look: randomLook(dice), subtype: listTopSubtypes(cut) };
};

/** Without more tops of `subtype`, most drawn collars and hoods would belong to jackets. */
function sampleTopOfSubtype(subtype: Subtype, dice: Dice): DrawnGarment {
  const top = sampleTop(dice);
  return top.subtype[0] === subtype ? top : sampleTopOfSubtype(subtype, dice);
}

const sampleLongTank: GarmentSampler = dice => {
  const top = randomTorso('top', false, dice);
  if (top.sleeve || top.hangsFrom === 'bust' || top.neck.finish !== 'band')
    return sampleLongTank(dice);
  const length = 2 * top.chest * dice.within(1.9, MAX_TOP_RATIO);
  const flare: TorsoCut['flare'] = [dice.within(0, 0.12), 0];
  const cut = { ...top, length, flare, hem: { dip: dice.within(0, 3) }, details: [] };
  return { cut, look: randomLook(dice), subtype: ['sleeveless'] };
};

function listDressSubtypes(cut: TorsoCut): Subtype[] {
  const ratio = getLengthRatio(cut);
  if (ratio < MIN_DRESS_RATIO) return [];
  if (cut.details.includes('zip') && cut.sleeve) return [];
  if (ratio < 2.9) return ['miniDress'];
  if (ratio < 3.15) return ['miniDress', 'midiDress'];
  return [ratio < 3.75 ? 'midiDress' : 'maxiDress'];
}

const sampleDress: GarmentSampler = dice => {
  const cut = randomTorso('dress', false, dice);
  return { cut, look: randomLook(dice), subtype: listDressSubtypes(cut) };
};

function listJacketSubtypes({ sleeve, length, neck, details }: TorsoCut): Subtype[] {
  if (!sleeve) return length < 78 ? ['gilet'] : [];
  if (length > 88) return ['coat'];
  if (details.includes('quilting')) return ['puffer'];
  if (length > 78) return ['coat', 'jacket', 'blazer'];
  if (neck.finish === 'lapel' && !details.includes('zip')) return ['blazer'];
  return neck.finish === 'band' ? ['cardigan', 'jacket'] : ['jacket'];
}

const sampleJacket: GarmentSampler = dice => {
  const jacket = randomTorso('jacket', dice.chance(FLAT_LAY_PROBABILITY), dice);
  // Without hip pockets, a drawn jacket with a collar and buttons is identical to a shirt.
  const cut = { ...jacket, details: [...new Set<Detail>(['hipPockets', ...jacket.details])] };
  const look = dice.chance(0.6) ? samplePlainLook(dice) : randomLook(dice);
  return { cut, look, subtype: listJacketSubtypes(cut) };
};

/** Bomber and varsity jackets: ribbed bands and full sleeves, often in a second colour. */
const sampleBomber: GarmentSampler = dice => {
  const jacket = randomTorso('jacket', false, dice);
  if (!jacket.sleeve || jacket.neck.finish !== 'stand') return sampleBomber(dice);
  const sleeve = randomSleeve('jacket', false, false, dice);
  const cut: TorsoCut = {
    ...jacket,
    neck: { ...jacket.neck, height: dice.within(2.5, 4.5), depth: dice.within(6, 11) },
    waist: jacket.chest * dice.within(1, 1.06),
    flare: [dice.within(-0.14, -0.04), -0.1],
    length: dice.within(52, 68),
    hem: { dip: dice.within(0, 2), band: dice.within(5, 8) },
    sleeve: { ...sleeve, taper: 0.5, cuffBand: 6, fullness: dice.within(2, 6) },
    details: ['hipPockets', dice.chance(0.6) ? 'buttons' : 'zip'],
  };
  const look = samplePlainLook(dice);
  const { colour } = look.fabrics.main;
  const contrastColour = randomColour(dice);
  // A fastening in the body's colour is invisible, and leaves a jumper.
  look.fabrics.button = { colour: wcagLuminance(colour) > 0.2 ? '#3a3a3a' : '#d9d9d9' };
  if (dice.chance(0.6)) look.fabrics.sleeve = { colour: contrastColour };
  if (dice.chance(0.4)) {
    const stripes = { inks: [contrastColour], repeatCm: 2.5, degrees: 0, seed: dice.roll() };
    look.fabrics.trim = { colour, print: { kind: 'stripes', ...stripes } };
  }
  return { cut, look, subtype: ['jacket'] };
};

const sampleTrousers: GarmentSampler = dice => {
  const cut = randomTrousers(dice.chance(FLAT_LAY_PROBABILITY), dice);
  const subtype: Subtype[] = cut.inseam < 40 ? ['shorts'] : ['trousers', 'jeans'];
  return { cut, look: randomLook(dice), subtype };
};

const sampleWideTrousers: GarmentSampler = dice => {
  const knee = dice.within(0.95, 1.2);
  const cut: TrousersCut = {
    ...randomTrousers(false, dice),
    inseam: dice.within(60, 84),
    taper: [knee, knee * dice.within(1, 1.25)],
    pose: randomPose(dice.within(0, 4.5), 0, 0.5, dice),
  };
  return { cut, look: samplePlainLook(dice), subtype: ['trousers', 'jeans'] };
};

/** Cycling shorts and leggings. */
const sampleTights: GarmentSampler = dice => {
  const isShort = dice.chance(0.65);
  const waist = dice.within(12, 15);
  const cut: TrousersCut = {
    kind: 'trousers',
    waist,
    hips: waist * dice.within(1.15, 1.35),
    band: dice.within(3, 9),
    sag: dice.within(0, 2),
    rise: dice.within(23, 30),
    inseam: isShort ? dice.within(13, 30) : dice.within(58, 74),
    taper: [dice.within(0.55, 0.7), dice.within(0.36, 0.45)],
    cuffBand: 1.5,
    pose: randomPose(dice.within(-0.5, isShort ? 6 : 2), 0, 0.5, dice),
    details: someOf({ panel: 0.08 }, dice),
  };
  const look = dice.chance(0.6) ? samplePlainLook(dice) : randomLook(dice);
  return { cut, look, subtype: [isShort ? 'shorts' : 'leggings'] };
};

const sampleSkirt: GarmentSampler = dice => ({
  cut: randomSkirt(dice),
  look: randomLook(dice),
  subtype: ['skirt'],
});

export const GARMENT_STYLES: Record<string, { count: number; sample: GarmentSampler }> = {
  top: { count: 400, sample: sampleTop },
  shirt: { count: 110, sample: dice => sampleTopOfSubtype('shirt', dice) },
  hoodie: { count: 80, sample: dice => sampleTopOfSubtype('hoodie', dice) },
  longTank: { count: 60, sample: sampleLongTank },
  dress: { count: 220, sample: sampleDress },
  jacket: { count: 230, sample: sampleJacket },
  bomber: { count: 70, sample: sampleBomber },
  trousers: { count: 90, sample: sampleTrousers },
  wideTrousers: { count: 70, sample: sampleWideTrousers },
  tights: { count: 70, sample: sampleTights },
  skirt: { count: 80, sample: sampleSkirt },
};
