import { isSubtypeOf, wornPieceSchema, type Subtype, type WornPiece } from '@hemline/domain';
import { describeGarment, type Hints } from './describe';
import type { Found } from './readLoose';
import { inferSubtype, liftPiece, type Wearer } from './worn';

/** Reads the piece that was asked for off a model, or else the likeliest product. */
export async function readWorn(
  wearer: Wearer,
  chosen: WornPiece | undefined,
  hints: Hints,
): Promise<Found> {
  const hinted = wornPieceSchema.safeParse(hints.category).data;
  const piece = chosen ?? hinted ?? wearer.pieces[0];
  const hasTrousers =
    hints.subtype && isSubtypeOf('bottom', hints.subtype)
      ? hints.subtype !== 'skirt'
      : wearer.hasTrousers;
  const mayBeJacket = piece === 'jacket' || (piece === 'top' && !chosen && !hinted);
  const liftedPiece = liftPiece({ ...wearer, hasTrousers }, piece, mayBeJacket);
  const { mask, isOpenJacket, ...lifted } = liftedPiece;

  // Tops and jackets are lifted alike, so either may turn out to be the other.
  const isUpper = (name: string | undefined) => name === 'top' || name === 'jacket';
  const describeAs = (category: WornPiece | undefined, subtype: Subtype | undefined) =>
    describeGarment(lifted.cutout, { category, subtype });
  const category = isUpper(piece) && isUpper(hinted) ? hinted : piece;
  const seenCategory = isOpenJacket ? 'jacket' : undefined;
  let description = await describeAs(
    piece === 'top' && !hinted ? seenCategory : category,
    lifted.shape.kind === 'skirt'
      ? 'skirt'
      : (hints.subtype ?? inferSubtype(seenCategory ?? piece, liftedPiece)),
  );
  if (isUpper(piece) && !isUpper(description.category))
    description = await describeAs(category, hints.subtype);
  if (lifted.shape.kind === 'trousers' && description.subtype === 'skirt' && !hints.subtype)
    description = await describeAs(category, 'trousers');

  return {
    description,
    photoMask: mask,
    reading: { ...lifted, category: description.category, subtype: description.subtype },
  };
}
