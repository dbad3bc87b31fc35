import { lengthIn, type LengthUnit, parseLengthCm } from '@hemline/domain';

/** How a length is typed and shown in a field. */
export interface Notation {
  read: (text: string, unit: LengthUnit) => number | null;
  write: (cm: number, unit: LengthUnit) => string;
}

export const plainNotation: Notation = {
  read: parseLengthCm,
  write: (cm, unit) => String(lengthIn(unit, cm)),
};

const BARE_METRES = /^\s*[12][.,]\d+\s*$/;

/** Whole centimetres, or feet and inches. A bare 1.75 can only be metres. */
export const heightNotation: Notation = {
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
