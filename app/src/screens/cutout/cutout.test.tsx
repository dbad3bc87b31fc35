import { garments, previewGarmentCall, rereadGarmentCall } from '@hemline/domain';
import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { aCutout, aGarment, layOut, openApp, press, screen, server } from '../../../jest';

/** Shows the cut-out 300 points square. Returns a way to save and see the corrections sent. */
async function openCutout(cutout = aCutout()) {
  const garment = server.put(garments, aGarment({ cutout }));
  server.answer(previewGarmentCall, () => ({ ...cutout, uri: 'data:image/png;base64,' }));
  const reread = server.answer(rereadGarmentCall, () => garment);
  await openApp({ at: ['Cutout', { id: garment.id }] });
  await layOut('cutout-canvas', 352, 500);
  return async () => {
    await press('cutout-save');
    return reread.mock.lastCall[0].corrections;
  };
}

test('a dragged handle follows the finger, and stops at the edge of the picture', async () => {
  const save = await openCutout();
  act(() =>
    fireGestureHandler(getByGestureTestId('cutout-handle-hemLeft-drag'), [
      { state: State.BEGAN, absoluteX: 100, absoluteY: 400 },
      { state: State.ACTIVE, absoluteX: 102, absoluteY: 402 },
      { state: State.ACTIVE, absoluteX: 130, absoluteY: 700 },
    ]),
  );
  expect((await save()).handles).toEqual({ hemLeft: { x: expect.closeTo(0.3), y: 1 } });
});

test('a handle can be moved without a gesture', async () => {
  const save = await openCutout();
  await press('cutout-handle-hemRight');
  expect(screen.getByText('Right end of the hem')).toBeOnTheScreen();
  await press('cutout-nudge-up');
  await press('cutout-nudge-up');
  expect((await save()).handles).toEqual({ hemRight: { x: 0.8, y: expect.closeTo(0.88) } });
});

test('a turn or another piece forgets the handles moved on the earlier cut-out', async () => {
  const save = await openCutout(aCutout({ wornPieces: ['top', 'bottom'] }));
  await press('cutout-handle-hemRight');
  await press('cutout-nudge-left');
  await press('cutout-rotate');
  await press('cutout-piece-bottom');
  expect(await save()).toEqual({ quarterTurns: 1, wornPiece: 'bottom' });
});
