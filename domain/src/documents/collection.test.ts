import { expect, test } from 'vitest';
import { z } from 'zod';
import { defineCollection, stampSchema } from './collection';

const notes = defineCollection(
  'notes',
  z.object({ title: z.string(), tags: z.array(z.string()) }),
  [({ name, ...rest }) => ({ title: name, ...rest }), stored => ({ tags: [], ...stored })],
);

test('a document is written in the newest format, and read back without its version', () => {
  const note = { title: 'Hem', tags: ['a'] };
  expect(notes.write(note)).toEqual({ ...note, version: 3 });
  expect(notes.read(notes.write(note))).toEqual(note);
});

test('an older document takes only the migrations that it has missed', () => {
  expect(notes.read({ version: 1, name: 'Hem' })).toEqual({ title: 'Hem', tags: [] });
  expect(notes.read({ version: 2, title: 'Hem' })).toEqual({ title: 'Hem', tags: [] });
});

test('a newer document with more fields still opens', () => {
  const newer = { version: 4, title: 'Hem', tags: [], pinned: true };
  expect(notes.read(newer)).toEqual({ title: 'Hem', tags: [] });
});

test('a document with no version, or a field missing, is refused', () => {
  expect(() => notes.read({ title: 'Hem', tags: [] })).toThrow();
  expect(() => notes.read({ version: 3, title: 'Hem' })).toThrow();
});

test("Firestore's timestamps read as milliseconds", () => {
  expect(stampSchema.parse({ seconds: 2, nanoseconds: 5_900_000 })).toBe(2005);
});
