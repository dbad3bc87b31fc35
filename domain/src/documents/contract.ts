import type { z } from 'zod';

/** One callable function, as both the app and the server see it. */
export interface Contract<Request, Response> {
  name: string;
  request: z.ZodType<Request>;
  response: z.ZodType<Response>;
}

export function defineCall<Request, Response>(
  name: string,
  request: z.ZodType<Request>,
  response: z.ZodType<Response>,
): Contract<Request, Response> {
  return { name, request, response };
}
