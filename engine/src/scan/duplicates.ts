import { DUPLICATE_SIMILARITY } from '@hemline/domain';
import { greatest } from 'd3-array';
import { similarity } from '../garment';

/** The known piece that is most like a new one, if it is alike enough to be the same. */
export function findDuplicate<Known extends { embedding: number[] }>(
  embedding: number[],
  known: Known[],
): Known | null {
  const likeness = (other: Known) => similarity(embedding, other.embedding);
  const nearest = greatest(known, likeness);
  return nearest && likeness(nearest) >= DUPLICATE_SIMILARITY ? nearest : null;
}
