import { MAX_PAGE_BYTES } from '@hemline/domain';
import { expect, test } from 'vitest';
import { readProductPage } from './readProductPage';

const SHOP = 'https://shop.example';
const read = (html, charset) => readProductPage(Buffer.from(html), `${SHOP}/p/1`, charset);
const jsonLd = thing => `<script type="application/ld+json">${JSON.stringify(thing)}</script>`;
const meta = fields =>
  Object.entries(fields)
    .map(([key, value]) => `<meta property="${key}" content="${value}">`)
    .join('');
const table = (...rows) =>
  `<table>${rows.map(row => `<tr><td>${row.replaceAll('|', '<td>')}`).join('')}</table>`;
const refusal = code => expect.objectContaining({ code });

const SHIRT = { '@type': 'Product', name: 'Quay shirt', brand: 'Fennel & Flax', image: '/a.jpg' };

test.each(
  Object.entries({
    'JSON-LD': jsonLd(SHIRT),
    'a JSON-LD graph, after a broken one':
      '<script type="application/ld+json">{</script>' +
      jsonLd({
        '@graph': [
          { '@id': '#brand', name: 'Fennel &amp; Flax' },
          {
            '@type': ['ProductGroup'],
            name: 'Quay shirt',
            brand: { '@id': '#brand' },
            hasVariant: [{ image: { url: '/a.jpg' } }],
          },
        ],
      }),
    'JSON-LD beside a suggestion': `<title>Quay shirt</title>${jsonLd([{ ...SHIRT, name: 'Fell hoodie', brand: 'Northloom' }, SHIRT])}`,
    microdata: `<div itemscope itemtype="https://schema.org/Product">
      <p itemprop="brand" itemscope><b itemprop="name">Fennel &amp; Flax</b></p>
      <h2 itemprop="name">Quay\n shirt</h2><img itemprop="image" src="../a.jpg"></div>`,
    'Open Graph': meta({
      'og:type': 'product',
      'og:title': 'Quay shirt | Shop',
      'product:brand': 'Fennel & Flax',
      'og:image': '//shop.example/a.jpg',
    }),
    'the page alone': `<title>Buy Quay shirt online</title><h1>Your basket</h1><img src="/logo.png" width="400">
      <h1>Quay shirt</h1><img src="data:," data-src="/a.jpg" alt="Quay shirt, front">
      <dl><dt>Brand</dt> <dd>Fennel &amp; Flax</dd></dl><button>Add to bag</button>
      <a href="/p/2"><img src="/b.jpg" alt="Quay shirt in red"></a>`,
  }),
)('a product is read from %s', (_, html) => {
  expect(read(html)).toEqual({
    title: 'Quay shirt',
    brand: 'Fennel & Flax',
    category: 'top',
    pictures: [[`${SHOP}/a.jpg`]],
    charts: [],
  });
});

test.each([
  ['Buy Quay linen shirt online | Shop', 'Quay linen shirt'],
  ['New Quay shirt in stock | Shop', 'Quay shirt'],
  ['Quay is our very best shirt', 'Quay shirt'],
  ['Quay | Linen shirt', 'Quay shirt'],
])('the tab title %j gives the name %j', (tabTitle, expected) => {
  const html = `<title>${tabTitle}</title><h1>Quay shirt</h1>${jsonLd(SHIRT)}`;
  expect(read(html).title).toBe(expected);
});

test('any declared encoding is honoured', () => {
  const html = jsonLd({ ...SHIRT, name: "Chemise d'été" });
  const pages = [
    read(Buffer.from(`<meta charset="iso-8859-1">${html}`, 'latin1')),
    read(Buffer.from(html, 'latin1'), 'windows-1252'),
    read(Buffer.from(`\ufeff${html}`, 'utf16le')),
  ];
  for (const { title } of pages) expect(title).toBe("Chemise d'été");
});

test('each picture is offered once, at its largest, with the packshot first', () => {
  const { pictures } = read(
    jsonLd({
      ...SHIRT,
      image: ['/worn_200x.jpg', '/thumb/back.jpg', '/packshot.jpg?w=100', 'javascript:1'],
    }) +
      '<img srcset="/worn_400x.jpg 400w, /worn_1400x.jpg 1400w"><a href="/large/back.jpg">Zoom</a>',
  );
  expect(pictures.map(addresses => addresses.map(url => url.replace(SHOP, '')))).toEqual([
    ['/packshot.jpg?w=1600', '/packshot.jpg?w=100'],
    ['/worn_1400x.jpg', '/worn_200x.jpg'],
    ['/large/back.jpg', '/thumb/back.jpg'],
  ]);
});

test('of a shop’s many charts, the one for this wearer and garment comes first', () => {
  const { charts } = read(`<title>Quay shirt for men</title>${jsonLd(SHIRT)}
    <div id="women"><h3>Shirts</h3>${table('|S|M', 'Bust|84-88|88-92')}</div>
    <div id="men"><h3>Trousers</h3>${table('|S|M', 'Waist|76-80|80-86')}
    <h3>Shirts and jumpers</h3>${table('|S|M', 'Chest|90-96|96-102')}</div>`);
  expect(charts.map(({ title }) => title)).toEqual(['Shirts and jumpers', 'Trousers', 'Shirts']);
});

test.each([
  `<table><tr><th rowspan=2>Size<th colspan=2>Chest<tr><th>in<th>cm<tr><td>S<td>37<td>94<tr><td>M<td>39<td>99</table>`,
  '<div><p>Washed linen.</p><p>S: chest 94 cm<br>M: chest 99 cm</p></div>',
])('a chart is read from merged cells and from a description', html => {
  expect(read(jsonLd(SHIRT) + html).charts[0].readings[0].sizeChart).toEqual([
    { size: 'S', chestCm: 94 },
    { size: 'M', chestCm: 99 },
  ]);
});

test.each(['Quay 👩\u200d💻 shirt', 'تی\u200cشرت', '连衣裙'])('the name %j is kept whole', name => {
  expect(read(jsonLd({ ...SHIRT, name })).title).toBe(name);
});

test('a name stays text, and is cut to the limit', () => {
  const name = `<b>"Quay"</b> ${'👗'.repeat(60)}`;
  expect(read(jsonLd({ ...SHIRT, name: ` ${name}` })).title).toBe(name.slice(0, 120));
});

test.each([
  ['a challenge', '<title>Just a moment...</title>', 'shop_blocked'],
  [
    'a consent page',
    `<title>Before you continue</title>${meta({ 'og:image': '/a.jpg' })}`,
    'shop_blocked',
  ],
  ['a list', jsonLd(['Tee', 'Skirt', 'Coat'].map(name => ({ ...SHIRT, name }))), 'not_a_product'],
  ['a product without a picture', jsonLd({ ...SHIRT, image: null }), 'not_a_product'],
  ['endless nesting', '<div>'.repeat(1_000_000), 'not_a_product'],
])('%s is refused', (_, html, code) => expect(() => read(html)).toThrow(refusal(code)));

test('a page at the limit is read, and one byte more is refused', () => {
  expect(read(jsonLd(SHIRT).padEnd(MAX_PAGE_BYTES)).title).toBe('Quay shirt');
  expect(() => read(jsonLd(SHIRT).padEnd(MAX_PAGE_BYTES + 1))).toThrow(refusal('page_too_large'));
});
