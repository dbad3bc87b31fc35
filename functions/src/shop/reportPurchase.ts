import {
  brandFitId,
  brandFits,
  garments,
  learnFrom,
  Refusal,
  reportPurchaseCall,
  teachableBrand,
} from '@hemline/domain';
import {
  callable,
  find,
  requireOwn,
  requireProfile,
  RUNTIMES,
  table,
  transact,
  update,
} from '../platform';

/** A verdict ends the purchase, so a retry or a second device finds nothing left to count. */
export const reportPurchase = callable(
  reportPurchaseCall,
  RUNTIMES.light,
  ({ garmentId, verdict }, { profile: { id: profileId } }) =>
    transact(async transaction => {
      await requireProfile(profileId, transaction);
      const garment = await requireOwn(garments, profileId, garmentId, transaction);
      const status = verdict === 'kept' ? 'kept' : 'returned';
      if (garment.status === status) return null;
      if (garment.status !== 'bought') {
        throw new Refusal('garment_changed', 'Only a piece marked as bought is kept or returned.');
      }

      const brand = teachableBrand(garment);
      if (brand !== null) {
        const id = brandFitId(profileId, brand);
        const learnt = learnFrom(
          verdict,
          garment.boughtSize,
          await find(brandFits, id, transaction),
        );
        transaction.set(table(brandFits).doc(id), { id, profileId, brand, ...learnt });
      }
      update(transaction, garments, garmentId, { status, owned: status === 'kept' });
      return null;
    }),
);
