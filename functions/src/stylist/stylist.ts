import { randomUUID } from 'node:crypto';
import {
  clearStylistChatCall,
  type Day,
  dayIn,
  type Profile,
  Refusal,
  stylistCall,
  type StylistMessage,
  stylistMessages,
  wordsAlone,
} from '@hemline/domain';
import * as logger from 'firebase-functions/logger';
import {
  adapters,
  callable,
  deleteAll,
  find,
  findAll,
  limitRate,
  ownedBy,
  requireProfile,
  RUNTIMES,
  table,
  transact,
} from '../platform';
import { wardrobeOf } from './wardrobes';

const REMEMBERED_MESSAGES = 16;

type Exchange = [question: StylistMessage, answer: StylistMessage];

/** Today's latest exchanges, oldest first. "Tomorrow" in an older one meant another day. */
async function recentExchanges({ id, timeZone }: Profile, today: Day): Promise<Exchange[]> {
  const latest = ownedBy(stylistMessages, id)
    .orderBy('createdAt', 'desc')
    .limit(REMEMBERED_MESSAGES);
  const messages = (await findAll(latest)).reverse();
  return messages.flatMap((answer): Exchange[] => {
    const question = messages.find(message => message.id === answer.questionId);
    return question && dayIn(timeZone, answer.createdAt) === today ? [[question, answer]] : [];
  });
}

/** The stylist can do without the weather. */
async function outlookOf({ city }: Profile, today: Day) {
  const forecast = city && (await adapters.forecaster?.daily(city, today).catch(logger.warn));
  return { today, forecast: forecast ?? undefined, latitude: city?.lat };
}

/** Returns the exchange that an earlier try of the same request stored, if there is one. */
function keep([question, answer]: Exchange): Promise<Exchange> {
  return transact(async transaction => {
    await requireProfile(question.profileId, transaction);
    const asked = await find(stylistMessages, question.id, transaction);
    if (asked) {
      const answers = ownedBy(stylistMessages, question.profileId).where(
        'questionId',
        '==',
        asked.id,
      );
      const [answered] = await findAll(answers, transaction);
      if (!answered) throw new Refusal('invalid_request', 'That request id is taken.');
      return [asked, answered];
    }
    transaction.create(table(stylistMessages).doc(question.id), question);
    transaction.create(table(stylistMessages).doc(answer.id), answer);
    return [question, answer];
  });
}

export const stylist = callable(
  stylistCall,
  RUNTIMES.light,
  async ({ requestId, text, garmentId = null }, { profile }) => {
    await limitRate(profile.id, 'stylist');
    const now = Date.now();
    const today = dayIn(profile.timeZone, now);
    const [{ advise }, items, exchanges, outlook] = await Promise.all([
      import('@hemline/engine/stylist'),
      wardrobeOf(profile.id),
      recentExchanges(profile, today),
      outlookOf(profile, today),
    ]);
    const itemOf = (id: string | null) => items.find(item => item.id === id);
    if (garmentId && !itemOf(garmentId)) {
      throw new Refusal('not_found', 'That garment is not in your wardrobe.');
    }

    const history = exchanges.map(([question, answer]) => ({
      text: question.text,
      around: itemOf(question.garmentId),
      outfitIds: answer.outfit?.itemIds ?? [],
    }));
    const wardrobe = items.filter(({ owned }) => owned);
    const advice = advise({ text, around: itemOf(garmentId) }, { ...outlook, wardrobe, history });
    const shared = { profileId: profile.id, garmentId };
    return keep([
      {
        ...wordsAlone(text),
        ...shared,
        id: requestId,
        role: 'user',
        questionId: null,
        createdAt: now,
      },
      {
        ...advice,
        ...shared,
        id: randomUUID(),
        role: 'stylist',
        questionId: requestId,
        createdAt: now + 1,
      },
    ]);
  },
);

export const clearStylistChat = callable(
  clearStylistChatCall,
  RUNTIMES.light,
  async (_, { profile }) => {
    await deleteAll(ownedBy(stylistMessages, profile.id));
    return null;
  },
);
