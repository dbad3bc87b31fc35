import { describe, expect, test } from 'vitest';
import { WARDROBES } from '../../../dev/samples/wardrobes';
import { advise } from './advise';

const THURSDAY = '2027-01-07';
const { mixed, menswear, sparse } = WARDROBES;

/** The answers to a run of requests in one chat. */
function chat(texts, consultation) {
  const history = [];
  return texts.map(text => {
    const answer = advise({ text }, { wardrobe: mixed, today: THURSDAY, history, ...consultation });
    history.push({ text, outfitIds: answer.outfit?.itemIds ?? [] });
    return answer;
  });
}
const ask = (text, consultation) => chat([text], consultation)[0];
const worn = (text, consultation) => ask(text, consultation).ownedItemIds;
const categoryOf = id => mixed.find(item => item.id === id).category;

describe('situations', () => {
  test.each([
    ['funeral on Friday', 'Little black dress', 'Red slip dress'],
    ["first date, it's freezing", 'Charcoal coat', 'Tan sandals'],
    ["it's minus 8", 'Charcoal coat', 'Tan sandals'],
    ['gym after work', 'Running shoes', 'Navy blazer'],
    ['beach wedding in July', 'Floral wrap dress', 'White sundress'],
    ['walking the dog in the rain', 'Trench coat', 'Black pumps'],
    ['barbecue, 90 degrees', 'Sunglasses', 'Charcoal coat'],
    ['I have nothing to wear to the beach', 'Tan sandals', 'Blue jeans'],
  ])('%j takes the %s and not the %s', (text, wanted, unwanted) => {
    expect(worn(text)).toContain(wanted);
    expect(worn(text)).not.toContain(unwanted);
  });

  test('slips, shouting and curly apostrophes change nothing', () => {
    expect(ask('JOB INTERVEIW tomorow, it’s freezng')).toEqual(
      ask("job interview tomorrow, it's freezing"),
    );
  });

  test("the owner's own occasions are understood", () => {
    const wardrobe = mixed.map(item =>
      item.id === 'Red slip dress' ? { ...item, occasions: ['Choir'] } : item,
    );
    expect(worn('choir tonight', { wardrobe })).toContain('Red slip dress');
  });
});

describe('exclusions', () => {
  test.each([
    ['wedding, no heels', ['Black pumps']],
    ["gala, but I can't walk in heels", ['Black pumps']],
    [
      'party, no dresses, skirts or heels',
      ['Red slip dress', 'Green pleated skirt', 'Black pumps'],
    ],
    ['pub, my jeans are in the wash', ['Blue jeans']],
    ['interview, nothing black', ['Black trousers', 'Black pumps', 'Black loafers']],
  ])('%j', (text, excluded) => {
    expect(worn(text).length).toBeGreaterThan(1);
    expect(worn(text).filter(id => excluded.includes(id))).toEqual([]);
  });
});

test('it says so when all that would do is ruled out', () => {
  const { text, missingSuggestions } = ask('gym, no shoes');
  expect(text).toContain('nothing that will do for shoes');
  expect(missingSuggestions).toEqual([]);
});

describe('a named piece', () => {
  test('is found by colour and kind, or by its own name', () => {
    expect(worn('what goes with my green skirt?')).toContain('Green pleated skirt');
    expect(worn('style my levis', { wardrobe: menswear })).toContain("Levi's 501");
  });

  test('that is not owned is styled from its description, and not listed', () => {
    const { text, ownedItemIds } = ask('what goes with my purple skirt');
    expect(text).toContain("can't find a purple skirt");
    expect(ownedItemIds.map(categoryOf)).toContain('top');
    expect(ownedItemIds.map(categoryOf)).not.toContain('bottom');
  });

  test('from the wishlist is in the outfit, but not among the owned', () => {
    const around = {
      ...menswear.find(({ id }) => id === 'Khaki chinos'),
      name: 'Beach party chinos',
    };
    const answer = advise(
      { text: `What goes with ${around.name}?`, around },
      { wardrobe: mixed, today: THURSDAY },
    );
    expect(answer.outfit.itemIds).toContain(around.id);
    expect(answer.ownedItemIds).not.toContain(around.id);
    expect(answer.text).not.toMatch(/^For /);
  });

  test('that cannot be made out is asked after', () => {
    expect(ask('what goes with my thingamajig').text).toContain('Which piece');
  });

  test('that would be wrong is advised against', () => {
    expect(ask('can I wear the white sundress to a wedding?').text).toContain('I would not wear');
  });
});

