import { greatest, least, max, median, pairs, sort } from 'd3-array';
import type { Box } from '../../raster';
import { bottomOf, centreOf, overlapOf, rightOf, unionOf } from '../ocr/ink';
import { linesOf, type Phrase } from '../ocr/readText';
import { amountOf } from './amounts';
import { isMeasure, isUnit, topicOf } from './headings';
import { isLetterSize } from './sizeNames';
import type { Grid } from './tables';

const isAmount = ({ text }: Phrase) => amountOf(text) !== null;
const isLetter = ({ text }: Phrase) => isLetterSize(text);
const isValue = (phrase: Phrase) => isAmount(phrase) || isLetter(phrase);
const listsSizes = (line: Phrase[]) => line.filter(isLetter).length > 1;
const holdsValues = (line: Phrase[]) => line.some(isAmount) || listsSizes(line);
const apart = (a: Box, b: Box) => Math.abs(centreOf(a).x - centreOf(b).x);

/** Numbers and size letters that stand above one another. */
function columnsOf(lines: Phrase[][]): Box[] {
  const stacks: Phrase[][] = [];
  // The fullest lines go first, so that a stray wide number cannot bridge two columns.
  for (const value of sort(
    lines.map(line => line.filter(isValue)),
    ({ length }) => -length,
  ).flat()) {
    const stack = greatest(stacks, ([first]) => overlapOf(first, value));
    if (stack && overlapOf(stack[0], value) > 0) stack.push(value);
    else stacks.push([value]);
  }
  const tallest = max(stacks, ({ length }) => length) ?? 0;
  const isColumn = (stack: Phrase[]) =>
    stack.length >= 0.3 * tallest && (stack.length > 1 || stack.some(isAmount));
  return sort(stacks.filter(isColumn).map(unionOf), ({ left }) => left);
}

/** Where a table has a place and nothing was found in it. The detector passes over lone letters. */
export function emptyCells(phrases: Phrase[]): Box[] {
  const lines = linesOf(phrases);
  const rows = lines.filter(holdsValues);
  return columnsOf(rows).flatMap(column =>
    rows
      .filter(row => row.every(phrase => overlapOf(phrase, column) <= 0))
      .map(row => {
        const { top, height } = least(row.filter(isValue), value => apart(value, column)) ?? row[0];
        return { ...column, top, height };
      }),
  );
}

/** A row's label may wrap onto a line of its own, just above or below its numbers. */
function gatherLabels(lines: Phrase[][], isLabel: (phrase: Phrase) => boolean): Phrase[][] {
  const rows = lines.map(line => [...line]);
  const gap = (a: Box, b: Box) => Math.max(a.top - bottomOf(b), b.top - bottomOf(a));
  for (const [index, line] of lines.entries()) {
    if (!line.every(isLabel)) continue;
    const box = unionOf(line);
    const nearest = least(rows.filter(holdsValues), row => gap(unionOf(row), box));
    if (nearest && gap(unionOf(nearest), box) < 0.9 * box.height)
      nearest.push(...rows[index].splice(0));
  }
  return rows.filter(row => row.length > 0);
}

const textOf = (phrases: Phrase[]) =>
  linesOf(phrases)
    .flat()
    .map(({ text }) => text)
    .join(' ');

/** Sets the phrases of a picture out as rows and columns. The first column holds the rows' labels. */
export function gridOf(phrases: Phrase[]): Grid {
  const columns = columnsOf(linesOf(phrases).filter(holdsValues));
  if (columns.length === 0) return [];
  const pitch = median(pairs(columns, apart)) ?? 4 * columns[0].width;
  const table = unionOf(columns);
  const isLabel = (phrase: Phrase) => rightOf(phrase) < table.left;
  const inTable = phrases.filter(({ left }) => left < rightOf(table) + pitch / 2);
  const rows = gatherLabels(linesOf(inTable), isLabel);

  const cellsOf = (row: Phrase[]) => {
    const placed = row.filter(phrase => !isLabel(phrase));
    const homes = placed.map(phrase => greatest(columns, column => overlapOf(column, phrase)));
    return columns.map(column => textOf(placed.filter((_, index) => homes[index] === column)));
  };
  return rows.map((row, index) => {
    const label = textOf(row.filter(isLabel));
    const spansColumns = (phrase: Phrase) =>
      columns.filter(column => overlapOf(column, phrase) > 0).length > 1;
    const below = cellsOf(rows.at(index + 1) ?? []);
    if (row.length === 1 && spansColumns(row[0]) && !below.some(isUnit)) return [row[0].text];
    // A size over two columns of numbers, or a heading over its "cm" and "in", belongs to both.
    const merged = row.filter(listsSizes(row) ? isLetter : ({ text }) => isMeasure(topicOf(text)));
    const cells = cellsOf(row).map((cell, at) => {
      const nearest = least(merged, phrase => apart(phrase, columns[at]));
      const isCovered = nearest && apart(nearest, columns[at]) < 0.85 * pitch;
      return cell === '' && isCovered && (listsSizes(row) || isUnit(below[at]))
        ? nearest.text
        : cell;
    });
    return [label, ...cells];
  });
}
