import { MAX_PICTURE_BYTES, MAX_VIDEO_BYTES, UPLOAD_PART_BYTES } from '@hemline/domain';
import { requestMedia } from './request';
import { upload } from './upload';

jest.mock('./request', () => ({ requestMedia: jest.fn() }));

beforeEach(() => {
  requestMedia.mockReset().mockImplementation(async ({ body, onSent }) => onSent(body.length));
});

test('a large file goes in parts under one id, with progress over the whole', async () => {
  const onProgress = jest.fn();
  const bytes = new Uint8Array(UPLOAD_PART_BYTES * 1.25);
  const uploadId = await upload('garmentPhoto', { bytes, onProgress });

  const sent = requestMedia.mock.calls.map(([{ query, body }]) => [query, body.length]);
  const file = { uploadId, kind: 'garmentPhoto', bytes: String(bytes.length) };
  expect(sent).toEqual([
    [{ ...file, part: '0' }, UPLOAD_PART_BYTES],
    [{ ...file, part: '1' }, UPLOAD_PART_BYTES / 4],
  ]);
  expect(onProgress.mock.calls.flat()).toEqual([0.8, 1, 1]);
});

test('an oversized file is refused before a byte is sent', async () => {
  const bytes = new Uint8Array(MAX_PICTURE_BYTES + 1);
  await expect(upload('garmentPhoto', { bytes })).rejects.toThrow('picture_too_large');
  expect(requestMedia).not.toHaveBeenCalled();
});

const createVideo = length => ({ bytes: { length, slice: () => new Uint8Array() } });

test('a video at the size limit is sent', async () => {
  await upload('scanVideo', createVideo(MAX_VIDEO_BYTES));
  expect(requestMedia).toHaveBeenCalledTimes(MAX_VIDEO_BYTES / UPLOAD_PART_BYTES);
});

test('a video one byte above the size limit is refused', async () => {
  await expect(upload('scanVideo', createVideo(MAX_VIDEO_BYTES + 1))).rejects.toThrow(
    'video_too_large',
  );
});
