import { drawFigure } from '@hemline/dev/samples/figure';
import { expect, test } from './fixtures';
import { choosePicture } from './phone';

const PAGE = new URL('../../app/build/checker/photo-checker.html', import.meta.url).href;

function watchRequests(page) {
  const requests = [];
  page.on('request', request => /^(data|blob):/.test(request.url()) || requests.push(request));
  return requests;
}

test('the page checks photos offline from a file, as in a phone’s web view', async ({ page }) => {
  const said = [];
  const requests = watchRequests(page);
  await page.context().setOffline(true);
  await page.exposeFunction('hear', text => said.push(JSON.parse(text)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: text => hear(text) }');
  await page.goto(PAGE);
  await expect.poll(() => said).toEqual([{ type: 'ready' }]);

  // Android's web view sends to the document, and that of iOS to the window.
  async function answerTo(jpeg, target) {
    said.length = 0;
    const data = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
    await page.evaluate(
      `${target}.dispatchEvent(new MessageEvent('message', { data: '${data}' }))`,
    );
    await expect.poll(() => said.length).toBe(1);
    return said[0];
  }
  expect(await answerTo(await drawFigure(), 'document')).toMatchObject({
    verdict: { passed: true },
  });
  expect(await answerTo(await drawFigure({ framing: 'kneeCropped' }), 'window')).toMatchObject({
    verdict: { passed: false, failures: ['cropped_legs'] },
  });
  expect(await answerTo(Buffer.from('no picture'), 'window')).toMatchObject({ type: 'failed' });
  expect(requests.map(request => request.url())).toEqual([PAGE]);
});

test('the app restarts a broken checker, and no check sends anything', async ({ page, signIn }) => {
  await signIn({ path: '/profile/photo' });
  await choosePicture(page.getByTestId('photo-gallery'), await drawFigure({ exposure: 0.1 }));
  await expect(page.getByTestId('photo-failure-too_dark')).toBeVisible();

  const checker = page.frame('photo-checker');
  const reachOut = checker.evaluate(() => fetch('/phone.css', { mode: 'no-cors' }));
  await expect(reachOut).rejects.toThrow('Failed to fetch');

  const requests = watchRequests(page);
  await checker.evaluate('window.OffscreenCanvas = undefined');
  await page.getByTestId('photo-retake').click();
  await choosePicture(page.getByTestId('photo-gallery'), await drawFigure());
  await expect(page.getByTestId('photo-passed')).toBeVisible();
  expect(checker.isDetached()).toBe(true);
  // Firestore keeps talking meanwhile, in messages far too small to hold a picture.
  expect(requests.filter(request => request.postDataBuffer()?.length > 5000)).toEqual([]);
});
