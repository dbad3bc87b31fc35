import type { Trait } from '../wardrobe/traits';
import { alike, type Situation, TOO_FINE } from './situation';

// prettier-ignore
const HINDERS_SPORT: Trait[] = [
  ...TOO_FINE, 'denim', 'dress', 'skirt', 'shirt', 'trousers', 'jumper', 'cardigan', 'boots', 'open', 'jewellery',
];

const EXERCISE = {
  formality: 1,
  occasions: ['sport'],
  likes: ['sporty', 'trainers', 'tee'],
  forbids: HINDERS_SPORT,
  aim: 'Everything here moves with you',
} satisfies Partial<Situation>;

export const WORKOUT: Situation = {
  ...EXERCISE,
  phrase: 'a workout',
  words: `gym, workout, work out, working out, exercise, exercising, training, fitness, yoga, pilates,
    spin, spinning, crossfit, hiit, lifting, weightlifting, boxing, kickboxing, zumba,
    barre, aerobics, cardio, dance class, ballet class, climbing, bouldering, squash, badminton,
    boot camp, bootcamp, treadmill, martial art, karate, physio, leg day, personal trainer`,
  chill: 0.9,
  indoors: true,
};

export const BEACH: Situation = {
  phrase: 'the beach',
  words: `beach, seaside, pool, pool party, beach party, poolside, swim, swimming, sunbathing, lido,
    surf, surfing, snorkelling, snorkeling, water park, waterpark, spa, lake, paddleboarding`,
  formality: 1.5,
  occasions: ['beach', 'casual'],
  likes: ['airy', 'sandals', 'sunny', 'shorts', 'swim'],
  dislikes: ['jeans', 'boots'],
  forbids: ['heels', 'tailored', 'silky'],
  chill: 0,
  aim: 'It is easy on and off, and sand will not hurt it',
};

export const ACTIVE: Situation[] = [
  WORKOUT,
  {
    ...EXERCISE,
    phrase: 'sport outdoors',
    words: `run, running, jog, jogging, marathon, parkrun, 5 k, 10 k, cycling, bike ride, biking,
      tennis, tennis court, padel, pickleball, football, soccer, basketball, netball, volleyball,
      rugby, hockey, cricket, baseball, five a side, frisbee, sport, rowing, kayaking, athletics`,
  },
  {
    phrase: 'the snow',
    words: `ski, skiing, snowboarding, sledging, sledding, ice skating, skating, apres ski, slopes,
      snowman, northern lights, lapland, iceland, arctic, alps, alaska`,
    formality: 1.8,
    occasions: ['casual', 'sport'],
    likes: ['wintry', 'rugged', 'knit', 'boots', 'rainproof'],
    dislikes: ['bag', 'jewellery', 'trainers'],
    forbids: ['heels', 'tailored', 'silky', 'dress', 'skirt', 'open'],
    chill: 4,
    aim: 'Warmth comes first',
  },
  {
    phrase: 'the outdoors',
    words: `hike, hiking, trek, trekking, trail, mountain, hill, hillwalking, rambling, camping,
      camp, backpacking, countryside, country walk, forest, woods, fishing, safari, farm,
      horse riding, horseback, birdwatching, national park, glamping, stargazing, foraging`,
    formality: 1.5,
    occasions: ['sport', 'casual'],
    likes: ['rugged', 'sporty', 'comfy'],
    dislikes: ['leather'],
    forbids: [...TOO_FINE, 'dress', 'skirt', 'open', 'jewellery'],
    exposed: true,
    aim: 'It is practical on rough ground',
  },
  ...alike(
    {
      formality: 2.5,
      occasions: ['casual', 'sport'],
      likes: ['polo', 'flat', 'pale'],
      dislikes: ['denim', 'hoodie', 'graphic', 'boots', 'dress', 'open'],
      forbids: TOO_FINE,
      aim: 'It is neat and leaves you free to move',
    },
    {
      golf: 'golf, golfing, golf club, driving range',
      'a day on the water': 'sailing, yacht, boat, boating, punting',
    },
  ),
  {
    phrase: 'messy jobs',
    words: `gardening, allotment, diy, painting, paint, decorating, cleaning, chore, housework,
      moving house, moving day, move house, moving flat, friend move, yard work, mowing, garage,
      washing the car, renovating, pottery, volunteering, paintball, weeding, moving boxes`,
    formality: 1.5,
    occasions: ['casual', 'home'],
    likes: ['rugged', 'comfy', 'denim', 'dark', 'scruffy', 'lounge'],
    dislikes: ['white', 'open', 'jumper'],
    forbids: [...TOO_FINE, 'dress', 'skirt', 'jewellery'],
    aim: 'You can bend and lift in it, and nothing is precious',
  },
];
