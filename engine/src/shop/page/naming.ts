import { siteOf } from '@hemline/domain';
import { isText } from 'domhandler';
import { nextElementSibling } from 'domutils';
import { fold, gist, LONGEST_BRAND } from '../words';
import { scriptText, type Declared } from './declared';
import { labelsOf, textOf, type Page } from './markup';

const SEPARATOR = / [|–—·•»-] |\s*\|\s*| :+ /;
const BRAND_LABEL =
  /^\s*(?:brand|marke|marque|marca|merk|marka|märke|designer|бренд)\s*(?::\s*(.{0,40}?))?\s*$/i;
const EMBEDDED_BRAND =
  /"(?:brand|brand_?name|product_?brand|vendor)"\s*:\s*(?:\{[^{}]{0,200}?"name"\s*:\s*)?("(?:[^"\\\p{Cc}]|\\u[\da-f]{4}|\\[/"]){2,60}")/giu;
const MAX_QUALIFYING_WORDS = 2;

const siteNames = (page: Page) => [
  ...page.meta('og:site_name', 'application-name'),
  siteOf(page.url).split('.')[0],
];

/** What the page calls itself in a browser's tab and in a shared link. */
export function announcedTitles(page: Page): string[] {
  const tab = page
    .named('title')
    .slice(0, 1)
    .map(title => textOf(title));
  return [...page.meta('og:title', 'twitter:title').slice(0, 4), ...tab].filter(Boolean);
}

const headingsOf = (page: Page) =>
  page
    .named('h1')
    .slice(0, 20)
    .map(heading => textOf(heading));

function isWithin(texts: string[]): (text: string) => boolean {
  const gists = texts.map(gist);
  return text => gist(text) !== '' && gists.some(whole => whole.includes(gist(text)));
}

/** Those that the page is about, rather than ones it lists or suggests. */
export function ownProducts(page: Page, declared: Declared[]): Declared[] {
  const isShown = isWithin([...announcedTitles(page), ...headingsOf(page)]);
  const shown = declared.filter(({ name }) => isShown(name));
  if (shown.length > 0) return shown;
  const names = new Set(declared.map(({ name }) => name.split(SEPARATOR)[0]));
  return names.size <= 2 ? declared : [];
}

/**
 * A title written for search engines may qualify the name: "Quay linen shirt" for "Quay shirt".
 * Only words inside the name count, because those around it are slogans and the shop's name.
 */
function findQualifiedName(name: string, segments: string[]): string | undefined {
  const nameWords = new Set(name.split(' ').map(fold));
  const isInName = (word: string) => nameWords.has(fold(word));
  for (const segment of segments) {
    const words = segment.split(' ');
    const span = words.slice(words.findIndex(isInName), words.findLastIndex(isInName) + 1);
    const sharedWords = span.filter(isInName);
    const addedWordCount = span.length - sharedWords.length;
    const hasWholeName = gist(sharedWords.join('')) === gist(name);
    if (hasWholeName && addedWordCount > 0 && addedWordCount <= MAX_QUALIFYING_WORDS) {
      return span.join(' ');
    }
  }
  return undefined;
}

/** A name counts most where the page repeats it, since the first heading may be the basket's. */
export function titleOf(page: Page, own: Declared[], brand: string | null): string | null {
  const [announced, headings] = [announcedTitles(page), headingsOf(page)];
  const isOnlyLabel = isWithin([...siteNames(page), siteOf(page.url), brand ?? '']);
  const declared = own.map(({ name }) => name);
  // A declared name often goes on to give the colour.
  const opensDeclared = (heading: string) =>
    declared.some(name => name.startsWith(`${heading} - `));
  // A heading may add words for screen readers.
  const isMostOfHeading = (text: string) =>
    headings.some(heading => heading.includes(text) && heading.length < 2 * text.length);
  const segments = announced.flatMap(title => title.split(SEPARATOR));
  const candidates = [
    ...headings.filter(opensDeclared),
    ...[...declared, ...headings].filter(isWithin(announced)),
    ...segments.filter(isMostOfHeading),
    ...declared.filter(isWithin(headings)),
    ...segments,
    ...declared,
    ...headings,
  ];
  const name = candidates.find(title => gist(title) && !isOnlyLabel(title));
  return name === undefined ? null : (findQualifiedName(name, segments) ?? name);
}

/** "Brand: Arket" in a list of details, in one element or in two. */
function labelledBrand({ elements }: Page): string | undefined {
  for (const element of elements) {
    const first = element.firstChild;
    const match = first && isText(first) && first.data.length < 120 && BRAND_LABEL.exec(first.data);
    const isDetail = match && (match[0].includes(':') || ['td', 'th', 'dt'].includes(element.name));
    if (!isDetail) continue;
    const beside = [first.next, element.next, nextElementSibling(element)].map(node =>
      node ? textOf(node) : '',
    );
    const brand = [match[1], ...beside].find(Boolean);
    if (brand && brand.length <= LONGEST_BRAND) return brand;
  }
  return undefined;
}

function embeddedBrands(page: Page): string[] {
  return page
    .named('script')
    .flatMap(script =>
      Array.from(
        scriptText(script).matchAll(EMBEDDED_BRAND),
        ([, quoted]) => JSON.parse(quoted.replaceAll('\\U', '\\u')) as string,
      ),
    );
}

export function brandOf(page: Page, own: Declared[]): string | null {
  const stated = [
    ...own.map(({ brand }) => brand),
    ...page.meta('product:brand', 'og:brand', 'brand'),
  ];
  const plain = stated.find(Boolean) ?? labelledBrand(page);
  if (plain) return plain;

  const isAnnounced = isWithin(announcedTitles(page));
  const [embedded, headings] = [embeddedBrands(page), headingsOf(page)];
  const marked = page.elements.filter(element =>
    /(?<!navbar-)brand|vendor|designer/i.test(labelsOf(element)),
  );
  return (
    [
      ...new Set(embedded),
      ...marked
        .slice(0, 50)
        .map(element => textOf(element))
        .filter(text => text.length <= LONGEST_BRAND && !headings.includes(text)),
    ].find(isAnnounced) ??
    (new Set(embedded).size === 1 ? embedded[0] : undefined) ??
    // A shop that names no brand and signs its pages sells its own.
    page.meta('og:site_name').find(isAnnounced) ??
    null
  );
}
