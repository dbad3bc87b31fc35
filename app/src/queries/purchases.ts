import { type Garment, garments, reportPurchaseCall, type Verdict } from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { call } from '../services/firebase/call';
import { changeDocument } from '../services/firebase/documents';
import { show } from './garments';

export function useMarkBought(garment: Garment) {
  return useMutation({
    mutationFn: async (boughtSize: string | null) => {
      const purchase = { status: 'bought', boughtSize } as const;
      await changeDocument(garments, garment.id, purchase);
      show({ ...garment, ...purchase });
    },
  });
}

export function useReportPurchase(garmentId: string) {
  return useMutation({
    mutationFn: (verdict: Verdict) => call(reportPurchaseCall, { garmentId, verdict }),
  });
}
