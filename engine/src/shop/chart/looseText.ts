import { mode, range, rollup } from 'd3-array';
import { anyOf, fold } from '../words';
import { AMOUNT_PATTERN, amountOf } from './amounts';
import { isMeasure, isUnit, topicOf } from './headings';
import { isLetterSize } from './sizeNames';
import type { Grid } from './tables';

const PAIR = new RegExp(
  String.raw`(\dX+[SL]?|\p{L}[^\d:=,;|]{0,40}?)[:= -]+(${AMOUNT_PATTERN})(?!X)`,
  'giu',
);
const LABELLED = /^[-•*· ]*(?:size[: ]+)?([^:]{1,24}(?=:(?! ?\d+[^\dX]))|[^\s:]+)[:\s–=-]+(.*)$/i;

const NUMBER_FIRST = new RegExp(String.raw`(${AMOUNT_PATTERN}) (\p{L}[\p{L} ]{0,40})`, 'giu');

/** Each name with its number, from "bust 92 cm" or "92 cm bust". */
function pairsIn(text: string) {
  const ordered = /^\d(?!X)/i.test(text) ? text.replace(NUMBER_FIRST, '$2 $1 ') : text;
  return Array.from(ordered.matchAll(PAIR), ([, name, amount]) => [name.trim(), amount] as const);
}

/** The measures of a single piece, as a second-hand listing gives them. */
export function oneSizeGrid(lines: string[]): Grid {
  const pairs = lines.flatMap(pairsIn);
  const digitsIn = (texts: string[]) => texts.join('').replace(/\D/g, '');
  const [names, amounts] = [pairs.map(([name]) => name), pairs.map(([, amount]) => amount)];
  const measures = names.map(topicOf).filter(isMeasure);
  const isWhole =
    new Set(measures).size === measures.length &&
    digitsIn(amounts) === digitsIn(lines) &&
    !names.some(isLetterSize);
  return isWhole
    ? [
        ['', ...names],
        ['OS', ...amounts],
      ]
    : [];
}

/** Lines that name each number: "M: bust 92 cm, length 61 cm", or "Bust: S 88, M 92". */
export function labelledGrid(lines: string[]): Grid {
  const rows = lines.map(line => {
    const [, label = '', rest = ''] = LABELLED.exec(line) ?? [];
    const pairs = pairsIn(rest);
    const isOfMeasure = isMeasure(topicOf(label));
    const isOfSize = isLetterSize(label) || /^(?:[a-z]{1,3} ?)?\d+$|^one size$/i.test(label);
    const isRow = pairs.some(([name]) =>
      isOfMeasure ? isLetterSize(name) : isOfSize && isMeasure(topicOf(name)),
    );
    return {
      line,
      label,
      cells: new Map(isRow ? pairs.map(([name, amount]) => [name.toUpperCase(), amount]) : []),
    };
  });
  const names = [...new Set(rows.flatMap(({ cells }) => [...cells.keys()]))];
  const listed = rows.filter(({ cells }) => cells.size > 0);
  return [
    ['', ...names],
    ...listed.map(({ label, cells }) => [label, ...names.map(name => cells.get(name) ?? '')]),
    ...rows.filter(({ cells }) => cells.size === 0).map(({ line }) => [line]),
  ];
}

const TOKEN = new RegExp(
  String.raw`(?:${AMOUNT_PATTERN})(?= |$)|(?:extra |x+ (?=[sl])|inside |(?:\w*pit|shoulder|waist) to (?=\w*pit|hem)){0,3}[^\s(]+(?: ?\([^)]*\))?`,
  'gi',
);
const tokensOf = (line: string) => line.match(TOKEN) ?? [];
const isValue = (token: string) =>
  amountOf(token) !== null || isLetterSize(token) || /^[-–—]$/.test(token);

const QUALIFIER = anyOf('width circumference girth round size umfang');
const LEADS_ON = anyOf(
  'tour contorno circonferenza obwod largeur ancho larghezza half 1[/⁄]2 to body garment',
);

/** Gathers words into headings. "Sleeve Length" is one or two, so the number of columns decides. */
function headingsOf(words: string[], columns: number): string[] {
  const gather = (joinsLength: boolean) =>
    words.reduce<string[]>((headings, word) => {
      const last = headings.at(-1) ?? '';
      const [before, topic] = [topicOf(last), topicOf(word)];
      const isOpen =
        last !== '' &&
        (!before ||
          LEADS_ON.test(
            fold(
              last
                .replace(/ d[eiu]$/, '')
                .split(' ')
                .at(-1) ?? '',
            ),
          ));
      const trails =
        isUnit(word) ||
        (!topic && !LEADS_ON.test(fold(word))) ||
        (QUALIFIER.test(fold(word)) && (before === 'size') === (topic === 'size')) ||
        (joinsLength &&
          !last.includes(' ') &&
          topic === 'lengthCm' &&
          (before === 'cut' || before === 'other'));
      return last && (isOpen || trails)
        ? headings.with(-1, `${last} ${word}`)
        : [...headings, word];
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
    if (start === 1 && topicOf(tokens[0] ?? '') === 'size' && (openings.get(tokens[0]) ?? 0) > 1)
      start++;
    const cells = [tokens.slice(0, start).join(' '), ...tokens.slice(start)].filter(Boolean);
    const isRow =
      start < tokens.length && (start === 0 || topicOf(cells[0]) !== null || cells.length > 2);
    return isRow ? cells : null;
  });
  const columns = rows.some(Boolean) ? mode(rows, row => row?.length) : 0;
  return lines.map((line, index) => {
    const isHeader =
      rows.slice(index + 1).find((_, after) => lines[index + 1 + after]) &&
      tokenised[index].some(token => isMeasure(topicOf(token)));
    return rows[index] ?? (isHeader ? headingsOf(tokenised[index], columns) : [line]);
  });
}

/** One cell on each line, as copying a table in a phone's browser leaves them. */
export function stackedGrid(lines: string[]): Grid {
  const all = lines.filter(Boolean);
  const firstValue = all.findIndex(isValue);
  const start = all.findLastIndex((cell, index) => index < firstValue && topicOf(cell) === 'size');
  if (start < 0) return [];
  const cells = all.slice(start, all.findLastIndex(isValue) + 1);
  const runsAcross = firstValue === start + 1;
  const width = cells.findIndex((cell, index) => index > 0 && isValue(cell) !== runsAcross);
  if (width < 2 || cells.length % width !== 0) return [];
  const notes = [...all.slice(0, start), ...all.slice(start + cells.length)].map(note => [note]);
  return [...notes, ...range(0, cells.length, width).map(at => cells.slice(at, at + width))];
}
