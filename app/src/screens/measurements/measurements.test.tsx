import { estimateMeasurementsCall, measurements } from '@hemline/domain';
import { fireEvent } from '@testing-library/react-native';
import {
  fill,
  openApp,
  phone,
  press,
  PROFILE_ID,
  screen,
  server,
  someMeasurements,
} from '../../../jest';

const MEASURES = { shouldersCm: 41, chestCm: 90.5, waistCm: 74, hipsCm: 98, legCm: 80 };
const RANGES = { shouldersCm: 2, chestCm: 4, waistCm: 5, hipsCm: 3, legCm: 2.5 };

const saved = () => server.get(measurements, PROFILE_ID);

function answerEstimates() {
  return server.answer(estimateMeasurementsCall, ({ heightCm }) => ({
    measures: MEASURES,
    errorCm: RANGES,
    heightCm: heightCm ?? 170,
    heightAssumed: heightCm === null,
  }));
}

async function openSaved(changes, options) {
  server.put(measurements, someMeasurements(changes));
  await openApp({ at: ['Measurements'], ...options });
}

test('height comes first, and the estimates follow with their error ranges', async () => {
  const estimate = answerEstimates();
  await openApp({ at: ['Measurements'], photo: true });
  await fill('measurements-height', '1,68');
  await press('measurements-estimate');

  expect(estimate).toHaveBeenCalledWith(expect.objectContaining({ heightCm: 168 }));
  expect(await screen.findByTestId('measurements-chest')).toHaveDisplayValue('90.5');
  expect(screen.getByText('± 4 cm')).toBeOnTheScreen();
  await press('measurements-save');
  expect(saved()).toMatchObject({
    ...MEASURES,
    heightCm: 168,
    source: 'estimated',
    errorCm: RANGES,
  });
});

test('without a height the assumed one is named, and a corrected value loses its range', async () => {
  answerEstimates();
  await openApp({ at: ['Measurements'], photo: true });
  await press('measurements-estimate');
  expect(await screen.findByText(/assumed a height of 170 cm/)).toBeOnTheScreen();

  await fill('measurements-chest', '36 in');
  await press('measurements-save');
  expect(saved()).toMatchObject({ chestCm: 91.4, heightCm: null, source: 'edited' });
  expect(saved().errorCm).toEqual({ ...RANGES, chestCm: undefined });
});

test.each([
  ['250', /20 cm to 200 cm/],
  ['', /20 cm to 200 cm/],
  ['wide', /Enter a number/],
])('a waist of "%s" is refused on the waist alone', async (text, message) => {
  await openSaved();
  await fill('measurements-waist', text);
  await press('measurements-save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByTestId('measurements-waist-error')).toBeOnTheScreen();
  expect(saved().waistCm).toBe(80);
});

test('in inches, only what was typed changes', async () => {
  await openSaved({ chestCm: 97.1 }, { profile: { units: 'in' } });
  expect(await screen.findByTestId('measurements-height')).toHaveDisplayValue('5′ 7″');
  await fill('measurements-waist', '30');
  await press('measurements-save');
  expect(saved()).toMatchObject({ chestCm: 97.1, waistCm: 76.2, heightCm: 170 });
});

test('a key above the keypad enters inches, which are converted on blur', async () => {
  await openSaved();
  const waist = await screen.findByTestId('measurements-waist');
  fireEvent(waist, 'focus');
  await fill('measurements-waist', '36');
  await press('unit-key-in');
  expect(waist).toHaveDisplayValue('36 in');

  fireEvent(waist, 'blur');
  expect(waist).toHaveDisplayValue('91.4');
  expect(screen.queryByTestId('unit-key-in')).toBeNull();
});

test.each([
  ['dialog-cancel', 97],
  ['dialog-confirm', 90.5],
])('a new estimate asks before it replaces a correction (%s)', async (choice, chestCm) => {
  answerEstimates();
  await openSaved({ errorCm: { ...RANGES, chestCm: undefined } }, { photo: true });
  await press('measurements-estimate');
  expect(await screen.findByTestId('dialog')).toHaveTextContent(/yourself: chest\./);
  await press(choice);
  await press('measurements-save');
  expect(saved()).toMatchObject({ ...MEASURES, chestCm });
});

test('a save that fails keeps what was typed, and leaving asks first', async () => {
  await openSaved();
  await fill('measurements-hips', '101');
  phone.setOnline(false);
  await press('measurements-save');
  expect(screen.getByTestId('measurements-error')).toHaveTextContent(/Needs connection/);

  await press('header-back');
  await press('dialog-cancel');
  expect(screen.getByTestId('measurements-hips')).toHaveDisplayValue('101');
});
