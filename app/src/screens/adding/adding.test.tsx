import { analyseGarmentCall, garments, Refusal } from '@hemline/domain';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';
import { adapters } from '@/services/settings';
import { useActivity } from '@/stores/additions';
import { aGarment, JPEG, launch, openApp, phone, press, screen, server, wait } from '../../../jest';

const addGarment = ({ garmentId }) => server.put(garments, aGarment({ id: garmentId }));

async function addFrom(source) {
  await press('wardrobe-add');
  await press(`add-${source}`);
}

function galleryHas(...photos) {
  const assets = photos.map(photo => ({ uri: phone.writeTemporary(JPEG), ...photo }));
  launchImageLibrary.mockResolvedValueOnce({ assets });
}

test('a photographed garment opens for editing, and leaves no copy of its photo', async () => {
  server.answer(analyseGarmentCall, addGarment);
  await openApp();
  await addFrom('camera');

  expect(await screen.findByTestId('garment-name')).toHaveDisplayValue('Navy T-shirt');
  expect(server.uploads).toEqual(['garmentPhoto']);
  expect([
    ...phone.temporaryFiles(),
    ...phone.documents().filter(uri => uri.includes('/adding/')),
  ]).toEqual([]);
});

test('with the camera denied, the gallery is offered', async () => {
  server.answer(analyseGarmentCall, addGarment);
  phone.cameraAllowed = false;
  await openApp();
  await addFrom('camera');
  await press('wardrobe-pick-error-action');

  expect(server.list(garments)).toHaveLength(1);
});

test('a failed analysis is retried as the same garment', async () => {
  const analyse = server.answer(analyseGarmentCall, addGarment);
  analyse.mockRejectedValueOnce({ code: 'functions/unavailable' });
  await openApp();
  await addFrom('gallery');
  await press('wardrobe-add-error-action');

  expect(await screen.findByTestId('garment-edit-screen')).toBeOnTheScreen();
  const [[first], [second]] = analyse.mock.calls;
  expect(second.garmentId).toBe(first.garmentId);
});

test('a picture with no garment says so, and offers no pointless retry', async () => {
  server.answer(analyseGarmentCall, () => Promise.reject(new Refusal('no_garment', '')));
  await openApp();
  await addFrom('gallery');

  expect(await screen.findByText(/found no garment/)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('photos picked offline wait, and are added when the connection returns', async () => {
  server.answer(analyseGarmentCall, addGarment);
  await openApp();
  phone.setOnline(false);
  galleryHas({}, {}, {});
  await addFrom('gallery');
  expect(screen.getByTestId('needs-connection')).toBeOnTheScreen();
  expect(server.uploads).toEqual([]);

  phone.setOnline(true);
  expect(await screen.findByText('3 pieces added')).toBeOnTheScreen();
  expect(server.uploads).toHaveLength(3);
});

test('the review grid names an oversized photo’s limit, and corrects a kind with its name', async () => {
  server.answer(analyseGarmentCall, addGarment);
  await openApp();
  galleryHas({}, { width: 9000, height: 9000 });
  await addFrom('gallery');
  expect(await screen.findByTestId('addition-error')).toHaveTextContent(/64 megapixels/);

  await press('addition-kind');
  await press('garment-subtype-jumper');
  await press('garment-kind-done');
  expect(server.list(garments)).toMatchObject([{ name: 'Navy jumper', subtype: 'jumper' }]);
  await press('adding-done');
  await wait();
  expect(screen.queryByTestId('wardrobe-adding')).toBeNull();
});

function mockNextRender(renderAsync) {
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValueOnce({ renderAsync });
}

test('a photo whose re-encoded copy cannot be written can be retried', async () => {
  server.answer(analyseGarmentCall, addGarment);
  mockNextRender(async () => ({ saveAsync: () => Promise.reject(new Error('Disk full')) }));
  await openApp();
  await addFrom('gallery');
  await press('wardrobe-add-error-action');

  expect(server.list(garments)).toHaveLength(1);
});

describe('after a restart', () => {
  async function restartApp() {
    screen.unmount();
    useActivity.setState({}, true);
    await launch();
    await wait();
  }

  beforeEach(() => void server.answer(analyseGarmentCall, addGarment));

  test('a photo whose decoding was aborted is added', async () => {
    mockNextRender(() => Promise.reject(new Error('Aborted')));
    await openApp();
    await addFrom('gallery');
    expect(server.list(garments)).toEqual([]);

    await restartApp();
    expect(server.list(garments)).toHaveLength(1);
  });

  test('photos that had not been copied from the picker yet are added', async () => {
    jest.spyOn(adapters.mediaStore, 'put').mockReturnValueOnce(new Promise(() => undefined));
    await openApp();
    galleryHas({}, {});
    await addFrom('gallery');
    expect(server.list(garments)).toEqual([]);

    await restartApp();
    expect(server.list(garments)).toHaveLength(2);
    expect(phone.temporaryFiles()).toEqual([]);
  });

  test('a photo that the server refused is not sent again', async () => {
    server.answer(analyseGarmentCall, () => Promise.reject(new Refusal('no_garment', '')));
    await openApp();
    await addFrom('gallery');
    await restartApp();

    expect(server.uploads).toHaveLength(1);
  });
});
