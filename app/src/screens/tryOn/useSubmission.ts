import type { Garment } from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useSubmitTryOn } from '@/queries/tryOns';
import { requireOnline } from '@/services/connection';
import { Failure } from '@/services/failure';
import { readReferencePhoto } from '@/stores/referencePhoto';
import { usePhotoConsent } from '../shared/usePhotoConsent';
import { useTryOnTerms } from '../shared/useTryOnTerms';

/**
 * From the tap to a submitted try-on, or to null where the owner declines to send their photo.
 * `sent` is the share of the photo uploaded, and null before the upload starts.
 */
export function useSubmission() {
  const terms = useTryOnTerms();
  const consented = usePhotoConsent();
  const request = useSubmitTryOn();
  const [sent, setSent] = useState<number | null>(null);
  // A retry of the same request keeps its id, so an answer lost on the way is not paid for twice.
  const requestIds = useRef<Record<string, string>>({});

  const submission = useMutation({
    mutationFn: async ({ garments, photoId }: { garments: Garment[]; photoId: string }) => {
      requireOnline();
      const key = [photoId, ...garments.map(({ id }) => id)].join();
      if (terms?.affordable === false && !(key in requestIds.current))
        throw new Failure('no_credits');
      if (!(await consented())) return null;

      const id = (requestIds.current[key] ??= randomUUID());
      setSent(0);
      const bytes = await readReferencePhoto(photoId);
      return request.mutateAsync({ id, garments, photoId, bytes, onProgress: setSent });
    },
    onError: () => setSent(null),
  });
  return { submission, sent };
}
