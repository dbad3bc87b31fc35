import { expect, test } from 'vitest';

const bytes = text => new TextEncoder().encode(text);
const text = stored => new TextDecoder().decode(stored);

/** What any server `MediaStore` must do. `open` gives an empty one. */
export function serverMediaStoreContract(open) {
  test('it reads back what was last put', async () => {
    const store = await open();
    await store.put('a/b/c.jpg', bytes('first'));
    await store.put('a/b/c.jpg', bytes('[second]').subarray(1, -1));
    expect(text(await store.read('a/b/c.jpg'))).toBe('second');
    expect(await store.getUrl('a/b/c.jpg')).toEqual(expect.any(String));
  });

  test('what is not there reads as null, lists as empty and deletes quietly', async () => {
    const store = await open();
    await store.put('a/b/c', bytes('c'));
    expect([await store.read('a/x'), await store.read('a/b')]).toEqual([null, null]);
    expect([await store.getUrl('a/x'), await store.getUrl('a/b')]).toEqual([null, null]);
    expect(await store.list('x')).toEqual([]);
    await store.delete('a/x');
    await store.deleteFolder('x');
  });

  test('a folder covers what is below it, and not a neighbour with a longer name', async () => {
    const store = await open();
    for (const path of ['a/b/2', 'a/b/1', 'a/b/c/3', 'a/bc/4']) await store.put(path, bytes(path));
    expect(await store.list('a/b')).toEqual(['a/b/1', 'a/b/2', 'a/b/c/3']);
    await store.delete('a/b/1');
    expect(await store.list('a/b')).toEqual(['a/b/2', 'a/b/c/3']);
    await store.deleteFolder('a/b');
    expect(await store.list('a')).toEqual(['a/bc/4']);
  });

  test('a reader sees the whole file or none of it', async () => {
    const store = await open();
    const whole = new Uint8Array(4_000_000);
    const writing = store.put('a/large', whole);
    let seen = null;
    while (!seen) seen = await store.read('a/large');
    expect(seen.length).toBe(whole.length);
    await writing;
  });

  test.each(['../up', '/up', 'a/../../up', ''])('the path %j is refused', async path => {
    const store = await open();
    await expect(store.read(path)).rejects.toThrow();
    await expect(store.list(path)).rejects.toThrow();
  });
}
