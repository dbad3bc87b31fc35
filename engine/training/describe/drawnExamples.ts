// What the photos lack: accessories, shoes from the side, and garments as shops show them.
import { isSubtypeOf, SUBTYPES, type Subtype } from '@hemline/domain';
import { range } from 'd3-array';
import { wholeView } from '../../src/garment/parts/views';
import type { Pattern } from '../../src/garment/describe/vocabulary';
import { Dice, drawGarment, extentOf, paintSketch } from '../garment/drawing';
import type { Cut, Look, TorsoCut } from '../garment/drawing';
import { photograph } from '../garment/photograph';
import { randomCut } from '../garment/random/cut';
import { randomColour, randomLook, randomPrint } from '../garment/random/look';
import { tilted } from './alter';
import { paintAccessory, type Accessory } from './drawing';
import type { Example } from './example';

const GARMENTS = 1200;
const GARMENT_WEIGHT = 0.4;
const ACCESSORY_WEIGHT = 0.27;
const SIZE = { width: 256, height: 256 };

// prettier-ignore
const ACCESSORIES: Record<Accessory, number> = {
  bag: 240, belt: 110, scarf: 90, tie: 80, glasses: 60, necklace: 60, hat: 40,
  shoes: 30, trainers: 30, boots: 40, heels: 30, sandals: 30,
};

function topsLike({ neck, sleeve, details, opening }: TorsoCut): Subtype[] {
  if (neck.finish === 'lapel') return sleeve ? ['blazer', 'jacket'] : ['gilet'];
  if (opening || details.some(detail => /zip|double|quilting|hipPockets/.test(detail))) {
    if (!sleeve) return ['gilet', 'sleeveless'];
    if (details.includes('quilting')) return ['puffer'];
    return neck.finish === 'band' ? ['cardigan', 'jacket'] : ['jacket'];
  }
  if (!sleeve) return ['sleeveless'];
  if (neck.finish === 'hood') return [details.includes('buttons') ? 'jacket' : 'hoodie'];
  if (neck.finish === 'collar') return [details.includes('buttons') ? 'shirt' : 'polo'];
  if (sleeve.length < 34) return ['tee'];
  return details.includes('buttons') ? ['cardigan', 'shirt'] : ['longSleeve', 'jumper'];
}

/** Empty where even a person could not say what the cut is. */
function subtypesOf(cut: Cut): Subtype[] {
  if (cut.kind === 'skirt') return ['skirt'];
  if (cut.kind === 'trousers') return cut.inseam < 40 ? ['shorts'] : ['trousers', 'jeans'];
  if (cut.length < 76) return topsLike(cut);
  if (cut.length < 84) return [];
  const isFastened = cut.details.some(detail => /zip|buttons/i.test(detail));
  if (isFastened || cut.opening) return cut.sleeve && cut.sleeve.length > 50 ? ['coat'] : [];
  if (cut.length < 98) return ['miniDress'];
  return [cut.length < 122 ? 'midiDress' : 'maxiDress'];
}

function patternsOf({ fabrics, motif }: Look): Pattern[] {
  const kind = fabrics.main.print?.kind;
  if (!kind) return motif ? ['graphic', 'plain'] : ['plain'];
  return [kind === 'stripes' ? 'striped' : kind === 'checks' ? 'checked' : 'printed'];
}

function garmentExamples(): Example[] {
  const chooser = new Dice(1);
  return range(GARMENTS).flatMap(number => {
    const [cut, look] = [randomCut(chooser.chance(0.3), chooser), randomLook(chooser)];
    const subtype = subtypesOf(cut);
    const cutOut = (dice: Dice) => {
      const sketch = drawGarment(cut, dice);
      const frame = { view: wholeView(extentOf(sketch)), size: SIZE };
      return photograph(paintSketch(sketch, look, frame), frame, false, dice);
    };
    const name = `drawn-${number}`;
    if (subtype.length === 0) return [];
    return { name, subtype, pattern: patternsOf(look), samplingWeight: GARMENT_WEIGHT, cutOut };
  });
}

function photographAccessory(name: Accessory, dice: Dice) {
  const isPrinted = dice.chance(name === 'tie' || name === 'scarf' ? 0.65 : 0.15);
  const print = isPrinted ? { ...randomPrint(dice), repeatCm: dice.within(1.5, 9) } : undefined;
  const painted = paintAccessory(name, {
    fabric: { colour: randomColour(dice), print },
    seed: dice.roll(),
    side: name === 'belt' ? 512 : 320,
    isPair: isSubtypeOf('shoes', name) && dice.chance(0.5),
  });
  const frame = { view: { left: 0, top: 0, width: 60, height: 60 }, size: painted };
  return tilted(photograph(painted, frame, false, dice), dice.chance(0.25) ? 45 : 6, dice);
}

export function drawnExamples(): Example[] {
  const accessories = [...SUBTYPES.shoes, ...SUBTYPES.accessory].flatMap(name =>
    range(ACCESSORIES[name]).map(number => ({
      name: `drawn-${name}-${number}`,
      subtype: [name],
      samplingWeight: ACCESSORY_WEIGHT,
      cutOut: (dice: Dice) => photographAccessory(name, dice),
    })),
  );
  return [...accessories, ...garmentExamples()];
}
