import {
  type Contract,
  creditLedger,
  type Grant,
  rewardAdCall,
  startAdCall,
} from '@hemline/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { limit, orderBy } from 'firebase/firestore';
import { useId } from 'react';
import { call } from '../services/firebase/call';
import { currentProfileId } from './cache/account';
import { liveList, newestFirst, useLive } from './cache/live';
import { amendProfile } from './profile';

export const SHOWN_ENTRIES = 200;

const liveLedger = liveList(
  creditLedger,
  newestFirst,
  orderBy('createdAt', 'desc'),
  limit(SHOWN_ENTRIES),
);

export function useLedger() {
  return useLive(liveLedger);
}

/** Asks the server for credits or Premium, and shows the account's new standing at once. */
export async function claim<Request>(
  contract: Contract<Request, Grant>,
  request: NoInfer<Request>,
) {
  const profileId = currentProfileId();
  const { granted, ...standing } = await call(contract, request);
  if (granted) amendProfile(profileId, standing);
  return { granted, ...standing };
}

/** A new ticket each time that its component is mounted. */
export function useAdTicket() {
  return useQuery({
    queryKey: ['adTicket', useId()],
    queryFn: () => call(startAdCall, {}),
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
}

export function useAdReward() {
  return useMutation({ mutationFn: (ticket: { ticketId: string }) => claim(rewardAdCall, ticket) });
}
