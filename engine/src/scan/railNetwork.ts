import { createImageTensor } from '../models/imageTensor';
import { onnxNetwork } from '../models/onnx';
import { blankField, type Field, type Picture } from '../raster';
import { HUNG_CATEGORIES } from './vocabulary';

/** The outputs that change slowly, with one value for each cell of `CELL_SIDE` × `CELL_SIDE` pixels. */
export interface CellFeatures {
  /** The logit of the share of the garment's front that faces the camera uncovered. */
  shown: Field;
  /** A logit for each of `HUNG_CATEGORIES`. */
  categories: Field[];
  /** Where along the rail the garment hangs, and the logarithm of that estimate's precision. */
  centre: Field;
  logPrecision: Field;
  /** A vector that the cells of one garment share. */
  embedding: Field[];
}

interface RailOutput {
  /** Logits for each pixel. */
  cloth: Field;
  edge: Field;
  cells: CellFeatures;
}

const CELL_SIDE = 4;
/** The cells in one unit of `centre`. */
const CENTRE_UNIT = 8;

const network = onnxNetwork('rail-pieces.onnx', ['mobilenet-weights.bin']);

/** Each of `planes` holds one pixel of every cell. */
function interleavePlanes(planes: Field[]): Field {
  const { width, height } = planes[0];
  const pixels = blankField({ width: width * CELL_SIDE, height: height * CELL_SIDE });
  planes.forEach(({ data }, index) => {
    for (let row = 0; row < height; row++) {
      const start =
        (row * CELL_SIDE + Math.floor(index / CELL_SIDE)) * pixels.width + (index % CELL_SIDE);
      for (let column = 0; column < width; column++)
        pixels.data[start + column * CELL_SIDE] = data[row * width + column];
    }
  });
  return pixels;
}

/** Both sides of the picture must be multiples of 32. */
export async function runRailNetwork(picture: Picture): Promise<RailOutput> {
  const { data, dims } = await network(createImageTensor(picture));
  const [, planeCount, rowCount, columnCount] = dims;
  const cellCount = rowCount * columnCount;
  const planes = Array.from({ length: planeCount }, (_, index) => ({
    width: columnCount,
    height: rowCount,
    data: data.slice(index * cellCount, (index + 1) * cellCount),
  }));
  const cloth = interleavePlanes(planes.splice(0, CELL_SIDE ** 2));
  const edge = interleavePlanes(planes.splice(0, CELL_SIDE ** 2));
  const [shown, ...categories] = planes.splice(0, 1 + HUNG_CATEGORIES.length);
  const [offset, logPrecision, ...embedding] = planes;
  const centre = {
    ...offset,
    data: offset.data.map((value, cell) => value + (cell % columnCount) / CENTRE_UNIT),
  };
  return { cloth, edge, cells: { shown, categories, centre, logPrecision, embedding } };
}
