import { greatest, group, max, sort } from 'd3-array';
import type { Element } from 'domhandler';
import { parseSrcset } from 'srcset';
import { gist } from '../words';
import { ancestorsOf, attribute, closest, labelsOf, type Page } from './markup';

/** The addresses of one picture, in the order to try them: largest first. */
export type PictureAddresses = string[];

interface Sighting {
  url: string;
  /** The same for every size of one picture. */
  identity: string;
  width: number;
  element?: Element;
}

const MOST_DECLARED = 60;
const FULL_WIDTH = 1600;
/** An address that names no size is usually the original's. */
const UNSTATED_WIDTH = 900;
const SOURCES = [
  'data-zoom-image',
  'data-large_image',
  'data-old-hires',
  'data-original',
  'data-src',
  'src',
];
const PHOTO_FILE = /\.(?:jpe?g|png|webp|avif)(?=$|[?#])/i;
const NOT_A_PHOTO = /\.(?:svg|gif|ico)(?:$|\?)|sprite|favicon|placeholder|\/(?:logo|icon)s?[/.]/i;
const WIDTH_PARAMETER = /([?&](?:w|wid|width|imwidth|sw)=)(\d+)/i;
const FIXES_SIZE = /[?&](?:h|hei|height|sh|s|sig|signature)=/i;
const SIZE_IN_PATH = new RegExp(
  [
    /[/,]w[_/](\d{2,4})(?=[/,])/, // /w_600/a.jpg
    /[_/-](\d{2,4})x\d{0,4}(?=[._/@-])/, // a_600x800.jpg
    /\._\w*?[A-Z]{2}(\d{2,4})[\w,]*_(?=\.)/, // a._SX600_.jpg
    /_(\d{1,2}[05]0|[4-9]0)(?=_[a-z]\.)/, // 123_600_A.jpg
    /(?<=\/s)-l(\d+)/, // s-l600.jpg
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);
const SIZE_WORD =
  /[_/-](thumb(?:nail)?s?|small|compact|medium|middle|grande|large|big|zoom|original)(?=[/.])/gi;
const WORD_WIDTHS: Partial<Record<string, number>> = {
  medium: 400,
  middle: 400,
  grande: 600,
  large: 800,
  big: 1000,
  zoom: 1400,
  original: 1600,
};

const GALLERY =
  /gallery|product[-_]*(?:single[-_]*)?(?:image|img|photo|media)|main[-_]?(?:image|img|photo)/i;
const OTHER_PRODUCTS = /related|recommend|similar|recent|upsell|cross.?sell|card|tile|menu|swatch/i;
const ALONE = /packshot|flat.?lay|still.?life|ghost|laydown/i;

function sight(address: string, base: string, declaredWidth?: number): Sighting[] {
  const filled = address.replace(/(?:\{|%7B)width(?:\}|%7D)/gi, String(FULL_WIDTH));
  const url = address && address.length < 2000 ? URL.parse(filled, base) : null;
  if (!url?.protocol.startsWith('http') || NOT_A_PHOTO.test(url.href)) return [];
  const { pathname, search, href } = url;
  const widths = [
    Number(WIDTH_PARAMETER.exec(search)?.[2]),
    ...Array.from(pathname.matchAll(SIZE_IN_PATH), match => Number(match.slice(1).find(Boolean))),
    ...Array.from(
      pathname.matchAll(SIZE_WORD),
      ([, word]) => WORD_WIDTHS[word.toLowerCase()] ?? 150,
    ),
  ];
  const file = pathname
    .replace(SIZE_IN_PATH, '')
    .replace(SIZE_WORD, '')
    .replace(PHOTO_FILE, '')
    .replace(/\/+/g, '/');
  // A script that serves pictures is told which one in its query.
  const query = PHOTO_FILE.test(pathname)
    ? ''
    : search.replace(/[?&](?:w|wid|width|h|hei|height|q|qlt)=\d+/gi, '');
  return [
    {
      url: href,
      identity: file.split('/').slice(-3).join('/') + query,
      width: max(widths) ?? declaredWidth ?? UNSTATED_WIDTH,
    },
  ];
}

function sightingsIn(element: Element, base: string): Sighting[] {
  const link = attribute(element, 'href');
  const plain =
    element.name === 'a'
      ? [PHOTO_FILE.test(link) ? link : '']
      : SOURCES.map(name => attribute(element, name));
  const sizes = parseSrcset(attribute(element, 'data-srcset', 'srcset').slice(0, 20_000));
  const widest = greatest(sizes, ({ width, density }) => width ?? density ?? 0);
  return [
    ...sight(widest?.url ?? '', base, widest?.width),
    ...plain.flatMap(address => sight(address, base)),
  ].map(found => ({ ...found, element }));
}

/** A picture that links to another page is that page's. */
function showsThisProduct(element: Element, title: string): boolean {
  const link = closest(element, ({ name }) => name === 'a');
  const target = link ? attribute(link, 'href') : '';
  if (/^(?!#|javascript:)./.test(target) && !PHOTO_FILE.test(target)) return false;
  const around = [element, ...ancestorsOf(element)].slice(0, 6).map(labelsOf).join(' ');
  const isDescribed = title !== '' && gist(attribute(element, 'alt')).includes(title);
  return (isDescribed || GALLERY.test(around)) && !OTHER_PRODUCTS.test(around);
}

function addressesOf(sightings: Sighting[]): PictureAddresses {
  const [{ url, width }] = sort(
    sightings,
    sighting => -Math.min(sighting.width, FULL_WIDTH),
    ({ url }) => !url.startsWith('https'),
  );
  const mayEnlarge = width < UNSTATED_WIDTH && !FIXES_SIZE.test(url);
  const enlarged = mayEnlarge
    ? url.replace(WIDTH_PARAMETER, (_, name: string) => `${name}${FULL_WIDTH}`)
    : url;
  return [...new Set([enlarged, url, sightings[0].url])];
}

/** The product's pictures, the likeliest to show it alone first. */
export function picturesOf(page: Page, declared: string[], title: string): PictureAddresses[] {
  const baseTag = page.named('base').at(0);
  const base = URL.parse(baseTag ? attribute(baseTag, 'href') : '', page.url)?.href ?? page.url;
  const sightAll = (addresses: string[]) =>
    addresses.slice(0, MOST_DECLARED).flatMap(address => sight(address, base));
  const shared = sightAll(page.meta('og:image', 'og:image:secure_url', 'twitter:image'));
  const stated = sightAll(declared);
  const shown = ['img', 'source', 'a']
    .flatMap(page.named)
    .flatMap(element => sightingsIn(element, base));
  const byIdentity = group([...shared, ...stated, ...shown], ({ identity }) => identity);

  const words = gist(title);
  const inGallery = shown.filter(
    ({ element, width }) => element && width >= 300 && showsThisProduct(element, words),
  );
  // A shared picture that the page shows nowhere else may be the shop's banner.
  const isRepeated = ({ identity }: Sighting) =>
    byIdentity.get(identity)?.some(other => !shared.includes(other));
  const likely = [...shared.filter(isRepeated), ...stated, ...inGallery, ...shared];
  const large = () =>
    shown.filter(({ element }) => element && Number(attribute(element, 'width')) >= 300);
  const identities = new Set(
    (likely.length > 0 ? likely : large()).map(({ identity }) => identity),
  );
  const pictures = Array.from(identities, identity => addressesOf(byIdentity.get(identity) ?? []));
  return sort(pictures, ([url]) => !ALONE.test(url));
}
