import type { MediaStore } from '@hemline/domain';

const openFiles = () => caches.open('hemline-media');
const addresses = new Map<string, string>();

async function remove(path: string): Promise<void> {
  URL.revokeObjectURL(addresses.get(path) ?? '');
  addresses.delete(path);
  await (await openFiles()).delete(`/${path}`);
}

/** Files in the browser's cache storage. */
export const deviceStore: MediaStore = {
  async put(path, bytes) {
    addresses.delete(path);
    await (await openFiles()).put(`/${path}`, new Response(bytes.slice()));
  },
  async getUrl(path) {
    const file = await (await openFiles()).match(`/${path}`);
    if (!file) return null;
    const address = addresses.get(path) ?? URL.createObjectURL(await file.blob());
    addresses.set(path, address);
    return address;
  },
  delete: remove,
  async deleteFolder(folder) {
    const requests = await (await openFiles()).keys();
    const paths = requests.map(({ url }) => new URL(url).pathname.slice(1));
    await Promise.all(paths.filter(path => path.startsWith(`${folder}/`)).map(remove));
  },
};
