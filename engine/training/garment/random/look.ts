import { formatHex } from 'culori';
import { clamp } from '../../../src/geometry';
import { Dice, type Fabric, type Look, type Pen, type Print } from '../drawing';

function randomShade(dice: Dice) {
  const tone = dice.weighted({ dark: 3, pale: 2.2, muted: 3, bright: 2 });
  const [s, l] = {
    dark: [dice.within(0, 0.35), dice.within(0.06, 0.2)],
    pale: [dice.within(0, 0.3), dice.within(0.82, 0.98)],
    muted: [dice.within(0, 0.4), dice.within(0.25, 0.75)],
    bright: [dice.within(0.45, 0.9), dice.within(0.3, 0.7)],
  }[tone];
  return { mode: 'hsl' as const, h: dice.within(0, 360), s, l };
}

export const randomColour = (dice: Dice): string => formatHex(randomShade(dice));

export function randomPrint(dice: Dice): Print {
  const kind = dice.weighted({ stripes: 3, checks: 2, dots: 1, flowers: 1.5, blotches: 3 });
  const isRuled = kind === 'stripes' || kind === 'checks';
  return {
    kind,
    inks: dice.several(1, isRuled ? 2 : 4, () => randomColour(dice)),
    repeatCm: isRuled || kind === 'dots' ? dice.within(1.4, 4.4) ** 2 : dice.within(10, 50),
    degrees:
      isRuled && dice.chance(0.85) ? 90 * dice.whole(0, 1) + dice.around(4) : dice.within(0, 180),
    seed: dice.roll(),
  };
}

/** Blocks, rings and rows of strokes, which stand in for pictures, logos and lettering. */
function drawMotif(pen: Pen, dice: Dice): void {
  const reach = dice.within(3, 13);
  const x = reach < 7 ? dice.around(14) : 0;
  const y = dice.within(14, 24) + reach + dice.sometimes(0.25, 0, 25);
  dice.several(1, 7, () => {
    const [left, top] = [x + dice.around(reach * 0.6), y + dice.around(reach)];
    const [width, height] = [reach * dice.within(0.3, 1), reach * dice.within(0.15, 1)];
    pen.fillStyle = randomColour(dice);
    pen.beginPath();
    const kind = dice.weighted({ block: 1, round: 1, letters: 1.5 });
    if (kind === 'block') pen.rect(left - width, top - height, 2 * width, 2 * height);
    else if (kind === 'round')
      pen.ellipse(left, top, width, height, dice.around(2), 0, 2 * Math.PI);
    else
      for (let at = -reach; at < reach; at += 2.4)
        pen.rect(x + at, top, dice.within(0.6, 2), dice.within(2, 4));
    pen.fill();
  });
}

export function randomLook(dice: Dice): Look {
  const shade = randomShade(dice);
  const main: Fabric = {
    colour: formatHex(shade),
    print: dice.chance(0.4) ? randomPrint(dice) : undefined,
  };
  const other = (): Fabric => ({
    colour: randomColour(dice),
    print: dice.chance(0.2) ? randomPrint(dice) : undefined,
  });
  const toned = (by: number): Fabric => ({
    colour: formatHex({ ...shade, l: clamp(shade.l + by, 0.03, 0.99) }),
  });
  const turned = main.print && {
    ...main,
    print: { ...main.print, degrees: main.print.degrees + dice.around(50) },
  };
  const motifSeed = dice.roll();
  // Shop lighting leaves only faint shadows on pale cloth, and only highlights show on dark cloth.
  const contrast = dice.within(0.3, 1) * (shade.l > 0.8 ? 0.5 : shade.l < 0.22 ? 1.3 : 1);
  const thread = dice.chance(shade.l < 0.22 ? 0.45 : 0.1)
    ? `255,255,255,${dice.within(0.02, 0.16).toFixed(3)}`
    : `0,0,0,${(contrast * dice.within(0.03, 0.5)).toFixed(3)}`;

  return {
    fabrics: {
      main,
      sleeve: dice.chance(0.1) ? other() : turned && dice.chance(0.6) ? turned : main,
      trim: dice.chance(0.25) ? other() : dice.chance(0.3) ? toned(dice.around(0.05)) : main,
      panel: other(),
      lining: dice.chance(0.33)
        ? other()
        : dice.chance(0.45)
          ? toned(dice.within(-0.05, 0.14))
          : (turned ?? main),
      button: dice.chance(0.6) ? other() : toned(dice.around(0.2)),
      tag: { colour: dice.chance(0.5) ? '#e8e6e0' : randomColour(dice) },
      hanger: { colour: dice.chance(0.3) ? '#b98d5a' : randomColour(dice) },
    },
    thread: `rgba(${thread})`,
    threadCm: dice.within(0.2, 0.5),
    roundness: contrast * dice.sometimes(0.65, 0.05, 0.35),
    shadow: contrast * dice.within(0.1, 0.75),
    shadowCm: dice.within(0.8, 4),
    depth: contrast * dice.sometimes(0.65, 0, 0.6),
    folds: contrast * dice.within(0.03, 0.6),
    sheen: dice.sometimes(0.7, 0.02, 0.16),
    motif: dice.chance(0.25) ? pen => drawMotif(pen, new Dice(motifSeed)) : undefined,
  };
}
