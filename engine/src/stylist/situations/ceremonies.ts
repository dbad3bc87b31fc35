import { EVERYDAY_WEAR, type Situation, TOO_RELAXED } from './situation';

export const BLACK_TIE: Situation = {
  phrase: 'a formal evening',
  words: `black tie, white tie, gala, ball, prom, opera, award, premiere, red carpet, banquet,
    formal dinner, state dinner, charity dinner, fundraiser, formal night, masquerade, homecoming`,
  formality: 4.8,
  occasions: ['formal', 'party'],
  likes: ['evening', 'silky', 'tailored', 'black', 'jewellery'],
  dislikes: ['knit', 'boots', 'brown'],
  forbids: [...TOO_RELAXED, ...EVERYDAY_WEAR],
  aim: 'This is the time for the dressiest things you own',
};

export const WEDDING: Situation = {
  phrase: 'a wedding',
  words: `wedding, getting married, marriage, marrying, civil partnership, nuptial, bride, groom,
    bridesmaid, best man, vow renewal, nikah, sangeet, mehndi, tying the knot, registry office`,
  formality: 4.1,
  occasions: ['formal', 'party'],
  likes: ['dress', 'floral', 'silky', 'tailored', 'jewellery', 'evening'],
  dislikes: ['knit', 'sparkly', 'bare'],
  forbids: [...TOO_RELAXED, ...EVERYDAY_WEAR],
  aim: 'It is dressed up for the day without competing with the couple',
};

export const FUNERAL: Situation = {
  phrase: 'a funeral',
  words: `funeral, memorial, a wake, the wake, burial, cremation, crematorium, mourning, shiva,
    passed away, died, condolence, cemetery, remembrance, pay my respects, paying respects,
    bereavement, celebration of life, vigil`,
  formality: 4,
  occasions: ['formal', 'work'],
  likes: ['black', 'dark', 'tailored'],
  dislikes: ['patterned', 'open', 'denim', 'trainers', 'tee'],
  forbids: [...TOO_RELAXED, 'bright', 'sparkly', 'bare', 'floral'],
  aim: 'Quiet and sober is the respectful choice',
};

export const CEREMONIES: Situation[] = [
  {
    phrase: 'an official appointment',
    words: `court, courtroom, jury, tribunal, a hearing, trial, judge, deposition, embassy, visa,
      consulate, lawyer, solicitor, attorney, mortgage, bank manager, notary, parliament, testify`,
    formality: 4,
    occasions: ['work', 'formal'],
    likes: ['tailored', 'neutral', 'shirt'],
    dislikes: ['bright', 'open', ...EVERYDAY_WEAR],
    forbids: [...TOO_RELAXED, 'bare', 'sparkly'],
    aim: 'Neat and restrained gets you taken seriously',
  },
  {
    phrase: 'a ceremony',
    words: `ceremony, graduation, graduating, commencement, christening, baptism, communion,
      confirmation, bar mitzvah, bat mitzvah, naming day, citizenship, quinceanera, inauguration`,
    formality: 3.7,
    occasions: ['formal', 'work', 'party'],
    likes: ['dress', 'tailored', 'shirt'],
    dislikes: ['bare', 'sparkly', ...EVERYDAY_WEAR],
    forbids: TOO_RELAXED,
    aim: 'It is smart enough for the occasion and for the photographs',
  },
  {
    phrase: 'a place of worship',
    words: `church, mass, mosque, synagogue, temple, gurdwara, chapel, cathedral, sunday service,
      prayer, shrine, monastery, vatican, shabbat, worship`,
    formality: 3.2,
    occasions: ['work', 'formal', 'casual'],
    dislikes: ['bright'],
    forbids: [...TOO_RELAXED, 'bare', 'sleeveless', 'sparkly'],
    aim: 'It is modest and tidy',
  },
  {
    phrase: 'a smart daytime party',
    words: `garden party, afternoon tea, high tea, tea party, races, race day, ascot, regatta,
      baby shower, bridal shower, wedding shower, gender reveal, vineyard, winery, wine tasting,
      country club, summer party, easter, mothers day, polo match, wimbledon`,
    formality: 3.2,
    occasions: ['party', 'casual', 'work'],
    likes: ['floral', 'dress', 'pale', 'airy'],
    dislikes: ['black', 'sparkly', ...EVERYDAY_WEAR],
    forbids: TOO_RELAXED,
    aim: 'It is polished, but easy enough for daytime',
  },
];
