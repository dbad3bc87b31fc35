import { max, range } from 'd3-array';
import { amountOf } from './amounts';
import { isMeasure, isTaille, isUnit, topicOf } from './headings';
import { isLetterSize } from './sizeNames';

/** Rows of tidy cells, as a page, a paste or a picture lays them out. */
export type Grid = string[][];

export interface Column {
  /** From the outermost heading to the one nearest the cells. */
  headings: string[];
  cells: string[];
}

/** A chart turned so that each size is a row, whichever way the shop had it. */
export interface Table {
  columns: Column[];
  /** The lines of text above it. */
  captions: string[];
}

const namesMeasure = (cell: string) => isMeasure(topicOf(cell));
const isAmount = (cell: string) => amountOf(cell) !== null;
const filled = (row: string[]) => row.filter(Boolean);

/** A title or a footnote: one text in the first cell, or spread over them all. */
export function isNote(row: string[]): boolean {
  const texts = new Set(filled(row));
  return texts.size === 0 || (texts.size === 1 && row[0] !== '' && !isAmount(row[0]));
}

/** "Chest, 90, 94, 98": the sizes then run across. */
function isMeasureRow(row: string[]): boolean {
  const label = row.findIndex(namesMeasure);
  const rest = filled(row.slice(label + 1));
  return (
    label >= 0 &&
    rest.some(isAmount) &&
    !rest.some(cell => cell !== row[label] && namesMeasure(cell))
  );
}

function columnsOf(rows: Grid): Grid {
  return range(max(rows, row => row.length) ?? 0).map(index =>
    rows.map(row => row.at(index) ?? ''),
  );
}

/** A heading merged over its "cm" and "in" is written above only the first of them. */
function shareHeadings(columns: Column[]): Column[] {
  return columns.map(({ headings, cells }, index) => {
    const isBare = index > 0 && headings.length > 0 && headings.every(isUnit);
    const shared = isBare ? columns[index - 1].headings.filter(heading => !isUnit(heading)) : [];
    return { headings: [...shared, ...headings], cells };
  });
}

interface Section {
  captions: string[];
  rows: Grid;
}

function splitWhere(
  grid: Grid,
  startsAnother: (row: string[], above: Grid, next: string[]) => boolean,
): Section[] {
  const sections: Section[] = [];
  let captions: string[] = [];
  for (const [index, row] of grid.entries()) {
    if (isNote(row)) {
      captions.push(...filled(row).slice(0, 1));
      continue;
    }
    const open = sections.at(-1);
    if (open && !startsAnother(row, open.rows, grid.at(index + 1) ?? [])) open.rows.push(row);
    else sections.push({ captions, rows: [row] });
    captions = [];
  }
  return sections;
}

function tablesDown(grid: Grid): Table[] {
  const isHeader = (row: string[]) =>
    row.some((cell, at) => namesMeasure(cell) || (at > 0 && isTaille(cell)));
  const hasAmounts = (row: string[]) => row.some(isAmount);
  return splitWhere(grid, (row, above) => isHeader(row) && above.some(hasAmounts)).flatMap(
    ({ captions, rows }) => {
      const header = rows.findLastIndex(isHeader);
      const first = rows.findIndex((row, index) => index > header && hasAmounts(row));
      if (header < 0 || first < 0) return [];
      const columns = columnsOf(rows).map(cells => ({
        headings: filled(cells.slice(Math.max(0, header - 1), first)),
        cells: cells.slice(first),
      }));
      const above = rows.slice(0, header).map(row => filled(row).join(' '));
      return [{ captions: [...above, ...captions], columns: shareHeadings(columns) }];
    },
  );
}

function tablesAcross(grid: Grid): Table[] {
  const isLettered = (row: string[]) => row.filter(isLetterSize).length > 1;
  const listsSizesAgain = (row: string[], above: Grid, next: string[]) => {
    if (isMeasureRow(row) || (!isLettered(row) && !isMeasureRow(next))) return false;
    const measured = above.filter(isMeasureRow);
    const isRepeat =
      (isLettered(row) && above.some(isLettered)) ||
      (topicOf(row[0]) === 'size' && row[0] === above[0][0] && !isTaille(row[0]));
    return measured.some(([label]) => isRepeat || label === next[0]);
  };
  return splitWhere(grid, listsSizesAgain).flatMap(({ captions, rows }) => {
    const starts = rows.filter(isMeasureRow).map(row => {
      const label = row.findIndex(namesMeasure);
      return row.findIndex((cell, index) => index > label && isAmount(cell));
    });
    if (starts.length === 0) return [];
    const first = Math.min(...starts);
    const columns = columnsOf(columnsOf(rows)).map(row => ({
      headings: filled(row.slice(0, first)),
      cells: row.slice(first),
    }));
    return [{ captions, columns: shareHeadings(columns) }];
  });
}

/** Each chart in a grid, which may hold several, one below another. */
export function tablesIn(grid: Grid): Table[] {
  return grid.some(isMeasureRow) ? tablesAcross(grid) : tablesDown(grid);
}
