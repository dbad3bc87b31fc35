import type { Contract } from '@hemline/domain';
import { httpsCallableFromURL } from 'firebase/functions';
import { requireOnline } from '../connection';
import { functions, functionUrl } from './client';

export async function call<Request, Response>(
  contract: Contract<Request, Response>,
  request: NoInfer<Request>,
): Promise<Response> {
  requireOnline();
  const send = httpsCallableFromURL(functions, functionUrl(contract.name));
  // The SDK would send an undefined field as null; JSON leaves it out.
  const { data } = await send(JSON.parse(JSON.stringify(request)));
  return contract.response.parse(data);
}
