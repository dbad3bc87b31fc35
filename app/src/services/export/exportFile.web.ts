import type * as native from './exportFile';

const addresses: string[] = [];

export const eraseExports: typeof native.eraseExports = () =>
  addresses.splice(0).forEach(address => URL.revokeObjectURL(address));

/** Desktop browsers have no share sheet, so the file is downloaded. */
export const createExportFile: typeof native.createExportFile = download => {
  const parts: Blob[] = [];
  return {
    append: bytes => void parts.push(new Blob([bytes.slice()])),
    share() {
      const href = URL.createObjectURL(new Blob(parts, { type: 'application/zip' }));
      addresses.push(href);
      Object.assign(document.createElement('a'), { href, download }).click();
      return Promise.resolve();
    },
  };
};
