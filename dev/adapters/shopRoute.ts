import { Agent } from 'node:http';
import { publicRoute, type Route } from '@hemline/engine/shop/web';

/** Adds the one private origin that the sample shop is served from. */
export function withSampleShop(origin: string): Route {
  return url => (url.origin === origin ? new Agent() : publicRoute()(url));
}
