import {
  COLOUR_NAMES,
  OCCASIONS,
  seasonSchema,
  SLOT_PLACES,
  slotOf,
  SLOTS,
  swatchOf,
} from '@hemline/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advise } from './advise';
import { STAPLES } from './outfit/staples';
import { CUES } from './request/cues';
import { SITUATIONS } from './situations';
import { FEATURES } from './wardrobe/features';
import { KINDS } from './wardrobe/kinds';

const today = '2027-05-14';
const phraseOf = lists =>
  fc.constantFrom(...lists).chain(list => fc.constantFrom(...list.split(/,\s*/)));

const named = fc.oneof(
  fc.constantFrom(...STAPLES.map(({ name, category }) => ({ name, category }))),
  fc.constantFrom(...KINDS.map(({ names, category }) => ({ name: names.split(',')[0], category }))),
  fc.record({
    name: fc.string({ unit: 'grapheme' }),
    category: fc.constantFrom('top', 'bottom', 'dress'),
  }),
);
const details = fc.record({
  material: phraseOf(FEATURES.map(({ names }) => names)),
  colours: fc.subarray(COLOUR_NAMES.map(swatchOf), { maxLength: 3 }),
  seasons: fc.subarray(seasonSchema.options),
  occasions: fc.subarray([...OCCASIONS]),
});
const wardrobes = fc
  .array(fc.tuple(named, details), { maxLength: 30, size: 'max' })
  .map(items => items.map(([name, rest], index) => ({ ...name, ...rest, id: `piece${index}` })));

const requests = fc
  .array(
    fc.oneof(
      phraseOf(SITUATIONS.map(({ words }) => words)),
      phraseOf(CUES.map(([phrases]) => phrases)),
      phraseOf(KINDS.map(({ names }) => names)),
      fc.constantFrom(
        'no',
        'my',
        'other',
        'red',
        'what is missing',
        'my dress and my trousers',
        ',',
      ),
      fc.string({ unit: 'grapheme' }),
    ),
    { minLength: 1, maxLength: 5 },
  )
  .map(parts => parts.join(' '));

/** Checks every answer of a random chat about a random wardrobe. */
function always(check) {
  const property = fc.property(
    wardrobes,
    fc.array(requests, { minLength: 1, maxLength: 3 }),
    (wardrobe, texts) => {
      const history = [];
      for (const text of texts) {
        const answer = advise({ text }, { wardrobe, today, history });
        history.push({ text, outfitIds: answer.outfit?.itemIds ?? [] });
        check(answer, wardrobe);
      }
    },
  );
  fc.assert(property, { numRuns: 80 });
}

test('it names only owned pieces, each once, and always says something', () => {
  always(({ text, ownedItemIds }, wardrobe) => {
    expect(wardrobe.map(({ id }) => id)).toEqual(expect.arrayContaining(ownedItemIds));
    expect(new Set(ownedItemIds).size).toBe(ownedItemIds.length);
    expect(text).toMatch(/[.?]$/);
    expect(text).not.toMatch(/undefined|NaN/);
  });
});

test('an outfit fits the slots, so a dress never comes with a bottom', () => {
  always(({ outfit }, wardrobe) => {
    const pieces = wardrobe.filter(({ id }) => outfit?.itemIds.includes(id));
    for (const slot of SLOTS) {
      const inSlot = pieces.filter(({ category }) => slotOf(category) === slot);
      expect(inSlot.length).toBeLessThanOrEqual(SLOT_PLACES[slot]);
    }
  });
});

test('it never suggests buying what is owned', () => {
  always(({ missingSuggestions }, wardrobe) => {
    const owned = wardrobe.map(({ name }) => name.toLowerCase());
    for (const { description, newOutfits } of missingSuggestions) {
      expect(owned).not.toContain(description.toLowerCase());
      expect(newOutfits).toBeGreaterThan(0);
    }
  });
});
