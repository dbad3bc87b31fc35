import type { Decision, TryOn } from '@hemline/domain';
import { useState } from 'react';

export interface Card {
  tryOn: TryOn;
  decision: Decision | undefined;
}

/** The carousel's swipes, which stay on the phone until it closes so that each can be undone. */
export function useDecisions(results: TryOn[]) {
  const [swipes, setSwipes] = useState<[id: string, decision: Decision][]>([]);
  const decisions = Object.fromEntries(swipes);
  const cards = results.map((tryOn): Card => ({
    tryOn,
    decision: decisions[tryOn.id] ?? (tryOn.status === 'kept' ? 'kept' : undefined),
  }));

  /** The summary, which follows the last card, where none is left. */
  const undecidedAfter = (page: number) => {
    const next = cards.findIndex(({ decision }, index) => index > page && !decision);
    return next < 0 ? cards.length : next;
  };
  const [page, setPage] = useState(() => undecidedAfter(-1));
  const [lastId] = swipes.at(-1) ?? [];

  return {
    cards,
    decisions,
    page: Math.min(page, cards.length),
    setPage,
    changed: swipes.length > 0,
    decide: (index: number, decision: Decision) => {
      const id = results[index]?.id;
      if (id) setSwipes([...swipes, [id, decision]]);
      setPage(undecidedAfter(index));
    },
    undo: () => {
      setSwipes(swipes.slice(0, -1));
      setPage(
        Math.max(
          0,
          results.findIndex(({ id }) => id === lastId),
        ),
      );
    },
  };
}
