import { type Day, isRainLikely, type Occasion, type Weather } from '@hemline/domain';
import { chillAt, clampChill, JACKET_WEATHER, MILD, SEASON_CHILL, usualChill } from '../climate';
import type { Brief } from '../request/brief';
import { BEACH, EVERYDAY, EVERYDAY_WEAR, type Situation, TOO_RELAXED } from '../situations';
import type { Trait } from '../wardrobe/traits';

export interface Outlook {
  today: Day;
  forecast?: Weather[];
  /** Of the owner's city, which tells the season where there is no forecast. */
  latitude?: number;
}

/** What an outfit has to be, whatever the wardrobe holds. */
export interface Need {
  situation: Situation | undefined;
  formality: number;
  occasions: Occasion[];
  tags: string[];
  likes: Trait[];
  dislikes: Trait[];
  forbids: Trait[];
  /** Undefined where nothing is known of the weather. */
  chill: number | undefined;
  wet: boolean;
  /** The forecast, where that is what the outfit goes by. */
  weather: Weather | undefined;
  goesOut: boolean;
  onSand: boolean;
  /** How much the formality and the occasions count: less where they are only a guess. */
  strictness: number;
}

type Asked = Pick<Brief, 'situations' | 'wishes'> & Partial<Pick<Brief, 'when' | 'tags'>>;

const NORTHERN_LATITUDE = 50;

/** What the user says comes first, then the place, the forecast and the time of year. */
function conditionsOf({ situations, wishes, when }: Asked, { today, forecast, latitude }: Outlook) {
  const day = when?.day ?? today;
  const said = wishes.chill ?? (wishes.season && SEASON_CHILL[wishes.season]);
  const usual = situations.find(({ chill }) => chill !== undefined);
  const stated = usual?.indoors ? usual.chill : (said ?? usual?.chill);
  const isForecast = stated === undefined && when?.exact !== false;
  const weather = isForecast ? forecast?.find(({ date }) => date === day) : undefined;

  const where = latitude ?? (when?.exact === false ? NORTHERN_LATITUDE : undefined);
  const seasonal = where === undefined ? undefined : usualChill(day, where);
  const sunny = wishes.likes?.includes('sunny') ? 0.8 : undefined;
  const takesLayer = wishes.wet ?? situations.some(({ exposed }) => exposed);
  // Most of a day is spent nearer its high than its low.
  const forecastChill = weather && chillAt(weather.maxC * 0.75 + weather.minC * 0.25);
  const chill =
    stated ?? forecastChill ?? sunny ?? seasonal ?? (takesLayer ? JACKET_WEATHER : undefined);
  return {
    weather,
    chill: wishes.colder ? clampChill((chill ?? MILD) + wishes.colder) : chill,
    wet: wishes.wet ?? (weather ? isRainLikely(weather) : false),
  };
}

function formalityOf({ situations, wishes }: Asked, otherwise: number): number {
  const lead = situations.at(0);
  const setting = situations.slice(1).find(other => other === BEACH || other.formality > 3);
  const blends = lead && setting && lead.formality > 2;
  const usual = blends ? lead.formality * 0.7 + setting.formality * 0.3 : lead?.formality;
  const { dressCode, dressier = 0 } = wishes;
  const coded = dressCode === undefined ? usual : dressCode * 0.8 + (usual ?? dressCode) * 0.2;
  const base = coded ?? otherwise;
  // With no occasion given, "elegant" asks for more than it adds to a dinner.
  const change = coded === undefined && dressier > 0.6 ? dressier + 0.4 : dressier;
  return Math.min(5, Math.max(Math.min(base, 2), base + change));
}

function occasionsAt(formality: number): Occasion[] {
  if (formality < 2.8) return ['casual'];
  if (formality < 3.4) return ['work', 'casual', 'party'];
  return formality < 4.1 ? ['work', 'party', 'formal'] : ['formal', 'party', 'work'];
}

/** `otherwise` is the formality to aim for where the request implies none. */
export function needOf(asked: Asked, outlook: Outlook, otherwise = 2.5): Need {
  // "This weekend" says when, not how to dress, once a dress code is given.
  const { dressCode, dressier = 0 } = asked.wishes;
  const isDressy = dressCode !== undefined || dressier > 0.6;
  const situations = asked.situations.filter(one => one !== EVERYDAY || !isDressy);
  const situation = situations.at(0);
  const formality = formalityOf({ ...asked, situations }, otherwise);
  const drift = formality - (situation?.formality ?? formality);
  const relaxed: Trait[] = drift < -0.6 ? [...EVERYDAY_WEAR, 'open', 'knit'] : [];
  const stiff: Trait[] = drift < -0.6 ? ['tailored', 'evening'] : [];
  const usual = situation?.occasions ?? [];
  const occasions =
    !situation || Math.abs(drift) > 0.9 ? [...occasionsAt(formality), ...usual] : usual;
  const softGround = situations.slice(1).some(({ forbids }) => forbids?.includes('heels'));
  return {
    ...conditionsOf(asked, outlook),
    situation,
    formality,
    occasions: drift < -0.6 ? [...occasions, 'casual'] : occasions,
    tags: asked.tags ?? [],
    likes: (situation?.likes ?? []).filter(trait => !stiff.includes(trait)),
    dislikes: [
      ...(situation?.dislikes ?? []).filter(trait => !relaxed.includes(trait)),
      ...(softGround ? (['heels'] as const) : []),
    ],
    forbids: situation?.forbids ?? (formality >= 3 ? TOO_RELAXED : []),
    goesOut: !situation?.staysIn,
    onSand: situations.includes(BEACH),
    strictness: (situation ?? dressCode ?? asked.wishes.dressier) === undefined ? 0.6 : 1,
  };
}
