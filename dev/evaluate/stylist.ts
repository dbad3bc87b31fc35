import { advise, type Consultation } from '@hemline/engine/stylist';
import { WARDROBES } from '../samples/wardrobes';

const TODAY = '2027-01-07';

/** A request with ">" in it is a chat, and counts as one. */
const REQUESTS: [keyof typeof WARDROBES, string][] = [
  [
    'bright',
    `I'm a guest at an evening wedding in December
    what should I wear on my first day as a receptionist
    casual dinner at a friend's place
    interview tomorrow and it's going to rain
    what goes well with the polka dot blouse?
    park run
    mum's 60th birthday lunch
    it's sweltering and I'm going shopping
    going to a jazz bar, no jeans
    what can I wear the moto jacket with
    funeral in the summer
    school play, my son is in it
    new year's party but I'll be standing all night, no heels
    museum and lunch, 12°C
    thesis defence
    cleaning out the garage
    what top goes with the navy pants
    romantic dinner > more colourful
    do I have anything for a black tie event?
    bussiness meeting
    pumpkin picking with the kids
    what's my wardrobe missing`,
  ],
  [
    'menswear',
    `wedding in August
    regular day at the office
    pub with friends, it's chilly
    what should I wear with my oxford shirt
    christening
    date night at a steakhouse
    it's raining, I'm just running errands
    crossfit
    beach weekend
    meeting the in-laws
    a comedy gig on Friday
    formal dinner > no tie
    which jacket goes with the chinos
    mountain walk, cold and windy
    is my wardrobe lacking anything for work?
    who won the match last night`,
  ],
  [
    'mixed',
    `what to wear to a memorial
    smart casual lunch
    how do I style the black roll neck
    girls' night out
    hot day, sightseeing
    business trip, I want to be comfortable
    it's minus 8
    engagement party, nothing red
    yoga class
    dinner with my boss
    what goes with the floral dress
    sunday at home
    gallery date > warmer > different shoes
    picnic by the river
    exam tomorrow
    wedding but I don't want to wear a dress`,
  ],
  [
    'sparse',
    `going to the pub
    I have a funeral to attend
    what should I get next?
    cold and rainy walk
    what goes with my sneakers
    ?`,
  ],
];

/** Prints each answer, to be judged by whether one would wear it there. */
export function evaluateStylist(): void {
  for (const [name, requests] of REQUESTS) {
    for (const chat of requests.split(/\n\s*/)) {
      const history: Consultation['history'] = [];
      for (const text of chat.split(' > ')) {
        const answer = advise({ text }, { wardrobe: WARDROBES[name], today: TODAY, history });
        history.push({ text, outfitIds: answer.outfit?.itemIds ?? [] });
        console.log(`[${name}] ${text}\n    ${answer.text}`);
      }
    }
  }
}
