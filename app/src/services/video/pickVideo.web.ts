import type * as native from './pickVideo';

function videoOf(file: File): native.Video {
  const slice = async (start: number, end: number) =>
    new Uint8Array(await file.slice(start, end).arrayBuffer());
  return { bytes: { length: file.size, slice }, discard: () => undefined };
}

/** The picker's browser version takes only photos. */
export const pickVideo: typeof native.pickVideo = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? videoOf(file) : null);
    };
    Object.assign(input, { type: 'file', accept: 'video/*' }).click();
  });
