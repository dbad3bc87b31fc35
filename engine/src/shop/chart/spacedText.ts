import { mode, range, rollup } from 'd3-array';
import { anyOf, fold } from '../words';
import { AMOUNT_PATTERN, amountOf } from './amounts';
import { MOST_COLUMNS } from './chartsIn';
import { isMeasure, isUnit, topicOf } from './headings';
import { isLetterSize } from './sizeNames';
import type { Grid } from './tables';

/** The first words of "extra large", "inside leg" or "pit to pit". */
const OPENING = String.raw`extra |x+ (?=[sl])|inside |(?:(?:arm)?pit|shoulder|waist) to (?=(?:arm)?pit|hem)`;
const WORD = String.raw`(?:${OPENING}){0,3}[^\s(]+(?: ?\([^)]*\))?`;
const TOKEN = new RegExp(`(?:${AMOUNT_PATTERN})(?= |$)|${WORD}`, 'gi');

const tokensOf = (line: string): string[] => line.match(TOKEN) ?? [];
const isValue = (token: string) =>
  amountOf(token) !== null || isLetterSize(token) || /^[-–—]$/.test(token);

const QUALIFIER = anyOf('width circumference girth round size umfang');
const LEADS_ON = anyOf(
  'tour contorno circonferenza obwod largeur ancho larghezza half 1[/⁄]2 to body garment',
);

/** Whether a word belongs to the heading before it: "Tour de" + "poitrine", or "Chest" + "width". */
function continues(heading: string, word: string): boolean {
  const [before, topic] = [topicOf(heading), topicOf(word)];
  const lastWord = fold(heading)
    .replace(/ d[eiu]$/, '')
    .replace(/.* /, '');
  if (!before || LEADS_ON.test(lastWord) || isUnit(word)) return true;
  if (!topic) return !LEADS_ON.test(fold(word));
  return QUALIFIER.test(fold(word)) && (before === 'size') === (topic === 'size');
}

const isLengthOfPart = (heading: string, word: string) =>
  topicOf(word) === 'lengthCm' &&
  !heading.includes(' ') &&
  ['cut', 'other'].includes(topicOf(heading) ?? '');

/** Gathers words into headings. "Sleeve Length" is one or two, so the number of columns decides. */
function headingsOf(words: string[], columns: number): string[] {
  const gather = (joinsLength: boolean) =>
    words.slice(0, MOST_COLUMNS).reduce<string[]>((headings, word) => {
      const last = headings.at(-1);
      const joins = last && (continues(last, word) || (joinsLength && isLengthOfPart(last, word)));
      return joins ? headings.with(-1, `${last} ${word}`) : [...headings, word];
    }, []);
  const apart = gather(false);
  const hasCorner = topicOf(apart[0]) === 'size';
  return apart.length === columns - (hasCorner ? 0 : 1) ? apart : gather(true);
}

/** Cells that only single spaces part, as typing or copying from a PDF leaves them. */
export function spacedGrid(lines: string[]): Grid {
  const tokenised = lines.map(tokensOf);
  const openings = rollup(
    tokenised.filter(tokens => tokens.some(isValue)),
    ({ length }) => length,
    ([first]) => first,
  );
  const rows = tokenised.map(tokens => {
    let start = tokens.findLastIndex(token => !isValue(token)) + 1;
    // "UK 8", "UK 10": a word that opens several rows is part of each size's name.
    if (start === 1 && topicOf(tokens[0]) === 'size' && (openings.get(tokens[0]) ?? 0) > 1) start++;
    const cells = [tokens.slice(0, start).join(' '), ...tokens.slice(start)].filter(Boolean);
    const isRow =
      start < tokens.length && (start === 0 || topicOf(cells[0]) !== null || cells.length > 2);
    return isRow ? cells : null;
  });
  const columns = rows.some(Boolean) ? mode(rows, row => row?.length) : 0;
  return lines.map((line, index) => {
    const isHeader =
      rows.at(index + 1) && tokenised[index].some(token => isMeasure(topicOf(token)));
    return rows[index] ?? (isHeader ? headingsOf(tokenised[index], columns) : [line]);
  });
}

/** One cell on each line, as copying a table in a phone's browser leaves them. */
export function stackedGrid(lines: string[]): Grid {
  const firstValue = lines.findIndex(isValue);
  const start = lines.findLastIndex(
    (cell, index) => index < firstValue && topicOf(cell) === 'size',
  );
  if (start < 0) return [];
  const cells = lines.slice(start, lines.findLastIndex(isValue) + 1);
  const runsAcross = firstValue === start + 1;
  const width = cells.findIndex((cell, index) => index > 0 && isValue(cell) !== runsAcross);
  if (width < 2 || cells.length % width !== 0) return [];
  const notes = [...lines.slice(0, start), ...lines.slice(start + cells.length)].map(note => [
    note,
  ]);
  return [...notes, ...range(0, cells.length, width).map(at => cells.slice(at, at + width))];
}
