import { REFUSAL_HEADER } from '@hemline/domain';
import pRetry from 'p-retry';
import { requireOnline } from '../connection';
import { Failure, failureOf } from '../failure';
import { auth, functionUrl } from '../firebase/client';

const TIMEOUT_MS = 120_000;

interface MediaRequest {
  method: 'GET' | 'PUT';
  query: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
  onSent?: (bytes: number) => void;
}

/** One request to the `media` function, sent again while the server cannot be reached. */
export function requestMedia(request: MediaRequest): Promise<Uint8Array> {
  const attempt = async () => {
    requireOnline();
    await auth.authStateReady();
    if (!auth.currentUser) throw new Failure('signed_out');
    return send(request, await auth.currentUser.getIdToken());
  };
  return pRetry(attempt, {
    retries: 3,
    minTimeout: 400,
    shouldRetry: ({ error }) => failureOf(error).kind === 'unavailable',
  });
}

// Only XMLHttpRequest reports an upload's progress.
function send({ method, query, body, onSent }: MediaRequest, token: string): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, `${functionUrl('media')}?${new URLSearchParams(query).toString()}`);
    request.responseType = 'arraybuffer';
    request.timeout = TIMEOUT_MS;
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    if (body) request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.upload.onprogress = ({ loaded }) => onSent?.(loaded);
    request.onerror = request.ontimeout = () => reject(new Failure('unavailable'));
    request.onload = () => {
      const refusal = request.getResponseHeader(REFUSAL_HEADER);
      if (refusal) reject(failureOf({ details: { refusal } }));
      else if (request.status >= 300) reject(new Failure('unavailable'));
      else resolve(new Uint8Array(request.response as ArrayBuffer));
    };
    request.send(body);
  });
}
