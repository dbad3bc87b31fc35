import { type Contract, type Profile, profileIdFor, Refusal } from '@hemline/domain';
import { type CallableRequest, onCall } from 'firebase-functions/v2/https';
import { requireProfile } from './profiles';
import { parseRequest, toHttpsError } from './refusals';
import type { Runtime } from './runtimes';

interface Login {
  auth: NonNullable<CallableRequest['auth']>;
  rawRequest: CallableRequest['rawRequest'];
}

type Handler<Request, Caller, Response> = (
  request: Request,
  caller: Caller,
) => Response | Promise<Response>;

/** A function for a login that may have no open profile: to make one, or to finish deleting it. */
export function loginCallable<Request, Response>(
  contract: Contract<Request, Response>,
  runtime: Runtime,
  handle: NoInfer<Handler<Request, Login, Response>>,
) {
  return onCall<unknown, Promise<Response>>(runtime, async ({ data, auth, rawRequest }) => {
    try {
      if (!auth) throw new Refusal('signed_out', 'Sign in first.');
      return await handle(parseRequest(contract.request, data), { auth, rawRequest });
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

/** Authenticates, validates the request, and sends a thrown `Refusal` to the app by its code. */
export function callable<Request, Response>(
  contract: Contract<Request, Response>,
  runtime: Runtime,
  handle: NoInfer<Handler<Request, Login & { profile: Profile }, Response>>,
) {
  return loginCallable(contract, runtime, async (request, login) =>
    handle(request, { ...login, profile: await requireProfile(profileIdFor(login.auth.uid)) }),
  );
}
