import { LIMITS, Refusal, type FoundChart } from '@hemline/domain';
import { CsvError, parse } from 'csv-parse/sync';
import { tidy } from '../words';
import { amountOf } from './amounts';
import { chartsIn, requireCharts } from './chartsIn';
import { isMeasure, topicOf } from './headings';
import { labelledGrid, oneSizeGrid } from './labelledText';
import { isLetterSize } from './sizeNames';
import { spacedGrid, stackedGrid } from './spacedText';
import { isNote, type Grid } from './tables';

const DELIMITERS = ['\t', ';', '|', ','];
/** Enough for the longest chart with each cell on a line of its own. */
const MOST_LINES = 500;

interface Layout {
  grid: Grid;
  /** Whether a row's length can differ from the heading's without leaving its columns in doubt. */
  allows: (cells: number, headings: number) => boolean;
}

function delimitedGrid(text: string, delimiter: string): Grid {
  try {
    const rows = parse(text, { delimiter, bom: true, relaxColumnCount: true, relaxQuotes: true });
    return rows.map(row => row.map(tidy));
  } catch (error) {
    if (error instanceof CsvError) return [];
    throw error;
  }
}

function* layoutsOf(text: string): Generator<Layout> {
  const rawLines = text.split(/[\n\r\u2028]/).filter(line => /[^\s,;]/.test(line));
  if (rawLines.length > MOST_LINES)
    throw new Refusal('chart_too_long', `The text is over ${MOST_LINES} lines.`);
  const lines = rawLines.map(tidy);
  const isEven = (cells: number, headings: number) => cells === headings;
  yield { grid: labelledGrid(lines), allows: isEven };
  for (const delimiter of DELIMITERS.filter(candidate => text.includes(candidate))) {
    const grid = delimitedGrid(rawLines.join('\n'), delimiter);
    yield { grid, allows: (cells, headings) => cells <= headings };
  }
  const aligned = rawLines.map(line => line.trim().split(/\s{2,}/));
  yield { grid: aligned.map(row => row.map(tidy)), allows: isEven };
  yield { grid: spacedGrid(lines), allows: isEven };
  yield { grid: stackedGrid(lines), allows: isEven };
  yield { grid: oneSizeGrid(lines), allows: isEven };
}

const lengthOf = (row: string[]) => row.findLastIndex(Boolean) + 1;
const hasAmounts = (row: string[]) => !isNote(row) && row.some(amountOf);
const isHeading = (cell: string) => topicOf(cell) !== null || isLetterSize(cell);

/** The row that names the columns: the last before the first row of measurements. */
function headerOf(grid: Grid): number {
  const measured = grid.findIndex(
    row => !isNote(row) && row.some(cell => isMeasure(topicOf(cell))),
  );
  const first = grid.findIndex((row, index) => index >= measured && hasAmounts(row));
  return grid.findLastIndex((row, index) => index < first && !isNote(row));
}

/** "Chest:" above a list of sizes heads their one column. */
function withLoneHeading(grid: Grid): Grid {
  const at = grid.findIndex(hasAmounts) - 1;
  const isLone =
    at >= 0 &&
    isNote(grid[at]) &&
    lengthOf(grid[at + 1]) === 2 &&
    isMeasure(topicOf(grid[at].at(0) ?? ''));
  return isLone ? grid.with(at, ['', grid[at][0]]) : grid;
}

/** Copying a table drops its empty top left cell. */
function withCorner(grid: Grid): Grid {
  const at = headerOf(grid);
  const below = grid.slice(at + 1).filter(hasAmounts);
  if (at < 0 || below.some(row => lengthOf(row) !== lengthOf(grid[at]) + 1)) return grid;
  const [first] = grid[at];
  const lacksCorner = topicOf(first) !== 'size' && (isHeading(first) || amountOf(first));
  return lacksCorner ? grid.with(at, ['', ...grid[at]]) : grid;
}

/** The charts in text that was pasted, typed or saved from a spreadsheet. */
export function readChartText(text: string): FoundChart[] {
  if (text.length > LIMITS.pastedCharacters) {
    throw new Refusal('chart_too_long', `The text is over ${LIMITS.pastedCharacters} characters.`);
  }
  let uneven: string[] | undefined;
  for (const layout of layoutsOf(text)) {
    const grid = withCorner(withLoneHeading(layout.grid));
    const charts = chartsIn(grid);
    if (charts.length === 0) continue;
    const header = Math.max(0, headerOf(grid));
    const stray = grid
      .slice(header + 1)
      .find(row => hasAmounts(row) && !layout.allows(lengthOf(row), lengthOf(grid[header])));
    if (!stray) return requireCharts(charts);
    uneven ??= stray;
  }
  if (!uneven) return requireCharts([]);
  const message = `The row "${uneven.join(' | ')}" does not have one cell for each heading. Part the cells with tabs or semicolons.`;
  throw new Refusal('chart_unclear', message);
}
