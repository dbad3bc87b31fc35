import { once } from 'node:events';
import { Agent, createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { drawFigure } from '../../../../dev/samples/figure';
import { sampleGarment } from '../../../../dev/samples/garments';
import { LIMITS, MAX_PAGE_BYTES } from '@hemline/domain';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { fetchProduct } from './fetchProduct';
import { publicRoute } from './route';

const { photo: tee } = await sampleGarment('tee');
const FILES = {
  '/tee.jpg': tee,
  '/model.jpg': await drawFigure(),
  '/swatch.jpg': await sharp(tee).resize(40).toBuffer(),
};

let hostsSeen;
beforeEach(() => {
  hostsSeen = new Set();
});

const server = createServer((request, response) => {
  const {
    hostname,
    pathname,
    searchParams: query,
  } = new URL(request.url, `http://${request.headers.host}`);
  hostsSeen.add(hostname);
  const hops = Number(query.get('hops'));
  const location = hops > 0 ? `/?hops=${hops - 1}&image=/tee.jpg` : query.get('to');
  const product = { '@type': 'Product', name: 'Harbour tee', image: query.getAll('image') };
  const page = `<script type="application/ld+json">${JSON.stringify(product)}</script>`;
  if (pathname === '/slow') return response.write('<html>');
  if (pathname === '/gzip') {
    const paddedPage = page.padEnd(Number(query.get('bytes')));
    return response.setHeader('Content-Encoding', 'gzip').end(gzipSync(paddedPage));
  }
  if (location) return response.writeHead(302, { location }).end();
  response.writeHead(Number(query.get('status') ?? 200));
  response.end(FILES[pathname] ?? page);
});
await once(server.listen(0, '127.0.0.1'), 'listening');
afterAll(() => server.close().closeAllConnections());

// Every name resolves to this test's own server, so even a broken guard could reach nothing else.
const lookup = (_, { all }, answer) =>
  setImmediate(answer, null, all ? [{ address: '127.0.0.1', family: 4 }] : '127.0.0.1', 4);
const route = url =>
  url.hostname === 'shop.test' ? new Agent({ lookup }) : publicRoute(lookup)(url);
const at = (host, path) => `http://${host}:${server.address().port}${path}`;
const visit = (path, signal) => fetchProduct(`Look! ${at('shop.test', path)}`, route, signal);

test('the garment alone is preselected, and what is no usable picture is left out', async () => {
  const { title, pictures } = await visit(
    '/?image=/model.jpg&image=/swatch.jpg&image=/gone.jpg&image=/tee.jpg',
  );

  expect(title).toBe('Harbour tee');
  expect(pictures.map(({ url }) => new URL(url).pathname)).toEqual(['/tee.jpg', '/model.jpg']);
  expect(pictures[0].preview).toMatch(/^data:image\/webp;base64,/);
});

test('five redirects are followed', async () => {
  expect((await visit('/?hops=5')).productUrl).toContain('hops=0');
});

test('a page that decompresses to the size limit is read', async () => {
  expect((await visit(`/gzip?bytes=${MAX_PAGE_BYTES}&image=/tee.jpg`)).title).toBe('Harbour tee');
});

/** Makes the next response take `elapsedMs`. Fake timers do not reach `AbortSignal.timeout`. */
function simulateResponseTime(elapsedMs) {
  const spy = vi.spyOn(AbortSignal, 'timeout').mockImplementationOnce(timeoutMs => {
    const controller = new AbortController();
    server.prependOnceListener('request', () => elapsedMs > timeoutMs && controller.abort());
    return controller.signal;
  });
  onTestFinished(() => spy.mockRestore());
}

test('a page that arrives just within the timeout is read', async () => {
  simulateResponseTime(LIMITS.shopSeconds * 1000 - 1);
  expect((await visit('/?image=/tee.jpg')).title).toBe('Harbour tee');
});

test('a page that arrives just after the timeout is refused', async () => {
  simulateResponseTime(LIMITS.shopSeconds * 1000 + 1);
  await expect(visit('/?image=/tee.jpg')).rejects.toThrow('10 seconds');
});

test.each([
  ['/?hops=6', 'shop_unreachable'],
  ['/?status=404', 'shop_unreachable'],
  ['/?status=403', 'shop_blocked'],
  [`/gzip?bytes=${MAX_PAGE_BYTES + 1}`, 'page_too_large'],
  ['/?to=data:text/html,hello', 'shop_unreachable'],
])('%s is refused as %s', (path, code) => expect(visit(path)).rejects.toMatchObject({ code }));

test('a page that never ends is given up on', async () => {
  await expect(visit('/slow', AbortSignal.timeout(200))).rejects.toMatchObject({
    code: 'shop_too_slow',
  });
});

test.each(['private.test', '127.0.0.1', '0x7f.0.0.1'])(
  '%s is not public, so it is never connected to',
  async host => {
    const inside = at(host, '/tee.jpg');
    await expect(fetchProduct(inside, route)).rejects.toMatchObject({ code: 'shop_unreachable' });
    await expect(visit(`/?to=${inside}`)).rejects.toMatchObject({ code: 'shop_unreachable' });
    await expect(visit(`/?image=${inside}`)).rejects.toMatchObject({ code: 'shop_blocked' });
    expect([...hostsSeen]).toEqual(['shop.test']);
  },
);
