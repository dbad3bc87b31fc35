import { colourWordOf, type Garment, OCCASIONS } from '@hemline/domain';
import { t } from 'i18next';

/** An occasion that the owner typed is shown as they typed it. */
export function occasionLabel(occasion: string): string {
  const known = OCCASIONS.find(each => each === occasion);
  return known ? t(`garment:occasion.${known}`) : occasion;
}

export function colourLabel(hex: string): string {
  return t(`garment:colour.${colourWordOf(hex)}`);
}

/** Such as "Navy jumper". */
export function plainName({
  colours: [colour],
  subtype,
}: Pick<Garment, 'colours' | 'subtype'>): string {
  const kind = t(`garment:subtype.${subtype}`);
  const noun = kind.replace(/^\w\w/, start => start.toLowerCase());
  return colour ? t('garment:plainName', { colour: colourLabel(colour), noun }) : kind;
}
