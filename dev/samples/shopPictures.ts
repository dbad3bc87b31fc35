import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts, loadImage } from '@napi-rs/canvas';
import { cumsum, max, range, sum } from 'd3-array';
import sharp from 'sharp';

const FONT = 'Sample Text';

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  FONT,
);

const SCHEMES = {
  light: { page: '#ffffff', ink: '#222222', line: '#d4d4d4' },
  dark: { page: '#141414', ink: '#eeeeee', line: '#505050' },
};

interface ChartStyle {
  scheme?: keyof typeof SCHEMES;
  font?: string;
  fontSize?: number;
  ruled?: boolean;
  align?: 'left' | 'center';
}

/** A PNG of a table. A row of one cell is a title or a footnote. */
export function drawChart(rows: string[][], style: ChartStyle = {}): Buffer {
  const { scheme = 'light', font = FONT, fontSize = 24, ruled = true, align = 'center' } = style;
  const { page, ink, line } = SCHEMES[scheme];
  const ruler = Object.assign(createCanvas(1, 1).getContext('2d'), {
    font: `${fontSize}px "${font}"`,
  });
  const body = rows.filter(row => row.length > 1);
  const widths = range(max(body, row => row.length) ?? 0).map(
    column => 1.6 * fontSize + (max(body, row => ruler.measureText(row[column] ?? '').width) ?? 0),
  );
  const [lefts, rowHeight] = [cumsum([fontSize, ...widths]), 2.2 * fontSize];
  const canvas = createCanvas(
    Math.ceil(sum(widths) + 2 * fontSize),
    Math.ceil((rows.length + 1) * rowHeight),
  );
  const pen = Object.assign(canvas.getContext('2d'), {
    font: ruler.font,
    fillStyle: page,
    strokeStyle: line,
  });
  pen.fillRect(0, 0, canvas.width, canvas.height);
  Object.assign(pen, { fillStyle: ink, textAlign: align, textBaseline: 'middle' });

  for (const [index, row] of rows.entries()) {
    for (const [column, cell] of row.entries()) {
      const [left, top] = [lefts[column] ?? 0, (index + 0.5) * rowHeight];
      const width = row.length > 1 ? (widths[column] ?? 0) : sum(widths);
      if (ruled && row.length > 1) pen.strokeRect(left, top, width, rowHeight);
      pen.fillText(
        cell,
        left + (align === 'center' ? width / 2 : 0.6 * fontSize),
        top + rowHeight / 2,
      );
    }
  }
  return canvas.toBuffer('image/png');
}

interface ShownProduct {
  photo: Buffer;
  brand: string;
  /** One line, or two where it wraps. */
  title: string[];
  scheme?: keyof typeof SCHEMES;
}

const SCREEN = { width: 390, height: 844, scale: 2 };
const PHOTO = { top: 96, height: 470 };

/** Where the photo lies in a drawn screenshot, as shares of its height. */
export const SCREENSHOT_PHOTO = {
  top: PHOTO.top / SCREEN.height,
  bottom: (PHOTO.top + PHOTO.height) / SCREEN.height,
};

/** A JPEG of a product as a shop's app shows it. */
export async function drawScreenshot({
  photo,
  brand,
  title,
  scheme = 'light',
}: ShownProduct): Promise<Buffer> {
  const { width, height, scale } = SCREEN;
  const { page, ink, line } = SCHEMES[scheme];
  const canvas = createCanvas(width * scale, height * scale);
  const pen = canvas.getContext('2d');
  pen.scale(scale, scale);
  const fill = (colour: string, ...box: [number, number, number, number]) =>
    Object.assign(pen, { fillStyle: colour }).fillRect(...box);
  const write = (text: string, size: number, x: number, y: number, colour = ink) =>
    Object.assign(pen, { font: `${size}px "${FONT}"`, fillStyle: colour }).fillText(text, x, y);

  const [r, g, b] = await sharp(photo).raw().toBuffer();
  const framed = sharp(photo).resize(width * scale, PHOTO.height * scale, {
    fit: 'contain',
    background: { r, g, b },
  });
  fill(page, 0, 0, width, height);
  pen.drawImage(await loadImage(await framed.toBuffer()), 0, PHOTO.top, width, PHOTO.height);
  write('9:41', 16, 32, 32);
  fill(ink, 336, 20, 26, 12);
  write('Clothing', 16, 162, 76);
  fill(page, 12, 110, 50, 24);
  write('-20%', 13, 20, 127);

  write(brand, 14, 20, 598);
  for (const [index, words] of title.entries()) write(words, 20, 20, 626 + 26 * index);
  write('£49.00 incl. VAT', 15, 20, 630 + 26 * title.length);
  fill(line, 20, 704, 350, 44);
  write('Choose your size', 15, 36, 731);
  fill(ink, 20, 758, 350, 50);
  write('Add to bag', 16, 154, 789, page);
  return canvas.toBuffer('image/jpeg', 92);
}
