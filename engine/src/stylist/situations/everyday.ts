import { type Situation, TOO_FINE } from './situation';

export const HOME: Situation = {
  phrase: 'home',
  words: `at home, staying home, stay home, staying in, not leaving the house, doing nothing,
    lounging, lounge, loungewear, sofa, couch, lazy, netflix, night in, duvet,
    movie night, sleepover, sick day, hungover, hangover, around the house, bed, relaxing, chilling`,
  formality: 1,
  occasions: ['home', 'casual'],
  likes: ['lounge', 'comfy', 'knit', 'leggings'],
  dislikes: ['denim', 'leather'],
  forbids: TOO_FINE,
  indoors: true,
  staysIn: true,
  aim: 'Comfort is all that matters',
};

export const FESTIVAL: Situation = {
  phrase: 'a festival',
  words: 'festival, glastonbury, coachella, carnival, pride, parade, outdoor concert, rodeo',
  formality: 1.9,
  occasions: ['casual', 'party'],
  likes: ['denim', 'boots', 'patterned', 'comfy'],
  dislikes: ['open'],
  forbids: TOO_FINE,
  exposed: true,
  aim: 'It will last a long day outside',
};

export const SPECTATING: Situation = {
  phrase: 'a few hours outside',
  words: `football match, football game, soccer game, soccer match, rugby match, cricket match,
    baseball game, basketball game, hockey game, tennis match, the match, the game, stadium,
    watch football, watching football, watch the football, watching the football, tailgate,
    sideline, touchline, bonfire, firework, christmas market, pumpkin patch, apple picking`,
  formality: 2,
  occasions: ['casual'],
  likes: ['comfy', 'denim', 'flat'],
  forbids: TOO_FINE,
  exposed: true,
  aim: 'It is comfortable for standing about',
};

export const TRAVEL: Situation[] = [
  {
    phrase: 'a journey',
    words: `flight, flying, fly, plane, airplane, airport, long haul, red eye, train, road trip,
      long drive, driving, coach, bus, ferry, journey, travel, travelling, traveling, layover`,
    formality: 1.9,
    occasions: ['casual', 'home'],
    likes: ['comfy', 'knit', 'trainers', 'lounge', 'leggings'],
    dislikes: ['bare', 'tailored', 'delicate', 'open'],
    forbids: ['heels'],
    aim: 'It stays comfortable through hours of sitting',
  },
  {
    phrase: 'a holiday in the sun',
    words: `resort, cruise, tropics, island, summer holiday, beach holiday, honeymoon, desert, bali,
      thailand, hawaii, caribbean, maldives, dubai, ibiza, greece, mexico, miami, singapore`,
    formality: 2.2,
    occasions: ['casual', 'beach'],
    likes: ['airy', 'sandals', 'sunny', 'pale'],
    dislikes: ['tailored', 'heels', 'jeans', 'boots'],
    chill: 0.1,
    aim: 'It is light and easy',
  },
  {
    phrase: 'a day on your feet',
    words: `sightseeing, city break, tourist, tour, exploring, trip, holiday, vacation, getaway,
      weekend away, pack, packing, walk, walking, stroll, dog, park, zoo, aquarium, theme park,
      disney, disneyland, funfair, playground, babysitting, toddler, kids, shopping, mall, market,
      on my feet, standing all day, outdoors, outdoor, outside, bike, cycle, skateboarding`,
    formality: 2.1,
    occasions: ['casual'],
    likes: ['comfy', 'flat'],
    dislikes: ['delicate', 'tailored'],
    forbids: ['heels'],
    aim: 'You can walk for hours in it',
  },
];

export const EVERYDAY: Situation = {
  phrase: 'an ordinary day',
  words: `everyday, every day, errand, running errands, run errands, school run, grocery, supermarket,
    weekend, day off, off work, school, class, college, university, uni, campus, lecture, library,
    studying, exam, dentist, doctor, hospital, appointment, hairdresser, haircut, town, post office,
    vet, bank, nursery, daycare, school pickup, driving test, driving lesson, laundrette`,
  formality: 2.2,
  occasions: ['casual'],
  likes: ['comfy'],
  dislikes: ['heels'],
  aim: 'It is simple and comfortable',
};
