import {
  RateRefusal,
  rateSchema,
  Refusal,
  REFUSAL_HEADER,
  refusalCodeSchema,
} from '@hemline/domain';
import { functionsUrl, NO_KEEP_ALIVE } from '@hemline/test/emulators';
import type { User } from 'firebase/auth';
import { z } from 'zod';
import type { Stack } from '../stack';

const refusedSchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.object({ refusal: refusalCodeSchema, rate: rateSchema.optional() }),
  }),
});

async function createHeaders(user: User | null): Promise<Record<string, string>> {
  return { ...NO_KEEP_ALIVE, ...(user && { Authorization: `Bearer ${await user.getIdToken()}` }) };
}

/** Sends anything to a callable function, as a user or as nobody. */
export async function callFunction(
  { ports }: Stack,
  user: User | null,
  name: string,
  data: unknown,
  headers: Record<string, string> = {},
): Promise<unknown> {
  const response = await fetch(`${functionsUrl(ports)}/${name}`, {
    method: 'POST',
    headers: { ...headers, ...(await createHeaders(user)), 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  });
  const text = await response.text();
  const answer: unknown = text.startsWith('{') ? JSON.parse(text) : null;
  if (response.ok) return z.object({ result: z.unknown() }).parse(answer).result;
  const refused = refusedSchema.safeParse(answer).data?.error;
  if (refused?.details.rate) throw new RateRefusal(refused.details.rate);
  if (refused) throw new Refusal(refused.details.refusal, refused.message);
  throw new Error(`${name} answered ${response.status}: ${text}`);
}

/** A PUT to `media` where there is a body, and otherwise a GET. */
export async function requestMedia(
  { ports }: Stack,
  user: User | null,
  query: Record<string, string | number>,
  body?: Uint8Array,
): Promise<Buffer> {
  const url = new URL(`${functionsUrl(ports)}/media`);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
  const response = await fetch(url, {
    method: body ? 'PUT' : 'GET',
    headers: { ...(await createHeaders(user)), 'Content-Type': 'application/octet-stream' },
    body: body && new Uint8Array(body),
  });
  if (response.ok) return Buffer.from(await response.arrayBuffer());
  const refusal = refusalCodeSchema.safeParse(response.headers.get(REFUSAL_HEADER)).data;
  const message = await response.text();
  throw refusal ? new Refusal(refusal, message) : new Error(`media answered: ${message}`);
}
