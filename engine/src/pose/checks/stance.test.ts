import { expect, test } from 'vitest';
import { stanceFailures } from './stance';

const pair = (halfWidth, y, x = 0) => ({
  left: { x: x - halfWidth, y },
  right: { x: x + halfWidth, y },
});
const standing = {
  shoulder: pair(17, 0),
  hip: pair(9, 50),
  knee: pair(9, 90),
  ankle: pair(9, 128),
};
const sitting = { ...standing, knee: pair(12, 58), ankle: pair(10, 98) };

test.each([
  ['facing the camera', standing, []],
  ['in profile', { ...standing, shoulder: pair(4, 0) }, ['side_view']],
  ['facing away', { ...standing, shoulder: pair(-17, 0) }, ['back_view']],
  ['sitting', sitting, ['not_standing']],
  ['leaning far over', { ...standing, shoulder: pair(17, 10, 30) }, ['not_standing']],
])('judges someone %s', (_, pose, failures) => {
  expect(stanceFailures(pose, true)).toEqual(failures);
});

test('does not judge legs that are out of the picture', () => {
  expect(stanceFailures(sitting, false)).toEqual([]);
});
