import { type DayPlan, planEntries, type PlanEntry, planEntryFor } from '@hemline/domain';
import { useEffect, useMemo } from 'react';
import { useOnline } from '../services/connection';
import { failureOf } from '../services/failure';
import { saveDocument } from '../services/firebase/documents';
import { changeDeviceRecord, useDeviceRecord } from '../stores/deviceRecord';
import { useSessionStore } from './cache/account';
import { amendLive, liveList, useLive } from './cache/live';

const RETRY_MS = 10_000;

const livePlan = liveList(planEntries);

function overlay(entries: PlanEntry[], newer: PlanEntry[]): PlanEntry[] {
  return [...entries.filter(({ id }) => newer.every(entry => entry.id !== id)), ...newer];
}

/** Every planned day, with the changes that have not reached the server yet. */
export function usePlanEntries() {
  const query = useLive(livePlan);
  const { unsentPlans } = useDeviceRecord();
  const stored = query.data;
  const data = useMemo(() => stored && overlay(stored, unsentPlans ?? []), [stored, unsentPlans]);
  return { data, error: query.error, refetch: query.refetch };
}

/** Keeps a day's new state on the phone, from where `usePlanDelivery` sends it. */
export function planDay(plan: DayPlan): void {
  const { account } = useSessionStore.getState();
  if (!account) return;
  changeDeviceRecord(account.profileId, ({ unsentPlans = [] }) => ({
    unsentPlans: overlay(unsentPlans, [planEntryFor(account.profileId, plan)]),
  }));
}

function dequeue(entry: PlanEntry): void {
  changeDeviceRecord(entry.profileId, ({ unsentPlans }) => ({
    unsentPlans: unsentPlans?.filter(waiting => waiting !== entry),
  }));
}

/** Sends the waiting days one by one while there is a connection. Mounted once. */
export function usePlanDelivery(onRefused: (error: unknown) => void): void {
  const entry = useDeviceRecord().unsentPlans?.[0];
  const online = useOnline();
  const signedIn = useSessionStore(({ status }) => status === 'signedIn');

  useEffect(() => {
    if (!entry || !online || !signedIn) return;
    let current = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const sent = () => {
      if (!current) return;
      amendLive(livePlan, entry.profileId, known => known && overlay(known, [entry]));
      dequeue(entry);
    };
    const failed = (error: unknown) => {
      if (!current) return;
      if (failureOf(error).temporary) {
        retry = setTimeout(send, RETRY_MS);
      } else {
        dequeue(entry);
        onRefused(error);
      }
    };
    const send = () => void saveDocument(planEntries, entry.id, entry).then(sent, failed);
    send();
    return () => {
      current = false;
      clearTimeout(retry);
    };
  }, [entry, online, signedIn, onRefused]);
}
