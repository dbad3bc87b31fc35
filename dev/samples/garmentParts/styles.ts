import type { Category, Subtype } from '@hemline/domain';
import type {
  Cut,
  NeckCut,
  Print,
  SleeveCut,
  TorsoCut,
  TrousersCut,
} from '@hemline/engine/garmentDrawing';

export interface Style {
  category: Category;
  subtype: Subtype;
  colour: string;
  cut: Cut;
  print?: Print;
  thread?: string;
  buttons?: string;
  lettering?: string;
}

const posed = (angle: number, bend = 0) => ({ left: { angle, bend }, right: { angle, bend } });

const crew: NeckCut = {
  finish: 'band',
  width: 8,
  depth: 8,
  backDepth: 1.6,
  squareness: 2,
  height: 1.7,
};
const longSleeve: SleeveCut = { length: 61, taper: 0.72, cuffBand: 2, pose: posed(13, -9) };

const tee: TorsoCut = {
  kind: 'torso',
  hangsFrom: 'shoulders',
  neck: crew,
  shoulder: 20.5,
  shoulderDrop: 5,
  chest: 21.5,
  armpitDepth: 23,
  waist: 20.8,
  waistDepth: 40,
  flare: [0.05, 0.02],
  length: 64,
  hem: { dip: 1 },
  sleeve: { length: 21, taper: 0.95, cuffBand: 2, pose: posed(27) },
  details: [],
};

const jeans: TrousersCut = {
  kind: 'trousers',
  waist: 17,
  hips: 21.5,
  band: 3.8,
  sag: 1.6,
  rise: 27,
  inseam: 75,
  taper: [0.76, 0.66],
  cuffBand: 1.6,
  pose: posed(1.2),
  details: ['zip'],
};

const tailored = {
  ...tee,
  shoulder: 22,
  chest: 22.5,
  armpitDepth: 25,
  waist: 21.5,
  sleeve: { ...longSleeve, length: 63, taper: 0.85 },
};

export const STYLES = {
  tee: { category: 'top', subtype: 'tee', colour: '#c8553d', cut: tee },
  letteredTee: {
    category: 'top',
    subtype: 'tee',
    colour: '#22415c',
    cut: tee,
    lettering: 'HEMLINE',
  },
  stripedTop: {
    category: 'top',
    subtype: 'longSleeve',
    colour: '#1f3050',
    print: { kind: 'stripes', inks: ['#f1ebdf'], repeatCm: 3.6, degrees: 0, seed: 0.9 },
    cut: {
      ...tee,
      neck: { ...crew, width: 9.5, depth: 7, height: 1 },
      shoulder: 19.5,
      chest: 20,
      waist: 18.8,
      length: 60,
      sleeve: longSleeve,
    },
  },
  vest: {
    category: 'top',
    subtype: 'sleeveless',
    colour: '#7d9471',
    cut: {
      ...tee,
      neck: { ...crew, width: 9, depth: 13, backDepth: 4, height: 1.1 },
      shoulder: 13.5,
      shoulderDrop: 1.6,
      chest: 18,
      waist: 16.5,
      flare: [0.12, 0],
      length: 59,
      sleeve: null,
    },
  },
  shirt: {
    category: 'top',
    subtype: 'shirt',
    colour: '#a9c6e3',
    buttons: '#f6f3ec',
    cut: {
      ...tee,
      neck: { ...crew, finish: 'collar', width: 7.5, depth: 6, height: 3.5 },
      chest: 22,
      length: 66,
      hem: { dip: 5.5 },
      sleeve: { ...longSleeve, cuffBand: 6 },
      details: ['buttons', 'chestPocket'],
    },
  },
  hoodie: {
    category: 'top',
    subtype: 'hoodie',
    colour: '#8d9199',
    cut: {
      ...tee,
      neck: { ...crew, finish: 'hood', width: 9.5, depth: 6, height: 12 },
      shoulder: 23,
      shoulderDrop: 6.5,
      chest: 23.5,
      armpitDepth: 27,
      waist: 23.3,
      flare: [-0.05, -0.15],
      hem: { dip: 1, band: 5.5 },
      sleeve: { ...longSleeve, cuffBand: 6 },
      details: ['pouch'],
    },
  },
  jeans: {
    category: 'bottom',
    subtype: 'jeans',
    colour: '#3f5f86',
    thread: '#d9a85c99',
    buttons: '#b9a078',
    cut: jeans,
  },
  shorts: {
    category: 'bottom',
    subtype: 'shorts',
    colour: '#c2a87f',
    cut: { ...jeans, inseam: 18, taper: [0.88, 0.8], cuffBand: 3.2, pose: posed(6) },
  },
  skirt: {
    category: 'bottom',
    subtype: 'skirt',
    colour: '#8a3b4a',
    cut: {
      kind: 'skirt',
      waist: 15.5,
      hips: 21.5,
      band: 3.5,
      sag: 1.2,
      length: 60,
      flare: 0.22,
      hem: { dip: 3.5, ripple: 0.35 },
      details: ['pleats'],
    },
  },
  dress: {
    category: 'dress',
    subtype: 'midiDress',
    colour: '#2f6654',
    print: { kind: 'flowers', inks: ['#f3ead7', '#e8b86d'], repeatCm: 17, degrees: 20, seed: 0.3 },
    cut: {
      ...tee,
      neck: { ...crew, depth: 15, squareness: 1.2, height: 0.9 },
      shoulder: 17.5,
      shoulderDrop: 4,
      chest: 18,
      armpitDepth: 21,
      waist: 14.8,
      waistDepth: 38,
      flare: [0.38, 0.24],
      length: 106,
      hem: { dip: 4.5, ripple: 0.5 },
      sleeve: { length: 17, taper: 1, cuffBand: 1, pose: posed(24) },
      details: ['waistSeam', 'pleats'],
    },
  },
  jacket: {
    category: 'jacket',
    subtype: 'jacket',
    colour: '#5d6444',
    cut: {
      ...tailored,
      neck: { ...crew, finish: 'collar', depth: 9, height: 4 },
      opening: { from: 0, gap: 5 },
      hem: { dip: 1, band: 4 },
      details: ['yoke', 'hipPockets'],
    },
  },
  coat: {
    category: 'jacket',
    subtype: 'coat',
    colour: '#b58a5a',
    cut: {
      ...tailored,
      neck: { ...crew, finish: 'lapel', depth: 25, height: 3.5 },
      flare: [0.13, 0.07],
      length: 100,
      details: ['doubleButtons', 'hipPockets'],
    },
  },
} satisfies Record<string, Style>;
