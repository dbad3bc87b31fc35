import { extname } from 'node:path';
import {
  isOwnPath,
  profileIdFor,
  Refusal,
  REFUSAL_HEADER,
  uploadPartSchema,
} from '@hemline/domain';
import { getAuth } from 'firebase-admin/auth';
import { onRequest, type Request } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { adapters, firebaseApp, parseRequest, RUNTIMES, toHttpsError } from '../platform';
import { receivePart } from './receivePart';

const downloadSchema = z.strictObject({ path: z.string() });
const bodySchema = z.instanceof(Uint8Array).catch(new Uint8Array());

async function callerOf(request: Request): Promise<string> {
  const token = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    return profileIdFor((await getAuth(firebaseApp).verifyIdToken(token)).uid);
  } catch (cause) {
    throw new Refusal('signed_out', 'Sign in first.', { cause });
  }
}

async function readOwn(profileId: string, path: string): Promise<Uint8Array> {
  const bytes = isOwnPath(profileId, path) && (await adapters.mediaStore.read(path));
  if (!bytes) throw new Refusal('not_found', 'You have no such file.');
  return bytes;
}

/** Every byte crosses here: GET reads one of the caller's files, PUT stores a part of an upload. */
export const media = onRequest({ ...RUNTIMES.transfer, cors: true }, async (request, response) => {
  response.set({
    'Access-Control-Expose-Headers': REFUSAL_HEADER,
    // The app keeps its own copy, which it can erase at sign-out.
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
  });
  try {
    const profileId = await callerOf(request);
    if (request.method === 'GET') {
      const { path } = parseRequest(downloadSchema, request.query);
      const bytes = await readOwn(profileId, path);
      response.type(extname(path) || 'bin').end(bytes);
    } else if (request.method === 'PUT') {
      const part = parseRequest(uploadPartSchema, request.query);
      await receivePart(profileId, part, bodySchema.parse(request.rawBody));
      response.status(204).end();
    } else {
      throw new Refusal('invalid_request', 'Use GET or PUT.');
    }
  } catch (error) {
    if (error instanceof Refusal) response.set(REFUSAL_HEADER, error.code);
    const { httpErrorCode, message } = toHttpsError(error);
    response.status(httpErrorCode.status).type('text').send(message);
  }
});
