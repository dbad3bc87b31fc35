import { type Category, type Garment, slotOf, type Subtype } from '@hemline/domain';

type Piece = Pick<Garment, 'category' | 'subtype'> & { cutout: Size };

interface Size {
  width: number;
  height: number;
}

interface Box extends Size {
  left: number;
  top: number;
}

export interface Placed<Item> extends Box {
  piece: Item;
  /** Degrees, clockwise. */
  turn: number;
}

/** Pieces are placed in these units. */
export const PAPER: Size = { width: 99, height: 132 };

const BORDER = 7;
const MOST_ENLARGED = 1.45;
const STEP = 4;
/** The paper left showing around an accessory. */
const GAP = 4;

/** The room that each piece may take, which keeps them in proportion to one another. */
// prettier-ignore
const ROOM: Record<Category, [number, number]> & Partial<Record<Subtype, [number, number]>> = {
  top: [56, 52], sleeveless: [34, 44],
  bottom: [44, 82], shorts: [38, 36], skirt: [44, 60],
  dress: [58, 98], miniDress: [54, 82], maxiDress: [60, 114],
  jacket: [58, 60], coat: [58, 80],
  shoes: [33, 25], boots: [32, 32],
  accessory: [22, 22], bag: [29, 31], hat: [24, 20], glasses: [19, 12], necklace: [16, 20], tie: [13, 34], belt: [23, 17], scarf: [22, 32],
};

function sizeOf({ category, subtype, cutout }: Piece): Size {
  const [width, height] = ROOM[subtype] ?? ROOM[category];
  const scale = Math.min(width / cutout.width, height / cutout.height);
  return { width: cutout.width * scale, height: cutout.height * scale };
}

const areaOf = ({ width, height }: Size) => width * height;

function boundsOf(boxes: Box[]): Box {
  const left = Math.min(...boxes.map(box => box.left));
  const top = Math.min(...boxes.map(box => box.top));
  const width = Math.max(...boxes.map(box => box.left + box.width)) - left;
  return { left, top, width, height: Math.max(...boxes.map(box => box.top + box.height)) - top };
}

function overlap(one: Box, other: Box): number {
  const both = boundsOf([one, other]);
  const across = one.width + other.width + GAP - both.width;
  return Math.max(0, across) * Math.max(0, one.height + other.height + GAP - both.height);
}

const scaleToFit = ({ width, height }: Size) =>
  Math.min((PAPER.width - 2 * BORDER) / width, (PAPER.height - 2 * BORDER) / height, MOST_ENLARGED);

/** Back to front: the jacket to the left, then the bottom with the top lying over its waist. */
function layClothes<Item extends Piece>(pieces: Item[]): Placed<Item>[] {
  const placed: Placed<Item>[] = [];
  const first = (category: Category) => pieces.find(piece => piece.category === category);
  const lay = (piece: Item | undefined, centre: number, top: number, turn: number) => {
    if (!piece) return;
    const size = sizeOf(piece);
    placed.push({ piece, ...size, left: centre - size.width / 2, top, turn });
  };
  const [jacket, top, dress] = [first('jacket'), first('top'), first('dress')];
  const halfWidth = (piece?: Item) => (piece ? sizeOf(piece).width / 2 : 16);
  const beside = (outer?: Item, inner?: Item) => -(halfWidth(outer) + halfWidth(inner)) * 0.74;

  if (dress) {
    lay(top, beside(top, dress), 0, -3);
    lay(jacket, beside(jacket, dress), top ? 30 : 3, -4);
    lay(dress, 0, 0, (jacket ?? top) ? 2 : 0);
  } else {
    lay(jacket, beside(jacket, top), 5, -4);
    lay(first('bottom'), jacket ? 6 : 20, top ? sizeOf(top).height * 0.8 : 20, top ? -3 : 0);
    lay(top, 0, 0, jacket ? 3 : -3);
  }
  return placed;
}

/** Shoes stand to the left of the lowest hem, and below whatever hangs there. */
function standShoes<Item extends Piece>(piece: Item, clothes: Placed<Item>[]): Placed<Item> {
  const size = sizeOf(piece);
  const lower = clothes.find(other => slotOf(other.piece.category) === 'bottom');
  const left = lower ? lower.left - size.width * 0.95 : -size.width / 2;
  const tops = clothes.map(
    other => other.top + other.height + (other === lower ? 4 - size.height : 4),
  );
  return { piece, ...size, left, top: Math.max(0, ...tops), turn: -5 };
}

/** The freest spot that leaves the whole as large as it can be, and near the middle. */
function tuckIn<Item extends Piece>(piece: Item, placed: Placed<Item>[]): Placed<Item> {
  const size = sizeOf(piece);
  let best = { box: { left: 0, top: 0, ...size }, cost: Infinity };
  if (placed.length === 0) return { piece, ...best.box, turn: 0 };

  const all = boundsOf(placed);
  const cost = (box: Box) => {
    const covered = placed.reduce(
      (sum, other) => sum + overlap(box, other) / Math.min(areaOf(box), areaOf(other)),
      0,
    );
    const across = box.left - all.left - (all.width - box.width) / 2;
    const down = box.top - all.top - (all.height - box.height) / 2;
    return covered * 1.2 + Math.hypot(across, down) / 1000 - scaleToFit(boundsOf([all, box])) * 4;
  };
  for (let left = all.left - size.width - GAP; left <= all.left + all.width + GAP; left += STEP) {
    for (let top = all.top - size.height - GAP; top <= all.top + all.height + GAP; top += STEP) {
      const box = { left, top, ...size };
      const candidate = { box, cost: cost(box) };
      if (candidate.cost < best.cost) best = candidate;
    }
  }
  return { piece, ...best.box, turn: placed.length % 2 === 0 ? -5 : 5 };
}

/** Arranges an outfit as a stylist would on a table, in drawing order. */
export function flatLay<Item extends Piece>(pieces: Item[]): Placed<Item>[] {
  const placed = layClothes(pieces);
  const shoes = pieces.find(({ category }) => category === 'shoes');
  if (shoes) placed.push(standShoes(shoes, placed));
  const loose = pieces
    .filter(piece => placed.every(other => other.piece !== piece))
    .sort((a, b) => areaOf(sizeOf(b)) - areaOf(sizeOf(a)));
  for (const piece of loose) placed.push(tuckIn(piece, placed));

  const all = boundsOf(placed);
  const scale = scaleToFit(all);
  return placed.map(box => ({
    ...box,
    left: (box.left - all.left - all.width / 2) * scale + PAPER.width / 2,
    top: (box.top - all.top - all.height / 2) * scale + PAPER.height / 2,
    width: box.width * scale,
    height: box.height * scale,
  }));
}
