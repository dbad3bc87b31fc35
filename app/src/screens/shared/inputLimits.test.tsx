import {
  analyseGarmentCall,
  fetchProductCall,
  garments,
  LIMITS,
  MAX_PICTURE_BYTES,
  MAX_VIDEO_SECONDS,
  outfits,
  RATES,
} from '@hemline/domain';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  aGarment,
  anOutfit,
  fill,
  JPEG,
  openApp,
  phone,
  press,
  screen,
  server,
} from '../../../jest';

const LONGEST_NAME = 'x'.repeat(LIMITS.nameCharacters);
const NAME_ERROR = 'Use 120 characters or fewer.';

describe.each(['name', 'brand', 'material'])('a garment’s %s', field => {
  async function saveValue(value) {
    const { id } = server.put(garments, aGarment());
    await openApp({ at: ['GarmentEdit', { id }] });
    await fill(`garment-${field}`, value);
    await press('garment-save');
    return server.get(garments, id)[field];
  }

  test('is saved at the limit', async () => {
    expect(await saveValue(LONGEST_NAME)).toBe(LONGEST_NAME);
  });

  test('is refused above the limit', async () => {
    expect(await saveValue(`${LONGEST_NAME}x`)).toBe(aGarment()[field]);
    expect(screen.getByTestId(`garment-${field}-error`)).toHaveTextContent(NAME_ERROR);
  });
});

test('an outfit’s name is refused above the limit and saved at it', async () => {
  const { id } = server.put(garments, aGarment());
  await openApp({ at: ['OutfitBuilder', { itemIds: [id] }] });
  await fill('builder-name', `${LONGEST_NAME}x`);
  expect(screen.getByTestId('builder-name-error')).toHaveTextContent(NAME_ERROR);
  expect(screen.getByTestId('builder-save')).toBeDisabled();

  await fill('builder-name', LONGEST_NAME);
  await press('builder-save');
  expect(server.list(outfits)).toMatchObject([{ name: LONGEST_NAME }]);
});

test('a duplicated outfit’s name is truncated without splitting an emoji', async () => {
  const name = `${LONGEST_NAME.slice(1)}👗`;
  const { id } = server.put(outfits, anOutfit([server.put(garments, aGarment())], { name }));
  await openApp({ at: ['Outfit', { id }] });
  await press('outfit-duplicate');

  expect(screen.getByTestId('builder-name')).toHaveDisplayValue(name);
});

test('a shop product’s name is refused above the limit and accepted at it', async () => {
  const productUrl = 'https://shop.example/shirt';
  const pictures = [{ url: `${productUrl}.jpg`, preview: 'data:,', backdrop: '#ffffff' }];
  const product = {
    title: 'Shirt',
    brand: null,
    category: 'top',
    productUrl,
    pictures,
    charts: [],
  };
  server.answer(fetchProductCall, () => product);
  await openApp({ at: ['ShopImport'] });
  phone.clipboard = productUrl;
  await press('shop-paste');
  await fill('shop-name', `${LONGEST_NAME}x`);
  await press('shop-save');
  expect(screen.getByTestId('shop-name-error')).toHaveTextContent(NAME_ERROR);

  await fill('shop-name', LONGEST_NAME);
  expect(screen.queryByTestId('shop-name-error')).toBeNull();
});

test('a size chart takes rows up to the limit, and then names it', async () => {
  const sizeChart = Array.from({ length: LIMITS.sizeChartRows - 1 }, (_, index) => ({
    size: String(index),
    chestCm: 80 + index,
  }));
  const { id } = server.put(garments, aGarment({ sizeChart }));
  await openApp({ at: ['GarmentEdit', { id }] });
  await press('chart-add');

  expect(screen.queryByTestId('chart-add')).toBeNull();
  expect(screen.getByTestId('chart-full')).toHaveTextContent(/up to 40 sizes/);
});

test('a stylist message can be sent at the limit', async () => {
  await openApp({ at: ['Tabs', { screen: 'Stylist' }] });
  await fill('stylist-field', 'x'.repeat(LIMITS.messageCharacters));

  expect(screen.getByTestId('stylist-send')).toBeEnabled();
});

function selectInGallery(asset) {
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{ uri: phone.writeTemporary(JPEG), ...asset }],
  });
}

describe('a picture', () => {
  const LARGEST_PICTURE = { width: 8000, height: 8000, fileSize: MAX_PICTURE_BYTES };

  async function choosePicture(asset) {
    await openApp({ at: ['ReferencePhoto'] });
    selectInGallery(asset);
    await press('photo-gallery');
  }

  test('is accepted at both limits', async () => {
    await choosePicture(LARGEST_PICTURE);
    expect(screen.getByTestId('photo-passed')).toBeOnTheScreen();
  });

  test.each([{ height: 8001 }, { fileSize: MAX_PICTURE_BYTES + 1 }])(
    'is refused with %o',
    async excess => {
      await choosePicture({ ...LARGEST_PICTURE, ...excess });
      expect(screen.getByTestId('photo-error')).toHaveTextContent(/25 MB and 64 megapixels/);
    },
  );
});

describe('a scan video', () => {
  async function chooseVideo(duration) {
    await openApp({ at: ['Scan'] });
    selectInGallery({ duration });
    await press('scan-choose');
  }

  test('is uploaded at the limit', async () => {
    await chooseVideo(MAX_VIDEO_SECONDS);
    expect(server.uploads).toEqual(['scanVideo']);
  });

  test('is refused above the limit', async () => {
    await chooseVideo(MAX_VIDEO_SECONDS + 0.1);
    expect(screen.getByTestId('scan-error')).toHaveTextContent(/over 20 seconds/);
    expect(server.uploads).toEqual([]);
  });
});

test('a garment above the hourly rate is refused with that rate', async () => {
  const details = { refusal: 'too_many_requests', rate: RATES.garmentAnalysis };
  server.answer(analyseGarmentCall, () => Promise.reject({ details }));
  await openApp();
  await press('wardrobe-add');
  await press('add-gallery');

  expect(screen.getByTestId('wardrobe-add-error')).toHaveTextContent(/600 an hour/);
});

test('quotes, markup, emoji, other scripts and translation syntax in a name stay text', async () => {
  const name = `"Zoë's" <b>top</b> 👗 真丝 حرير {{name}} $t(back) $&`;
  const { id } = server.put(garments, aGarment({ name }));
  await openApp({ at: ['Garment', { id }] });
  await press('garment-delete');

  expect(screen.getByTestId('dialog')).toHaveTextContent(name, { exact: false });
});
