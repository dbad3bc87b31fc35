import {
  clearStylistChatCall,
  stylistCall,
  stylistMessages,
  type StylistQuestion,
} from '@hemline/domain';
import { type MutationState, useMutation, useMutationState } from '@tanstack/react-query';
import { limit, orderBy } from 'firebase/firestore';
import { call } from '../services/firebase/call';
import { currentProfileId, useSessionStore } from './cache/account';
import { amendLive, liveList, newestFirst, useLive } from './cache/live';

const SHOWN_MESSAGES = 200;

const liveChat = liveList(
  stylistMessages,
  newestFirst,
  orderBy('createdAt', 'desc'),
  limit(SHOWN_MESSAGES),
);

/** The newest first. */
export function useChat() {
  return useLive(liveChat);
}

function useQuestionKey() {
  return ['stylist', useSessionStore(({ account }) => account?.profileId)];
}

export function useAskStylist() {
  return useMutation({
    mutationKey: useQuestionKey(),
    // A question that failed stays in the chat until it is sent again.
    gcTime: Infinity,
    mutationFn: async (question: StylistQuestion) => {
      const exchange = await call(stylistCall, question);
      amendLive(liveChat, exchange[0].profileId, known =>
        known?.every(({ id }) => id !== question.requestId)
          ? [...exchange, ...known].sort(newestFirst)
          : known,
      );
    },
  });
}

/** The latest question, from whichever screen, while it is on its way or has failed. */
export function useUnansweredQuestion() {
  const latest = useMutationState<MutationState<unknown, Error, StylistQuestion>>({
    filters: { mutationKey: useQuestionKey() },
  }).at(-1);
  if (!latest?.variables || latest.status === 'success') return undefined;
  return { question: latest.variables, error: latest.error };
}

export function useClearChat() {
  return useMutation({
    mutationFn: async () => {
      await call(clearStylistChatCall, {});
      amendLive(liveChat, currentProfileId(), () => []);
    },
  });
}
