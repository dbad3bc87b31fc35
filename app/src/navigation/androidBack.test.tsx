import { fetchProductCall, garments } from '@hemline/domain';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { aGarment, fill, openApp, phone, press, screen, server, wait } from '../../jest';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android.js'),
);

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait();
}

const garment = aGarment();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  server.put(garments, garment);
});

test('back returns to the previous screen', async () => {
  await openApp({ at: ['Profile'] });
  await pressBackButton();

  expect(screen.queryByTestId('profile-screen')).toBeNull();
  expect(screen.getByTestId('wardrobe-screen')).toBeOnTheScreen();
});

test('back closes a sheet first, and then the search under it', async () => {
  await openApp();
  await press('wardrobe-search-open');
  await press('wardrobe-filters');

  await pressBackButton();
  expect(screen.queryByTestId('filter-sheet')).toBeNull();
  expect(screen.getByTestId('wardrobe-search')).toBeOnTheScreen();

  await pressBackButton();
  expect(screen.queryByTestId('wardrobe-search')).toBeNull();
});

test('back from a search result keeps the search open', async () => {
  await openApp();
  await press('wardrobe-search-open');
  await press('wardrobe-garment');
  await pressBackButton();

  expect(screen.getByTestId('wardrobe-search')).toBeOnTheScreen();
});

test('back asks before it discards unsaved changes', async () => {
  await openApp({ at: ['GarmentEdit', { id: garment.id }] });
  await fill('garment-name', 'Renamed');
  await pressBackButton();

  expect(screen.getByTestId('dialog')).toHaveTextContent(/Leave without saving/);
});

test('back cancels a product lookup and keeps its link', async () => {
  server.answer(fetchProductCall, () => new Promise(() => undefined));
  await openApp({ at: ['ShopImport'] });
  phone.clipboard = 'https://shop.example/shirt';
  await press('shop-paste');
  await pressBackButton();

  expect(screen.getByTestId('shop-link')).toHaveDisplayValue('https://shop.example/shirt');
});
