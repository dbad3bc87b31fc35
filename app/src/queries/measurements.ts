import {
  estimateMeasurementsCall,
  measurements,
  type MeasurementsEntry,
  measurementsEntrySchema,
} from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { call } from '../services/firebase/call';
import { saveDocument } from '../services/firebase/documents';
import { type Outgoing, upload } from '../services/media/upload';
import { currentProfileId } from './cache/account';
import { liveDocument, useLive } from './cache/live';

const liveMeasurements = liveDocument(measurements);

/** The data is null until measurements have been saved. */
export function useMeasurements() {
  return useLive(liveMeasurements);
}

export function useSaveMeasurements() {
  return useMutation({
    mutationFn: (entry: MeasurementsEntry) => {
      const id = currentProfileId();
      const fields = { ...measurementsEntrySchema.parse(entry), id, profileId: id };
      return saveDocument(measurements, id, fields);
    },
  });
}

/** Returns the estimate and saves nothing. */
export function useEstimateMeasurements() {
  return useMutation({
    mutationFn: async ({ heightCm, ...photo }: Outgoing & { heightCm: number | null }) =>
      call(estimateMeasurementsCall, { uploadId: await upload('referencePhoto', photo), heightCm }),
  });
}
