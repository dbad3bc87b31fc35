import { advise, type Consultation } from '@hemline/engine/stylist';
import { WARDROBES } from '../samples/wardrobes';

const TODAY = '2027-01-07';

/** A request with ">" in it is a chat, and counts as one. */
const REQUESTS: [keyof typeof WARDROBES, string][] = [
  [
    'bright',
    `What should I wear to a job interview at a bank?
    grandpa's memorial service, it's supposed to rain
    Going to a garden wedding in June
    second date, we're going bowling
    What goes with my mustard cardigan?
    it's 3 degrees and i'm cycling to work
    Is there anything missing from my closet?
    need an outfit for yoga
    girls trip to Ibiza, dinner on the first night
    giving a lecture to 200 students
    farmers market saturday morning
    I feel bloated but have to go to the office
    what can I pair with the leopard skirt
    birthday drinks, anything but a dress
    weding reception tonight no heals
    Hiking in Scotland
    something cosy for a movie night at home
    how can I dress up my mom jeans
    charity ball
    heatwave, going into town
    work christmas party > too much > different shoes
    what bag should I take with the emerald dress
    taking the kids to the zoo, bit chilly
    I have a citizenship ceremony and want to wear blue
    do the red boots go with the leopard skirt?
    meeting a client for coffee
    what do i wear on a 10 hour train ride
    Diwali party at my neighbour's
    I'm bored of jeans. something for the weekend
    snow day`,
  ],
  [
    'menswear',
    `I'm the best man on Saturday
    pitching to investors
    lunch with my mum
    what works with the yellow raincoat
    stag do in Prague in February
    hot and humid, got to be in the office
    what shoes should I wear with the grey sweater
    five-a-side after work
    jury duty
    bonfire night
    taking my wife out for our anniversary
    music festival, mud expected
    flying to Dubai for a business trip
    quiz night at the local > it's raining
    how do I fix my bike`,
  ],
  [
    'mixed',
    `baby shower on sunday afternoon
    team offsite, smart casual, lots of walking
    what to wear under the trench
    I need to look professional but it's 30C
    visiting my sister in hospital
    salsa class
    house party, don't want to be overdressed
    networking breakfast, no skirts
    ice skating date`,
  ],
  [
    'sparse',
    `what should I wear today?
    fancy dinner with the in-laws
    which basics do I still need?
    hot day in the park
    what goes with my striped top
    do I need a coat`,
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
