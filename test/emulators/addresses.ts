import { randomInt } from 'node:crypto';
import getPort from 'get-port';

export const HOST = '127.0.0.1';
/** The `demo-` prefix stops the emulators from falling back on a real project. */
export const PROJECT_ID = 'demo-hemline';
export const REGION = 'us-central1';

const USUAL_PORTS = {
  app: 5173,
  sites: 5180,
  auth: 9099,
  firestore: 8080,
  firestoreSocket: 9150,
  functions: 5001,
  tasks: 9499,
  eventarc: 9299,
  hub: 4400,
  logging: 4500,
};
export type Ports = typeof USUAL_PORTS;

/**
 * The usual ports raised by `offset`, wherever those are free. The default stays below the ephemeral
 * range, where an outgoing connection could take a port before its emulator binds it.
 */
export async function freePorts(offset = randomInt(11_000, 23_000)): Promise<Ports> {
  const ports = { ...USUAL_PORTS };
  for (const name of Object.keys(ports) as (keyof Ports)[]) {
    ports[name] = await getPort({ host: HOST, port: ports[name] + offset });
  }
  return ports;
}

/** A client that is busy drawing samples may reuse a socket just as the emulator closes it. */
export const NO_KEEP_ALIVE = { Connection: 'close' };

export const urlOf = (port: number) => `http://${HOST}:${port}`;

export const functionsUrl = (ports: Ports) => `${urlOf(ports.functions)}/${PROJECT_ID}/${REGION}`;

/** Keeps Google's libraries from looking for a cloud machine's metadata server. */
export function offCloud(ports: Ports): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${HOST}:${ports.hub}`,
  };
}
