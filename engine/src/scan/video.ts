import { createWriteStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { LIMITS, MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS, Refusal } from '@hemline/domain';
import { execa, ExecaError } from 'execa';
import { z } from 'zod';

const CLIP = 'clip';
const FRAME_SIDE = 1920;
/** Scan time grows with the frame count, and six frames a piece are enough to track a dozen. */
const MAX_FRAME_COUNT = 72;
const MAX_FRAME_RATE = 12;

/** One local file in a phone's container, up to 8K: never a playlist, which could name others. */
const INPUT = [
  ...['-v', 'error', '-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska'],
  ...['-max_pixels', String(8192 * 4352), '-i', CLIP],
];

const seconds = z.coerce.number().optional();
const probeSchema = z.object({
  streams: z.array(z.object({ duration: seconds, color_primaries: z.string().optional() })),
  format: z.object({ duration: seconds }),
});

const unreadable = (cause?: unknown) =>
  new Refusal('not_a_video', 'The file is not a whole MP4, MOV or WebM video.', { cause });

const tooLong = () =>
  new Refusal('video_too_long', `The video is over ${LIMITS.videoSeconds} seconds.`);

async function run(program: 'ffprobe' | 'ffmpeg', words: string[], cwd: string): Promise<string> {
  try {
    return (await execa(program, words, { cwd, stdin: 'ignore', timeout: 150_000 })).stdout;
  } catch (error) {
    // With no exit code the program is missing or was stopped, which is not the video's fault.
    throw error instanceof ExecaError && error.exitCode ? unreadable(error) : error;
  }
}

async function* withinLimit(video: VideoBytes) {
  let length = 0;
  for await (const part of video) {
    length += part.length;
    if (length > MAX_VIDEO_BYTES) {
      throw new Refusal('video_too_large', `The video is over ${LIMITS.videoMegabytes} MB.`);
    }
    yield part;
  }
}

async function probe(folder: string) {
  const entries = 'stream=duration,color_primaries:format=duration';
  const words = [...INPUT, '-select_streams', 'V:0', '-show_entries', entries, '-of', 'json'];
  const { streams, format } = probeSchema.parse(JSON.parse(await run('ffprobe', words, folder)));
  const stream = streams.at(0);
  if (!stream) throw unreadable();
  return {
    // A browser's recording does not state its length.
    duration: stream.duration ?? format.duration ?? 0,
    isWideGamut: stream.color_primaries === 'bt2020',
  };
}

export type VideoBytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Leaves evenly spaced, upright frames in a folder as JPEGs, and gives their paths in order. */
export async function extractFrames(video: VideoBytes, folder: string): Promise<string[]> {
  await pipeline(withinLimit(video), createWriteStream(join(folder, CLIP)));
  const { duration, isWideGamut } = await probe(folder);
  if (duration > MAX_VIDEO_SECONDS) throw tooLong();

  const rate = Math.min(MAX_FRAME_RATE, MAX_FRAME_COUNT / (duration || LIMITS.videoSeconds));
  const filters = [
    `fps=${rate}`,
    `scale='min(iw,${FRAME_SIDE})':'min(ih,${FRAME_SIDE})':force_original_aspect_ratio=decrease:force_divisible_by=2`,
    // Phones film in HDR by default, which looks faded when read as ordinary video.
    ...(isWideGamut ? ['colorspace=iall=bt2020:all=bt709'] : []),
    'scale=out_color_matrix=bt601:out_range=full,format=yuvj420p',
  ];
  const output = ['-map', '0:V:0', '-t', String(MAX_VIDEO_SECONDS + 1), '-q:v', '2'];
  await run(
    'ffmpeg',
    ['-skip_frame', 'noref', ...INPUT, ...output, '-vf', filters.join(), '%04d.jpg'],
    folder,
  );

  const frames = (await readdir(folder)).filter(name => name !== CLIP).sort();
  if (frames.length > rate * MAX_VIDEO_SECONDS + 1) throw tooLong();
  if (frames.length < Math.max(2, rate * (duration - 1))) throw unreadable();
  return frames.map(name => join(folder, name));
}
