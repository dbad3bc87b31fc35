import { createReadStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { getSystemErrorMap } from 'node:util';
import { LIMITS, MAX_PICTURE_BYTES, Refusal } from '@hemline/domain';

function causeOf(error: unknown): string {
  const { errno = 0, message } = error as NodeJS.ErrnoException;
  return getSystemErrorMap().get(errno)?.[1] ?? message;
}

/** Stops one byte past `limit`, which is enough for the engine to refuse a file of any size. */
export async function readBytes(path: string, limit = MAX_PICTURE_BYTES): Promise<Buffer> {
  try {
    return await buffer(createReadStream(path, { end: limit }));
  } catch (error) {
    throw new Refusal('not_found', `Cannot read "${path}": ${causeOf(error)}.`);
  }
}

/** UTF-8, or the UTF-16 that Windows PowerShell writes. */
export async function readText(path: string): Promise<string> {
  const bytes = await readBytes(path);
  if (bytes.length > MAX_PICTURE_BYTES) {
    throw new Refusal('invalid_request', `"${path}" is over ${LIMITS.pictureMegabytes} MB.`);
  }
  return new TextDecoder(bytes[0] === 0xff && bytes[1] === 0xfe ? 'utf-16' : 'utf-8').decode(bytes);
}

export function parseJson(text: string, what: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal('invalid_request', `${what} is not JSON: ${causeOf(error)}.`);
  }
}

/** Makes any missing folders on the way. */
export async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  try {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, bytes);
  } catch (error) {
    throw new Refusal('invalid_request', `Cannot write "${path}": ${causeOf(error)}.`);
  }
}
