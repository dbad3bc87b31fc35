import { createRequire } from 'node:module';
import type { Look, Pen } from '@hemline/engine/garmentDrawing';
import { GlobalFonts } from '@napi-rs/canvas';
import type { Style } from './styles';

const FONT = 'Sample Lettering';

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve(
    '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf',
  ),
  FONT,
);

function letter(pen: Pen, text: string): void {
  pen.save();
  // Type is laid out badly at a size of a few units.
  pen.scale(0.1, 0.1);
  Object.assign(pen, { font: `56px "${FONT}"`, textAlign: 'center', fillStyle: '#f6f1e7' });
  pen.fillText(text, 0, 250);
  pen.restore();
}

export function lookOf(
  { print, thread = '#00000030', buttons = '#3a2f28', lettering }: Style,
  colour: string,
): Look {
  const plain = { colour };
  const main = { colour, print };
  return {
    fabrics: {
      main,
      sleeve: main,
      panel: main,
      trim: plain,
      lining: plain,
      button: { colour: buttons },
      tag: { colour: '#f1ede4' },
      hanger: { colour: '#a87c4f' },
    },
    thread,
    threadCm: 0.18,
    roundness: 0.2,
    shadow: 0.35,
    shadowCm: 2.4,
    depth: 0.22,
    folds: 0.1,
    sheen: 0.05,
    motif: lettering ? pen => letter(pen, lettering) : undefined,
  };
}
