// Each test edits a generated figure's pixels and labels to simulate clothes that hide part of the body.
import { drawFigure } from '@hemline/dev/samples/figure';
import { sampleGarment } from '@hemline/dev/samples/garments';
import { describe, expect, test } from 'vitest';
import {
  between,
  distance,
  distanceToPath,
  evenSteps,
  middleOf,
  pointAt,
  SIDES,
} from '../geometry';
import { readPerson } from '../person';
import { Region } from '../person/reading';
import { areaOf, colourGap, decodePicture, maskWhere, sampleCoarse, valueAt } from '../raster';
import { dressWearer } from './dress';
import { getPixelColour } from './regionColour';
import { studyWearer } from './wearer';

const HEIGHT = 640;
const PIXELS_PER_CM = HEIGHT / 198;
const GREEN = [31, 157, 58];
const RED = [200, 30, 30];
const PURPLE = [122, 31, 160];

const bytes = await drawFigure({
  top: 'tee',
  topColour: '#1f9d3a',
  bottomColour: '#7a1fa0',
  height: HEIGHT,
});
const figure = await readPerson(await decodePicture(bytes, HEIGHT));
const { pose } = figure;

function paintRegion(source, region, colour, isInside) {
  const person = structuredClone(source);
  const { width } = person.photo;
  person.regions.data.forEach((current, pixel) => {
    if (!isInside({ x: pixel % width, y: Math.floor(pixel / width) }, current)) return;
    person.regions.data[pixel] = region;
    person.matte.data[pixel] = 255;
    person.photo.data.set(colour, pixel * 4);
  });
  return person;
}

/** `end` is 0 at the wrist and 1 at the knuckles. */
function addSleeves(source, end) {
  return paintRegion(source, Region.upper, GREEN, (point, current) =>
    SIDES.some(side => {
      const cuff = between(pose.wrist[side], pose.knuckles[side], end);
      const bone = [pose.shoulder[side], pose.elbow[side], cuff];
      return (
        current === Region.skin &&
        point.y < cuff.y &&
        distanceToPath(point, bone) < 8 * PIXELS_PER_CM
      );
    }),
  );
}

function addRectangle(source, region, colour, fromY, toY) {
  return paintRegion(
    source,
    region,
    colour,
    ({ x, y }) => y > fromY && y < toY && Math.abs(x - middleOf(pose.hip).x) < 21 * PIXELS_PER_CM,
  );
}

async function renderTryOn(person, garmentName) {
  const garment = (await sampleGarment(garmentName, '#2456c8')).reading;
  const { picture } = await dressWearer(
    studyWearer(person, {}),
    [{ garment, size: {} }],
    person.photo,
    1,
  );
  return ({ x, y }) => getPixelColour(picture, Math.round(y) * picture.width + Math.round(x));
}

const isSkinColour = ([red, green, blue]) => red > green + 15 && green > blue + 10;

describe('long sleeves', () => {
  test('a redrawn forearm reaches a hand that the cuff half covers', async () => {
    const getColour = await renderTryOn(addSleeves(figure, 0.5), 'vest');
    const forearm = [pose.elbow.left, pose.wrist.left, pose.knuckles.left];
    const colours = evenSteps(0, 0.9, 40).map(share => getColour(pointAt(forearm, share)));
    expect(colours.filter(colour => !isSkinColour(colour))).toEqual([]);
  });

  test('an arm with no visible hand ends behind the trunk', () => {
    const { arms, flanks } = studyWearer(addSleeves(figure, 4), {}).body;
    const wrist = pointAt(arms.left.outer, 1);
    expect(wrist.x).toBeGreaterThan(flanks.left(wrist.y));
  });

  test('a bare arm keeps its pose', () => {
    const { arms, observedArms } = studyWearer(figure, {}).body;
    expect(arms).toEqual(observedArms);
  });
});

describe('long hems', () => {
  test.each([
    ['a top', Region.upper],
    ['a skirt', Region.lower],
  ])('trousers replace coat tails that are labelled as %s', async (_, region) => {
    const sleeved = addSleeves(figure, 0);
    const coated = addRectangle(sleeved, region, GREEN, pose.hip.left.y, pose.knee.left.y);
    const getColour = await renderTryOn(coated, 'vest');
    const thigh = between(pose.hip.left, pose.knee.left, 0.6);
    expect(colourGap(getColour(thigh), PURPLE)).toBeLessThan(50);
  });

  test('a foot under a floor-length skirt is given a dark shoe', async () => {
    const skirted = addRectangle(
      figure,
      Region.lower,
      PURPLE,
      pose.hip.left.y,
      pose.toe.left.y + 15,
    );
    const getColour = await renderTryOn(skirted, 'skirt');
    expect(Math.max(...getColour(pose.toe.left))).toBeLessThan(90);
  });
});

