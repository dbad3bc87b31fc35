import { type Category, categorySchema } from '@hemline/domain';
import type { Trait } from './traits';

export interface Kind {
  names: string;
  category: Category;
  /** 0 for bed, 1 for sport, 2 casual, 3 smart casual, 4 business, 5 black tie. */
  formality: number;
  /** The chill that it suits, from 0 for a heatwave to 4 for frost. */
  warmth: number;
  traits: Trait[];
  /** Set where the name also covers other kinds, as "boots" covers wellingtons. */
  family?: Trait;
}

type Row = [names: string, formality: number, warmth: number, traits: Trait[], family?: Trait];

/** The first row of each category stands in for a piece whose name says nothing. */
// prettier-ignore
const ROWS: Record<Category, Row[]> = {
  top: [
    ['top', 2.5, 1.2, [], 'top'],
    ['tee, t shirt, tshirt, tee shirt', 1.9, 0.8, ['comfy'], 'tee'],
    ['long sleeve top, long sleeved top, long sleeve tee, long sleeved tee, long sleeve t shirt, longsleeve, henley, rugby shirt', 2.2, 2, ['comfy'], 'longSleeve'],
    ['shirt, button down, button up, oxford', 3.4, 1.4, [], 'shirt'],
    ['dress shirt, formal shirt, tuxedo shirt, evening shirt', 4.3, 1.5, ['shirt', 'tailored']],
    ['flannel shirt, overshirt, shacket', 2, 2.4, ['shirt', 'rugged']],
    ['hawaiian shirt, aloha shirt, camp shirt, resort shirt', 1.9, 0.3, ['shirt', 'patterned', 'airy']],
    ['blouse, peplum, wrap top, shell top', 3.6, 1.2, ['shirt', 'womenswear']],
    ['tunic, kurta, kurti, smock', 2.8, 1, []],
    ['polo, polo shirt', 2.7, 0.9, [], 'polo'],
    ['tank, tank top, vest, vest top, sleeveless top, singlet, racerback', 1.7, 0, ['bare'], 'sleeveless'],
    ['camisole, cami, halter, halterneck, bodysuit, corset, bustier', 2.8, 0.4, ['sleeveless', 'bare', 'womenswear']],
    ['crop top, tube top, bandeau, bralette', 1.9, 0, ['bare', 'womenswear']],
    ['sports bra', 0.6, 0, ['bare', 'sporty', 'underwear', 'womenswear']],
    ['jumper, sweater, sweater vest, pullover, crewneck, knitwear', 2.9, 3, ['knit'], 'jumper'],
    ['turtleneck, turtle neck, roll neck, rollneck, polo neck, mock neck', 3.3, 3, ['jumper', 'knit']],
    ['cardigan, cardi', 2.7, 2.6, ['knit', 'comfy'], 'cardigan'],
    ['hoodie, hoody, hooded top', 1.4, 2.6, ['comfy'], 'hoodie'],
    ['sweatshirt, quarter zip, half zip', 1.7, 2.6, ['comfy']],
    ['base layer, baselayer', 1, 2.8, ['sporty', 'rugged']],
    ['pyjamas, pajamas, pjs, nightshirt, nightdress, nightgown, nightie, dressing gown, robe', 0, 1.8, ['sleep', 'lounge', 'comfy']],
  ],
  bottom: [
    ['bottoms', 2.6, 2, [], 'bottom'],
    ['trousers, trouser, pants', 3.4, 2, [], 'trousers'],
    ['slacks, dress pants, dress trousers, suit trousers, suit pants', 4.2, 2, ['trousers', 'tailored']],
    ['chinos, khakis', 3, 1.7, ['trousers']],
    ['culottes, palazzo, capris', 3, 1, ['trousers', 'womenswear']],
    ['cords', 2.6, 2.9, ['trousers']],
    ['cargos, cargo pants, cargo trousers, combats, dungarees, overalls', 1.7, 2, ['trousers', 'rugged']],
    ['jeans, jeggings', 2.3, 2.1, ['trousers', 'denim'], 'jeans'],
    ['leggings, tights, yoga pants', 1.2, 1.8, ['comfy', 'sporty'], 'leggings'],
    ['joggers, sweatpants, sweats, track pants, tracksuit, trackies, jogging bottoms, tracksuit bottoms', 1, 2.3, ['comfy', 'lounge', 'sporty']],
    ['shorts, bermudas, cutoffs, cut offs, skort', 1.7, 0, ['bare'], 'shorts'],
    ['swim shorts, swimming shorts, trunks, board shorts, boardshorts', 0.8, 0, ['shorts', 'bare', 'swim']],
    ['skirt, kilt', 3.1, 1.4, ['womenswear'], 'skirt'],
    ['pencil skirt', 4, 1.8, ['skirt', 'tailored', 'womenswear']],
    ['mini skirt, miniskirt, short skirt', 2.6, 0.8, ['skirt', 'bare', 'womenswear']],
    ['sarong', 1, 0, ['swim', 'airy']],
  ],
  dress: [
    ['dress, frock', 3.3, 1.3, [], 'dress'],
    ['midi dress', 3.4, 1.4, [], 'midiDress'],
    ['mini dress, minidress, short dress, bodycon, bodycon dress', 3, 0.8, ['bare'], 'miniDress'],
    ['maxi dress, long dress', 3.2, 1, [], 'maxiDress'],
    ['sundress, sun dress, summer dress, beach dress, t shirt dress', 2.3, 0.2, ['airy']],
    ['shirt dress, shirtdress, pinafore, pinafore dress', 3.1, 1.4, []],
    ['sheath, sheath dress, shift dress, pencil dress, blazer dress', 3.7, 1.7, ['tailored']],
    ['jumper dress, sweater dress', 2.9, 3, ['knit', 'comfy']],
    ['slip dress, party dress', 3.7, 0.9, ['evening']],
    ['cocktail dress, lbd', 4.2, 1.3, []],
    ['gown, evening gown, evening dress, ball gown, ballgown, sari, saree, lehenga', 5, 1.4, ['evening']],
    ['jumpsuit, boiler suit', 3.2, 1.6, []],
    ['playsuit, romper', 2.1, 0, ['bare']],
    ['kaftan, caftan', 1.8, 0, ['airy']],
    ['swimsuit, bikini, swimwear, bathing suit, swimming costume, tankini', 0.6, 0, ['bare', 'swim']],
  ],
  jacket: [
    ['jacket, outerwear, layer, outer layer', 2.5, 2.4, [], 'jacket'],
    ['blazer, sport coat, sport jacket', 3.8, 1.9, ['tailored'], 'blazer'],
    ['suit jacket', 4.4, 1.9, ['blazer', 'tailored']],
    ['tuxedo, tux, tuxedo jacket, dinner jacket, tailcoat', 5, 1.9, ['blazer', 'tailored', 'evening']],
    ['waistcoat', 3.8, 1.3, ['tailored']],
    ['coat, overcoat, topcoat, peacoat, pea coat, cape', 3.5, 3.5, [], 'coat'],
    ['trench, trench coat, trenchcoat, mac, mackintosh', 3.4, 2.4, ['coat', 'rainproof']],
    ['raincoat, rain coat, rain jacket, rain shell, anorak, cagoule, shell, shell jacket, poncho', 1.9, 2.2, ['coat', 'rainproof', 'rugged']],
    ['windbreaker, windcheater, track jacket, softshell', 1.3, 2, ['sporty', 'rainproof']],
    ['puffer, puffa, puffer jacket, puffer coat, down jacket, down coat, padded jacket, padded coat, ski jacket', 2, 4, ['coat', 'wintry'], 'puffer'],
    ['parka', 2.1, 3.9, ['coat', 'rainproof', 'rugged', 'wintry']],
    ['bomber, bomber jacket, harrington, varsity jacket, biker jacket, moto jacket', 2.4, 2.3, []],
    ['field jacket, utility jacket, chore jacket, chore coat, barn jacket', 2.2, 2.5, ['rugged']],
    ['gilet, bodywarmer, body warmer, vest', 1.9, 2.2, ['rugged'], 'gilet'],
    ['kimono, bolero, shrug', 3, 1, ['womenswear']],
  ],
  shoes: [
    ['shoes, footwear', 3.3, 2, [], 'shoes'],
    ['trainers, sneakers, plimsolls, high tops, converse, vans, tennis shoes, canvas shoes', 2, 1.7, ['comfy', 'flat'], 'trainers'],
    ['running shoes, runners, gym shoes, sport shoes, training shoes, cleats', 1, 1.7, ['trainers', 'sporty', 'comfy', 'flat']],
    ['oxfords, oxford shoes, derbies, derby shoes, brogues, dress shoes, monk straps, wingtips', 4.3, 2, ['flat', 'tailored']],
    ['loafers, moccasins', 3.5, 1.7, ['flat']],
    ['boat shoes, deck shoes, slip ons, clogs', 2.4, 1, ['flat', 'comfy']],
    ['flats, flat shoes, ballet flats, ballet pumps, ballerinas, mary janes', 3.2, 1.3, ['womenswear'], 'flat'],
    ['heels, high heels, pumps, stilettos, court shoes, courts, slingbacks', 4.2, 1.5, ['womenswear'], 'heels'],
    ['wedges, wedge sandals, platforms', 3.1, 0.6, ['heels', 'womenswear']],
    ['mules', 3.2, 0.8, ['open', 'womenswear']],
    ['boots, booties', 2.8, 3, [], 'boots'],
    ['ankle boots, chelsea boots, chukkas, chukka boots, desert boots, knee high boots', 3.1, 2.8, ['boots']],
    ['hiking boots, walking boots, work boots', 1.4, 2.5, ['boots', 'rugged', 'rainproof', 'flat']],
    ['hiking shoes, walking shoes, trail shoes', 1.3, 2, ['rugged', 'comfy', 'flat']],
    ['combat boots, biker boots, cowboy boots, docs, doc martens, dr martens', 2.2, 2.9, ['boots', 'rugged', 'flat']],
    ['wellies, wellingtons, wellington boots, rain boots, gumboots', 1.2, 2.6, ['boots', 'rugged', 'rainproof', 'flat']],
    ['snow boots, winter boots, uggs', 1.6, 4, ['boots', 'rugged', 'wintry', 'flat']],
    ['sandals, birkenstocks', 2.1, 0, ['open'], 'sandals'],
    ['espadrilles', 2.4, 0.2, ['sandals', 'delicate']],
    ['flip flops, flipflops, slides, sliders, crocs', 0.9, 0, ['sandals', 'open', 'flat']],
    ['slippers', 0, 2, ['sleep', 'lounge', 'comfy']],
  ],
  accessory: [
    ['accessory', 3, 2, [], 'accessory'],
    ['bag, handbag, purse, tote, tote bag, crossbody, satchel', 3, 2, [], 'bag'],
    ['clutch, clutch bag, evening bag', 4.3, 2, ['bag', 'evening', 'womenswear']],
    ['briefcase, laptop bag', 4, 2, ['bag', 'tailored']],
    ['backpack, rucksack, daypack, duffel, holdall, bum bag, fanny pack, belt bag', 1.7, 2, ['bag', 'rugged']],
    ['hat, fedora, beret, trilby', 2.3, 2, [], 'hat'],
    ['cap, baseball cap, visor, bucket hat', 1.4, 1, ['hat', 'sunny']],
    ['sun hat, sunhat, straw hat, panama', 2.2, 0, ['hat', 'sunny']],
    ['beanie, bobble hat, woolly hat, wool hat, earmuffs', 1.9, 4, ['hat', 'wintry']],
    ['fascinator', 4.6, 2, ['hat', 'evening']],
    ['glasses', 2.6, 1, ['sunny'], 'glasses'],
    ['sunglasses, shades, sunnies, aviators', 2.4, 0.5, ['glasses', 'sunny']],
    ['jewellery, jewelry, brooch, ring', 3.6, 2, [], 'jewellery'],
    ['necklace, pendant, choker, chain, pearls', 3.6, 2, ['jewellery'], 'necklace'],
    ['earrings, hoops, studs', 3.6, 2, ['jewellery']],
    ['bracelet, bangle, cufflinks', 3.6, 2, ['jewellery']],
    ['watch, wristwatch', 3.4, 2, ['jewellery']],
    ['tie, necktie, pocket square, cravat', 4.3, 2, ['menswear'], 'tie'],
    ['bow tie, bowtie', 5, 2, ['tie', 'evening', 'menswear']],
    ['belt', 3.2, 2, [], 'belt'],
    ['scarf, snood', 2.8, 3.5, [], 'scarf'],
    ['shawl, pashmina, stole', 3.8, 2.2, ['scarf', 'womenswear']],
    ['gloves, mittens', 2.8, 4, ['wintry']],
    ['umbrella, brolly', 3, 2, ['rainproof']],
    ['socks, tights, stockings', 2, 2, ['underwear']],
  ],
};

export const KINDS: Kind[] = categorySchema.options.flatMap(category =>
  ROWS[category].map(([names, formality, warmth, traits, family]) => ({
    names,
    category,
    formality,
    warmth,
    traits: family ? [...traits, family] : traits,
    family,
  })),
);
