import { foundChartSchema } from '@hemline/domain';
import { transpose } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readChartText } from './readChartText';

const readings = text => readChartText(text)[0].readings;
const meanings = text => readings(text).map(({ chartKind, unit }) => `${chartKind} ${unit}`);
const refusal = code => expect.objectContaining({ code });

const CHART = [
  { size: 'S', chestCm: 92.5, lengthCm: 68 },
  { size: 'M', chestCm: 100, lengthCm: 70 },
];

test.each(
  Object.entries({
    tabs: 'Size\tChest\tLength\nS\t92.5\t68\nM\t100\t70',
    'quoted commas': '\ufeff"Size","Chest","Length"\r\n"S","92,5","68"\r\n"M","100","70"\r\n',
    'semicolons, a title and empty rows':
      'Tee, spring 2026;;\n;;\nSize;Chest;Length\n\nS;92,5;68\nM;100;70\nAllow 1-2 cm;;',
    Markdown: '| Size | Chest | Length |\n|---|---|---|\n| S | 92½ | 68 |\n| M | 100 | 70 |',
    'aligned spaces':
      'Size   Chest (cm)   Back length\n S      92.5         68\n M      100          70',
    'single spaces':
      'Size Chest (cm) Sleeve length Length\ns 92 1/2 cm 20 cm 68 cm\nm 100 cm 21 cm 70 cm',
    'sizes across, without a corner': 'S\tM\nChest\t92.5\t100\nLength\t68\t70',
    'sizes across, with spaces': 'Size S M\nUK 8 10\nChest 92,5 100\nBody length 68 70',
    'a cell on each line': 'Size\nChest\nLength\nS\n92.5\n68\nM\n100\n70',
    'a sentence for each size': 'S: Bust 92,5 cm, Length 68 cm\nM: Bust 100 cm, Length 70 cm',
    'a sentence for each measure': 'Bust: S 92.5cm, M 100cm\nLength: S 68cm, M 70cm',
    'both units in a cell':
      'Size;Chest;Length\nS;36.4" (92.5 cm);68cm/26.8in\nM;100/39.4;70cm / 27.6"',
    'both units in columns':
      'Size\tChest\t\tLength\t\n\tin\tcm\tin\tcm\nS\t36.4\t92.5\t26.8\t68\nM\t39.4\t100\t27.6\t70',
    'numbers before their names': 'Size:S 92.5cm bust, 68cm long\nSize:M 100cm bust, 70cm long',
    'a sheet with totals':
      'Size,Chest,Shoulder to hem\n**S**,92.5,68.0\nM,100,70.0\nTotal,192.5,138',
    millimetres: 'Size,Chest (mm),Length (mm)\nS,925,680\nM,1000,700',
    German: 'Größe;Brustumfang;Ärmellänge;Gesamtlänge\nS;92,5;60;68\nM;100;61;70',
    Spanish: 'Talla;Contorno de pecho;Largo de manga;Largo\nS;92,5;60;68\nM;100;61;70',
    Italian: 'Taglia;Torace;Lunghezza\nS;92,5;68\nM;100;70',
    Dutch: 'Maat;Borstomvang;Lengte\nS;92,5;68\nM;100;70',
    Polish: 'Rozmiar;Obwód klatki piersiowej;Długość\nS;92,5;68\nM;100;70',
  }),
)('one chart is read from %s', (_, text) => {
  expect(readings(text)).toEqual([{ sizeChart: CHART, chartKind: 'garment', unit: 'cm' }]);
});

test.each([
  'Taille;Tour de taille;Tour de hanches\n38;68-72;94-98',
  'Taille Tour de taille Tour de hanches\n38 68 à 72 94 à 98',
  'Größe;Taille;Hüfte\n38;68 bis 72;94–98',
  'Größe;38\nTaille (cm);68/72\nHüfte (cm);94 - 98',
])('"Taille" is a size or a waist by its place, and a range is its upper end: %j', text => {
  expect(readings(text)).toMatchObject([
    { chartKind: 'body', sizeChart: [{ size: '38', waistCm: 72, hipsCm: 98 }] },
  ]);
});

test('inches and fractions become centimetres, and flat widths stay as listed', () => {
  expect(readings('Size,Pit to pit,Length\nM,20 1/2,27-1/2')).toEqual([
    { unit: 'in', chartKind: 'flat', sizeChart: [{ size: 'M', chestCm: 52.1, lengthCm: 69.9 }] },
  ]);
});

test('a lone flat width among whole girths is doubled', () => {
  expect(readings('Size,Waist,Hip width\nM,80,51')[0]).toMatchObject({
    chartKind: 'garment',
    sizeChart: [{ waistCm: 80, hipsCm: 102 }],
  });
});

