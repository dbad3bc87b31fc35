interface Inspection {
  /** Phones draw the missing part of such a file in grey, and re-encoding would hide the damage. */
  cutShort: boolean;
  transparent: boolean;
}

const letters = (bytes: Uint8Array, at: number) =>
  String.fromCharCode(...bytes.subarray(at, at + 4));

/** What the phone's decoder does not report, read from the file's structure. */
export function inspectPicture(bytes: Uint8Array): Inspection {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes[0] === 0xff && bytes[1] === 0xd8) {
    return { cutShort: !jpegEnds(bytes, view), transparent: false };
  }
  if (letters(bytes, 0) === '\x89PNG') return inspectPng(bytes, view);
  if (letters(bytes, 8) === 'WEBP') {
    const chunk = letters(bytes, 12);
    const alphaFlag = ((bytes[20] ?? 0) & 0x10) > 0;
    return {
      cutShort: view.getUint32(4, true) + 8 > bytes.length,
      transparent: chunk === 'VP8L' || (chunk === 'VP8X' && alphaFlag),
    };
  }
  // Shops serve cut-outs in both of these, and a needless PNG loses nothing.
  return {
    cutShort: false,
    transparent: letters(bytes, 0) === 'GIF8' || letters(bytes, 8) === 'avif',
  };
}

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/** The end marker need not be last, since a motion photo keeps its video after it. */
function jpegEnds(bytes: Uint8Array, view: DataView): boolean {
  let at = 2;
  // Headers are stepped over, because the thumbnail inside one has an end marker of its own.
  while (at + 4 <= bytes.length && bytes[at] === 0xff && bytes[at + 1] !== START_OF_SCAN) {
    at += bytes[at + 1] === 0xff ? 1 : 2 + view.getUint16(at + 2);
  }
  for (at = bytes.indexOf(0xff, at); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    if (bytes[at + 1] === END_OF_IMAGE) return true;
  }
  return false;
}

function inspectPng(bytes: Uint8Array, view: DataView): Inspection {
  const chunks = new Set<string>();
  for (let at = 8; at + 8 <= bytes.length; at += 12 + view.getUint32(at)) {
    chunks.add(letters(bytes, at + 4));
  }
  const alphaChannel = ((bytes[25] ?? 0) & 4) > 0;
  return { cutShort: !chunks.has('IEND'), transparent: alphaChannel || chunks.has('tRNS') };
}
