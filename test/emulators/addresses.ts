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

/** The usual ports raised by `offset` wherever those are free; with no offset, any free ones. */
export async function freePorts(offset?: number): Promise<Ports> {
  const ports = { ...USUAL_PORTS };
  for (const name of Object.keys(ports) as (keyof Ports)[]) {
    ports[name] = await getPort({
      host: HOST,
      port: offset === undefined ? 0 : ports[name] + offset,
    });
  }
  return ports;
}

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
