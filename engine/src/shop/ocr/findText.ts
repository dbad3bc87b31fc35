import { onnxNetwork, type Tensor } from '../../models/onnx';
import { islandsOf, maskWhere, padBox, resizePicture, type Box, type Picture } from '../../raster';

const detector = onnxNetwork('text-detector.onnx');

const STRIDE = 32;
/** A screenshot's smallest print is still about ten pixels high at this area. */
const DETECTED_PIXELS = 700_000;
const IS_TEXT = 0.3;
/** The network marks the core of each line, which is grown back by this share of its thickness. */
const REGROWTH = 1.6;

/** Blue, green and red planes from −1 to 1, which both text networks take. */
export function toPlanes({ width, height, data }: Picture): Tensor {
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let plane = 0; plane < 3; plane++) {
    for (let pixel = 0; pixel < area; pixel++)
      planes[plane * area + pixel] = data[pixel * 4 + 2 - plane] / 127.5 - 1;
  }
  return { data: planes, dims: [1, 3, height, width] };
}

export function boxAround(pixels: Int32Array, width: number): Box {
  let [left, right, first, last] = [width, 0, Infinity, 0];
  for (const pixel of pixels) {
    [left, right] = [Math.min(left, pixel % width), Math.max(right, pixel % width)];
    [first, last] = [Math.min(first, pixel), Math.max(last, pixel)];
  }
  const top = Math.floor(first / width);
  return { left, top, width: right - left + 1, height: Math.floor(last / width) - top + 1 };
}

/** A box around each run of text, with a little margin. */
export async function findText(picture: Picture): Promise<Box[]> {
  const scale = Math.min(2, Math.sqrt(DETECTED_PIXELS / (picture.width * picture.height)));
  const fitted = (side: number) => STRIDE * Math.max(1, Math.round((side * scale) / STRIDE));
  const size = { width: fitted(picture.width), height: fitted(picture.height) };
  const { data } = await detector(toPlanes(await resizePicture(picture, size)));
  const [across, down] = [picture.width / size.width, picture.height / size.height];

  return islandsOf(maskWhere(size, pixel => data[pixel] > IS_TEXT))
    .filter(island => island.length >= 9)
    .map(island => {
      const core = boxAround(island, size.width);
      const [width, height] = [core.width * across, core.height * down];
      const margin = Math.max((REGROWTH * width * height) / (2 * (width + height)), height / 2);
      return padBox(
        { left: core.left * across, top: core.top * down, width, height },
        margin,
        picture,
      );
    });
}
