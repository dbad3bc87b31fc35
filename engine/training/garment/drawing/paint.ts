import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { clamp, direction, type Path } from '../../../src/geometry';
import { Label } from '../../../src/garment/parts/vocabulary';
import { blankMask, type Box, type Mask, type Picture, type Size } from '../../../src/raster';
import { fillStyleOf, type Fabric } from './fabrics';
import { lastOf } from './lines';
import type { Cloth, Piece, Sketch } from './sketch';

export type Pen = SKRSContext2D;

/** Strengths run from 0 to 1. */
export interface Look {
  fabrics: Record<Cloth, Fabric>;
  thread: string;
  threadCm: number;
  /** Darkening toward free edges, as on a ghost mannequin. */
  roundness: number;
  shadow: number;
  shadowCm: number;
  /** How much darker the inside is. */
  depth: number;
  folds: number;
  /** How much light the ridge of a fold catches. */
  sheen: number;
  /** Draws on the front, in the sketch's centimetres. */
  motif?: (pen: Pen) => void;
}

/** What part of a sketch is painted, and at what size. */
export interface Frame {
  view: Box;
  size: Size;
}

function traced(paths: Path[]): Path2D {
  const rounded = (value: number) => Math.round(value * 100) / 100;
  return new Path2D(
    paths
      .map(path => `M${path.map(({ x, y }) => `${rounded(x)} ${rounded(y)}`).join('L')}`)
      .join(''),
  );
}

export function paintIn({ view, size }: Frame, draw: (pen: Pen) => void): Picture {
  const pen = createCanvas(size.width, size.height).getContext('2d');
  pen.scale(size.width / view.width, size.height / view.height);
  pen.translate(-view.left, -view.top);
  pen.lineJoin = 'bevel';
  pen.lineCap = 'round';
  draw(pen);
  return { ...size, data: pen.getImageData(0, 0, size.width, size.height).data };
}

/** A sliver along one side of a fold, widest in its middle. */
function sliver(fold: Path, width: number): Path {
  const ahead = direction(fold[0], lastOf(fold));
  const swollen = fold.map(({ x, y }, i) => {
    const swell = width * Math.sin((Math.PI * i) / (fold.length - 1));
    return { x: x - ahead.y * swell, y: y + ahead.x * swell };
  });
  return [...fold, ...swollen.reverse()];
}

class Painter {
  private readonly fills = new Map<Fabric, Pen['fillStyle']>();

  constructor(
    private readonly pen: Pen,
    private readonly look: Look,
    private readonly pixelsPerCm: number,
  ) {}

  paint({
    outline,
    cloth,
    label,
    printed,
    edges = [],
    seams = [],
    folds = [],
    patches = [],
  }: Piece): void {
    if (!cloth) return;
    const { pen, look } = this;
    const [shape, rim] = [traced([outline]), traced(edges)];
    pen.globalCompositeOperation = 'source-atop';
    this.shade(rim, look.shadow, look.shadowCm);
    pen.globalCompositeOperation = 'source-over';
    this.fill(shape, cloth);

    pen.save();
    pen.clip(shape);
    if (printed) look.motif?.(pen);
    for (const patch of patches) {
      const path = traced([patch.outline]);
      this.fill(path, patch.cloth);
      this.stitch(path);
    }
    this.stitch(traced(seams));
    this.crease(folds, '#000', look.folds, 1.8);
    this.crease(folds, '#fff', look.sheen, -1.4);
    this.shade(rim, look.roundness, cloth === 'trim' ? 1.5 : 7);
    if (label === Label.innerBack) {
      pen.fillStyle = `rgba(0,0,0,${look.depth.toFixed(3)})`;
      pen.fill(shape);
    }
    pen.restore();
  }

  private fill(path: Path2D, cloth: Cloth): void {
    const fabric = this.look.fabrics[cloth];
    const style = this.fills.get(fabric) ?? fillStyleOf(this.pen, fabric, this.pixelsPerCm);
    this.fills.set(fabric, style);
    this.pen.fillStyle = style;
    this.pen.fill(path);
  }

  private stitch(path: Path2D): void {
    this.pen.strokeStyle = this.look.thread;
    this.pen.lineWidth = this.look.threadCm;
    this.pen.stroke(path);
  }

  /** Faint coats of growing reach fade out like a blur, and are far quicker. */
  private inCoats(strength: number, reachCm: number, coat: (reach: number) => void): void {
    if (strength < 0.01) return;
    const coats = Math.round(clamp((Math.abs(reachCm) * this.pixelsPerCm) / 4, 2, 12));
    this.pen.globalAlpha = strength / coats;
    for (let i = 1; i <= coats; i++) coat(reachCm * (i / coats) ** 1.6);
    this.pen.globalAlpha = 1;
  }

  private shade(rim: Path2D, strength: number, widthCm: number): void {
    this.pen.strokeStyle = '#000';
    this.inCoats(strength, widthCm, reach => {
      this.pen.lineWidth = reach;
      this.pen.stroke(rim);
    });
  }

  private crease(folds: Path[], colour: string, strength: number, widthCm: number): void {
    this.pen.fillStyle = colour;
    this.inCoats(folds.length > 0 ? strength : 0, widthCm, reach =>
      this.pen.fill(traced(folds.map((fold, i) => sliver(fold, reach * (0.5 + (i % 3) / 2))))),
    );
  }
}

/** The garment alone, on transparency. */
export function paintSketch({ pieces }: Sketch, look: Look, frame: Frame): Picture {
  return paintIn(frame, pen => {
    const painter = new Painter(pen, look, frame.size.width / frame.view.width);
    for (const piece of pieces) painter.paint(piece);
  });
}

/** Inks that can be told apart again after the canvas has blended them along an edge. */
const LABEL_INKS: Record<Label, string> = {
  [Label.none]: 'transparent',
  [Label.body]: '#000',
  [Label.leftLimb]: '#f00',
  [Label.rightLimb]: '#0f0',
  [Label.innerBack]: '#00f',
  [Label.hanger]: '#fff',
};

/** How much of each pixel each label covers, in the labels' order. */
export function paintLabels({ pieces }: Sketch, frame: Frame): Mask[] {
  const { data } = paintIn(frame, pen => {
    for (const { outline, label } of pieces) {
      pen.fillStyle = LABEL_INKS[label];
      pen.fill(traced([outline]));
    }
  });
  const masks = Object.values(Label).map(() => blankMask(frame.size));
  for (let pixel = 0; pixel < data.length / 4; pixel++) {
    const [red, green, blue] = [data[pixel * 4], data[pixel * 4 + 1], data[pixel * 4 + 2]];
    const cover = data[pixel * 4 + 3] / 255;
    const white = Math.min(red, green, blue);
    masks[Label.none].data[pixel] = 255 * (1 - cover);
    masks[Label.body].data[pixel] = Math.max(0, 255 - red - green - blue + 2 * white) * cover;
    masks[Label.leftLimb].data[pixel] = (red - white) * cover;
    masks[Label.rightLimb].data[pixel] = (green - white) * cover;
    masks[Label.innerBack].data[pixel] = (blue - white) * cover;
    masks[Label.hanger].data[pixel] = white * cover;
  }
  return masks;
}
