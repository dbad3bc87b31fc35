import { garments } from '@hemline/domain';
import { aGarment, fill, openApp, phone, press, screen, server, wait } from '../../../jest';

const JEANS = { name: 'Jeans', category: 'bottom', subtype: 'jeans', seasons: ['winter'] };
const shown = () =>
  screen.queryAllByTestId('wardrobe-garment').map(({ props }) => props.accessibilityLabel);

beforeEach(() => {
  server.put(garments, aGarment());
  server.put(garments, aGarment(JEANS));
});

test('a category chip narrows the grid', async () => {
  await openApp();
  await press('wardrobe-category-bottom');
  expect(shown()).toEqual(['Jeans']);
});

test('filters and a search combine, and one tap undoes them when nothing matches', async () => {
  await openApp();
  await press('wardrobe-filters');
  await press('filter-winter');
  expect(screen.getByTestId('filters-show')).toHaveTextContent('Show one piece');
  await press('filters-show');
  expect(shown()).toEqual(['Jeans']);

  await press('wardrobe-search-open');
  await fill('wardrobe-search', 'shirt');
  expect(shown()).toEqual([]);
  await press('wardrobe-show-all');
  expect(screen.getByTestId('wardrobe-count')).toHaveTextContent('2 pieces');
});

test('wished-for pieces have their own segment, and their pictures are kept before it is opened', async () => {
  const thumbnailUrl = 'account/wished.webp';
  server.put(garments, aGarment({ name: 'Coat', status: 'wishlist', owned: false, thumbnailUrl }));
  await openApp();
  await wait(2000);
  expect(shown()).not.toContain('Coat');
  expect(phone.documents().join()).toContain(thumbnailUrl);

  await press('wardrobe-segment-wishlist');
  expect(shown()).toEqual(['Coat']);
});
