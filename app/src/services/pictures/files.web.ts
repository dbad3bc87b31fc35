import type * as native from './files';

export const readFile: typeof native.readFile = async uri =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

/** A browser keeps its copies in memory. */
export const isCopyOnDisk: typeof native.isCopyOnDisk = () => false;

export const discardCopy: typeof native.discardCopy = uri => URL.revokeObjectURL(uri);

/** Desktop browsers have no share sheet, so the picture is downloaded. */
export const shareJpeg: typeof native.shareJpeg = href => {
  Object.assign(document.createElement('a'), { href, download: 'hemline.jpg' }).click();
  return Promise.resolve();
};
