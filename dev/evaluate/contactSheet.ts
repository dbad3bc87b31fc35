import { writeFile } from 'node:fs/promises';
import { createCanvas, loadImage } from '@napi-rs/canvas';

/** Pictures that belong together, such as a garment, a person and the one on the other. */
export interface Cell {
  caption: string;
  /** Stacked small on the left. */
  inputs: Buffer[];
  result: Buffer;
}

const [COLUMNS, ROWS] = [4, 2];
const CELL = { inputs: 100, result: 290, height: 590, caption: 18 };

/** Writes `PREFIX-1.jpg` and so on, eight cells to a sheet, each person about as tall as on a phone. */
export async function writeContactSheets(prefix: string, cells: Cell[]): Promise<void> {
  const [width, height] = [CELL.inputs + CELL.result, CELL.height + CELL.caption];
  for (let sheet = 0; sheet * COLUMNS * ROWS < cells.length; sheet++) {
    const canvas = createCanvas(COLUMNS * width, ROWS * height);
    const pen = canvas.getContext('2d');
    pen.fillStyle = '#fff';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.fillStyle = '#000';
    pen.font = '13px sans-serif';
    pen.imageSmoothingQuality = 'high';
    const draw = async (bytes: Buffer, left: number, top: number, across: number, down: number) => {
      const image = await loadImage(bytes);
      const scale = Math.min((across - 4) / image.width, down / image.height);
      pen.drawImage(image, left, top, image.width * scale, image.height * scale);
    };

    const shown = cells.slice(sheet * COLUMNS * ROWS, (sheet + 1) * COLUMNS * ROWS);
    for (const [i, { caption, inputs, result }] of shown.entries()) {
      const [left, top] = [(i % COLUMNS) * width, Math.floor(i / COLUMNS) * height];
      const each = CELL.height / inputs.length;
      for (const [row, input] of inputs.entries())
        await draw(input, left, top + row * each, CELL.inputs, each);
      await draw(result, left + CELL.inputs, top, CELL.result, CELL.height);
      pen.fillText(caption, left, top + height - 5);
    }
    await writeFile(`${prefix}-${sheet + 1}.jpg`, await canvas.encode('jpeg', 92));
  }
}
