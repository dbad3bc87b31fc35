import { expect, test } from 'vitest';
import { blankField, fieldOf } from '../../raster';
import { locate } from './landmarks';
import { symmetriseLandmarks } from './symmetrise';
import { LANDMARKS } from './vocabulary';

const SIZE = { width: 32, height: 32 };

/** The left armpit is most likely on row 3 and perhaps on row 12, where the right one is. */
function createSurvey(isCloth) {
  const landmarks = LANDMARKS.map(() => blankField(SIZE));
  const [left, right] = ['left', 'right'].map(
    side => landmarks[LANDMARKS.indexOf(`armpit.${side}`)],
  );
  left.data[3 * 32 + 6] = 0.7;
  left.data[12 * 32 + 6] = 0.3;
  right.data[12 * 32 + 25] = 1;
  const backdrop = fieldOf(SIZE, cell => Number(!isCloth(cell % 32, cell >> 5)));
  return { view: { ...SIZE, left: 0, top: 0 }, labels: [backdrop], landmarks };
}

test('on a symmetric outline, a key point goes opposite its twin', () => {
  const survey = symmetriseLandmarks(createSurvey(x => x >= 6 && x <= 25));
  expect(locate(survey, 'armpit.left').y).toBeCloseTo(12);
});

test('on a lopsided outline, a key point stays where it was found', () => {
  const survey = symmetriseLandmarks(createSurvey((x, y) => x < y));
  expect(locate(survey, 'armpit.left').y).toBeCloseTo(3);
});
