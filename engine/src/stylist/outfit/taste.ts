import { type Day, shiftDay, DORMANT_AFTER_DAYS } from '@hemline/domain';
import { sum } from 'd3-array';
import type { Brief } from '../request/brief';
import { covers } from '../request/mentions';
import { hasAny, type Piece } from '../wardrobe/piece';

const isMain = ({ category }: Piece) => ['top', 'bottom', 'dress'].includes(category);

export function isAllowed(piece: Piece, { excluded, wishes }: Pick<Brief, 'excluded' | 'wishes'>) {
  return !hasAny(piece, ...(wishes.forbids ?? [])) && !excluded.some(ban => covers(ban, piece));
}

/** Scores what the owner would rather wear, among pieces that would all do. */
export function tasteFor(brief: Brief, today: Day): (piece: Piece) => number {
  const { wishes, offered, rejected, when } = brief;
  const day = when?.day ?? today;
  const [justNow, thisWeek] = [shiftDay(day, -3), shiftDay(day, -7)];
  const longAgo = shiftDay(today, -DORMANT_AFTER_DAYS);
  const looks = brief.wanted.filter(({ kinds }) => kinds.length === 0);
  const changesAll = Boolean(wishes.another ?? wishes.colder ?? wishes.dressier);

  function freshness({ lastWornOn }: Piece): number {
    if (lastWornOn === null || lastWornOn < longAgo) return wishes.unworn ? 2.5 : 0.1;
    return lastWornOn >= justNow ? -1.5 : lastWornOn >= thisWeek ? -0.6 : 0;
  }

  function continuity(piece: Piece): number {
    if (rejected.includes(piece)) return -6;
    const times = sum(offered, outfit => Number(outfit.includes(piece)));
    if (wishes.another) return -times * (isMain(piece) ? 1.6 : 0.5);
    if (!offered.at(-1)?.includes(piece)) return 0;
    return brief.swapping.length > 0 ? 3 : changesAll ? 0 : 0.8;
  }

  return piece => {
    const liked = sum(wishes.likes ?? [], trait => Number(piece.traits.has(trait)));
    const hasLook = looks.some(look => covers(look, piece));
    return (
      freshness(piece) * (isMain(piece) ? 1 : 0.3) +
      Math.sqrt(liked) * 1.8 +
      (hasLook ? 2 : 0) +
      continuity(piece)
    );
  };
}
