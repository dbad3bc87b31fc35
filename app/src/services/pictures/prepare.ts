import { MAX_PICTURE_BYTES, MAX_PICTURE_PIXELS, RENDER_SIDE } from '@hemline/domain';
import { Failure } from '../failure';
import { encode, type PictureFormat } from './encode';
import { discardCopy, readFile } from './files';
import { inspectPicture } from './inspect';

/** A picture as the camera or the gallery gave it. */
export interface RawPicture {
  uri: string;
  width?: number;
  height?: number;
  fileSize?: number;
}

/** Upright, bounded in size and free of metadata: the only kind of picture that leaves the phone. */
export interface PreparedPicture {
  uri: string;
  width: number;
  height: number;
  format: PictureFormat;
  bytes: Uint8Array<ArrayBuffer>;
}

const LONG_SIDE = { person: RENDER_SIDE.hd, garment: 2048 };
type Subject = keyof typeof LONG_SIDE;

export function requireWithinLimits({ width = 0, height = 0, fileSize = 0 }: RawPicture): void {
  if (width * height > MAX_PICTURE_PIXELS || fileSize > MAX_PICTURE_BYTES) {
    throw new Failure('picture_too_large');
  }
}

async function admit(raw: RawPicture) {
  requireWithinLimits(raw);
  const bytes = await readFile(raw.uri);
  requireWithinLimits({ ...raw, fileSize: bytes.length });
  const inspection = inspectPicture(bytes);
  if (inspection.cutShort) throw new Failure('picture_cut_short');
  return inspection;
}

export async function reencode(raw: RawPicture, subject: Subject): Promise<PreparedPicture> {
  const { transparent } = await admit(raw);
  const format = transparent ? 'png' : 'jpeg';
  const longSide = LONG_SIDE[subject];
  const { uri, width, height } = await encode(raw.uri, { format, longSide, quality: 0.92 });
  return { uri, width, height, format, bytes: await readFile(uri) };
}

/** The raw copy is deleted, whether or not it could be read. */
export function preparePicture(raw: RawPicture, subject: Subject): Promise<PreparedPicture> {
  return reencode(raw, subject).finally(() => discardCopy(raw.uri));
}
