import { AMOUNT_PATTERN } from './amounts';
import { isMeasure, topicOf } from './headings';
import { isLetterSize } from './sizeNames';
import type { Grid } from './tables';

const PAIR = new RegExp(
  String.raw`(\dX+[SL]?|\p{L}[^\d:=,;|]{0,40}?)[:= -]+(${AMOUNT_PATTERN})(?!X)`,
  'giu',
);
/** A label ends at its colon, unless that colon leads to a number, and otherwise at a space. */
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
