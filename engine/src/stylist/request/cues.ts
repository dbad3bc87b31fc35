import type { Wishes } from './wishes';

/** Phrases, what they wish for, and what they wish for after a "not". */
export type Cue = [phrases: string, said: Wishes, denied?: Wishes];

const either = (phrases: string, wishes: Wishes): Cue => [phrases, wishes, wishes];

// prettier-ignore
const QUESTIONS: Cue[] = [
  either(`wear, wearing, what can i wear, what could i wear, how can i wear, do i need to wear, outfit, ootd, a look, clothes, attire, dress me, dress code, dressed, style me, idea, suggest,
    suggestion, recommend, put on, put together, pick something, surprise me, nothing to wear, inspiration`, { asks: true }),
  either(`go with, go well with, go best with, go together, go under, go over, pair, pairing, match with, match my, what match,
    to match, style, styling, wear with, wear it with, wear them with, work with, work well with, work together, good with,
    combine, team with, around my, around the, complement, clash`, { asks: true, pairs: true }),
  either(`missing, gap, lack, lacking, buy, buying, purchase, invest, shop for, shopping list, should i get, should i add,
    could i add, to add, add to my wardrobe, complete my wardrobe, improve my wardrobe, wardrobe need, closet need, essential,
    staple, capsule, which basic, what basic, still need, need more, short of, short on, wishlist, do i need, round out, hole in my, have enough`, { question: 'gaps' }),
  either('can i wear, could i wear, should i wear my, should i wear the, is it ok, is it okay, appropriate, acceptable, get away with', { asks: true, doubts: true }),
  either('do i have, do i own, have i got, how many, list my, list all, show me my, show my, show me all, whats in my', { question: 'inventory' }),
  either('hello, hi, hey, hiya, good morning, help, what can you do, who are you', { pleasantry: 'greeting' }),
  either('how do i, how to, how long, how much, what time, where is, where can, who is, who won, recipe, book me, book a, directions', { offTopic: true }),
  either('going to see, going to a, going to an, going to the, going to my, heading to, off to, attending, invited, ticket to, ticket for', { asks: true, goesSomewhere: true }),
  either('thanks, thank you, thx, cheers, love it, perfect, great, ok, okay', { pleasantry: 'thanks' }),
  either(`another one, something else, anything else, what else, try again, again, next one, one more, more option, nope, nah,
    not that one, not this one, dont like it, dont like that one, not feeling it, shuffle`, { another: true }),
  either(`havent worn, have not worn, not worn, never worn, never wear it, never wear them, i never wear, rarely wear, hardly wear,
    barely wear, dont wear often, dont usually wear, unworn, forgotten, neglected, dormant, least worn`, { asks: true, unworn: true }),
];

// prettier-ignore
const TONE: Cue[] = [
  ['formal, formally', { dressCode: 4.4 }, { dressier: -0.5 }],
  ['semi formal, semiformal, business formal, business, professional, lounge suit', { dressCode: 4, likes: ['tailored'] }, { dressier: -0.5 }],
  ['business casual', { dressCode: 3.3 }],
  ['smart casual, dressy casual', { dressCode: 3 }],
  ['casual friday, dress down friday, dress down day', { dressCode: 2.5, likes: ['denim', 'shirt'] }],
  [`casual, casually, informal, relaxed, laid back, low key, easy, effortless, dress down, dress it down, dressed down,
    startup, start up, tech company, creative agency, backyard`, { dressier: -0.8 }, { dressier: 0.6 }],
  [`smart, smartly, dressy, fancy, elegant, classy, chic, posh, upscale, sophisticated, polished, sharp, glam, glamorous,
    dress up, dress it up, dressed up, impress, put together look, expensive`, { dressier: 0.7 }, { dressier: -0.5 }],
  ['nice, stylish, presentable, cute, pretty', { dressier: 0.25 }],
  either('smarter, dressier, fancier, sharper, more formal, more elegant, more professional, more dressy, less casual', { dressier: 1 }),
  either('more casual, more relaxed, less formal, less dressy, less smart, tone it down', { dressier: -1 }),
  ['too casual, underdressed, scruffy, sloppy', { dressier: 1 }, { dressier: 0.6 }],
  ['too formal, too dressy, too smart, too fancy, too much, overdressed, stuffy', { dressier: -1 }, { dressier: -0.5 }],
];

