import { alike, EVERYDAY_WEAR, type Situation, TOO_FINE, TOO_RELAXED } from './situation';

export const PARTY: Situation = {
  phrase: 'a party',
  words: `party, partying, birthday, bday, celebration, celebrating, celebrate, reunion, bash,
    housewarming, house warming, halloween, shindig, ceilidh, barn dance, farewell, get together`,
  formality: 3.3,
  occasions: ['party'],
  likes: ['silky', 'evening', 'jewellery'],
  dislikes: ['rugged', 'hoodie', 'shorts'],
  aim: 'It feels like an occasion and you can still move in it',
};

export const EVENINGS: Situation[] = [
  {
    phrase: 'a dressy evening',
    words: `cocktail, cocktail party, reception, engagement, engagement party, rehearsal dinner,
      anniversary, wedding anniversary, fine dining, michelin, tasting menu, casino, soiree,
      ballet, symphony, orchestra, classical concert, proposal, proposing, launch party`,
    formality: 4,
    occasions: ['party', 'formal'],
    likes: ['silky', 'evening', 'dress', 'jewellery'],
    dislikes: EVERYDAY_WEAR,
    forbids: TOO_RELAXED,
    aim: 'It is elegant without going as far as black tie',
  },
  {
    phrase: 'a festive party',
    words: `new year, new years eve, nye, hogmanay, christmas party, xmas party, holiday party,
      office party, work party, christmas do, festive`,
    formality: 3.7,
    occasions: ['party', 'formal'],
    likes: ['sparkly', 'silky', 'evening', 'jewellery'],
    dislikes: EVERYDAY_WEAR,
    forbids: TOO_RELAXED,
    aim: 'It is a night to dress up for',
  },
  {
    phrase: 'meeting the family',
    words: `the parents, her parents, his parents, their parents, girlfriends parents,
      boyfriends parents, partners parents, fiances parents, fiancees parents, in laws, inlaws,
      mother in law, her family, his family, partners family, girlfriends family, boyfriends family`,
    formality: 3.1,
    occasions: ['work', 'casual'],
    likes: ['knit', 'shirt'],
    forbids: [...TOO_RELAXED, 'bare', 'sparkly'],
    aim: 'It shows that you made an effort and still looks like you',
  },
  {
    phrase: 'a date',
    words: 'date, date night, first date, romantic, valentine, tinder, hinge, crush',
    formality: 3.2,
    occasions: ['party', 'casual', 'work'],
    likes: ['silky', 'dress', 'jewellery', 'leather'],
    dislikes: ['sparkly', 'rugged', ...TOO_RELAXED],
    aim: 'It looks considered without trying too hard',
  },
  {
    phrase: 'a night out',
    words: `night out, club, clubbing, nightclub, dancing, disco, rave, going out, out out, hen do,
      hen party, stag do, bachelorette, bachelor party, girls night, karaoke, salsa, bar crawl,
      on the town, rooftop bar, cocktail bar`,
    formality: 3.1,
    occasions: ['party'],
    likes: ['sparkly', 'silky', 'evening', 'black', 'leather'],
    dislikes: ['knit', 'rugged', 'hoodie', 'shorts'],
    indoors: true,
    aim: 'It holds its own after dark',
  },
  {
    phrase: 'a gig',
    words: 'gig, concert, live music, see a band, rock show, open mic, comedy, comedy club, punk',
    formality: 2.2,
    occasions: ['casual', 'party'],
    likes: ['black', 'denim', 'leather', 'graphic', 'boots'],
    dislikes: [...TOO_FINE, 'open'],
    aim: 'It can take a crowd and a few hours on your feet',
  },
];

export const OUTINGS: Situation[] = [
  {
    phrase: 'a family celebration',
    words: `christmas, xmas, thanksgiving, eid, diwali, hanukkah, passover, seder, lunar new year,
      chinese new year, iftar, family dinner, family lunch, family gathering, family reunion,
      family photo, photo shoot, photoshoot, sunday lunch, sunday roast, grandma, grandmother,
      grandpa, grandad, grandfather, grandparent, granny, nan`,
    formality: 3,
    occasions: ['casual', 'party', 'work'],
    dislikes: ['bare', ...TOO_RELAXED],
    aim: 'It is nice enough for photographs and comfortable at the table',
  },
  {
    phrase: 'a show or an opening',
    words: `theatre, theater, a play, musical, broadway, west end, a show, recital, opening night,
      gallery opening, art opening, private view, book launch, jazz, jazz club, fashion show,
      audition, performance`,
    formality: 3.4,
    occasions: ['party', 'work'],
    likes: ['dark', 'silky', 'jewellery'],
    forbids: TOO_RELAXED,
    aim: 'It is smart without being formal',
  },
  ...alike(
    {
      formality: 3.2,
      occasions: ['party', 'work', 'casual'],
      likes: ['silky', 'jewellery'],
      dislikes: ['rugged', ...TOO_RELAXED],
      aim: 'It is a step up from everyday and still relaxed',
    },
    {
      dinner:
        'dinner, dinner party, restaurant, supper, meal, eating out, steakhouse, bistro, sushi, tapas',
      drinks: 'drink, bar, wine bar, happy hour, aperitivo, speakeasy',
      'an evening out': 'evening out, out tonight, mixer',
    },
  ),
];

export const RELAXED_PARTY: Situation = {
  phrase: 'a relaxed get-together',
  words: `barbecue, bbq, barbeque, braai, cookout, picnic, potluck, pub, beer garden, brewery, quiz,
    game night, board game, bowling, arcade, mini golf, kids party, kids birthday, childrens party,
    childs birthday, toddlers birthday, block party, street party, pizza, escape room, house party,
    beer, pint, dart, poker, trivia, laser tag, go karting, cooking class, food truck`,
  formality: 2.2,
  occasions: ['casual'],
  likes: ['denim', 'flat'],
  dislikes: TOO_FINE,
  aim: 'It is easy-going, with nothing to fuss over',
};

export const DAYTIME = alike(
  {
    formality: 2.5,
    occasions: ['casual'],
    dislikes: ['heels'],
    aim: 'It is relaxed but pulled together',
  },
  {
    brunch: 'brunch, breakfast',
    lunch: 'lunch',
    coffee: 'coffee, cafe',
    'the cinema': 'cinema, movie, film',
    'a day out': 'day out, day trip, museum, gallery, exhibition, castle, house viewing, book fair',
    'seeing friends or family': `with friend, with a friend, with my friend, see friend, seeing friend, meeting friend,
      with mate, with my mate, the girls, the lads, visiting, catch up, catching up, hang out, hanging out,
      meet up, meetup, book club, playdate, play date`,
  },
);