test.each([
  ['Size,Chest\nS,34-36\nM,38-40', ['body in']],
  ['Size,Chest,Length\nS,48,68\nM,51,70', ['flat cm']],
  ['Body measurements\nSize,Chest\nS,92\nM,98', ['body cm']],
  ['Size,To fit chest,Garment chest\nS,88,96\nM,94,102', ['garment cm']],
  ['Size,Chest,Waist,Hips\nS,88,70,94\nM,94,76,100', ['body cm', 'garment cm']],
  ['Chest (to fit):\nS 35/37"\nM 38/40"', ['body in']],
  ['Size Pit to pit Length\nS 18" 27 1/2"', ['flat in']],
  ['Pit to pit: 52 cm\nLength: 70 cm', ['flat cm']],
  ['Size,Chest\nS,42\nM,44', ['garment in', 'body in', 'flat cm']],
])('%j can mean %j', (text, expected) => expect(meanings(text)).toEqual(expected));

test('charts one below another are told apart, and a repeat in inches is dropped', () => {
  const charts = readChartText(
    'Women\nSize,Bust (in)\nS,34.6\nM,37\nWomen\nSize,Bust (cm)\nS,88\nM,94\n\nMen’s\nSize,Chest\nS,96\nM,102',
  );
  expect(
    charts.map(({ title, readings: [{ sizeChart }] }) => [title, sizeChart[0].chestCm]),
  ).toEqual([
    ['Women', 88],
    ['Men’s', 96],
  ]);
});

test.each([
  'Size,Chest,Length\nS,92,68\nM,100,5,70',
  'Size Chest Waist Hips\nS 88 70 94\nM 94 100\nL 100 82 106',
])('a row that does not line up is named, and not guessed at: %j', text => {
  expect(() => readChartText(text)).toThrow(refusal('chart_unclear'));
  expect(() => readChartText(text)).toThrow(/"M \|/);
});

test('forty sizes are read, and one more is refused', () => {
  const chart = length =>
    ['Size,Chest', ...Array.from({ length }, (_, n) => `${n},${80 + n}`)].join('\n');
  expect(readings(chart(40))[0].sizeChart).toHaveLength(40);
  expect(() => readChartText(chart(41))).toThrow(refusal('chart_too_long'));
});

test.each(['', 'Our model is 178 cm and wears a size S.', 'EU,UK,Foot length\n38,5,24'])(
  '%j is no chart',
  text => {
    expect(() => readChartText(text)).toThrow(refusal('no_chart'));
  },
);

test('any text gives valid charts or a refusal', () => {
  const words = fc.constantFrom(
    ...'Size Chest Waist Taille Length Width cm in S M XL 0 1/0 34 92,5 1e9 86-91 ½ " ( : -'.split(
      ' ',
    ),
  );
  const gaps = fc.constantFrom(' ', '  ', '\t', '\t', ',', ';', '|', '\n', '\n', '');
  const texts = fc.array(
    fc.tuple(fc.oneof({ arbitrary: words, weight: 12 }, fc.string({ unit: 'binary' })), gaps),
    { size: 'medium' },
  );
  fc.assert(
    fc.property(texts, parts => {
      try {
        return foundChartSchema
          .array()
          .min(1)
          .safeParse(readChartText(parts.flat().join(''))).success;
      } catch (error) {
        if (error.name !== 'Refusal') throw error;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any graded chart reads back, whichever way it runs and however it is parted', () => {
  const shapes = fc.record({
    chest: fc.integer({ min: 780, max: 1050 }),
    step: fc.integer({ min: 20, max: 70 }),
    count: fc.integer({ min: 2, max: 6 }),
    gap: fc.constantFrom('\t', ';', ' | ', '   ', ' '),
    point: fc.constantFrom('.', ','),
    across: fc.boolean(),
  });
  fc.assert(
    fc.property(shapes, ({ chest, step, count, gap, point, across }) => {
      const sizeChart = ['XS', 'S', 'M', 'L', 'XL', '2XL'].slice(0, count).map((size, rank) => ({
        size,
        chestCm: (chest + rank * step) / 10,
        waistCm: (chest - 170 + rank * step) / 10,
      }));
      const rows = [['Size', 'Chest', 'Waist'], ...sizeChart.map(Object.values)];
      const text = (across ? transpose(rows) : rows).map(row => row.join(gap)).join('\n');
      expect(readings(text.replaceAll('.', point))[0].sizeChart).toEqual(sizeChart);
    }),
    { seed: 1, numRuns: 300 },
  );
});
