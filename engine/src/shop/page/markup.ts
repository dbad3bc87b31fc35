import { MAX_PAGE_BYTES, Refusal, LIMITS } from '@hemline/domain';
import { group } from 'd3-array';
import { DomHandler, isTag, isText, type AnyNode, type Element } from 'domhandler';
import { decodeBuffer } from 'encoding-sniffer';
import { Parser } from 'htmlparser2';
import { tidy } from '../words';

export interface Page {
  url: string;
  /** In document order. */
  elements: Element[];
  named: (name: string) => Element[];
  /** The contents of every `meta` of that name or property. */
  meta: (...keys: string[]) => string[];
}

/** Browsers stop nesting about here, and the parser slows with the square of the depth. */
const MAX_DEPTH = 600;
/** Shops often put their scripts before their charset. */
const SNIFFED_BYTES = 16_384;
const LONGEST_META = 2000;

class ElementLister extends DomHandler {
  elements: Element[] = [];

  override onopentag(name: string, attributes: Record<string, string>): void {
    if (this.tagStack.length > MAX_DEPTH)
      throw new Refusal('not_a_product', 'The page is nested too deeply to read.');
    super.onopentag(name, attributes);
    this.elements.push(this.tagStack.at(-1) as Element);
  }
}

export const pageTooLarge = () =>
  new Refusal('page_too_large', `The page is over ${LIMITS.pageMegabytes} MB.`);

export function parsePage(bytes: Buffer, url: string, charset?: string): Page {
  if (bytes.length > MAX_PAGE_BYTES) throw pageTooLarge();
  const lister = new ElementLister();
  const encodings = {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
    maxBytes: SNIFFED_BYTES,
  };
  new Parser(lister).end(decodeBuffer(bytes, encodings));

  const byName = group(lister.elements, element => element.name);
  const named = (name: string) => byName.get(name) ?? [];
  const metas = group(named('meta'), meta => attribute(meta, 'property', 'name').toLowerCase());
  const meta = (...keys: string[]) =>
    keys
      .flatMap(key => metas.get(key) ?? [])
      .map(found => tidy(attribute(found, 'content').slice(0, LONGEST_META)))
      .filter(Boolean);
  return { url, elements: lister.elements, named, meta };
}

/** The first of these attributes that has a value. */
export function attribute({ attribs }: Element, ...names: string[]): string {
  for (const name of names) if (attribs[name]) return attribs[name];
  return '';
}

/** What a page's authors call an element. */
export const labelsOf = (element: Element): string =>
  ['id', 'class', 'data-testid'].map(name => attribute(element, name)).join(' ');

const UNSEEN = new Set(['script', 'style', 'noscript', 'svg', 'select']);
const INLINE = new Set(['a', 'b', 'em', 'font', 'i', 'span', 'strong', 'sub', 'u']);

/** With a line break around each block. Stops reading soon after `limit` characters. */
export function linesOf(root: AnyNode, limit: number): string {
  let text = '';
  const visit = (node: AnyNode) => {
    if (isText(node)) text += node.data.replace(/\s+/g, ' ');
    if (!isTag(node) || UNSEEN.has(node.name)) return;
    const edge = INLINE.has(node.name) ? '' : '\n';
    text += edge;
    for (const child of node.children) {
      if (text.length > limit) return;
      visit(child);
    }
    text += edge;
  };
  visit(root);
  return text.slice(0, limit);
}

export const textOf = (node: AnyNode, limit = 400): string => tidy(linesOf(node, limit));

export function* ancestorsOf(element: Element): Generator<Element> {
  for (let node = element.parent; node && isTag(node); node = node.parent) yield node;
}

export function closest(element: Element, holds: (ancestor: Element) => boolean): Element | null {
  for (const ancestor of ancestorsOf(element)) if (holds(ancestor)) return ancestor;
  return null;
}
