import { findLink, MAX_PAGE_BYTES, MAX_PICTURE_BYTES, Refusal, LIMITS } from '@hemline/domain';
import type { Product } from '@hemline/domain';
import { decodePicture, toPicture, toSharp } from '../../raster';
import { backdropOf } from '../backdrop';
import type { PictureAddresses } from '../page/pictures';
import { readProductPage } from '../page/readProductPage';
import { download } from './download';
import { publicRoute, type Route } from './route';
import { bestFirst } from './suitability';

const PREVIEW_SIDE = 720;
/** Anything smaller is a swatch or a badge. */
const MIN_SIDE = 160;

const deadline = () => AbortSignal.timeout(LIMITS.shopSeconds * 1000);

interface PictureOnPage {
  pictureUrl: string;
  productUrl: string;
}

export async function fetchPicture(
  { pictureUrl, productUrl }: PictureOnPage,
  route = publicRoute(),
  signal = deadline(),
): Promise<Buffer> {
  const headers = {
    Accept: 'image/webp,image/jpeg,image/png',
    Referer: `${new URL(productUrl).origin}/`,
  };
  return (await download(pictureUrl, { route, signal, headers, maxBytes: MAX_PICTURE_BYTES }))
    .bytes;
}

async function firstToLoad(addresses: PictureAddresses, productUrl: string, route: Route) {
  const signal = deadline();
  for (const url of addresses) {
    try {
      const bytes = await fetchPicture({ pictureUrl: url, productUrl }, route, signal);
      const decoded = await decodePicture(bytes, PREVIEW_SIDE);
      if (Math.min(decoded.width, decoded.height) < MIN_SIDE) continue;
      return [{ url, picture: await toPicture(toSharp(decoded).flatten({ background: '#fff' })) }];
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return [];
}

/** Follows the link in shared text, and reads the product there with its pictures. */
export async function fetchProduct(
  text: string,
  route = publicRoute(),
  signal = deadline(),
): Promise<Product> {
  const link = findLink(text);
  if (!link) throw new Refusal('no_link', 'The text holds no web link.');
  const headers = { Accept: 'text/html,application/xhtml+xml' };
  const {
    bytes,
    url: productUrl,
    charset,
  } = await download(link, { route, signal, headers, maxBytes: MAX_PAGE_BYTES });
  const { pictures: addresses, ...page } = readProductPage(bytes, productUrl, charset);

  const loading = addresses
    .slice(0, LIMITS.shopPictures)
    .map(one => firstToLoad(one, productUrl, route));
  const loaded = (await Promise.all(loading)).flat();
  if (loaded.length === 0)
    throw new Refusal('shop_blocked', 'The shop would not send its pictures.');
  const pictures = (await bestFirst(loaded)).map(async ({ url, picture }) => {
    const preview = await toSharp(picture).webp({ quality: 72, effort: 1 }).toBuffer();
    return {
      url,
      backdrop: backdropOf(picture),
      preview: `data:image/webp;base64,${preview.toString('base64')}`,
    };
  });
  const [best, ...others] = await Promise.all(pictures);
  return { ...page, productUrl, pictures: [best, ...others] };
}
