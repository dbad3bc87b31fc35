import { group } from 'd3-array';
import { isText, type Element } from 'domhandler';
import { decodeHTMLStrict } from 'entities';
import { tidy } from '../words';
import { attribute, closest, textOf, type Page } from './markup';

/** A product as schema.org describes it, in JSON-LD or in microdata. */
export interface Declared {
  name: string;
  brand: string;
  images: string[];
}

type Thing = Record<string, unknown>;

const PRODUCT_TYPE = /(?:^|[/:])(?:Individual)?Product(?:Group|Model)?\/?$/i;
const isThing = (value: unknown): value is Thing => typeof value === 'object' && value !== null;
const listOf = (value: unknown): unknown[] => [value].flat(2);

export const scriptText = ({ children }: Element): string =>
  children
    .filter(isText)
    .map(({ data }) => data)
    .join('');

function thingsIn(script: Element): Thing[] {
  try {
    // Shops' templates leave raw line breaks inside strings.
    const things = listOf(JSON.parse(scriptText(script).replace(/\p{Cc}/gu, ' '))).filter(isThing);
    const graph = things.flatMap(thing => [thing, ...listOf(thing['@graph'])]).filter(isThing);
    return graph
      .flatMap(thing => [thing, ...listOf(thing.mainEntity ?? thing.object)])
      .filter(isThing);
  } catch {
    return [];
  }
}

function fromJsonLd(page: Page): Declared[] {
  const things = page
    .named('script')
    .filter(script => /ld\+json/i.test(attribute(script, 'type')))
    .flatMap(thingsIn);
  const byId = new Map(things.filter(thing => '@id' in thing).map(thing => [thing['@id'], thing]));
  const texts = (value: unknown, ...keys: string[]) =>
    listOf(value).flatMap(entry => {
      const whole = isThing(entry) ? { ...byId.get(entry['@id']), ...entry } : { [keys[0]]: entry };
      const text = keys.flatMap(key => listOf(whole[key])).find(found => typeof found === 'string');
      return text ? [tidy(decodeHTMLStrict(text))] : [];
    });
  return things
    .filter(thing => texts(thing['@type'], 'name').some(type => PRODUCT_TYPE.test(type)))
    .map(product => ({ ...listOf(product.hasVariant).find(isThing), ...product }))
    .map(({ name, brand, manufacturer, image }) => ({
      name: texts(name, '@value').at(0) ?? '',
      brand: texts([brand, manufacturer], 'name').at(0) ?? '',
      images: texts(image, 'contentUrl', 'url'),
    }));
}

function fromMicrodata({ elements }: Page): Declared[] {
  const isScope = ({ attribs }: Element) => 'itemscope' in attribs || 'itemtype' in attribs;
  const byScope = group(
    elements.filter(({ attribs }) => 'itemprop' in attribs),
    element => closest(element, isScope),
  );
  const values = (scope: Element, name: string, ...sources: string[]): string[] =>
    (byScope.get(scope) ?? [])
      .filter(({ attribs }) => attribs.itemprop.split(' ').includes(name))
      .map(
        element =>
          values(element, name === 'image' ? 'url' : 'name', ...sources).at(0) ??
          (tidy(attribute(element, ...sources)) || textOf(element)),
      )
      .filter(Boolean);
  return elements
    .filter(element => PRODUCT_TYPE.test(attribute(element, 'itemtype')))
    .map(scope => ({
      name: values(scope, 'name', 'content').at(0) ?? '',
      brand:
        ['brand', 'manufacturer'].flatMap(name => values(scope, name, 'content', 'alt')).at(0) ??
        '',
      images: values(scope, 'image', 'content', 'data-src', 'src', 'href'),
    }));
}

export const declaredProducts = (page: Page): Declared[] => [
  ...fromJsonLd(page),
  ...fromMicrodata(page),
];
