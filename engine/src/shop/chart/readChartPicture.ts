import type { FoundChart } from '@hemline/domain';
import { padBox } from '../../raster';
import { overlapOf } from '../ocr/ink';
import { levelText } from '../ocr/level';
import { decodeForReading, readBoxes, type Phrase } from '../ocr/readText';
import { chartsIn, requireCharts } from './chartsIn';
import { emptyCells, gridOf } from './pictureLayout';
import { mendRun } from './sizeNames';
import type { Grid } from './tables';

/** Slips that only make sense to undo in a table of numbers. */
const SLIPS: [RegExp, string][] = [
  // 35¼ comes out as 351/4, 3514, 35V4 or 35¼4.
  [
    /(?<![\d.,])(1?\d\d(?=.[/V])|[2-6]\d)(1(?=\D*[248])|3(?=\D*[48])|[57](?=\D*8))[/V]*([248])(?!\d)/g,
    '$1 $2/$3',
  ],
  [/(?<=\d\d)[/V]+([248])(?!\d)/g, ' 1/$1'],
  [/(?<=[¼-¾])[24](?!\d)/g, ''],
  [/(?<=\d)[oO](?![a-bd-z])|^[oO](?=[xX]?L?$)/g, '0'],
  [/(?<![a-zA-Z])[lI](?=\d)|(?<=\d)[lI](?![a-zA-Z])/g, '1'],
  [/(?<=\d)([.,]) (?=\d(?!\d))/g, '$1'],
];

const mended = (phrase: Phrase): Phrase => ({
  ...phrase,
  text: SLIPS.reduce((text, [slip, meant]) => text.replace(slip, meant), phrase.text),
});

/** Mends the run of sizes, whether it goes across a row or down a column. */
function withSizesMended(grid: Grid): Grid {
  const rows = grid.map(([label, ...cells]) => [label, ...mendRun(cells)]);
  const measured = rows.filter(row => row.slice(2).some(cell => /^\d/.test(cell)));
  for (const [index, name] of mendRun(measured.map(row => row[1])).entries())
    measured[index][1] = name;
  return rows;
}

/** The charts in a screenshot or a photo. */
export async function readChartPicture(bytes: Uint8Array): Promise<FoundChart[]> {
  const { picture, boxes } = await levelText(await decodeForReading(bytes));
  const found = (await readBoxes(picture, boxes)).map(mended);
  const gaps = emptyCells(found).map(cell => padBox(cell, 0.3 * cell.height, picture));
  const isNew = (phrase: Phrase) =>
    found.every(
      other => overlapOf(other, phrase) <= 0 || Math.abs(other.top - phrase.top) > phrase.height,
    );
  const missed = (await readBoxes(picture, gaps)).map(mended).filter(isNew);
  return requireCharts(chartsIn(withSizesMended(gridOf([...found, ...missed]))));
}
