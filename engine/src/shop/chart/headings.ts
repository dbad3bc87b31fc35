import type { ChartKind, ChartMeasure } from '@hemline/domain';
import { anyOf, fold } from '../words';

export type Unit = 'cm' | 'in' | 'mm';

/** `cut` and `wearer` are measures that no advice uses, of the garment and of the person. */
export type Topic = ChartMeasure | 'size' | 'cut' | 'wearer' | 'other';

const WIDTH =
  'width wide *breite largeur ancho anchura larghezza largura *breedte szerokosc *bredd* ширина';

/** The first match decides, so "sleeve length" is no length and "tour de taille" no size. */
const TOPICS: [Topic, RegExp][] = [
  ['lengthCm', anyOf('(?:shoulder|waist|neck|top)_to_hem')],
  [
    'cut',
    anyOf(`sleeve* cuff* hem_width opening sweep rise armhole armel* manche* manga*
      manica maniche mouw* rekaw* рукав* ръкав* 袖*`),
  ],
  [
    'wearer',
    anyOf(`weight age stature korpergro* korperhohe estatura statura lichaamslengte
      wzrost рост ръст height altura altezza 身高`),
  ],
  [
    'other',
    anyOf(`inseam inside* inner* inleg leg legs thigh* knee calf arm arms arml*
      bicep* foot feet head under_bust under_chest high_hip* to_waist torso innen* schritt*
      bein* oberschenkel* unterbrust* fuss* entrejambe* jambe* cuisse* bras pied entrepierna
      pierna* muslo brazo cavallo gamba coscia braccio perna* coxa binnenbeen* nogawk* uda
      price qty quantity stock`),
  ],
  [
    'chestCm',
    anyOf(`*chest* bust* breast pit_to_pit p2p ptp armpit* underarm* brust* oberweite
      poitrine pecho torace petto seno peito torax borst* bovenwijdte biust* biuscie klatk*
      klatce brost* byst* bryst* rinta rinnan* hrud* prsa piept груд* гръд* гърди бюст *胸围*`),
  ],
  [
    'waistCm',
    anyOf(`*waist* taillen* bund* de_taille tour_taille largeur_taille ceinture
      cintura vita girovita tailleo* taillew* talia talii talie pas pasa pasie pasu midj*
      talje* liv livvidde vyotaro* тали* *腰围*`),
  ],
  [
    'hipsCm',
    anyOf(`hip hips* seat huft* hueft* gesass* hanche* bassin cadera* fianchi bacino
      anca ancas quadri* heup* biod* hoft* stuss* lantio* boky boku sold solduri hansh бед*
      ханш *臀围*`),
  ],
  [
    'lengthCm',
    anyOf(`*length* lenght long outseam *lange *laenge longueur largo longitud
      lunghezza comprimento *lengte dlugosc *langd *laengde *lengde pituus delka lungime длина
      дължина *[衣裙裤]长*`),
  ],
  [
    'cut',
    anyOf(
      'shoulder* hem bottom schulter* saum* epaule* hombro* spall* ombro* schouder* ramion* плеч* 肩*',
    ),
  ],
  ['other', anyOf('neck* collar hals* kragen* cou encolure cuello collo pescoco')],
  ['chestCm', anyOf(WIDTH)],
  [
    'size',
    anyOf(`*size* *grosse* *groesse* grobe taille* talla* taglia taglie tamanho* maat
      maten rozmiar* storlek* storrelse* koko velikost marime размер* 尺码 uk us usa eu eur fr
      it de au aus int international`),
  ],
];

const LONGEST_HEADING = 80;

export function topicOf(heading: string): Topic | null {
  if (heading.length > LONGEST_HEADING || !/\p{L} ?\p{L}/u.test(heading)) return null;
  const words = fold(heading);
  // "Chest (2 cm below the armhole)" is about the chest, and so is "C H E S T".
  for (const text of [
    words.replace(/\(.*|\b(?:from|below|under the)\b.*/, ''),
    words,
    words.replaceAll(' ', ''),
  ]) {
    const topic = TOPICS.find(([, pattern]) => pattern.test(text))?.[0];
    if (topic) return topic;
  }
  return null;
}

export const isMeasure = (topic: Topic | null): topic is ChartMeasure =>
  topic?.endsWith('Cm') ?? false;

/** A size in French, and a waist in French, German and Dutch. */
export const isTaille = (heading: string): boolean =>
  /^(?:1.2 )?taille\W*(?:(?:in|en) )?(?:cm|inch|zoll|pouces)?\W*$/.test(fold(heading));

const UNITS: [Unit, RegExp][] = [
  ['cm', anyOf('cm cms centimet* zentimet* см')],
  ['mm', anyOf('mm millimet*')],
  ['in', anyOf('inch* ins zoll pouce* pulgada* pollici polegada* cale дюйм*')],
  // On its own "in" is usually the preposition.
  ['in', /[\d(] ?(?:["”]|['′’]{2})|(?<![a-z])in\.?(?= ?(?:$|[)\]/(|]))/],
];

export function unitsIn(text: string): Unit[] {
  const words = fold(text);
  return [...new Set(UNITS.filter(([, pattern]) => pattern.test(words)).map(([unit]) => unit))];
}

/** The unit that a text names, unless it names several. */
export function unitOf(text: string): Unit | null {
  const units = unitsIn(text);
  return units.length === 1 ? units[0] : null;
}

export const isUnit = (text: string): boolean =>
  /^\W*\p{L}+\W*$/u.test(text) && !topicOf(text) && unitOf(text) !== null;

const KINDS: [ChartKind, RegExp][] = [
  [
    'flat',
    anyOf(`flat half 1[/⁄]2 across pit_to_pit p2p ptp armpit* flach* halbe* einfach*
      liegend a_plat demi en_plano plat plasko полуобхват ${WIDTH}`),
  ],
  [
    'body',
    anyOf(`body(?!.?(?:length|width)) to_fit* fits your_(?:chest|bust|waist|hips?)
      korper* corps cuerpo corpo* lichaam* ciala kropp* тела`),
  ],
  [
    'garment',
    anyOf(`garment* product_(?:measure|dimension|size)* item_measure* finished actual
      produktmass* artikelmass* fertigmass* du_(?:produit|vetement) prenda del_capo da_peca
      kledingstuk издели*`),
  ],
];

/** What a heading or a note says is measured. */
export function kindsIn(text: string): ChartKind[] {
  const words = fold(text);
  return KINDS.filter(([, pattern]) => pattern.test(words)).map(([kind]) => kind);
}
