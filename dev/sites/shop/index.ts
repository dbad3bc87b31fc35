import { Router } from 'express';
import memoize from 'memoize';
import sharp from 'sharp';
import { z } from 'zod';
import { sampleGarment } from '../../samples/garments';
import { PRODUCTS, type SampleProduct } from './catalogue';
import { challengePage, frontPage, productPage } from './pages';

export { PRODUCTS } from './catalogue';
export { productPage } from './pages';

const widthSchema = z.coerce.number().int().min(50).max(2000).catch(1000);

const photosOf = memoize(async ({ garment, colour }: SampleProduct) => {
  const { photo: front } = await sampleGarment(garment, colour);
  const { photo: hanging } = await sampleGarment(garment, colour, {
    onHanger: true,
    backdrop: '#e4dfd6',
  });
  const middle = Math.round((await sharp(front).metadata()).width / 2);
  const detail = await sharp(front)
    .extract({ left: middle - 120, top: 110, width: 240, height: 320 })
    .resize(720)
    .toBuffer();
  return new Map(Object.entries({ detail, front, hanging }));
});

const productAt = (slug: string) => PRODUCTS.find(product => product.slug === slug);

/** A few drawn garments for sale, so that a link can be imported without a real shop. */
export const sampleShop = Router()
  .get('/', (_, response) => response.send(frontPage()))
  .get('/guarded', (_, response) => response.send(challengePage()))
  .get('/:slug', ({ params }, response) => {
    const product = productAt(params.slug);
    return product ? response.send(productPage(product)) : response.sendStatus(404);
  })
  .get('/:slug/:view.jpg', async ({ params, query }, response) => {
    const product = productAt(params.slug);
    const photo = product && (await photosOf(product)).get(params.view);
    if (!photo) return response.sendStatus(404);
    const sized = sharp(photo).resize({
      width: widthSchema.parse(query.width),
      withoutEnlargement: true,
    });
    return response.type('jpeg').send(await sized.jpeg({ quality: 92 }).toBuffer());
  });
