import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CHART_MEASURES, Refusal, type FoundChart } from '@hemline/domain';
import { readChartPicture } from '@hemline/engine/shop';
import { readProductPage } from '@hemline/engine/shop/page';
import { greatest, transpose } from 'd3-array';
import { z } from 'zod';

const gridSchema = z.array(z.array(z.string()));
const pagesSchema = z.array(
  z.object({
    file: z.string(),
    url: z.string(),
    title: z.string(),
    brand: z.string().nullable(),
    image_url: z.string(),
    size_chart_tables: z.array(gridSchema).nullable(),
  }),
);
const picturesSchema = z.array(
  z.object({ file: z.string(), unit: z.string(), columns: z.array(z.string()), rows: gridSchema }),
);

/** The labels are read apart from the engine, so that a fault in it cannot agree with itself. */
const HEADINGS = {
  chestCm: /chest|bust|peito|^width/i,
  waistCm: /waist|cintura|talie/i,
  hipsCm: /hip|anca|hansh/i,
  lengthCm: /^(?:body |total |garment )?length/i,
};
const FRACTIONS: Record<string, string> = {
  '¼': '.25',
  '½': '.5',
  '¾': '.75',
  '1/4': '.25',
  '1/2': '.5',
  '3/4': '.75',
};
const TOLERANCE_CM = 0.3;

const plain = (text: string | null) =>
  (text ?? '')
    .toLowerCase()
    .replace('м', 'm')
    .replace(/[^\p{L}\p{N}]/gu, '');

/** A picture's file name, without the size that it is served in. */
const pictureName = (url = '') =>
  /[^/]*$/.exec(url.replace(/\?.*/, ''))?.[0].replace(/_\d+x\d*|_\d{3}(?=_[A-Z]\.)|\.\w+$/g, '');

function cellsOf(grid: string[][], unit?: string) {
  return [grid, transpose<string>(grid)].flatMap(([headings = [], ...rows]) =>
    CHART_MEASURES.flatMap(measure => {
      const column = headings.findIndex(heading => HEADINGS[measure].test(heading));
      return rows.flatMap(row => {
        const cell =
          row[column]?.replace(
            / ?([¼½¾]|(?<= )[13]\/[24])/g,
            (_, sign: string) => FRACTIONS[sign] ?? '',
          ) ?? '';
        const upper = Math.max(
          ...(cell.replaceAll(',', '.').match(/\d+(?:\.\d+)?/g) ?? []).map(Number),
        );
        const isInches = unit ? unit === 'in' : upper < 55;
        const size = row.find(Boolean) ?? '';
        return upper > 0 ? [{ size, measure, cm: isInches ? upper * 2.54 : upper }] : [];
      });
    }),
  );
}

/** Against whichever of the charts found agrees best, since a page may carry several. */
function judgeCells(grid: string[][], charts: FoundChart[], unit?: string) {
  const cells = cellsOf(
    grid.filter(row => row.length > 1),
    unit,
  );
  const against = (chart?: FoundChart) =>
    cells.map(({ size, measure, cm }) => {
      const found = chart?.readings[0].sizeChart.find(row => plain(row.size) === plain(size))?.[
        measure
      ];
      return {
        right: Math.abs((found ?? 0) - cm) <= TOLERANCE_CM,
        expected: `${size} ${measure} ${cm}`,
        found,
      };
    });
  return (
    greatest(charts.map(against), judged => judged.filter(({ right }) => right).length) ?? against()
  );
}

async function unlessRefused<Result>(
  read: () => Result | Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

/** Prints how much of the saved pages and chart pictures is read right, and lists the misses. */
export async function evaluateShops(dataFolder: string, outFolder: string): Promise<void> {
  const read = (...path: string[]) => readFile(join(dataFolder, 'shops', ...path));
  const labels = async (...path: string[]): Promise<unknown> =>
    JSON.parse(String(await read(...path, 'expected.json')));
  const tally: Record<string, { right: number; of: number }> = {};
  const misses: object[] = [];
  function count(
    what: string,
    file: string,
    outcome: { right: boolean; expected: unknown; found: unknown },
  ) {
    const counts = (tally[what] ??= { right: 0, of: 0 });
    counts.right += Number(outcome.right);
    counts.of += 1;
    if (!outcome.right)
      misses.push({ file, what, expected: outcome.expected, found: outcome.found });
  }

  for (const { file, url, image_url, size_chart_tables, ...names } of pagesSchema.parse(
    await labels(),
  )) {
    const page = await unlessRefused(async () => readProductPage(await read(file), url));
    for (const field of ['title', 'brand'] as const) {
      const [expected, found = ''] = [names[field], page?.[field]];
      count(field, file, {
        right: page !== undefined && plain(found) === plain(expected),
        expected,
        found,
      });
    }
    const found = page?.pictures[0]?.[0];
    count('first picture', file, {
      right: pictureName(found) === pictureName(image_url),
      expected: image_url,
      found,
    });
    for (const grid of size_chart_tables ?? []) {
      for (const cell of judgeCells(grid, page?.charts ?? [])) count('cells on pages', file, cell);
    }
  }
  for (const { file, unit, columns, rows } of picturesSchema.parse(await labels('size-charts'))) {
    const charts = await unlessRefused(async () =>
      readChartPicture(await read('size-charts', file)),
    );
    for (const cell of judgeCells([columns, ...rows], charts ?? [], unit))
      count('cells in pictures', file, cell);
  }

  await writeFile(
    join(outFolder, 'shop-misses.jsonl'),
    misses.map(miss => `${JSON.stringify(miss)}\n`),
  );
  console.log('Shops: read right (targets: 90% of pages, 95% of chart cells)');
  console.table(tally);
}
