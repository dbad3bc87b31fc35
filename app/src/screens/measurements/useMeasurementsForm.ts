import {
  ASSUMED_HEIGHT_CM,
  type MeasurementsEntry,
  type MeasurementsEstimate,
} from '@hemline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ask } from '@/components';
import { useEstimateMeasurements } from '@/queries/measurements';
import { readReferencePhoto } from '@/stores/referencePhoto';
import { usePhotoConsent } from '../shared/usePhotoConsent';
import { draftOf, draftSchema, type Measure, MEASURES, typedMeasures } from './draft';

function estimateBehind(saved: MeasurementsEntry): MeasurementsEstimate {
  const { errorCm, heightCm } = saved;
  return {
    measures: saved,
    errorCm,
    heightCm: heightCm ?? ASSUMED_HEIGHT_CM,
    heightAssumed: heightCm === null,
  };
}

/** The measurements being edited, and the way to fill them in from the reference photo. */
export function useMeasurementsForm(saved: MeasurementsEntry | null) {
  const { t } = useTranslation('measurements');
  const form = useForm({ resolver: zodResolver(draftSchema), defaultValues: draftOf(saved) });
  const [estimate, setEstimate] = useState(saved && estimateBehind(saved));
  const [sent, setSent] = useState<number | null>(null);
  const consented = usePhotoConsent();
  const request = useEstimateMeasurements();

  const mayReplace = (typed: Measure[]) =>
    ask({
      title: t('replace.title'),
      body: t('replace.body', {
        names: typed.map(name => t(`name.${name}`).toLowerCase()).join(', '),
      }),
      confirmLabel: t('replace.confirm'),
      cancelLabel: t('replace.keep'),
    });

  /** Resolves to whether the form was filled in. */
  const estimating = useMutation({
    mutationFn: async (photoId: string) => {
      if (!(await form.trigger('heightCm', { shouldFocus: true })) || !(await consented()))
        return false;
      setSent(0);
      const fresh = await request.mutateAsync({
        heightCm: form.getValues('heightCm'),
        bytes: await readReferencePhoto(photoId),
        onProgress: setSent,
      });
      const typed = typedMeasures(form.getValues(), estimate);
      const kept = typed.length > 0 && !(await mayReplace(typed)) ? typed : [];
      for (const measure of MEASURES.filter(each => !kept.includes(each))) {
        form.setValue(measure, fresh.measures[measure], { shouldDirty: true });
      }
      form.clearErrors();
      setEstimate(fresh);
      return true;
    },
    onSettled: () => setSent(null),
  });

  /** `sent` is the share of the photo uploaded, and null while no estimate is under way. */
  return { form, estimate, estimating, sent };
}
