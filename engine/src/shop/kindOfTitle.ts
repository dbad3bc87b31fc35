import { categorySchema, isSubtypeOf, type Category, type Subtype } from '@hemline/domain';
import { greatest, least } from 'd3-array';
import { anyOf, fold } from './words';

type Vocabulary = Partial<Record<Subtype | 'anyTop' | 'anyDress', string>>;

export interface NamedKind {
  category?: Category;
  subtype?: Subtype;
}

/** In these languages the last noun is the thing itself: a shirt dress is a dress. */
const NOUN_LAST: Vocabulary = {
  tee: 't_shirt* tee tees koszulka футболка тениска',
  polo: 'polo_shirt*',
  shirt:
    '(?<!(?:\\bt|polo)[-\\s])shirts? overshirt blouses? *bluse *hemd koszula skjorta рубашка риза',
  sleeveless: 'tank_top camisole vest_top',
  jumper: 'jumpers? sweaters? sweatshirts? *pullover trui sweter свитер',
  cardigan: 'cardigans? strickjacke',
  hoodie: 'hoodies? hoody kapuzenpull*',
  trousers:
    'trousers *pants chinos? joggers culottes *hose *hosen *broek spodnie *byxor *housut брюки',
  jeans: 'jeans jeansy farkut джинсы дънки',
  leggings: 'leggings?',
  shorts: 'shorts bermudas?',
  skirt: 'skirts? *minirock *midirock rok spodnica *kjol юбка',
  anyDress: '*dress dresses gown *kleid *kleider *jurk sukienka *klanning *mekko платье рокля',
  jacket: 'jackets? (?!strick)[a-z]{0,12}jacken? *jas kurtka *jacka *takki куртка',
  blazer: 'blazers? sakko',
  coat: '*coat coats parka *mantel plaszcz пальто',
  gilet: 'waistcoat bodywarmer *weste',
  shoes: 'shoes? loafers? brogues *schuhe schoenen buty',
  trainers: 'trainers sneakers?',
  boots: 'boots *stiefel* laarzen',
  heels: 'heels pumps',
  sandals: 'sandal*',
};

/** And in these the first is: a robe chemise is a dress too. */
const NOUN_FIRST: Vocabulary = {
  tee: 'camisetas? maglietta',
  shirt: 'chemisier chemises? camisas? camicia blusas?',
  jumper: 'maglione camisolas?',
  hoodie: 'sudadera felpa',
  trousers: 'pantalon* calcas?',
  jeans: 'vaqueros?',
  skirt: 'jupes? faldas? gonna saias?',
  anyDress: 'robes? vestidos? vestito',
  jacket: 'vestes? blouson chaquetas? cazadora giacca casacos? jaqueta',
  coat: 'manteaux? abrigos? cappotto sobretudos?',
  shoes: 'chaussures zapatos? scarpe sapatos?',
  trainers: 'zapatillas sapatilhas',
  boots: 'bottes bottines botas botines stivali',
};

/** These describe as often as they name: a cap sleeve, a tie waist, high-top trainers. */
const LAST_RESORT: Vocabulary = {
  anyTop: 'tops?',
  polo: 'polos?',
  bag: '*bag tote backpack *tasche sac bolso borsa',
  hat: 'hat cap beanie *mutze',
  glasses: '*glasses',
  necklace: 'necklace',
  belt: 'belts? *gurtel cintos?',
  scarf: 'scarf *schal echarpe',
};

function compile(vocabulary: Vocabulary) {
  return Object.entries(vocabulary).map(([name, words]) => {
    const subtype = name as Subtype;
    const category = categorySchema.options.find(option => isSubtypeOf(option, subtype));
    const kind: NamedKind = category
      ? { category, subtype }
      : { category: name === 'anyTop' ? 'top' : 'dress' };
    return { kind, pattern: anyOf(words) };
  });
}

const TIERS = [
  { terms: compile(NOUN_LAST), choose: greatest },
  { terms: compile(NOUN_FIRST), choose: least },
  { terms: compile(LAST_RESORT), choose: greatest },
];

/** The picture tells a puffer from a plain jacket, and a long sleeve from a short one. */
const VAGUE: (Subtype | undefined)[] = ['tee', 'jacket', 'shoes'];

/** What a title calls a product, as far as it is sure. "Jeans" in the brand's name does not count. */
export function kindOfTitle(title: string, brand: string | null = null): NamedKind {
  const words = fold(title)
    .replace(fold(brand ?? ''), '')
    .replace(/ (?:with|mit|avec|con|com|met) .*/, '');
  for (const { terms, choose } of TIERS) {
    const found = terms.flatMap(({ kind, pattern }) => {
      const match = pattern.exec(words);
      // Of two that end together the longer wins, so a waistcoat is no coat.
      return match ? [{ kind, place: match.index + 1.01 * match[0].length }] : [];
    });
    const kind = choose(found, ({ place }) => place)?.kind;
    if (kind) return VAGUE.includes(kind.subtype) ? { category: kind.category } : kind;
  }
  return {};
}

/** Every category that a text mentions, as "Trousers and skirts" above a chart does. */
export function categoriesIn(text: string): Category[] {
  const words = fold(text);
  return TIERS.flatMap(({ terms }) => terms.filter(({ pattern }) => pattern.test(words))).flatMap(
    ({ kind }) => kind.category ?? [],
  );
}
