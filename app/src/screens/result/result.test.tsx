import { discardTryOnCall, garments, tryOns } from '@hemline/domain';
import { fireEvent } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import {
  aGarment,
  aResult,
  aTryOn,
  layOut,
  openApp,
  phone,
  press,
  screen,
  server,
  wait,
} from '../../../jest';

async function openResult(changes, options) {
  const tryOn = server.put(tryOns, aTryOn(server.put(garments, aGarment()), changes));
  await openApp({ at: ['Result', { id: tryOn.id }], ...options });
  return tryOn;
}

const SMALL = aResult('S', {
  fit: 'fitted',
  ease: { chestCm: -3 },
  hem: { landmark: 'hip', aboveCm: 0.4 },
  approximate: true,
});

test('each size has its own fit, ease and hem, and is the one that is shared', async () => {
  await openResult({ sizes: ['S', 'M', 'L'], stage: 'otherSizes', results: [aResult('M'), SMALL] });
  expect(await screen.findByRole('radio', { name: 'M, Recommended' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'L, Drawing…' })).toBeDisabled();
  expect(screen.getByTestId('result-fit')).toHaveTextContent(
    /Regular fit.*3 cm to spare.*4 cm below the hip/,
  );

  await press('result-size-S');
  expect(screen.getByTestId('result-fit')).toHaveTextContent(
    /Fitted.*Approximate.*Too tight by 3 cm.*Ends at the hip/,
  );
  await press('result-share');
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*S\.jpg$/),
    expect.anything(),
  );
});

test('a screen reader can move the slider', async () => {
  const tryOn = await openResult({}, { photo: true });
  server.put(tryOns, { ...tryOn, photoId: phone.referencePhotoIds()[0] });
  const slider = await screen.findByTestId('result-slider');
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(slider).toHaveAccessibilityValue({ now: 80 });
});

test('without the photo it was made from, the result shows alone and can be zoomed', async () => {
  await openResult();
  expect(await screen.findByTestId('result-alone')).toBeOnTheScreen();

  await press('result-zoom');
  await layOut('zoom-picture', 390, 700);
  await press('zoom-in');
  await wait(500);
  expect(screen.getByTestId('zoom-picture')).toHaveAnimatedStyle({
    transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1.6 }],
  });
});

test('a result can be saved, and discarded later', async () => {
  const discard = server.answer(discardTryOnCall, () => null);
  const { id } = await openResult();
  await press('result-keep');
  expect(server.get(tryOns, id).status).toBe('kept');

  await press('result-discard');
  await press('dialog-confirm');
  expect(discard).toHaveBeenCalledWith({ tryOnId: id });
  expect(await screen.findByTestId('wardrobe-screen')).toBeOnTheScreen();
});

test('a failure tells of the refund, and leads to what to change and then back to Try on', async () => {
  await openResult({ status: 'failed', failure: 'render_distorted', results: [], resultUrl: null });
  expect(await screen.findByTestId('result-failed')).toHaveTextContent(/stretched.*refunded/);

  await press('result-fix');
  await press('cutout-save');
  expect(await screen.findByTestId('try-on-screen')).toBeOnTheScreen();
});

test('girths that the chart does not give are named as approximate', async () => {
  await openResult({ results: [aResult('M', { estimatedGirths: ['waistCm', 'hipsCm'] })] });
  expect(await screen.findByTestId('result-basis')).toHaveTextContent(/Approximate: waist, hips/);
});

test('a garment without a chart is never called too tight', async () => {
  const fit = { fit: 'fitted', ease: { chestCm: -1 }, hasChart: false };
  await openResult({ sizes: [], results: [aResult(null, fit)] });
  expect(await screen.findByTestId('ease-chest')).toHaveTextContent('Snug chestCut close');
});
