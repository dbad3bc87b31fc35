import { dateOf, type Day, dayOf } from '@hemline/domain';
import { GB, type ParsedResult } from 'chrono-node/en';
import { setHours } from 'date-fns/setHours';

export interface When {
  day: Day;
  /** False where only the month was given. */
  exact: boolean;
  tonight: boolean;
}

/** "In the sun", "sat at a desk" and "for three days" name no date. */
const FALSE_DATE = /^(sun|sat|wed|may|march|now|(for|a) .*|.*(hour|minute)s?)$/i;

const isDate = ({ text, start }: ParsedResult) =>
  !FALSE_DATE.test(text.replace(/\W+$/, '')) &&
  (['day', 'weekday', 'month'] as const).some(part => start.isCertain(part));

export function readWhen(request: string, today: Day): When | undefined {
  return GB.parse(request, setHours(dateOf(today), 5), { forwardDate: true })
    .filter(isDate)
    .map(({ start, text }) => ({
      tonight: /tonight|this evening/i.test(text),
      day: dayOf(start.date()),
      exact: start.isCertain('day') || start.isCertain('weekday'),
    }))
    .find(({ day }) => day >= today);
}

const TEMPERATURE =
  /(?<![\d.,])(?<minus>[-−–]|minus\s*)?(?<amount>\d{1,3}(?:[.,]\d)?)\s*(?:(?:[°º]|deg(?:rees?)?)\s*(?<unit>f(?:ahrenheit)?\b)?|(?:c|celsius|(?<bare>f|fahrenheit))\b)(?<below>\s*below)?/i;

const BARE_FROST = /(minus\s*|(?<=^|\s)[-−])\d{1,2}\b(?![.,]?\d|\s*([°º]|deg|[cf]\b|[ap]m))/i;

/** No weather is hotter than this in Celsius, so a higher figure is Fahrenheit. */
const HOTTEST_C = 48;

export function readCelsius(request: string): number | undefined {
  const found: Partial<Record<string, string>> =
    TEMPERATURE.exec(request.replace(BARE_FROST, '$&°'))?.groups ?? {};
  if (!found.amount) return undefined;
  const degrees = Number(found.amount.replace(',', '.')) * ((found.minus ?? found.below) ? -1 : 1);
  const fahrenheit = Boolean(found.unit ?? found.bare) || degrees > HOTTEST_C;
  return fahrenheit ? ((degrees - 32) * 5) / 9 : degrees;
}
