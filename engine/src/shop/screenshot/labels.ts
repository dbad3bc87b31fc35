import { greatest, median } from 'd3-array';
import type { Box } from '../../raster';
import { categoriesIn } from '../kindOfTitle';
import { bottomOf, centreOf, overlapOf } from '../ocr/ink';
import type { Phrase } from '../ocr/readText';
import { anyOf, asName, fold, LONGEST_BRAND } from '../words';

const SHOP_TALK = anyOf(`add_to buy basket cart checkout wishlist search select choose sizes? guide
  colou?rs? delivery shipping returns reviews? ratings? in_stock sold_out vat incl sale new_in
  off menu home sign_in log_in account share details description you_may warenkorb grosse
  farbe versand mwst ajouter panier taille couleur livraison anadir cesta talla envio aggiungi
  carrello taglia colore`);
const PRICE_OR_ADDRESS =
  /\d[.,:]\d\d(?!\d)|[$€£%>]|\b(?:eur|usd|gbp)\b|\w\.(?:com|co|net|shop|de|fr|es|it)\b/;
const CREDIT = /^(?:by |brand: ?|visit the )(.+?)(?: store)?$/i;

function isWording({ text }: Phrase): boolean {
  // An off-shoulder dress is no offer, and a plus size top no size guide.
  const isTalk =
    SHOP_TALK.test(fold(text)) && categoriesIn(text).every(category => category === 'accessory');
  return /\p{L}.?\p{L}/u.test(text) && !isTalk && !PRICE_OR_ADDRESS.test(fold(text));
}

const isAligned = (a: Box, b: Box) =>
  Math.min(Math.abs(a.left - b.left), Math.abs(centreOf(a).x - centreOf(b).x)) < a.height;

function nextTo(phrases: Phrase[], from: Phrase, side: 'above' | 'below', lines: number) {
  const gap = (other: Phrase) =>
    side === 'above' ? from.top - bottomOf(other) : other.top - bottomOf(from);
  const near = phrases.filter(
    other => gap(other) >= 0 && gap(other) < lines * from.height && isAligned(from, other),
  );
  return greatest(near, other => -gap(other));
}

/** A title wraps only from a line that was too full for its next word. */
const wraps = (first: Phrase, second: Phrase) =>
  first.text.length > 22 &&
  second.width < 1.15 * first.width &&
  Math.abs(Math.log(first.height / second.height)) < 0.33;

/** The title is the large line near the photo that names a garment. The brand stands above it. */
export function labelsAmong(phrases: Phrase[], photo: Box) {
  const wording = phrases.filter(isWording);
  const usual = median(phrases, ({ height }) => height) ?? 1;
  const likeness = (phrase: Phrase) => {
    const isBeside = overlapOf(phrase, photo) < 0 && phrase.top < bottomOf(photo);
    const below = (phrase.top - (isBeside ? photo.top : bottomOf(photo))) / photo.height;
    return (
      (categoriesIn(phrase.text).length > 0 ? 2 : 0) +
      Math.min(phrase.text.length, 20) / 15 +
      Math.min(phrase.height / usual, 1.6) -
      (below < -0.2 ? 1 : 2 * Math.abs(below))
    );
  };
  const main = greatest(wording, likeness);
  if (!main) return { title: null, brand: null };

  const [above, below] = [nextTo(wording, main, 'above', 0.9), nextTo(wording, main, 'below', 0.9)];
  const lines = [
    above && wraps(above, main) ? [above] : [],
    main,
    below && wraps(main, below) ? [below] : [],
  ].flat();
  const credited = wording.map(({ text }) => CREDIT.exec(text)?.[1]).find(Boolean);
  const brand = credited ?? nextTo(wording, lines[0], 'above', 2.2)?.text;
  return {
    title: asName(lines.map(({ text }) => text).join(' ')),
    brand: brand && brand.length <= LONGEST_BRAND ? brand : null,
  };
}
