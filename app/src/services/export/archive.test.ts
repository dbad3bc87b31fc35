import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';
import { shareAsZip } from './archive';

test('an export too large for one zip is shared as several, without what has gone', async () => {
  const entries = [0, 1, 2, 3, 4, 5].map(index => ({
    name: `files/${index}`,
    read: async () => (index === 1 ? null : Uint8Array.of(index, index)),
  }));
  const progress = jest.fn();
  await shareAsZip('hemline', entries, progress, { bytes: 5, entries: 100 });

  const zips = await Promise.all(
    shareAsync.mock.calls.map(async ([uri]) => unzipSync(await new File(uri).bytes())),
  );
  expect(zips.map(zip => Object.keys(zip))).toEqual([
    ['files/0', 'files/2', 'files/3'],
    ['files/4', 'files/5'],
  ]);
  expect([...zips[1]['files/5']]).toEqual([5, 5]);
  expect(progress).toHaveBeenLastCalledWith(1);
});
