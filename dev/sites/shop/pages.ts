import { PRODUCTS, type SampleProduct } from './catalogue';

const SHOP = 'The Sample Shop';

const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; color: #222; max-width: 44rem; margin: auto; padding: 1rem; }
  a { color: inherit; }
  img { width: 100%; aspect-ratio: 3 / 4; object-fit: contain; background: #f5f4f2; }
  ul, .gallery { display: grid; grid-template-columns: repeat(3, 1fr); gap: 1rem; padding: 0; list-style: none; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: 0.4rem; border-bottom: 1px solid #ddd; }`;

function page(title: string, body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><title>${title} | ${SHOP}</title>
    <style>${STYLE}</style><p><a href="/shop">${SHOP}</a></p>${body}</html>`;
}

export function frontPage(): string {
  const cards = PRODUCTS.map(
    ({ slug, title }) =>
      `<li><a href="/shop/${slug}"><img src="/shop/${slug}/front.jpg?width=400" alt="">${title}</a></li>`,
  );
  return page(
    'New in',
    `<h1>New in</h1><p>Copy a product's address and paste it into Hemline.
    <a href="/shop/guarded">This page</a> turns programs away, as many shops do.</p><ul>${cards.join('')}</ul>`,
  );
}

/** Like many shops, it leads with a close-up and lists only thumbnails. */
export function productPage({
  slug,
  title,
  brand,
  price,
  chartTitle,
  chart,
}: SampleProduct): string {
  const image = ['detail', 'front', 'hanging'].map(view => `/shop/${slug}/${view}.jpg?width=400`);
  const product = {
    '@context': 'https://schema.org',
    '@type': 'Product',
    name: title,
    brand,
    image,
  };
  const table = chart.map(row => `<tr>${row.map(cell => `<td>${cell}</td>`).join('')}</tr>`);
  return page(
    title,
    `<script type="application/ld+json">${JSON.stringify(product)}</script>
    <div class="gallery">${image.map(address => `<img src="${address}" alt="${title}">`).join('')}</div>
    <p>${brand}</p><h1>${title}</h1><p>${price}</p><h2>${chartTitle}</h2><table>${table.join('')}</table>`,
  );
}

export const challengePage = () => page('Just a moment', '<h1>Checking that you are human</h1>');
