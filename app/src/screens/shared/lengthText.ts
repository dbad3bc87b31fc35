import { lengthIn, type LengthUnit, parseLengthCm } from '@hemline/domain';

export type UnitKey = LengthUnit | 'ft';

/** Puts `unit` after the last number in `text`, in place of any unit that is already there. */
export function appendUnit(text: string, unit: UnitKey): string {
  const amount = text.replace(/[\sa-z.,'"′″]+$/i, '');
  if (amount === '') return text;
  // Inches follow feet.
  return unit === 'ft' ? `${amount} ft ` : `${amount} ${unit}`;
}

/** How a length is typed and shown in a field. */
export interface Notation {
  unitKeys: UnitKey[];
  read: (text: string, unit: LengthUnit) => number | null;
  write: (cm: number, unit: LengthUnit) => string;
}

export const plainNotation: Notation = {
  unitKeys: ['cm', 'in'],
  read: parseLengthCm,
  write: (cm, unit) => String(lengthIn(unit, cm)),
};

const BARE_METRES = /^\s*[12][.,]\d+\s*$/;

/** Whole centimetres, or feet and inches. A bare 1.75 can only be metres. */
export const heightNotation: Notation = {
  unitKeys: ['cm', 'ft', 'in'],
  read(text, unit) {
    const cm = parseLengthCm(BARE_METRES.test(text) ? `${text} m` : text, unit);
    return cm === null ? null : Math.round(cm);
  },
  write(cm, unit) {
    if (unit === 'cm') return String(cm);
    const inches = Math.round(2 * lengthIn(unit, cm)) / 2;
    return `${Math.floor(inches / 12)}′ ${inches % 12}″`;
  },
};
