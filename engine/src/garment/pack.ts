import { promisify } from 'node:util';
import { deflate, inflate } from 'node:zlib';
import sharp from 'sharp';
import { alphaOf, toPicture, toSharp } from '../raster';
import type { GarmentReading } from './reading';

// A version byte, the header's length, the header as JSON, the colours as a JPEG, and then the
// opacities followed by the parts, deflated.
const VERSION = 1;
const HEADER_START = 5;

interface Header extends Omit<GarmentReading, 'cutout' | 'parts'> {
  jpegBytes: number;
}

export async function packReading({
  cutout,
  parts,
  ...facts
}: GarmentReading): Promise<Uint8Array> {
  const [jpeg, planes] = await Promise.all([
    toSharp(cutout).removeAlpha().jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer(),
    promisify(deflate)(Buffer.concat([alphaOf(cutout).data, parts.data]), { level: 3 }),
  ]);
  const header = Buffer.from(JSON.stringify({ ...facts, jpegBytes: jpeg.length } satisfies Header));
  const opening = Buffer.alloc(HEADER_START);
  opening.writeUInt32BE(header.length, opening.writeUInt8(VERSION));
  return Buffer.concat([opening, header, jpeg, planes]);
}

export async function unpackReading(packed: Uint8Array): Promise<GarmentReading> {
  const bytes = Buffer.from(packed.buffer, packed.byteOffset, packed.length);
  if (bytes[0] !== VERSION)
    throw new Error(`A garment reading of version ${bytes[0]} can't be read.`);
  const jpegStart = HEADER_START + bytes.readUInt32BE(1);
  const { jpegBytes, ...facts } = JSON.parse(
    bytes.toString('utf8', HEADER_START, jpegStart),
  ) as Header;
  const [cutout, planes] = await Promise.all([
    toPicture(sharp(bytes.subarray(jpegStart, jpegStart + jpegBytes))),
    promisify(inflate)(bytes.subarray(jpegStart + jpegBytes), { chunkSize: 1 << 20 }),
  ]);
  const { width, height, data } = cutout;
  for (let pixel = 0; pixel < width * height; pixel++) data[pixel * 4 + 3] = planes[pixel];
  return {
    ...facts,
    cutout,
    parts: { width, height, data: new Uint8Array(planes.subarray(width * height)) },
  };
}
