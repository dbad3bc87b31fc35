import type { SizeAdvice } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { useLengths } from '../shared/useLengths';

/** Size advice in words. Null for shoes and accessories, which get none. */
export function useAdviceText(advice: SizeAdvice): { title: string; body: string } | null {
  const { t } = useTranslation('size');
  const { formatLength } = useLengths();

  switch (advice.kind) {
    case 'notSized':
      return null;
    case 'noChart':
    case 'noMeasurements':
      return { title: t(`advice.${advice.kind}`), body: t(`advice.${advice.kind}Body`) };
    case 'noneLargeEnough':
      return {
        title: t('advice.noneLargeEnough'),
        body: t('advice.noneLargeEnoughBody', {
          size: advice.size,
          length: formatLength(advice.shortfallCm),
          girth: t(`measure.${advice.girth}`).toLowerCase(),
        }),
      };
    case 'recommended': {
      const { size, brandSteps } = advice;
      const shifted = t(brandSteps > 0 ? 'advice.brandUp' : 'advice.brandDown', {
        count: Math.abs(brandSteps),
      });
      return {
        title: t('advice.recommended', { size }),
        body: brandSteps === 0 ? t('advice.recommendedBody') : shifted,
      };
    }
  }
}