// prettier-ignore
const STYLE: Cue[] = [
  ['comfy, comfortable, comfier, comfort, practical, lot of walking, pregnant, bloated, sore feet, feet hurt', { likes: ['comfy', 'flat'], forbids: ['heels'] }],
  ['cosy, cozy, snug, cosier, cozier', { likes: ['knit', 'comfy'], chill: 2.8 }],
  ['sporty, athleisure, streetwear', { dressier: -0.7, likes: ['sporty', 'trainers', 'hoodie'] }, { forbids: ['sporty'] }],
  ['modest, modestly, conservative, covered, covered up, cover my', { forbids: ['bare', 'sleeveless'] }],
  ['revealing, sexy, daring, flirty, skimpy, too short', { likes: ['bare', 'silky', 'heels'] }, { forbids: ['bare'] }],
  either('show my legs, showing my legs, cover my legs, hide my legs, legs covered, bare legs', { forbids: ['shorts', 'skirt', 'dress'] }),
  either('show my arms, showing my arms, cover my arms, hide my arms, arms covered, bare arms', { forbids: ['sleeveless', 'tee', 'polo', 'dress'] }),
  ['edgy, grunge, rocker, goth', { likes: ['black', 'leather', 'boots'] }],
  ['feminine, girly', { likes: ['dress', 'skirt', 'floral'] }, { forbids: ['dress', 'skirt', 'floral'] }],
  ['masculine, androgynous', { forbids: ['dress', 'skirt', 'heels'] }],
  ['boho, bohemian', { likes: ['floral', 'maxiDress', 'airy', 'sandals'] }],
  ['preppy', { likes: ['shirt', 'polo', 'blazer', 'navy'] }],
  ['minimal, minimalist, simple, classic, timeless, understated, neutral, muted, subtle', { likes: ['neutral', 'plain'] }, { likes: ['bright'] }],
  ['colourful, colorful, bright, brighter, bold, bolder, vibrant, cheerful, fun, stand out, statement, pop of colour, pop of color, more colour, more color, loud, flashy',
    { likes: ['bright', 'colourful'] }, { forbids: ['bright', 'sparkly'] }],
  either('boring, dull', { likes: ['colourful', 'patterned'] }),
  ['dark, darker', { likes: ['dark'] }, { likes: ['pale'] }],
  ['pastel, pale, light colour, light color', { likes: ['pale'] }, { forbids: ['pale'] }],
  ['monochrome', { likes: ['black', 'white', 'grey'] }],
  ['earthy, earth tone', { likes: ['brown', 'beige', 'olive'] }],
];

// prettier-ignore
const WEATHER: Cue[] = [
  ['freezing, frost, frosty, icy, sub zero, subzero, below zero, bitter, bitterly, bitterly cold, frigid, frozen, baltic, very cold, really cold, so cold', { chill: 4 }],
  ['snow, snowing, snowy, sleet, blizzard, snowstorm, slush', { chill: 4, wet: true }],
  ['cold, wintry', { chill: 3.3 }, { chill: 1.5 }],
  either('be cold, get cold, feel cold, freeze, keep warm, stay warm, keep me warm, be warm, something warm, warm outfit, warm clothes, warm and, and warm, but warm, warmly, wrap up, bundle up', { chill: 3.3 }),
  ['chilly, nippy, crisp, brisk, windy, wind, breezy, foggy, cool day, cool weather, cool evening, cool morning, cool night, cool out, its cool, bit cool', { chill: 2.6 }],
  ['mild, cloudy, overcast, layering, air conditioning, air con', { chill: 2 }],
  ['warm, balmy, warm and sunny, sunny and warm, will be warm, going to be warm, itll be warm', { chill: 0.8 }, { chill: 2.4 }],
  ['sunny, sunshine, sun', { likes: ['sunny'], wet: false }],
  ['hot, heat, heatwave, boiling, scorching, sweltering, baking, roasting, humid, muggy, keep cool, stay cool, keep me cool', { chill: 0 }, { chill: 1.5 }],
  ['rain, raining, rainy, wet, drizzle, drizzly, drizzling, shower, showery, pour, pouring, damp, hail, soggy, downpour, storm, stormy, thunderstorm, monsoon, mud, muddy, chucking it down, bucketing', { wet: true }, { wet: false }],
  either('get wet, get soaked, stay dry, keep dry, keep me dry', { wet: true }),
  ['warmer, colder, too cold, its cooler, more layer, too light, too thin', { colder: 1.3 }, { chill: 2 }],
  ['cooler, lighter, hotter, its warmer, too warm, too hot, too heavy, fewer layer', { colder: -1.3 }, { chill: 1.2 }],
  ['spring, springtime', { season: 'spring' }],
  ['summer, summery, summertime', { season: 'summer' }],
  ['autumn, autumnal, fall', { season: 'autumn' }],
  ['winter, wintertime', { season: 'winter' }],
];

export const CUES: Cue[] = [...QUESTIONS, ...TONE, ...STYLE, ...WEATHER];
