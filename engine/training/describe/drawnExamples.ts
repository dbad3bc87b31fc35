// What the photos lack: accessories, shoes from the side, and garments as shops show them.
import { isSubtypeOf, SUBTYPES } from '@hemline/domain';
import { range } from 'd3-array';
import { wholeView } from '../../src/garment/parts/views';
import type { Pattern } from '../../src/garment/describe/vocabulary';
import { Dice, drawGarment, extentOf, paintSketch } from '../garment/drawing';
import type { Look } from '../garment/drawing';
import { photograph } from '../garment/photograph';
import { randomColour, randomPrint } from '../garment/random/look';
import { fillRowGaps, tilted } from './alter';
import { paintAccessory, type Accessory } from './drawing';
import { GARMENT_STYLES, type DrawnGarment } from './drawnGarments';
import type { Example } from './example';

const GARMENT_WEIGHT = 0.4;
const ACCESSORY_WEIGHT = 0.2;
const SIZE = { width: 256, height: 256 };

// prettier-ignore
const ACCESSORIES: Record<Accessory, number> = {
  bag: 240, belt: 200, scarf: 90, tie: 80, glasses: 60, necklace: 150, hat: 40,
  shoes: 30, trainers: 110, boots: 110, heels: 60, sandals: 30,
};

const LOOPED_ACCESSORIES: Accessory[] = ['belt', 'necklace'];

function patternsOf({ fabrics, motif }: Look): Pattern[] {
  const kind = fabrics.main.print?.kind;
  if (!kind) return motif ? ['graphic', 'plain'] : ['plain'];
  return [kind === 'stripes' ? 'striped' : kind === 'checks' ? 'checked' : 'printed'];
}

function photographGarment({ cut, look }: DrawnGarment, dice: Dice) {
  const sketch = drawGarment(cut, dice);
  const frame = { view: wholeView(extentOf(sketch)), size: SIZE };
  return photograph(paintSketch(sketch, look, frame), frame, false, dice);
}

function listGarmentExamples(): Example[] {
  const styleDice = new Dice(1);
  return Object.entries(GARMENT_STYLES).flatMap(([style, { count, sample }]) =>
    range(count)
      .map(() => sample(styleDice))
      .filter(({ subtype }) => subtype.length > 0)
      .map((garment, index) => ({
        name: `drawn-${style}-${index}`,
        subtype: garment.subtype,
        pattern: patternsOf(garment.look),
        samplingWeight: GARMENT_WEIGHT,
        cutOut: (dice: Dice) => photographGarment(garment, dice),
      })),
  );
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
  const cutout = photograph(painted, frame, false, dice);
  const isFilled = LOOPED_ACCESSORIES.includes(name) && dice.chance(0.4);
  return tilted(
    isFilled ? fillRowGaps(cutout, dice.whole(225, 255)) : cutout,
    dice.chance(0.25) ? 45 : 6,
    dice,
  );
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
  return [...accessories, ...listGarmentExamples()];
}
