import { girthsOf, offsetSteps, orderedSizes, type Girth } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { type AdvisedPiece, useSizeAdvice } from '@/queries/sizeAdvice';
import { useLengths } from '../shared/useLengths';

/** Size advice in words, with its reasons. Null for shoes and accessories, which get none. */
export function useAdviceText(piece: AdvisedPiece): { title: string; body: string } | null {
  const { t } = useTranslation('size');
  const { formatLength } = useLengths();
  const { advice, advisedFit, brandFit } = useSizeAdvice(piece);
  const nameOf = (girth: Girth) => t(`measure.${girth}`).toLowerCase();

  const roomIn = (size: string) => {
    const listed = orderedSizes(piece).find(row => row.size === size) ?? {};
    const measures = girthsOf(advisedFit?.ease ?? listed).map(({ girth, cm }) => {
      const length = formatLength(Math.abs(cm));
      if (advisedFit) return `${nameOf(girth)}\u00a0${cm < 0 ? '−' : '+'}${length}`;
      return `${nameOf(girth)} ${piece.chartKind === 'body' ? t('advice.upTo', { length }) : length}`;
    });
    return t('advice.room', { size, measures: measures.join(', ') });
  };
  const brandReason = (steps: number) => {
    const wanted = offsetSteps(brandFit?.offset ?? 0);
    if (wanted === 0) return '';
    if (steps === 0) return t(wanted > 0 ? 'advice.noneLarger' : 'advice.noneSmaller');
    return t(steps > 0 ? 'advice.brandUp' : 'advice.brandDown', { count: Math.abs(steps) });
  };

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
          girth: nameOf(advice.girth),
        }),
      };
    case 'recommended':
      return {
        title: t('advice.recommended', { size: advice.size }),
        body: `${roomIn(advice.size)} ${brandReason(advice.brandSteps)}`.trim(),
      };
  }
}
