import {
  CHART_MEASURES,
  hasGirth,
  isSized,
  Refusal,
  type Category,
  type FoundChart,
} from '@hemline/domain';
import { group, sort } from 'd3-array';
import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { clamp } from '../../geometry/scalar';
import { chartsIn, isWithinLimit, MOST_COLUMNS, withoutRepeats } from '../chart/chartsIn';
import { isMeasure, topicOf } from '../chart/headings';
import { readChartText } from '../chart/readChartText';
import type { Grid } from '../chart/tables';
import { categoriesIn } from '../kindOfTitle';
import { anyOf, fold } from '../words';
import { ancestorsOf, attribute, closest, labelsOf, linesOf, textOf, type Page } from './markup';

interface Placed {
  chart: FoundChart;
  element: Element;
}

const MOST = { charts: 12, tables: 150, textBlocks: 8, rows: 80, characters: 4000 };

const WEARERS = [
  anyOf('women* woman ladies damen femmes? mujer donna mulher senhora dames damsk* женск* дамск*'),
  anyOf('men mens man herren hommes? hombre uomo homem heren mesk* мужск* мъжк*'),
  anyOf('kids? child* boys? girls? baby kinder* enfants? nin[oa]s? bambin* crianca* детск*'),
];

const hasRole = (names: string[], roles: string[]) => (element: Element) =>
  names.includes(element.name) || roles.includes(attribute(element, 'role'));
const isTable = hasRole(['table'], ['table', 'grid']);
const isRow = hasRole(['tr'], ['row']);

/** A merged cell is repeated in each place that it covers. */
function gridOf(rows: Element[]): Grid {
  const grid = rows.map((): (string | undefined)[] => []);
  const span = (cell: Element, name: string) =>
    clamp(Number(attribute(cell, name)) || 1, 1, MOST_COLUMNS);
  for (const [top, row] of rows.entries()) {
    let left = 0;
    for (const cell of row.children.filter(isTag)) {
      while (grid[top][left] !== undefined) left++;
      if (left >= MOST_COLUMNS) break;
      const text = textOf(cell);
      for (const covered of grid.slice(top, top + span(cell, 'rowspan'))) {
        for (let across = 0; across < span(cell, 'colspan'); across++)
          covered[left + across] = text;
      }
    }
  }
  return grid.map(row => Array.from(row, cell => cell ?? ''));
}

/** The few texts before a table, the nearest last. */
function leadIn(table: Element): string[] {
  const texts: string[] = [];
  for (const level of [table, ...ancestorsOf(table)].slice(0, 3)) {
    for (let node: AnyNode | null = level.prev; node && texts.length < 2; node = node.prev) {
      if (isTag(node) && isTable(node)) return texts;
      texts.unshift(...[textOf(node)].filter(Boolean));
    }
  }
  return texts;
}

function tabled(page: Page): Placed[] {
  const tables = group(page.elements.filter(isRow), row => closest(row, isTable));
  return [...tables].slice(0, MOST.tables).flatMap(([element, rows]) =>
    element
      ? chartsIn(gridOf(rows.slice(0, MOST.rows)), leadIn(element)).map(chart => ({
          chart,
          element,
        }))
      : [],
  );
}

/** Charts that a description spells out, or that are laid out without a table. */
function spelledOut(page: Page): Placed[] {
  const namesGirth = (node: AnyNode) => {
    const topic =
      isText(node) && /\d/.test(node.data) ? topicOf(node.data.trim().slice(0, 24)) : null;
    return isMeasure(topic) && topic !== 'lengthCm';
  };
  const guides = page.elements.filter(element =>
    /size.?(?:chart|guide|table)/i.test(attribute(element, 'class', 'id')),
  );
  const described = ['p', 'li']
    .flatMap(page.named)
    .filter(({ children }) => children.some(namesGirth));
  const blocks = new Set([
    ...described.flatMap(line => closest(line, () => true) ?? []),
    ...guides,
  ]);
  return [...blocks].slice(0, MOST.textBlocks).flatMap(element => {
    try {
      return readChartText(linesOf(element, MOST.characters)).map(chart => ({ chart, element }));
    } catch (error) {
      if (error instanceof Refusal) return [];
      throw error;
    }
  });
}

/** 1 where two texts speak of the same thing, −1 of different ones, 0 where either is silent. */
function agreement<Thing>(ours: Thing[], theirs: Thing[]): number {
  if (ours.length === 0 || theirs.length === 0) return 0;
  return ours.some(thing => theirs.includes(thing)) ? 1 : -1;
}

/** A page may carry the shop's every chart, so the one for this wearer and garment is put first. */
export function chartsOf(page: Page, titles: string[], category: Category | null): FoundChart[] {
  if (category && !isSized(category)) return [];
  const wearersIn = (texts: string[]) =>
    WEARERS.filter(pattern => pattern.test(fold(texts.join(' '))));

  const aptness = ({ chart, element }: Placed) => {
    const around = [
      chart.title ?? '',
      ...[element, ...ancestorsOf(element)].slice(0, 6).map(labelsOf),
    ];
    const measures = CHART_MEASURES.filter(measure => measure in chart.readings[0].sizeChart[0]);
    return (
      8 * agreement(wearersIn([...titles, page.url]), wearersIn(around)) +
      3 * agreement(category ? [category] : [], categoriesIn(chart.title ?? '')) +
      Number(measures.includes(category === 'bottom' ? 'waistCm' : 'chestCm')) +
      measures.length / 10
    );
  };
  // One row is the model's measurements, or the sample's.
  const isChart = ({ chart }: Placed) =>
    chart.readings[0].sizeChart.filter(hasGirth).length > 1 && isWithinLimit(chart);
  const inTables = tabled(page).filter(isChart);
  const placed = inTables.length > 0 ? inTables : spelledOut(page).filter(isChart);
  return withoutRepeats(sort(placed, found => -aptness(found)).map(({ chart }) => chart)).slice(
    0,
    MOST.charts,
  );
}
