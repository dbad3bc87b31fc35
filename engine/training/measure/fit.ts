// Summarises ANSUR II for the measurement model. Nothing here is random, so it needs no seed.
// Usage: tsx engine/training/measure/fit.ts FOLDER_WITH_THE_TWO_CSV_FILES
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { covariance, Matrix } from 'ml-matrix';
import { DIMENSIONS, type Dimension, type Population } from '../../src/measure/dimensions';

/** The survey's columns, in millimetres. */
type Subject = Record<string, number>;

/** A chest is a rounded box in section, whose outline is this much longer than an ellipse's. */
const CHEST_BOXINESS = 1.11;
/** A thigh is deeper than it is wide. Necks and calves are round. */
const THIGH_GIRTH_IN_WIDTHS = 3.35;

/** The survey's own chest breadth is taken with calipers pressed to the ribs, which no photo shows. */
function chestWidth({ chestcircumference, chestdepth }: Subject): number {
  const ellipse = chestcircumference / CHEST_BOXINESS / Math.PI;
  return (2 * ellipse ** 1.5 - chestdepth ** 1.5) ** (1 / 1.5);
}

function dimensionsOf(subject: Subject): Record<Dimension, number> {
  return {
    shouldersCm: subject.biacromialbreadth,
    chestCm: subject.chestcircumference,
    waistCm: subject.waistcircumference,
    hipsCm: subject.buttockcircumference,
    legCm: subject.crotchheight,
    height: subject.stature,
    neckWidth: subject.neckcircumference / Math.PI,
    deltoidWidth: subject.bideltoidbreadth,
    chestWidth: chestWidth(subject),
    waistWidth: subject.waistbreadth,
    hipWidth: subject.hipbreadth,
    thighWidth: subject.thighcircumference / THIGH_GIRTH_IN_WIDTHS,
    calfWidth: subject.calfcircumference / Math.PI,
  };
}

async function summarise(file: string): Promise<Population> {
  const subjects = parse<Subject>(await readFile(file, 'latin1'), { columns: true, cast: true });
  const logs = new Matrix(
    subjects.map(dimensionsOf).map(mm => DIMENSIONS.map(name => Math.log(mm[name] / 10))),
  );
  const rounded = (values: number[]) => values.map(value => Number(value.toFixed(6)));
  return {
    mean: rounded(logs.mean('column')),
    covariance: covariance(logs).to2DArray().map(rounded),
  };
}

const [folder] = process.argv.slice(2);
const populations = {
  women: await summarise(join(folder, 'ansur2_female.csv')),
  men: await summarise(join(folder, 'ansur2_male.csv')),
};
await writeFile(
  new URL('../../src/measure/populations.json', import.meta.url),
  JSON.stringify(populations),
);