describe('a garment with an opening', () => {
  /** Cuts a slit beside the centre, from the top to `depthShare` of the garment's length. */
  async function measureOldTopAreaCm2(garmentName, depthShare) {
    const garment = structuredClone((await sampleGarment(garmentName, '#2456c8')).reading);
    const { width, height, data } = garment.cutout;
    for (let row = 0; row < height * depthShare; row++) {
      data.fill(0, Math.round((row + 0.42) * width) * 4, Math.round((row + 0.48) * width) * 4);
    }
    const { picture } = await dressWearer(
      studyWearer(figure, {}),
      [{ garment, size: {} }],
      figure.photo,
      1,
    );
    const greenPixels = maskWhere(
      picture,
      pixel => colourGap(getPixelColour(picture, pixel), GREEN) < 50,
    );
    return areaOf(greenPixels) / PIXELS_PER_CM ** 2;
  }

  test('the old top stays under a shirt that is open off centre', async () => {
    expect(await measureOldTopAreaCm2('shirt', 1)).toBeGreaterThan(40);
  });

  test('the old top comes off under a dress with a plunging neckline', async () => {
    expect(await measureOldTopAreaCm2('dress', 0.33)).toBeLessThan(2);
  });
});

describe('a bag in the hand', () => {
  const centre = {
    x: pose.knuckles.left.x - 8 * PIXELS_PER_CM,
    y: pose.knuckles.left.y + 22 * PIXELS_PER_CM,
  };
  const isOnBag = point => distance(point, centre) < 12 * PIXELS_PER_CM;
  const withBag = paintRegion(figure, Region.carried, RED, isOnBag);
  const upperHalf = { x: centre.x, y: centre.y - 5 * PIXELS_PER_CM };

  test('stays', async () => {
    const getColour = await renderTryOn(withBag, 'jeans');
    expect(getColour(upperHalf)).toEqual(RED);
  });

  test('is erased whole if half of it is labelled as the old trousers', async () => {
    const mislabelled = paintRegion(
      withBag,
      Region.lower,
      RED,
      point => isOnBag(point) && point.y > centre.y,
    );
    const getColour = await renderTryOn(mislabelled, 'jeans');
    expect(colourGap(getColour(upperHalf), RED)).toBeGreaterThan(100);
  });
});

describe('parser errors', () => {
  const getRegionAt = ({ regions, origin }, { x, y }) =>
    valueAt(regions, x - origin.x, y - origin.y);
  const belly = between(middleOf(pose.shoulder), middleOf(pose.hip), 0.45);
  const isOnBelly = point => distance(point, belly) < 4 * PIXELS_PER_CM;

  test('a fold of a pink top that is labelled as skin becomes cloth', () => {
    const pink = [235, 190, 200];
    const dyed = paintRegion(figure, Region.upper, pink, (_, region) => region === Region.upper);
    const { stage } = studyWearer(paintRegion(dyed, Region.skin, pink, isOnBelly), {});
    expect(getRegionAt(stage, belly)).toBe(Region.upper);
  });

  test('a patch of top on the thigh becomes trousers', () => {
    const thigh = between(pose.hip.left, pose.knee.left, 0.5);
    const isOnThigh = point => distance(point, thigh) < 3 * PIXELS_PER_CM;
    const { stage } = studyWearer(paintRegion(figure, Region.upper, PURPLE, isOnThigh), {});
    expect(getRegionAt(stage, thigh)).toBe(Region.lower);
  });

  test('hair that is not attached to the head becomes cloth', () => {
    const { stage } = studyWearer(paintRegion(figure, Region.hair, GREEN, isOnBelly), {});
    expect(getRegionAt(stage, belly)).toBe(Region.upper);
  });
});

describe('folds of the old top', () => {
  const chest = between(middleOf(pose.shoulder), middleOf(pose.hip), 0.35);
  const dyeRows = (colour, isDyed) =>
    paintRegion(
      figure,
      Region.upper,
      colour,
      ({ y }, region) => region === Region.upper && isDyed(y),
    );

  test('a shadow on a plain top is extracted', () => {
    const shaded = dyeRows([25, 126, 46], y => Math.abs(y - chest.y) < PIXELS_PER_CM);
    const { oldFolds, stage } = studyWearer(shaded, {});
    expect(sampleCoarse(oldFolds, chest.x - stage.origin.x, chest.y - stage.origin.y)).toBeLessThan(
      -0.05,
    );
  });

  test('stripes are not taken for folds', () => {
    const striped = dyeRows([240, 240, 240], y => y % 12 < 6);
    expect(studyWearer(striped, {}).oldFolds).toBeNull();
  });
});
