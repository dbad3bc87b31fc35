import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import { BUILDS, drawBody } from './figureParts/body';
import { drawBottom, drawShoes, drawTop } from './figureParts/clothes';
import type { BottomStyle, TopStyle } from './figureParts/clothes';
import { drawHairBehind, drawHead, type HairStyle } from './figureParts/head';
import { smudge } from './figureParts/paint';

const SKIN_TONES = { light: '#efc6a8', medium: '#d29f78', brown: '#a26c48', dark: '#68422c' };
const HAIR_COLOURS = { black: '#1f1917', brown: '#4d3222', auburn: '#86421f', blonde: '#c9a262' };

/** What the picture shows, in cm from the crown, and where each person stands. */
const FRAMINGS = {
  whole: { top: -14, bottom: 184, people: [0] },
  kneeCropped: { top: -12, bottom: 122, people: [0] },
  headCropped: { top: 13, bottom: 184, people: [0] },
  sideCropped: { top: -14, bottom: 184, people: [62] },
  distant: { top: -220, bottom: 260, people: [0] },
  twoPeople: { top: -30, bottom: 200, people: [-42, 42] },
  empty: { top: -14, bottom: 184, people: [] },
};

export interface FigureOptions {
  skin: keyof typeof SKIN_TONES;
  hair: keyof typeof HAIR_COLOURS;
  hairStyle: HairStyle;
  build: keyof typeof BUILDS;
  armDegrees: number;
  top: TopStyle;
  topColour: string;
  bottom: BottomStyle;
  bottomColour: string;
  backdrop: string;
  framing: keyof typeof FRAMINGS;
  /** Multiplies brightness: 0.12 is a dark room and 3 is blown out. */
  exposure: number;
  /** Of the picture, in pixels. It is three quarters as wide. */
  height: number;
}

const FOLLOWS_THE_GUIDE: FigureOptions = {
  skin: 'medium',
  hair: 'brown',
  hairStyle: 'bun',
  build: 'average',
  armDegrees: 15,
  top: 'vest',
  topColour: '#5f8a86',
  bottom: 'leggings',
  bottomColour: '#30343f',
  backdrop: '#dedbd6',
  framing: 'whole',
  exposure: 1,
  height: 1280,
};

function drawRoom(pen: SKRSContext2D, wall: string): void {
  const light = pen.createRadialGradient(-20, 50, 20, 0, 70, 190);
  light.addColorStop(0, '#ffffff28');
  light.addColorStop(1, '#00000020');
  for (const [paint, top] of [
    [wall, -300],
    ['#f0eeea', 146],
    ['#b9b4ad', 153],
    [light, -300],
  ] as const) {
    pen.fillStyle = paint;
    pen.fillRect(-300, top, 600, 600);
  }
}

function atHeadScale(pen: SKRSContext2D, draw: () => void): void {
  pen.save();
  pen.scale(1.04, 1.05);
  draw();
  pen.restore();
}

function drawPerson(pen: SKRSContext2D, x: number, options: FigureOptions): void {
  const body = { ...BUILDS[options.build], armDegrees: options.armDegrees };
  const skin = SKIN_TONES[options.skin];
  const hair = HAIR_COLOURS[options.hair];
  pen.save();
  pen.translate(x, 0);
  smudge(pen, new Path2D('M-17 170H20'), '#00000038', 10);
  atHeadScale(pen, () => drawHairBehind(pen, options.hairStyle, hair));
  drawBody(pen, body, skin);
  drawShoes(pen, body);
  drawTop(pen, body, options.top, options.topColour);
  drawBottom(pen, body, options.bottom, options.bottomColour);
  atHeadScale(pen, () => drawHead(pen, skin, options.hairStyle, hair));
  pen.restore();
}

/** A JPEG of a drawn person, 170 cm tall, who by default follows the photo guide. */
export function drawFigure(changes: Partial<FigureOptions> = {}): Promise<Buffer> {
  const options = { ...FOLLOWS_THE_GUIDE, ...changes };
  const { top, bottom, people } = FRAMINGS[options.framing];
  const { height } = options;
  const width = Math.round(height * 0.75);
  const pixelsPerCm = height / (bottom - top);
  const pen = createCanvas(width, height).getContext('2d');
  pen.setTransform(pixelsPerCm, 0, 0, pixelsPerCm, width / 2, -top * pixelsPerCm);

  drawRoom(pen, options.backdrop);
  for (const x of people) drawPerson(pen, x, options);

  const { data } = pen.getImageData(0, 0, width, height);
  return sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .linear(options.exposure)
    .jpeg({ quality: 92 })
    .toBuffer();
}
