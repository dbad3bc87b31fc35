import type { Subtype, WornPiece } from '@hemline/domain';
import type { LiftedPiece } from './liftPiece';

/** On a model of 175 cm. */
const MAX_LENGTH_CM = { shorts: 66, miniDress: 102, midiDress: 132 };

/** The subtype that a piece's sleeves imply, or its measured length if its hem is inside the photo. */
export function inferSubtype(
  piece: WornPiece,
  { cutout, mask, shape, worn }: LiftedPiece,
): Subtype | undefined {
  if (piece === 'top' && shape.kind === 'torso' && !shape.cuffs) return 'sleeveless';
  const isHemCropped = mask.data.subarray(-mask.width).some(Boolean);
  if (!worn || isHemCropped) return undefined;
  const lengthCm = cutout.height / worn.pixelsPerCm;
  if (piece === 'bottom') return lengthCm < MAX_LENGTH_CM.shorts ? 'shorts' : undefined;
  if (piece !== 'dress') return undefined;
  if (lengthCm < MAX_LENGTH_CM.miniDress) return 'miniDress';
  return lengthCm < MAX_LENGTH_CM.midiDress ? 'midiDress' : 'maxiDress';
}
