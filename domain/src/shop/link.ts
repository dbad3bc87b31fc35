import { find } from 'linkifyjs';
import { z } from 'zod';
import { LIMITS } from '../limits';

export const addressSchema = z.url({ protocol: /^https?$/ }).max(LIMITS.pastedCharacters);

/** Shared text often ends with an advert for the shop's app. */
const APP_STORES = /^https?:\/\/(apps\.apple|itunes\.apple|play\.google)\.com\//i;

/** The product's link within whatever a shop's app shared. */
export function findLink(text: string): string | null {
  const links = find(text.replace(/[\u200b-\u200f\ufeff“”‘’«»，。]/g, ' '), 'url', {
    defaultProtocol: 'https',
  }).filter(({ href }) => addressSchema.safeParse(href).success && !APP_STORES.test(href));
  // "Seen on shop.com: https://…" names the shop before it gives the link.
  const deep = links.find(({ href }) => /\/\/[^/?]+[/?]./.test(href));
  return (deep ?? links[0])?.href ?? null;
}

/** "shop.com", to show where a link leads. */
export function siteOf(link: string): string {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\d?\.)?([^/?#:]+)/i.exec(link)?.[1] ?? link;
}
