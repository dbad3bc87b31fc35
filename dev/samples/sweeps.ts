import assert from 'node:assert';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { blankMask, INSIDE, toPicture, toSharp } from '@hemline/engine/raster';
import type { Mask, Picture, Size } from '@hemline/engine/raster';
import { createCanvas, ImageData, type SKRSContext2D } from '@napi-rs/canvas';
import { execa } from 'execa';
import { type GarmentName, sampleGarment } from './garments';

interface Hanging {
  height?: number;
  /** From one piece to the next, as a share of its width. Below 1 they overlap. */
  step?: number;
  wall?: string;
}

export interface Rail {
  picture: Picture;
  /** Which piece shows at each pixel, counting from 1. */
  pieces: Mask;
}

function drawHanger(pen: SKRSContext2D, x: number, rail: number, neck: number, reach: number) {
  pen.beginPath();
  pen.moveTo(x, rail);
  pen.lineTo(x, neck);
  pen.moveTo(x - reach, neck + reach / 2);
  pen.lineTo(x, neck);
  pen.lineTo(x + reach, neck + reach / 2);
  pen.stroke();
}

/** Cut-outs in a row on a wall, facing the camera. */
export async function hangOnRail(
  cutouts: Picture[],
  { height = 800, step = 1.15, wall = '#d9d3ca' }: Hanging = {},
): Promise<Rail> {
  const part = (share: number) => Math.round(share * height);
  const [rail, top, margin] = [part(0.12), part(0.19), part(0.15)];
  const row: (Picture & { left: number })[] = [];
  for (const cutout of cutouts) {
    const before = row.at(-1);
    const piece = await toPicture(toSharp(cutout).resize(part(0.5), part(0.62), { fit: 'inside' }));
    row.push({ ...piece, left: before ? Math.round(before.left + step * before.width) : margin });
  }
  const width = Math.max(height, ...row.map(piece => piece.left + piece.width + margin));
  const pen = createCanvas(width, height).getContext('2d');
  const pieces = blankMask({ width, height });
  pen.fillStyle = wall;
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = '#77777a';
  pen.fillRect(0, rail, width, height / 90);
  Object.assign(pen, { strokeStyle: '#a87c4f', lineWidth: height / 150 });
  Object.assign(pen, {
    shadowColor: '#0005',
    shadowBlur: height / 70,
    shadowOffsetY: height / 200,
  });

  for (const [i, piece] of row.entries()) {
    const layer = createCanvas(piece.width, piece.height);
    layer.getContext('2d').putImageData(new ImageData(piece.data, piece.width), 0, 0);
    drawHanger(pen, piece.left + piece.width / 2, rail, top - height / 100, piece.width / 5);
    pen.drawImage(layer, piece.left, top);
    for (let pixel = 0; pixel < piece.width * piece.height; pixel++) {
      const place =
        (top + Math.floor(pixel / piece.width)) * width + piece.left + (pixel % piece.width);
      if ((piece.data[pixel * 4 + 3] ?? 0) >= INSIDE) pieces.data[place] = i + 1;
    }
  }
  return { picture: { width, height, data: pen.getImageData(0, 0, width, height).data }, pieces };
}

export interface Filming {
  frame?: Size;
  seconds?: number;
  rate?: number;
  codec?: 'libx264' | 'libx265';
  /** Stored on its side with a note to turn it, as phones store upright videos. */
  onItsSide?: boolean;
  /** Multiplies the shake of a steady hand, and the blur that comes with it. */
  unsteadiness?: number;
}

/** An MP4 that pans across a picture from left to right, by a hand that shakes. */
export async function filmSweep(scene: Picture, filming: Filming = {}): Promise<Buffer> {
  const { frame = { width: 432, height: 768 }, seconds = 4, rate = 12 } = filming;
  const { codec = 'libx264', onItsSide = false, unsteadiness = 1 } = filming;
  const shake = (unsteadiness * frame.height) / 250;
  const filters = [
    'scale=out_color_matrix=bt709,format=yuv420p',
    `loop=-1:1,setpts=N/${rate}/TB`,
    `crop=${frame.width}:${frame.height}` +
      `:(iw-ow)*t/${seconds}+${shake}*(sin(5.3*t)+sin(17*t))` +
      `:(ih-oh)/2+${shake}*(sin(7.1*t)+sin(23*t)/2)`,
    `avgblur=sizeX=${Math.ceil(shake / 2)}:sizeY=1`,
    ...(onItsSide ? ['transpose=clock'] : []),
  ];
  const cwd = await mkdtemp(join(tmpdir(), 'hemline-sweep-'));
  const ffmpeg = (words: string) =>
    execa('ffmpeg', ['-v', 'error', ...words.split(/\s+/)], { cwd });
  try {
    await toSharp(scene).png({ compressionLevel: 0 }).toFile(join(cwd, 'scene.png'));
    await ffmpeg(`-framerate ${rate} -i scene.png -vf ${filters.join()} -t ${seconds}
      -c:v ${codec} -preset superfast -colorspace bt709 sweep.mp4`);
    const video = await readFile(join(cwd, 'sweep.mp4'));
    return onItsSide ? turnedUpright(video) : video;
  } finally {
    await rm(cwd, { recursive: true });
  }
}

/** An MP4 of `frames`, at 12 a second. */
export async function encodeFrames(frames: Picture[]): Promise<Buffer> {
  assert(frames[0], '`frames` is empty');
  const { width, height } = frames[0];
  const options = `-v error -f rawvideo -pixel_format rgba -video_size ${width}x${height} -framerate 12
    -i - -vf gblur=sigma=0.6,format=yuv420p -c:v libx264 -preset superfast 
    -movflags frag_keyframe -f mp4 -`;
  const { stdout } = await execa('ffmpeg', options.split(/\s+/), {
    input: Buffer.concat(frames.map(({ data }) => new Uint8Array(data))),
    encoding: 'buffer',
    stripFinalNewline: false,
  });
  return Buffer.from(stdout);
}

/** Writes a quarter turn into the track's header. ffmpeg's own option for it differs by version. */
function turnedUpright(mp4: Buffer): Buffer {
  const matrix = mp4.lastIndexOf('tkhd') + 44;
  [0, -1, 0, 1, 0].forEach((cell, i) => mp4.writeInt32BE(cell << 16, matrix + 4 * i));
  return mp4;
}

export type SamplePiece = GarmentName | [name: GarmentName, colour: string];

/** A sweep along a rail of drawn garments. */
export async function sampleSweep(pieces: SamplePiece[], options: Filming & Hanging = {}) {
  const cutouts = [];
  for (const piece of pieces) {
    const [name, colour] = typeof piece === 'string' ? [piece] : piece;
    cutouts.push((await sampleGarment(name, colour)).reading.cutout);
  }
  const height = options.frame && Math.round(options.frame.height * 1.04);
  const { picture } = await hangOnRail(cutouts, { height, ...options });
  return filmSweep(picture, { seconds: Math.max(2, pieces.length), ...options });
}
