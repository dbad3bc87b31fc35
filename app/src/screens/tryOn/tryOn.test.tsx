import { garments, measurements, submitTryOnCall, tryOns } from '@hemline/domain';
import { userEvent } from '@testing-library/react-native';
import {
  aCutout,
  aGarment,
  aResult,
  aTryOn,
  openApp,
  phone,
  press,
  screen,
  server,
  someMeasurements,
} from '../../../jest';

const QUEUED = { status: 'queued', stage: 'waiting', results: [], resultUrl: null };

async function openTryOn(changes, options) {
  const garment = server.put(garments, aGarment(changes));
  const submit = server.answer(submitTryOnCall, ({ requestId, photoId }) =>
    server.put(tryOns, aTryOn(garment, { ...QUEUED, id: requestId, photoId })),
  );
  await openApp({ at: ['TryOn', { garmentIds: [garment.id] }], photo: true, ...options });
  return { garment, submit };
}

const advance = changes => server.put(tryOns, { ...server.list(tryOns)[0], ...changes });
const finish = () => advance({ status: 'done', stage: null, results: [aResult('M')] });

test('progress follows the server, and ends in the slider', async () => {
  await openTryOn();
  await press('try-on-submit');
  expect(await screen.findByRole('progressbar', { name: 'Getting ready' })).toBeOnTheScreen();

  advance({ status: 'rendering', stage: 'draping' });
  expect(await screen.findByRole('progressbar', { name: 'Draping it on you' })).toBeOnTheScreen();

  finish();
  expect(await screen.findByTestId('result-slider')).toBeOnTheScreen();
});

test('a try-on that ends after the owner has left is announced', async () => {
  await openTryOn();
  await press('try-on-submit');
  await press('header-back');
  finish();

  expect(await screen.findByText('Your try-on is ready')).toBeOnTheScreen();
  await press('toast-action');
  expect(await screen.findByTestId('result-slider')).toBeOnTheScreen();
});

test('a retry sends the same request id, so it is charged once', async () => {
  const { submit } = await openTryOn();
  submit.mockRejectedValueOnce({ code: 'functions/deadline-exceeded' });
  await press('try-on-submit');
  expect(await screen.findByTestId('try-on-error')).toHaveTextContent(/can’t reach/);
  await press('try-on-submit');

  const [[first], [second]] = submit.mock.calls;
  expect(second.requestId).toBe(first.requestId);
});

test('the cost, the balance and the sizes to be drawn are shown beforehand', async () => {
  server.put(measurements, someMeasurements({ chestCm: 97 }));
  const sizeChart = ['XS', 'S', 'M', 'L'].map((size, step) => ({ size, chestCm: 88 + 6 * step }));
  await openTryOn({ sizeChart });

  expect(await screen.findByText('Shown in sizes S, M, L')).toBeOnTheScreen();
  expect(screen.getByText('Try on for 1 credit')).toBeOnTheScreen();
  expect(screen.getByText('3 credits')).toBeOnTheScreen();
});

test('shoes that cannot go on the feet say so, and join the same try-on', async () => {
  const cutout = aCutout({ placement: 'besideFeet' });
  const boots = server.put(
    garments,
    aGarment({ name: 'Boots', category: 'shoes', subtype: 'boots', cutout }),
  );
  const { garment, submit } = await openTryOn();
  await press('try-on-add-piece');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Boots' }));
  await press('piece-picker-done');

  expect(screen.getByText(/beside your feet/)).toBeOnTheScreen();
  await press('try-on-submit');
  expect(submit.mock.lastCall[0].garmentIds).toEqual([garment.id, boots.id]);
});

test('a piece that cannot be drawn is not submitted', async () => {
  await openTryOn({ cutout: aCutout({ placement: 'undrawable' }) });
  expect(await screen.findByText(/Adjust its cut-out first/)).toBeOnTheScreen();
  expect(screen.getByTestId('try-on-submit')).toBeDisabled();
});

test('with no credits Get credits opens, and the photo is not sent', async () => {
  const { submit } = await openTryOn({}, { profile: { credits: 0 } });
  await press('try-on-submit');
  expect(screen.getByTestId('credits-screen')).toBeOnTheScreen();
  expect(server.uploads).toEqual([]);
  expect(submit).not.toHaveBeenCalled();
});

test('without a height, it says which one the lengths are drawn for', async () => {
  await openTryOn();
  expect(await screen.findByTestId('try-on-height')).toHaveTextContent(/170 cm/);
  await press('try-on-height-action');
  expect(await screen.findByText('How tall are you?')).toBeOnTheScreen();
});

test('offline, it needs a connection', async () => {
  await openTryOn();
  phone.setOnline(false);
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByTestId('try-on-submit')).toBeDisabled();
});

test('without a photo, it leads to the photo guide', async () => {
  await openTryOn({}, { photo: false });
  await press('try-on-add-photo');
  expect(await screen.findByTestId('photo-guide')).toBeOnTheScreen();
});
