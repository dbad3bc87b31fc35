import type { Trait } from './traits';

/** A cloth, pattern or cut, and how it moves a kind's formality and warmth. */
export interface Feature {
  names: string;
  formality: number;
  warmth: number;
  traits: Trait[];
  /** Set where the name covers every piece with a trait, as "patterned" does. */
  family?: Trait;
}

// prettier-ignore
const ROWS: [names: string, formality: number, warmth: number, traits: Trait[], family?: Trait][] = [
  ['silk, satin, silky', 0.5, -0.2, ['silky', 'delicate']],
  ['chiffon, organza, tulle, georgette', 0.4, -0.4, ['silky', 'delicate', 'airy']],
  ['lace, lacy', 0.4, -0.2, ['delicate']],
  ['velvet', 0.6, 0.6, ['silky', 'delicate', 'evening']],
  ['sequin, sequinned, sequined, glitter, glittery, sparkly, sparkle, metallic, beaded, lurex, rhinestone', 0.7, 0, ['evening'], 'sparkly'],
  ['crepe', 0.3, 0, []],
  ['wool, woollen, woolen, woolly, merino, lambswool, alpaca, mohair', 0.2, 0.5, []],
  ['cashmere', 0.4, 0.4, ['comfy']],
  ['tweed, boucle, herringbone', 0, 0.8, []],
  ['knit, knitted, cable, ribbed', 0, 0.3, [], 'knit'],
  ['chunky, thick, heavy, quilted, padded, insulated, thermal', -0.3, 0.7, []],
  ['fur, shearling, sherpa, teddy', 0, 1, ['wintry']],
  ['fleece', -0.7, 0.7, ['comfy', 'rugged']],
  ['flannel, corduroy', -0.3, 0.6, []],
  ['linen, seersucker, muslin', -0.4, -0.9, ['airy']],
  ['straw, raffia, wicker, crochet', -0.6, -1.5, ['sunny']],
  ['denim, chambray', -0.6, 0, [], 'denim'],
  ['leather', 0.1, 0.1, [], 'leather'],
  ['patent', 0.5, 0, []],
  ['suede, nubuck', 0, 0.1, ['delicate']],
  ['canvas', -0.5, -0.3, []],
  ['cotton', 0, 0, []],
  ['jersey', -0.3, 0, ['comfy']],
  ['waterproof, gore tex, goretex, waxed, water resistant, rainproof', -0.2, 0, [], 'rainproof'],
  ['running, gym, sport, training, athletic, workout, yoga, cycling, performance, technical, dri fit, lycra, activewear, football', -1, 0, ['sporty', 'comfy']],
  ['hiking, trail, trekking', -1.2, 0, ['rugged']],
  ['lounge, loungewear', -1.5, 0, ['lounge', 'comfy']],
  ['tailored, tailoring, pinstripe, pinstriped, double breasted', 0.5, 0, [], 'tailored'],
  ['suit', 0.5, 0, ['tailored']],
  ['ripped, distressed, frayed, torn, tie dye', -0.6, 0, ['scruffy']],
  ['oversized, baggy, slouchy, boyfriend, drawstring', -0.3, 0, ['comfy']],
  ['strapless, backless, sheer, off shoulder, off the shoulder, plunge, low cut', 0, -0.4, ['bare']],
  ['maxi, floor length', 0.2, 0, []],
  ['mini', -0.3, -0.4, ['bare']],
  ['sleeveless, strappy', 0, -0.6, [], 'sleeveless'],
  ['short sleeve, short sleeved', -0.3, -0.5, []],
  ['long sleeve, long sleeved', 0, 0.5, []],
  ['lightweight, thin', 0, -0.5, []],
  ['heeled, high heeled, block heel, kitten heel', 1, 0.4, ['womenswear'], 'heels'],
  ['patterned, pattern, print, printed', -0.2, 0, [], 'patterned'],
  ['striped, stripe, stripy, stripey, breton', -0.1, 0, ['patterned']],
  ['checked, check, checkered, chequered, plaid, tartan, gingham, houndstooth', -0.3, 0, ['patterned']],
  ['floral, flowery, flower', -0.1, -0.2, ['patterned'], 'floral'],
  ['polka dot, dotted, spotted, spotty, paisley', -0.1, 0, ['patterned']],
  ['leopard, zebra, snakeskin, animal print, tropical, camo, camouflage, fair isle', -0.4, 0, ['patterned', 'bright']],
  ['graphic, logo, slogan, band, novelty', -0.5, 0, ['patterned'], 'graphic'],
  ['plain, solid', 0, 0, [], 'plain'],
];

export const FEATURES: Feature[] = ROWS.map(([names, formality, warmth, traits, family]) => ({
  names,
  formality,
  warmth,
  traits: family ? [...traits, family] : traits,
  family,
}));
