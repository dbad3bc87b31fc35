import type { Subtype } from '@hemline/domain';

/** What a kind of garment is usually like, for the measures that a chart leaves out. */
export interface Style {
  /** Room at the chest, or for bottoms at the waist. */
  easeCm: number;
  /** Length as a share of the wearer's height. */
  length: number;
  /** How much that share varies, relative to itself. */
  lengthSpread: number;
}

const style = (easeCm: number, length: number, lengthSpread: number): Style => ({
  easeCm,
  length,
  lengthSpread,
});

const TEE = style(7, 0.365, 0.06);

const STYLES: Partial<Record<Subtype, Style>> = {
  longSleeve: style(6, 0.355, 0.07),
  shirt: style(11, 0.39, 0.06),
  polo: style(7, 0.37, 0.05),
  sleeveless: style(3, 0.345, 0.07),
  jumper: style(11, 0.35, 0.07),
  cardigan: style(11, 0.35, 0.1),
  hoodie: style(16, 0.365, 0.06),
  trousers: style(2, 0.595, 0.02),
  jeans: style(2, 0.6, 0.02),
  leggings: style(-3, 0.55, 0.05),
  shorts: style(2, 0.255, 0.25),
  skirt: style(2, 0.33, 0.24),
  miniDress: style(3, 0.51, 0.09),
  midiDress: style(4, 0.63, 0.13),
  maxiDress: style(4, 0.77, 0.06),
  jacket: style(16, 0.395, 0.07),
  blazer: style(11, 0.42, 0.06),
  puffer: style(22, 0.4, 0.09),
  coat: style(18, 0.53, 0.15),
  gilet: style(14, 0.37, 0.08),
};

export const styleOf = (subtype: Subtype): Style => STYLES[subtype] ?? TEE;
