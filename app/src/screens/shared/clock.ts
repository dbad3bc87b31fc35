import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

function onWaking(listener: () => void): () => void {
  const watch = AppState.addEventListener('change', state => state === 'active' && listener());
  return () => watch.remove();
}

/** Calls back each minute, and when the app wakes. Returns how to stop. */
export function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, 60_000);
  const stop = onWaking(onChange);
  return () => {
    clearInterval(timer);
    stop();
  };
}

function useLatest(watch: typeof onWaking): number {
  const [moment, setMoment] = useState(Date.now);
  useEffect(() => watch(() => setMoment(Date.now())), [watch]);
  return moment;
}

export const useNow = () => useLatest(watchClock);

/** When the app was last opened or brought back to the front. */
export const useWokeAt = () => useLatest(onWaking);
