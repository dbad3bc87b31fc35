import { SIZE_NAME_CHARACTERS } from '@hemline/domain';

/** Cyrillic letters that shops type for the Latin ones they look like. */
const latin = (name: string) => name.replace(/[Мм]/g, 'M').replace(/[Хх×]/g, 'X');

/** Steps from M: −2 for XS, 3 for 2XL or XXL. Null where the name is no letter size. */
export function letterRank(name: string): number | null {
  const letters = latin(name)
    .toUpperCase()
    .replace(/EXTRA/g, 'X')
    .replace(/SMALL|MEDIUM|LARGE/, word => word[0])
    .replace(/(?<=X)[ -]/g, '');
  const match = /^(?:(\d)X|(X*))([SML]?)(?:$| ?[/(]| \d|-[XSML])/.exec(letters);
  if (!match) return null;
  const [, digit, crosses, letter] = match;
  const extra = digit ? Number(digit) : crosses.length;
  if (letter === 'M') return extra === 0 ? 0 : null;
  if (letter === '') return digit ? extra + 2 : null;
  return letter === 'S' ? -1 - extra : 1 + extra;
}

export const isLetterSize = (name: string): boolean => letterRank(name) !== null;

export function sizeName(cell: string): string {
  const name = cell.normalize('NFKC').replace(/^size:? (?=.)|:$|\.0$|\*/gi, '');
  const isInitials = isLetterSize(name) && /^[\dxsml/]+$/i.test(latin(name));
  return (isInitials ? latin(name).toUpperCase() : name).slice(0, SIZE_NAME_CHARACTERS).trim();
}

const USUAL_RUN: (string | undefined)[] = ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL'];
const MISREAD_LETTER = /^[xX×]*[158$7INW[]?$/;

/** A lone letter is easily misread, and the sizes on either side of it say what it was. */
export function mendRun(names: string[]): string[] {
  const ranks = names.map(letterRank);
  const starts = ranks.flatMap((rank, index) => (rank === null ? [] : [rank - index]));
  if (starts.length < Math.max(2, names.length / 2) || new Set(starts).size > 1) return names;
  const first = starts[0] + USUAL_RUN.indexOf('M');
  return names.map((name, index) =>
    MISREAD_LETTER.test(name) ? (USUAL_RUN[first + index] ?? name) : name,
  );
}
