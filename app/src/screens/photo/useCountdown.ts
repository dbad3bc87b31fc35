import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Counts whole seconds down to `onZero`, aloud for a screen reader. `left` is null when idle. */
export function useCountdown(onZero: () => void) {
  const [left, setLeft] = useState<number | null>(null);
  const finish = useEffectEvent(onZero);

  useEffect(() => {
    if (left === null) return;
    AccessibilityInfo.announceForAccessibility(String(left));
    const timer = setTimeout(() => {
      setLeft(left > 1 ? left - 1 : null);
      if (left <= 1) finish();
    }, 1000);
    return () => clearTimeout(timer);
  }, [left]);

  return { left, start: (seconds: number) => setLeft(seconds), stop: () => setLeft(null) };
}
