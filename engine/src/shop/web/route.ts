import type { Agent } from 'node:http';
import type { LookupFunction } from 'node:net';
import { useAgent as filteringAgent } from 'request-filtering-agent';

/** Chooses the connection for each request, and again for each redirect. */
export type Route = (url: URL) => Agent;

/** Refuses any address that is not public, at the moment of connecting. */
export function publicRoute(lookup?: LookupFunction): Route {
  return url => filteringAgent(url.href, { lookup });
}
