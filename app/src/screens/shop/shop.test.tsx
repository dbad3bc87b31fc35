import {
  fetchProductCall,
  garments,
  importProductCall,
  measurements,
  readScreenshotCall,
  Refusal,
} from '@hemline/domain';
import {
  aGarment,
  fill,
  layOut,
  openApp,
  phone,
  press,
  screen,
  server,
  someMeasurements,
} from '../../../jest';

const productUrl = 'https://shop.example/quay-shirt';
const sizeChart = [{ size: 'M', chestCm: 100 }];
const chartOf = (title, ...kinds) => ({
  title,
  readings: kinds.map(chartKind => ({ chartKind, unit: 'cm', sizeChart })),
});
const PRODUCT = {
  title: 'Quay shirt',
  brand: 'Northloom',
  category: 'top',
  productUrl,
  pictures: ['front', 'back'].map(view => ({
    url: `${productUrl}/${view}.jpg`,
    preview: 'data:,',
    backdrop: '#ffffff',
  })),
  charts: [chartOf('Shirts', 'garment')],
};

const added = ({ garmentId: id, details }) =>
  server.put(
    garments,
    aGarment({ id, ...details, name: details.name ?? 'Blue shirt', status: 'wishlist' }),
  );

async function pasteLink(answer) {
  server.put(measurements, someMeasurements({ chestCm: 95 }));
  const fetched = server.answer(fetchProductCall, answer);
  const imported = server.answer(importProductCall, added);
  await openApp({ at: ['ShopImport'] });
  phone.clipboard = `A private note, and ${productUrl}`;
  await press('shop-paste');
  return { fetched, imported };
}

test('only the link is sent, and a failed save loses no edit and adds the piece once', async () => {
  const { fetched, imported } = await pasteLink(() => PRODUCT);
  expect(fetched).toHaveBeenCalledWith({ text: productUrl });
  expect(await screen.findByText('M: chest +5 cm.')).toBeOnTheScreen();

  await press('shop-picture-2');
  await fill('shop-name', ' Blue <b>shirt</b> ');
  imported.mockRejectedValueOnce(new Refusal('no_garment', 'None.'));
  await press('shop-save');
  expect(screen.getByTestId('shop-save-error')).toHaveTextContent(/no garment/);
  await press('shop-save');

  const [[first], [second]] = imported.mock.calls;
  expect(second).toEqual(first);
  expect(second).toMatchObject({
    details: { name: 'Blue <b>shirt</b>', sizeChart },
    from: { pictureUrl: `${productUrl}/back.jpg` },
  });
  expect(await screen.findByTestId('purchase-status')).toHaveTextContent('On your wishlist');
});

test('an ambiguous chart gives no size until it is explained, and another chart can be chosen', async () => {
  const charts = [chartOf('Shirts', 'body', 'garment'), chartOf('Coats', 'flat')];
  const { imported } = await pasteLink(() => ({ ...PRODUCT, charts }));
  await press('shop-try-on');
  await press('dialog-cancel');
  expect(imported).not.toHaveBeenCalled();

  expect(screen.getByTestId('chart-question')).toHaveTextContent(/size M it says “chest 100”/);
  await press('chart-reading-body-cm');
  expect(screen.getByText('Recommended size: M')).toBeOnTheScreen();
  await press('shop-which-chart');
  await press('chart-choice-2');
  expect(screen.getByTestId('chart-kind-flat')).toBeChecked();
});

test('after a failed link, a screenshot is cropped without gestures and leaves no copy', async () => {
  const { imported } = await pasteLink(() => Promise.reject(new Refusal('shop_blocked', 'No.')));
  expect(await screen.findByTestId('shop-error')).toHaveTextContent(/screenshot/);

  const crop = { left: 0, top: 0.25, right: 1, bottom: 0.75 };
  server.answer(readScreenshotCall, () => ({
    title: null,
    brand: null,
    category: null,
    backdrop: '#ffffff',
    crop,
  }));
  await press('shop-screenshot');
  await press('shop-crop');
  await layOut('crop-canvas', 300, 400);
  await press('crop-top-left');
  await press('crop-nudge-left');
  await press('crop-nudge-down');
  await press('crop-done');
  await press('shop-save');

  expect(imported.mock.lastCall[0]).toMatchObject({
    details: { name: null },
    from: { productUrl, crop: { ...crop, top: 0.26 } },
  });
  await screen.findByTestId('purchase-status');
  expect(phone.temporaryFiles()).toEqual([]);
});

test('text without a link is refused on the phone, and offline it says so', async () => {
  await openApp({ at: ['ShopImport'] });
  await fill('shop-link', 'that green dress');
  await press('shop-submit');
  expect(screen.getByTestId('shop-error')).toHaveTextContent(/no web link/);

  phone.setOnline(false);
  expect(await screen.findByTestId('needs-connection')).toBeOnTheScreen();
  expect(screen.getByTestId('shop-paste')).toBeDisabled();
});