describe('the day', () => {
  const day = (date, maxC, rainChance) => ({
    date,
    icon: 'cloud',
    minC: maxC - 6,
    maxC,
    rainChance,
  });
  const forecast = [day(THURSDAY, 29, 0), day('2027-01-09', 13, 80)];

  test('its own forecast decides the coat', () => {
    expect(worn('brunch', { forecast }).map(categoryOf)).not.toContain('jacket');
    const saturday = ask('brunch on Saturday', { forecast });
    expect(saturday.ownedItemIds).toContain('Trench coat');
    expect(saturday.text).toContain('80%');
    expect(saturday.outfit.date).toBe('2027-01-09');
  });

  test('January is winter in Edinburgh and summer in Auckland', () => {
    expect(worn('errands', { latitude: 56 })).toContain('Charcoal coat');
    expect(worn('errands', { latitude: -37 }).map(categoryOf)).not.toContain('jacket');
  });

  test('what was worn yesterday is rested', () => {
    const [top] = worn('office');
    const wardrobe = mixed.map(item =>
      item.id === top ? { ...item, lastWornOn: '2027-01-06' } : item,
    );
    expect(worn('office', { wardrobe })).not.toContain(top);
  });
});

describe('follow-ups', () => {
  const of = (answer, ...categories) =>
    answer.ownedItemIds.filter(id => categories.includes(categoryOf(id)));

  test('"other shoes" changes the shoes and keeps the clothes', () => {
    const [first, second] = chat(['office', 'other shoes']);
    expect(of(second, 'shoes')).toHaveLength(1);
    expect(of(second, 'shoes')).not.toEqual(of(first, 'shoes'));
    expect(of(second, 'top', 'bottom', 'dress')).toEqual(of(first, 'top', 'bottom', 'dress'));
  });

  test('"warmer" and "another one" keep the occasion and its exclusions', () => {
    const [, , warmer, another] = chat(['dinner, no heels', 'thanks', 'warmer', 'another one']);
    expect(of(warmer, 'jacket')).toHaveLength(1);
    expect(another.ownedItemIds).not.toEqual(warmer.ownedItemIds);
    expect(another.ownedItemIds).not.toContain('Black pumps');
    expect(another.outfit.name).toBe('Dinner');
  });

  test('a new occasion starts afresh', () => {
    expect(chat(['gym, no black', 'funeral'])[1]).toEqual(ask('funeral'));
  });

  test('with no other shoes it says so, and sells none', () => {
    const [, answer] = chat(['coffee', 'other shoes'], { wardrobe: sparse });
    expect(answer.text).toContain('Nothing else you own');
    expect(answer.missingSuggestions).toEqual([]);
  });
});

describe('gaps', () => {
  test('a full wardrobe has none', () => {
    expect(ask('what am I missing?').missingSuggestions).toEqual([]);
    expect(ask('should I buy a blazer?')).toMatchObject({
      ownedItemIds: ['Navy blazer'],
      missingSuggestions: [],
    });
  });

  test('a small one lacks a coat in the frost, and is told how little there is to go on', () => {
    const { text, missingSuggestions } = ask("it's freezing", { wardrobe: sparse });
    expect(missingSuggestions).toEqual([
      { category: 'jacket', description: 'Black puffer jacket', newOutfits: 2 },
    ]);
    expect(text).toContain('only 6 pieces');
  });
});

test.each(['asdkjh', 'what is the capital of France?', '<b>?</b>', '你好'])(
  '%j gets a question back',
  text => {
    expect(ask(text)).toMatchObject({
      text: expect.stringContaining('What are you dressing for?'),
      ownedItemIds: [],
      outfit: null,
    });
  },
);
