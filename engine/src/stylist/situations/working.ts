import { EVERYDAY_WEAR, type Situation, TOO_RELAXED } from './situation';

const BUSINESS = {
  formality: 4,
  occasions: ['work', 'formal'],
  likes: ['tailored', 'shirt', 'neutral'],
  dislikes: ['bright', 'open', 'floral', ...EVERYDAY_WEAR],
  forbids: [...TOO_RELAXED, 'bare', 'sparkly'],
} satisfies Partial<Situation>;

export const INTERVIEW: Situation = {
  ...BUSINESS,
  phrase: 'an interview',
  words: 'interview, interviewing, assessment centre, job fair, career fair, recruiter, viva',
  aim: 'It looks capable and keeps the attention on what you say',
};

export const BIG_DAY: Situation = {
  ...BUSINESS,
  phrase: 'a big day at work',
  words: `presentation, presenting, pitch, pitching, board meeting, boardroom, the board, client,
    investor, keynote, speech, giving a talk, giving a lecture, lecturing, speaking at,
    public speaking, important meeting, big meeting,
    business meeting, ceo, executive, negotiation, performance review, promotion, headshot,
    thesis, defence, defense, debate, law firm, corporate, on tv, television, press conference`,
  formality: 3.9,
  aim: 'Clean lines carry some authority',
};

export const WORK_EVENT: Situation = {
  phrase: 'a work event',
  words: `conference, networking, trade show, trade fair, panel, summit, seminar, business trip, business lunch,
    business dinner, work dinner, client dinner, team dinner, team lunch, work drink, work event,
    work do, work trip, leaving do, offsite, away day, convention, expo, retirement party`,
  formality: 3.5,
  occasions: ['work', 'party'],
  likes: ['blazer', 'shirt'],
  dislikes: ['bare', 'sparkly'],
  forbids: TOO_RELAXED,
  aim: 'It is professional without being stiff',
};

export const HOME_OFFICE: Situation = {
  phrase: 'working at home',
  words:
    'wfh, from home, home office, remote work, working remotely, work at home, working at home',
  formality: 2.5,
  occasions: ['casual', 'home', 'work'],
  likes: ['comfy', 'knit'],
  dislikes: ['tailored', 'bare', 'graphic'],
  indoors: true,
  staysIn: true,
  aim: 'It is comfortable, and presentable on a call',
};

export const WORK: Situation = {
  phrase: 'work',
  words: `work, working, office, job, meeting, workday, workwear, desk, commute, commuting, boss,
    colleague, coworker, manager, internship, teaching, teacher, parents evening, video call, zoom,
    teams call, webinar, shift, nine to five, parent teacher conference,
    cycle to work, cycling to work, biking to work, training day, training course`,
  formality: 3.5,
  occasions: ['work'],
  likes: ['shirt'],
  dislikes: ['open'],
  forbids: [...TOO_RELAXED, 'bare', 'sparkly'],
  aim: 'It is put together and easy to wear all day',
};
